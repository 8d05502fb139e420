import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '../../shared/platform/ServicesContext';
import { DOUBLE_TAP_INTERVAL_MS } from '../../widgets/doses/doubleTapInterval';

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
  const [blockedArea, setBlockedArea] = useState<ViewStyle | null>(null);

  useImperativeHandle(ref, () => ({
    blockSecondTap() {
      const { y, startedAt } = lastTouchRef.current;
      // Without a recent touch, the tap was on a sheet above `children`, at an unknown position.
      const isTouchRecent = clock.getNowMs() - startedAt < DOUBLE_TAP_INTERVAL_MS;
      setBlockedArea(
        isTouchRecent
          ? { top: y - BLOCKED_HEIGHT / 2, height: BLOCKED_HEIGHT }
          : { top: 0, bottom: 0 },
      );
    },
  }));

  useEffect(() => {
    if (blockedArea === null) {
      return undefined;
    }
    const timerId = setTimeout(() => setBlockedArea(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [blockedArea]);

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
      style={styles.container}
      onStartShouldSetResponderCapture={recordTouch}
    >
      {children}
      {blockedArea && <View collapsable={false} style={[styles.overlay, blockedArea]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: { position: 'absolute', start: 0, end: 0 },
});
