import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { Field } from '../../../shared/ui/fields/Field';
import { Text } from '../../../shared/ui/text/Text';
import { useEditorForm } from '../form/editorForm';
import { FieldGrid } from '../form/FieldGrid';
import { AmountField, NumberField } from '../form/NumberField';

const MIN_ENTERED_STEP_COUNT = 2;

interface TaperStepRowProps {
  index: number;
  amountSuffix: string;
}

export function TaperStepRow({ index, amountSuffix }: TaperStepRowProps): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  const styles = useStyles();
  const { steps } = values;
  const number = index + 1;
  const isEndless = values.isLastStepEndless && number === steps.length;

  function removeStep(): void {
    changeValues({ steps: steps.filter((_, stepIndex) => stepIndex !== index) });
  }

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <FieldGrid>
          <AmountField
            field={`steps.${index}.doseAmount`}
            nextField={isEndless ? undefined : `steps.${index}.duration`}
            label={t('steps.stepDose', { number })}
            suffix={amountSuffix}
          />
          {isEndless ? (
            <Field label={t('steps.duration')}>
              <Text style={styles.endless}>{t('steps.noEnd')}</Text>
            </Field>
          ) : (
            <NumberField
              field={`steps.${index}.duration`}
              nextField={number < steps.length ? `steps.${index + 1}.doseAmount` : undefined}
              label={t('steps.duration')}
              accessibilityLabel={t('steps.stepDuration', { number })}
              suffix={t(values.stepUnit)}
              isInteger
            />
          )}
        </FieldGrid>
      </View>
      {steps.length > MIN_ENTERED_STEP_COUNT && (
        <IconButton
          icon={X}
          color="textSecondary"
          accessibilityLabel={t('steps.removeStep', { number })}
          onPress={removeStep}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row' },
  endless: { padding: spacing.md },
  fields: { flex: 1 },
  removeButton: { marginTop: spacing.xxl, marginEnd: -spacing.md },
}));
