import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { getDefaultAmountText } from '../../features/doses/recording/logDoseForm';
import { formatDoseRange } from '../../features/medicines/formatDose';
import type { Medicine } from '../../features/medicines/medicine';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { getDoseRange } from '../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../shared/i18n/localization';
import { type LocalDateTime, toInstant, toLocalDateTime } from '../../shared/time/timeZone';
import { useTimeZone, useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { Notice } from '../../shared/ui/feedback/Notice';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { TextField } from '../../shared/ui/fields/TextField';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { TimeRow } from '../../shared/ui/pickers/TimeRow';
import { DoseWarningSheet } from '../../widgets/doses/DoseWarningSheet';
import { useLogDoseForm } from './useLogDoseForm';

interface LogDoseFormProps {
  medicines: Medicine[];
  initialMedicine: Medicine | null;
}

export function LogDoseForm({ medicines, initialMedicine }: LogDoseFormProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const timeZone = useTimeZone();
  const { form, saveStatus, warningSheetProps } = useLogDoseForm(initialMedicine);
  const { medicine, amountText, takenAt } = form.values;
  const taken = toLocalDateTime(takenAt, timeZone);
  const errors = form.submitCount > 0 ? form.errors : {};

  function formatUsualDose(option: Medicine): string {
    return formatDoseRange(getDoseRange(getVersionOnDate(option, today)), localization);
  }

  function changeMedicine(medicineId: string): void {
    const chosenMedicine = medicines.find(({ id }) => id === medicineId) ?? null;
    if (medicineId !== medicine?.id) {
      const defaultAmountText = getDefaultAmountText(chosenMedicine, today, localization);
      void form.setValues({ medicine: chosenMedicine, amountText: defaultAmountText, takenAt });
    }
  }

  function changeTakenAt(changes: Partial<LocalDateTime>): void {
    void form.setFieldValue('takenAt', toInstant({ ...taken, ...changes }, timeZone));
  }

  // The button stays busy while the screen closes, since every press would log another dose.
  const footer = (
    <Button
      label={t('doses:logForm.save')}
      isLoading={saveStatus !== 'unsaved'}
      onPress={form.submitForm}
    />
  );

  return (
    <ScreenScrollView footer={footer}>
      <Card>
        <SelectField
          label={t('doses:logForm.medicine')}
          options={medicines.map(option => ({
            value: option.id,
            label: option.name,
            description: formatUsualDose(option),
          }))}
          value={medicine?.id ?? null}
          error={errors.medicine}
          onChange={changeMedicine}
        />
        {medicine && (
          <TextField
            label={t('doses:logForm.amount')}
            hint={t('doses:logForm.usualDose', { dose: formatUsualDose(medicine) })}
            suffix={t(`units:unitName.${getVersionOnDate(medicine, today).doseUnit}`)}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            value={amountText}
            error={errors.amountText}
            onChangeText={form.handleChange('amountText')}
          />
        )}
      </Card>
      <Card variant="list">
        <DateRow
          title={t('doses:logForm.date')}
          value={taken.localDate}
          maximumDate={today}
          onChange={localDate => changeTakenAt({ localDate })}
        />
        <TimeRow
          title={t('doses:logForm.time')}
          value={taken.localTime}
          error={errors.takenAt}
          onChange={localTime => changeTakenAt({ localTime })}
        />
      </Card>
      {medicine && getVersionOnDate(medicine, today).schedule.days.kind !== 'asNeeded' && (
        <Notice icon={Info} message={t('doses:logForm.extraNote')} />
      )}
      <DoseWarningSheet {...warningSheetProps} />
      <DiscardChangesGuard hasChanges={form.dirty} isFinished={saveStatus === 'saved'} />
    </ScreenScrollView>
  );
}
