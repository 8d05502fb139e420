import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { ChipGrid } from './ChipGrid';
import type { ChoiceProps, ChoiceValue } from './ChoiceProps';
import { ScrollingChipRow } from './ScrollingChipRow';

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
  /** Lays the chips out in a grid. By default one line scrolls and keeps the selection in view. */
  columnCount?: number;
}

export function ChoiceChips<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: ChoiceChipsProps<Value>): ReactNode {
  const isGrid = columnCount !== undefined;
  const selectedIndex = options.findIndex(option => option.value === value);
  const chips = options.map((option, index) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      isInGrid={isGrid}
      isSelected={index === selectedIndex}
      onPress={() => onChange(option.value)}
    />
  ));

  return isGrid ? (
    <ChipGrid role="radiogroup" label={label} columnCount={columnCount}>
      {chips}
    </ChipGrid>
  ) : (
    <ScrollingChipRow label={label} selectedIndex={selectedIndex}>
      {chips}
    </ScrollingChipRow>
  );
}
