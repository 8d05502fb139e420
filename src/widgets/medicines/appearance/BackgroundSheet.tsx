import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicineAppearance } from '../../../features/medicines/medicine';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { SHAPE_COLORS, SHAPE_NAMES } from '../../../shared/theme/shapes';
import { Button } from '../../../shared/ui/buttons/Button';
import { Touchable } from '../../../shared/ui/buttons/Touchable';
import type { ChoiceProps } from '../../../shared/ui/choices/ChoiceProps';
import { Field } from '../../../shared/ui/fields/Field';
import { BottomSheet } from '../../../shared/ui/sheets/BottomSheet';
import { MedicineShape } from '../MedicineShape';

const ROW_COUNT = 2;

/** Shows each option as the medicine would look with it. */
function BackgroundOptions({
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

export interface AppearanceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: MedicineAppearance;
  onChange: (appearance: MedicineAppearance) => void;
}

/** Chooses the gradient shape behind a medicine's drawing. */
export function BackgroundSheet({
  isOpen,
  onClose,
  value,
  onChange,
}: AppearanceSheetProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('appearance.background')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <BackgroundOptions
        label={t('appearance.shape')}
        options={SHAPE_NAMES.map(shape => ({
          value: { ...value, shape },
          label: t(`appearance.shapeName.${shape}`),
        }))}
        value={value}
        onChange={onChange}
      />
      <BackgroundOptions
        label={t('appearance.color')}
        options={SHAPE_COLORS.map(color => ({
          value: { ...value, color },
          label: t(`appearance.colorName.${color}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </BottomSheet>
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
