import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../shared/ui/choices/Chip';
import type { ChoiceProps } from '../../shared/ui/choices/ChoiceProps';
import { ChoiceSheet } from '../../shared/ui/sheets/ChoiceSheet';

/** The option whose value is `null` turns the filter off. */
export function FilterChip<Value extends string | null>({
  label,
  ...choiceProps
}: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = choiceProps;
  const valueLabel = options.find(option => option.value === value)?.label ?? label;

  return (
    <>
      <Chip
        label={valueLabel}
        accessibilityLabel={t('labelWithValue', { label, value: valueLabel })}
        isDropdown
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        {...choiceProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
