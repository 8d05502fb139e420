import { type RefObject, useContext, useLayoutEffect, useMemo, useRef } from 'react';
import type { GestureResponderEvent, PressableProps, View } from 'react-native';

import { ContentHiddenContext } from '../layout/ContentHiddenContext';
import {
  type Control,
  type Point,
  registerControl,
  runGuardedTap,
  shouldIgnoreTouch,
} from './touchGuard';

export interface PressOptions extends Pick<PressableProps, 'disabled' | 'onPressIn'> {
  /** A handler that writes returns its promise, so that a double tap does not run it twice. */
  onPress: () => unknown;
  /** When it changes, the touch guard treats the control as one that has just appeared. */
  actionKey?: string;
}

/** Null for a press by a screen reader or a hardware keyboard, whose event has no coordinates. */
function getTouchPoint(event: GestureResponderEvent | undefined): Point | null {
  return event?.nativeEvent.pageX
    ? { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY }
    : null;
}

/**
 * The props of every `Pressable`. It ignores the touches that the touch guard rejects, any press
 * while the promise of `onPress` is pending, and a hardware keyboard while the app lock covers it.
 */
export function usePressableProps({
  actionKey,
  disabled,
  onPress,
  onPressIn,
}: PressOptions): PressableProps & { ref: RefObject<View | null> } {
  const isContentHidden = useContext(ContentHiddenContext);
  const ref = useRef<View>(null);
  const isPendingRef = useRef(false);
  const wasPressInIgnoredRef = useRef(false);
  const control = useMemo<Control>(
    () => ({
      actionKey,
      getPosition: () => ref.current?.getBoundingClientRect() ?? { x: 0, y: 0 },
    }),
    [actionKey],
  );

  useLayoutEffect(() => registerControl(control), [control]);

  function runPressHandler(): unknown {
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
    return result;
  }

  // The guard can expire before `onPress`, so the start of the touch is checked too.
  function handlePressIn(event: GestureResponderEvent): void {
    const point = getTouchPoint(event);
    wasPressInIgnoredRef.current = point !== null && shouldIgnoreTouch(control, point);
    onPressIn?.(event);
  }

  function handlePress(event?: GestureResponderEvent): void {
    if (isPendingRef.current) {
      return;
    }
    const point = getTouchPoint(event);
    if (point === null) {
      runPressHandler();
    } else if (!wasPressInIgnoredRef.current && !shouldIgnoreTouch(control, point)) {
      runGuardedTap(control, point, runPressHandler);
    }
  }

  if (isContentHidden) {
    return { ref, disabled: true, focusable: false };
  }
  return {
    ref,
    disabled,
    onPressIn: handlePressIn,
    onPress: handlePress,
    // Without this handler VoiceOver simulates a touch, which the guard could reject.
    onAccessibilityTap: disabled ? undefined : () => handlePress(),
  };
}
