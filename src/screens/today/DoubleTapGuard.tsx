import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useServices } from '../../shared/platform/ServicesContext';
import { DOUBLE_TAP_INTERVAL_MS } from '../../shared/ui/buttons/doubleTapInterval';

/** Covers a finger's drift between two taps, but not the buttons of an adjacent row. */
const BLOCKED_HEIGHT = 56;

export interface DoubleTapGuardRef {
  blockSecondTap: () => void;
}

interface DoubleTapGuardProps {
  ref: Ref<DoubleTapGuardRef>;
  children: ReactNode;
}

/** Briefly ignores touches at the height of the last tap. Touches elsewhere reach `children`. */
export function DoubleTapGuard({ ref, children }: DoubleTapGuardProps): ReactNode {
  const { clock } = useServices();
  const containerRef = useRef<View>(null);
  const lastTouchRef = useRef({ y: 0, startedAt: -Infinity });
  const [blockedTap, setBlockedTap] = useState<{ y: number | null } | null>(null);

  useImperativeHandle(ref, () => ({
    blockSecondTap() {
      const { y, startedAt } = lastTouchRef.current;
      // A tap on a sheet above `children` has no recorded position, so it blocks all of them.
      const isTouchRecent = clock.getNowMs() - startedAt < DOUBLE_TAP_INTERVAL_MS;
      setBlockedTap({ y: isTouchRecent ? y : null });
    },
  }));

  useEffect(() => {
    if (blockedTap === null) {
      return undefined;
    }
    const timerId = setTimeout(() => setBlockedTap(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [blockedTap]);

  /** Returns false, which leaves the touch to the control under it. */
  function recordTouch({ nativeEvent: { pageY } }: GestureResponderEvent): boolean {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, containerPageY) => {
      lastTouchRef.current = { y: pageY - containerPageY, startedAt: clock.getNowMs() };
    });
    return false;
  }

  return (
    <View
      ref={containerRef}
      style={[styles.container, blockedTap?.y === null && styles.blocked]}
      onStartShouldSetResponderCapture={recordTouch}
    >
      {children}
      {typeof blockedTap?.y === 'number' && (
        <View
          collapsable={false}
          style={[styles.overlay, { top: blockedTap.y - BLOCKED_HEIGHT / 2 }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blocked: { pointerEvents: 'none' },
  overlay: { position: 'absolute', start: 0, end: 0, height: BLOCKED_HEIGHT },
});
