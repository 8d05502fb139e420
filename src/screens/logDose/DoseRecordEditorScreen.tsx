import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recordDoses } from '../../commands/doses/recordDoses';
import { useCommand } from '../../commands/useCommand';
import { getTakenDose } from '../../features/doses/doseEvent';
import {
  type DoseDetails,
  MAX_DOSE_NOTE_LENGTH,
  useDoseDetails,
} from '../../features/doses/recording/doseDetails';
import { findAmountEditWarning } from '../../features/doses/recording/loggedDoseWarnings';
import { formatDoseAmount } from '../../features/medicines/formatDose';
import { parseDoseAmount } from '../../features/medicines/parseAmountText';
import { useLocalization } from '../../shared/i18n/localization';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { TextField } from '../../shared/ui/fields/TextField';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { StackScreen } from '../../shared/ui/layout/StackScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { DoseAmountField } from '../../widgets/doses/DoseAmountField';
import { DoseQuestionSheet, useDoseQuestions } from '../../widgets/doses/DoseQuestionSheet';
import { DoseSummary } from '../../widgets/doses/DoseSummary';

interface DoseRecordFormProps {
  dose: DoseDetails;
  focusedField: 'amount' | 'note';
}

function DoseRecordForm({ dose, focusedField }: DoseRecordFormProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const runRecordDoses = useCommand(recordDoses);
  const { confirmWarning, questionProps } = useDoseQuestions();
  const [isSaved, setIsSaved] = useState(false);
  const takenDose = getTakenDose(dose);

  async function saveRecord(takenAmount: number, note: string): Promise<void> {
    const { id: doseEventId, resolution } = dose;
    const result = await runRecordDoses([{ doseEventId, resolution, takenAmount, note }]);
    setIsSaved(result.isSuccess);
  }

  const form = useFormik({
    initialValues: { amountText: formatDoseAmount(takenDose, localization), note: dose.note },
    validate({ amountText }) {
      const amount = parseDoseAmount(amountText, dose.doseUnit, localization);
      return amount.value === null ? { amountText: amount.error } : {};
    },
    async onSubmit({ amountText, note }) {
      const doseAmount = parseDoseAmount(amountText, dose.doseUnit, localization).value;
      if (doseAmount !== null) {
        await confirmWarning(
          context => findAmountEditWarning(context, dose, doseAmount),
          () => saveRecord(doseAmount, note.trim()),
        );
      }
    },
  });

  const footer = (
    <Button label={t('doses:details.save')} isLoading={isSaved} onPress={form.submitForm} />
  );

  return (
    <ScreenScrollView footer={footer}>
      <Card>
        <DoseSummary dose={dose} />
        {dose.resolution === 'taken' && (
          <DoseAmountField
            label={t('doses:details.amount')}
            doseUnit={dose.doseUnit}
            enterKeyHint="done"
            selectTextOnFocus
            autoFocus={focusedField === 'amount'}
            value={form.values.amountText}
            error={form.submitCount > 0 ? form.errors.amountText : undefined}
            onChangeText={form.handleChange('amountText')}
          />
        )}
        <TextField
          label={t('doses:details.note')}
          multiline
          maxLength={MAX_DOSE_NOTE_LENGTH}
          autoFocus={focusedField === 'note'}
          value={form.values.note}
          onChangeText={form.handleChange('note')}
        />
      </Card>
      <DoseQuestionSheet {...questionProps} />
      <DiscardChangesGuard hasChanges={form.dirty} isFinished={isSaved} />
    </ScreenScrollView>
  );
}

/** Edits the amount and the note of a dose that is taken or skipped. */
export function DoseRecordEditorScreen({ route }: RootScreenProps<'DoseRecordEditor'>): ReactNode {
  const { t } = useTranslation('doses');
  const { doseEventId, focusedField } = route.params;
  const dose = useDoseDetails(doseEventId);

  return (
    <StackScreen title={t('details.title')}>
      {dose && <DoseRecordForm dose={dose} focusedField={focusedField} />}
    </StackScreen>
  );
}
