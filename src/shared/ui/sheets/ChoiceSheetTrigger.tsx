import { type ReactNode, useState } from 'react';

import type { ChoiceProps, ChoiceValue } from '../choices/ChoiceProps';
import { ChoiceSheet } from './ChoiceSheet';

interface TriggerState {
  /** The chosen option's label, or an empty string. */
  valueLabel: string;
  isOpen: boolean;
  openSheet: () => void;
}

interface ChoiceSheetTriggerProps<Value> extends ChoiceProps<Value> {
  sheetFooter?: ReactNode;
  /** Renders the control that shows the choice and opens the sheet. */
  children: (state: TriggerState) => ReactNode;
}

export function ChoiceSheetTrigger<Value extends ChoiceValue>({
  label,
  sheetFooter,
  children,
  ...choiceProps
}: ChoiceSheetTriggerProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = choiceProps;
  const valueLabel = options.find(option => option.value === value)?.label ?? '';

  return (
    <>
      {children({ valueLabel, isOpen, openSheet: () => setIsOpen(true) })}
      <ChoiceSheet
        {...choiceProps}
        title={label}
        footer={sheetFooter}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
