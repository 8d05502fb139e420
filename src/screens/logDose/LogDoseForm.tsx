import sortBy from 'lodash/sortBy';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import {
  EXTRA_DOSE_CHOICE,
  type LogDoseSource,
  type LogDoseValues,
} from '../../features/doses/recording/logDoseForm';
import { formatDoseRange } from '../../features/medicines/formatDose';
import { isFinishedOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useLocalization } from '../../shared/i18n/localization';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { RadioList } from '../../shared/ui/choices/RadioList';
import { Notice } from '../../shared/ui/feedback/Notice';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { TimeRow } from '../../shared/ui/pickers/TimeRow';
import { DoseAmountField } from '../../widgets/doses/DoseAmountField';
import { DoseQuestionSheet } from '../../widgets/doses/DoseQuestionSheet';
import { createMedicineOption } from '../../widgets/medicines/createMedicineOption';
import { useLogDoseForm } from './useLogDoseForm';

interface LogDoseFormProps {
  initialSource: LogDoseSource;
  initialMedicineId: string | null;
}

export function LogDoseForm({ initialSource, initialMedicineId }: LogDoseFormProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const { form, source, entry, saveStatus, questionProps, showAllMedicines } = useLogDoseForm(
    initialSource,
    initialMedicineId,
  );

  const { medicine, usualDose, taken, nearbyEvents, event } = entry;
  const errors = form.submitCount > 0 ? form.errors : {};

  function changeValues(changes: Partial<LogDoseValues>): void {
    void form.setValues({ ...form.values, ...changes });
  }

  function changeMedicine(medicineId: string): void {
    if (medicineId !== medicine?.id) {
      changeValues({ medicineId, amountText: null, doseChoice: null });
    }
  }

  const sortedMedicines = sortBy(source.medicines, option =>
    isFinishedOnDate(option, taken.localDate),
  );
  const medicineOptions = sortedMedicines.map(option =>
    createMedicineOption(option, taken.localDate, localization),
  );

  const doseOptions = [
    ...nearbyEvents.map(option => ({
      value: option.id,
      label: t('doses:logForm.scheduledDose', {
        day: formatter.formatInlineRelativeDate(option.localDate, today),
        time: formatter.formatTime(option.localTime),
      }),
    })),
    { value: EXTRA_DOSE_CHOICE, label: t('doses:logForm.extraDose') },
  ];

  const showAllButton = (
    <Button variant="tinted" label={t('medicineList:showAll')} onPress={showAllMedicines} />
  );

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
          placeholder={t('doses:logForm.placeholder')}
          options={medicineOptions}
          value={medicine?.id ?? null}
          error={errors.medicineId}
          sheetFooter={source.hasUnlistedMedicines && showAllButton}
          onChange={changeMedicine}
        />
        {usualDose && (
          <DoseAmountField
            label={t('doses:logForm.amount')}
            hint={t('doses:logForm.usualDose', { dose: formatDoseRange(usualDose, localization) })}
            doseUnit={usualDose.doseUnit}
            enterKeyHint="done"
            selectTextOnFocus
            value={entry.amountText}
            error={errors.amountText}
            onChangeText={amountText => changeValues({ amountText })}
          />
        )}
      </Card>
      <Card variant="list">
        <DateRow
          title={t('doses:logForm.date')}
          value={taken.localDate}
          maximumDate={today}
          onChange={localDate => changeValues({ localDate })}
        />
        <TimeRow
          title={t('doses:logForm.time')}
          value={taken.localTime}
          error={errors.localTime}
          // With a picked `localTime`, `localDate` must stop following the clock too.
          onChange={localTime => changeValues({ localDate: taken.localDate, localTime })}
        />
      </Card>
      {nearbyEvents.length > 0 && (
        <Card>
          <RadioList
            showsLabel
            label={t('doses:logForm.whichDose')}
            options={doseOptions}
            value={event?.id ?? EXTRA_DOSE_CHOICE}
            onChange={doseChoice => changeValues({ doseChoice })}
          />
        </Card>
      )}
      {entry.isExtraDose && saveStatus === 'unsaved' && (
        <Notice icon={Info} message={t('doses:logForm.extraNote')} />
      )}
      <DoseQuestionSheet {...questionProps} />
      <DiscardChangesGuard hasChanges={form.dirty} isFinished={saveStatus === 'saved'} />
    </ScreenScrollView>
  );
}
