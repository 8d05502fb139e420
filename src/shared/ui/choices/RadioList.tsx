import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Touchable } from '../buttons/Touchable';
import { DividedList } from '../cards/DividedList';
import { Icon } from '../icons/Icon';
import { RowContent } from '../rows/RowContent';
import type { ChoiceOption, ChoiceProps, ChoiceValue } from './ChoiceProps';

/** One row for each option, for a `Card` or a sheet. */
export function RadioList<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();

  function renderOption(option: ChoiceOption<Value>): ReactNode {
    const isSelected = option.value === value;
    const mark = (
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon icon={Check} color="onAccent" size={14} strokeWidth={3} />}
      </View>
    );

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
          indicator={mark}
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

const useStyles = createStyleHook(({ colors, radius }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.iconMuted,
    borderRadius: radius.full,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
