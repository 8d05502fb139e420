import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Touchable } from '../buttons/Touchable';
import { DividedList } from '../cards/DividedList';
import { RowContent } from '../rows/RowContent';
import { Text } from '../text/Text';
import type { ChoiceOption, ChoiceProps, ChoiceValue } from './ChoiceProps';
import { SelectionMark } from './SelectionMark';

interface RadioListProps<Value> extends ChoiceProps<Value> {
  /** Also displays `label` above the rows. */
  showsLabel?: boolean;
}

/** One row for each option, for a `Card` or a sheet. */
export function RadioList<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  showsLabel = false,
}: RadioListProps<Value>): ReactNode {
  const styles = useStyles();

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
          image={option.image}
          description={option.description}
          isDisabled={option.isDisabled}
          indicator={<SelectionMark isSelected={isSelected} />}
        />
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label}>
      {showsLabel && (
        <Text variant="detail" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
      <DividedList>{options.map(renderOption)}</DividedList>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  label: { paddingHorizontal: spacing.xs },
}));
