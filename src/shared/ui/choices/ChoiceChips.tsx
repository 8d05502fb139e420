import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChoiceProps, ChoiceValue } from './ChoiceProps';
import { ScrollingChipRow } from './ScrollingChipRow';

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
  /** Wraps onto further lines. By default one line scrolls and keeps the selection in view. */
  isWrapping?: boolean;
}

export function ChoiceChips<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  isWrapping = false,
}: ChoiceChipsProps<Value>): ReactNode {
  const selectedIndex = options.findIndex(option => option.value === value);
  const chips = options.map((option, index) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      isSelected={index === selectedIndex}
      onPress={() => onChange(option.value)}
    />
  ));

  return isWrapping ? (
    <ChipRow role="radiogroup" label={label}>
      {chips}
    </ChipRow>
  ) : (
    <ScrollingChipRow label={label} selectedIndex={selectedIndex}>
      {chips}
    </ScrollingChipRow>
  );
}
