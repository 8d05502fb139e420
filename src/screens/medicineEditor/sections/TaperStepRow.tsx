import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEDICINE_LIMITS } from '../../../features/medicines/medicineSchema';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { AmountField } from '../form/AmountField';
import { useEditorForm } from '../form/EditorFormContext';
import { FieldGrid } from '../form/FieldGrid';
import { NumberField } from '../form/NumberField';

interface TaperStepRowProps {
  index: number;
}

export function TaperStepRow({ index }: TaperStepRowProps): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  const styles = useStyles();
  const { steps } = values;
  const number = index + 1;

  function removeStep(): void {
    changeValues({ steps: steps.filter((_, stepIndex) => stepIndex !== index) });
  }

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <FieldGrid>
          <AmountField
            field={`steps.${index}.doseAmount`}
            nextField={`steps.${index}.dayCount`}
            label={t('taper.stepDose', { number })}
          />
          <NumberField
            field={`steps.${index}.dayCount`}
            nextField={number < steps.length ? `steps.${index + 1}.doseAmount` : undefined}
            label={t('taper.duration')}
            accessibilityLabel={t('taper.stepDuration', { number })}
            suffix={t('days')}
            isInteger
          />
        </FieldGrid>
      </View>
      {steps.length > MEDICINE_LIMITS.taperStepCount.min && (
        <IconButton
          icon={X}
          color="textSecondary"
          accessibilityLabel={t('taper.removeStep', { number })}
          onPress={removeStep}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row' },
  fields: { flex: 1 },
  removeButton: { marginTop: spacing.xxl, marginEnd: -spacing.md },
}));
