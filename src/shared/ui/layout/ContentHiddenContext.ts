import { createContext } from 'react';

/**
 * True for content that the app lock covers. Native pickers, toasts, the status bar, keyboard focus
 * and Android's back button reach past that cover, so their components read it. The lock screen
 * stays outside.
 */
export const ContentHiddenContext = createContext(false);
