import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../shared/ui/choices/Chip';
import type { ChoiceProps } from '../../shared/ui/choices/ChoiceProps';
import { ChoiceSheetTrigger } from '../../shared/ui/sheets/ChoiceSheetTrigger';

interface FilterChipProps<Value> extends ChoiceProps<Value> {
  onOpen?: () => void;
}

/** The option whose value is `null` turns the filter off, and the chip then shows `label`. */
export function FilterChip<Value extends string | null>({
  onOpen,
  ...props
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { label, value } = props;

  return (
    <ChoiceSheetTrigger {...props}>
      {({ valueLabel, openSheet }) => (
        <Chip
          label={value === null ? label : valueLabel || label}
          accessibilityLabel={t('labelWithValue', { label, value: valueLabel })}
          isDropdown
          isSelected={value !== null}
          onPress={() => {
            onOpen?.();
            openSheet();
          }}
        />
      )}
    </ChoiceSheetTrigger>
  );
}
