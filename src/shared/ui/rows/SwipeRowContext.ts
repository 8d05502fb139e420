import { createContext } from 'react';
import type { AccessibilityProps } from 'react-native';

export interface SwipeRow {
  /** Screen readers offer actions only on the focused element, so the inner row must carry them. */
  accessibilityProps: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;
  /** Whether the current touch has dragged the row, and so is not a press. */
  hasDragged: () => boolean;
}

/** Connects a `SwipeToDeleteRow` to the `ItemRow` inside it. */
export const SwipeRowContext = createContext<SwipeRow | null>(null);
