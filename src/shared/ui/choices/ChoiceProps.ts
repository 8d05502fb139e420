import type { ReactNode } from 'react';

import type { IconComponent } from '../icons/Icon';

export type ChoiceValue = string | number | null;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Not shown by `SegmentedControl`. */
  icon?: IconComponent;
  /** Shown only by `RadioList` and `ChoiceSheet`, like `description`. */
  image?: ReactNode;
  description?: string;
  /** Honored only by `RadioList` and `ChoiceSheet`, where `description` can give the reason. */
  isDisabled?: boolean;
}

/** The props of every control that chooses one of several options. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  /** Nothing is selected if no option has this value. */
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => unknown;
}
