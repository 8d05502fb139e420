import Toast from 'react-native-toast-message';

import type { Action } from '../buttons/Touchable';

const SHORT_VISIBILITY_MS = 4000;
const LONG_VISIBILITY_MS = 8000;

export const TOAST_TYPE = 'app';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'info' | 'danger';
  /** A button such as Undo. Pressing it hides the toast. */
  action?: Action;
}

let latestErrorToast: ToastOptions | null = null;

/** Replaces the current toast. One with an action or an error stays longer. */
export function showToast(options: ToastOptions): void {
  if (options.tone === 'danger') {
    latestErrorToast = options;
  }
  const needsAttention = options.action !== undefined || options.tone === 'danger';
  Toast.show({
    type: TOAST_TYPE,
    props: options,
    visibilityTime: needsAttention ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

/** Call it when toasts stop being rendered. Its result shows the latest error requested since. */
export function deferErrorToast(): () => void {
  latestErrorToast = null;
  return () => {
    if (latestErrorToast) {
      showToast(latestErrorToast);
    }
  };
}
