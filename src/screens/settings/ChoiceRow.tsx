import type { ReactNode } from 'react';

import type { ChoiceProps, ChoiceValue } from '../../shared/ui/choices/ChoiceProps';
import type { IconComponent } from '../../shared/ui/icons/Icon';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { ChoiceSheetTrigger } from '../../shared/ui/sheets/ChoiceSheetTrigger';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  icon: IconComponent;
  /** Defaults to the chosen option's label. */
  valueLabel?: string;
}

/** A row that opens a `ChoiceSheet`. */
export function ChoiceRow<Value extends ChoiceValue>({
  icon,
  valueLabel,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <ChoiceSheetTrigger {...choiceProps}>
      {trigger => (
        <ListRow
          icon={icon}
          title={choiceProps.label}
          value={valueLabel ?? trigger.valueLabel}
          onPress={trigger.openSheet}
        />
      )}
    </ChoiceSheetTrigger>
  );
}
