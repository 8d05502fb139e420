import { type ReactNode, useState } from 'react';

import type { ChoiceProps, ChoiceValue } from '../../shared/ui/choices/ChoiceProps';
import type { IconComponent } from '../../shared/ui/icons/Icon';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { ChoiceSheet } from '../../shared/ui/sheets/ChoiceSheet';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  icon: IconComponent;
  valueLabel: string;
}

/** A row that opens a `ChoiceSheet`. */
export function ChoiceRow<Value extends ChoiceValue>({
  icon,
  label,
  valueLabel,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow icon={icon} title={label} value={valueLabel} onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        {...choiceProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
