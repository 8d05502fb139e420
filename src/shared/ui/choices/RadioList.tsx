import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { DividedList } from '../cards/DividedList';
import { RowContent } from '../rows/RowContent';
import type { ChoiceOption, ChoiceProps, ChoiceValue } from './ChoiceProps';
import { SelectionMark } from './SelectionMark';

/** One row for each option, for a `Card` or a sheet. */
export function RadioList<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  function renderOption(option: ChoiceOption<Value>): ReactNode {
    const isSelected = option.value === value;

    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-label={option.label}
        accessibilityHint={option.description}
        aria-checked={isSelected}
        disabled={option.isDisabled}
        onPress={() => onChange(option.value)}
      >
        <RowContent
          title={option.label}
          icon={option.icon}
          description={option.description}
          isDisabled={option.isDisabled}
          indicator={<SelectionMark isSelected={isSelected} />}
        />
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <DividedList>{options.map(renderOption)}</DividedList>
    </View>
  );
}
