import type { ReactNode } from 'react';

import type { ChoiceProps, ChoiceValue } from '../choices/ChoiceProps';
import { RadioList } from '../choices/RadioList';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

type ChoiceSheetProps<Value> = Omit<BottomSheetProps, 'children'> &
  Omit<ChoiceProps<Value>, 'label'>;

/** Choosing an option calls `onClose`, then `onChange`. */
export function ChoiceSheet<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  function handleChange(nextValue: Value): unknown {
    sheetProps.onClose();
    return onChange(nextValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <RadioList label={sheetProps.title} options={options} value={value} onChange={handleChange} />
    </BottomSheet>
  );
}
