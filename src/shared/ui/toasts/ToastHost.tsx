import clamp from 'lodash/clamp';
import { type ReactNode, useContext, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createStyleHook } from '../../theme/createStyleHook';
import { motion, sizes, spacing } from '../../theme/tokens';
import { ContentHiddenContext } from '../layout/ContentHiddenContext';
import { deferErrorToast, TOAST_TYPE, type ToastOptions } from './showToast';
import { ToastContent } from './ToastContent';

/** Above the tab bar, and above the button in a form's footer. */
const BOTTOM_OFFSET = sizes.largeControl + 2 * spacing.sm + spacing.xs;

/** That button grows with the text, by up to a second line. */
const MAX_FOOTER_SCALE = 1.5;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  [TOAST_TYPE]: ({ isVisible, props, hide }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastContent toast={props} onHide={hide} />,
};

/** Renders what `showToast` is given. Mount it once, after the screens and sheets. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isContentHidden = useContext(ContentHiddenContext);
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useKeyboardState(state => state.height);
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  // The keyboard covers `insets.bottom`, which `bottomOffset` already includes.
  const keyboardOverlap = Math.max(0, keyboardHeight - insets.bottom);

  // A save can fail under the lock, since time in Android's file dialog counts as background time.
  useEffect(() => (isContentHidden ? deferErrorToast() : undefined), [isContentHidden]);

  if (isContentHidden) {
    return null;
  }
  return (
    <View style={[styles.overlay, { marginBottom: keyboardOverlap }]}>
      <Toast
        config={TOAST_CONFIG}
        type={TOAST_TYPE}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET * clamp(fontScale, 1, MAX_FOOTER_SCALE)}
        avoidKeyboard={false}
        animationConfig={{
          type: 'timing',
          duration: isMotionReduced ? 0 : motion.mediumDurationMs,
        }}
      />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
}));
