import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MedicineAppearance } from '../../../features/medicines/medicine';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Touchable } from '../../../shared/ui/buttons/Touchable';
import type { ChoiceProps } from '../../../shared/ui/choices/ChoiceProps';
import { Field } from '../../../shared/ui/fields/Field';
import { MedicineShape } from '../../../widgets/medicines/MedicineShape';

const ROW_COUNT = 2;

/** Shows each option as the medicine would look with it. */
export function AppearanceOptions({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<MedicineAppearance>): ReactNode {
  const styles = useStyles();
  const columnCount = Math.ceil(options.length / ROW_COUNT);
  const width = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const isSelected = isEqual(option.value, value);
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, { width }]}
            >
              <View style={[styles.ring, isSelected && styles.selected]}>
                <MedicineShape appearance={option.value} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  option: { alignItems: 'center' },
  ring: {
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.full,
  },
  selected: { borderColor: colors.accent },
}));
