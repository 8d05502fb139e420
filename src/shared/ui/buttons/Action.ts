import type { PressHandler } from './Touchable';

/** Describes a button that another component renders. */
export interface Action {
  label: string;
  onPress: PressHandler;
  /** Replaces `label` for screen readers, for example to name the medicine. */
  accessibilityLabel?: string;
}
