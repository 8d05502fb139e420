import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';

import { logDose } from '../../commands/doses/logDose';
import { useCommand } from '../../commands/useCommand';
import {
  getDefaultAmountText,
  type LogDoseValues,
  parseLogDoseValues,
  type ValidLogDose,
} from '../../features/doses/recording/logDoseForm';
import { formatDose } from '../../features/medicines/formatDose';
import type { Medicine } from '../../features/medicines/medicine';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/ServicesContext';
import { useToday } from '../../shared/time/useClock';
import type { DoseWarningSheetProps } from '../../widgets/doses/DoseWarningSheet';
import { useDoseWarnings } from '../../widgets/doses/useDoseWarnings';
import { useUndoToast } from '../../widgets/doses/useUndoToast';

type SaveStatus = 'unsaved' | 'saving' | 'saved';

interface LogDoseFormState {
  form: FormikProps<LogDoseValues>;
  saveStatus: SaveStatus;
  warningSheetProps: DoseWarningSheetProps;
}

export function useLogDoseForm(initialMedicine: Medicine | null): LogDoseFormState {
  const { clock, haptics } = useServices();
  const today = useToday();
  const localization = useLocalization();
  const log = useCommand(logDose);
  const showUndoToast = useUndoToast();
  const { confirmIfOverLimit, warningSheetProps } = useDoseWarnings();
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('unsaved');

  async function saveDose({ medicine, doseAmount, takenAt }: ValidLogDose): Promise<void> {
    setSaveStatus('saving');
    const result = await log({ medicineId: medicine.id, doseAmount, takenAt });
    setSaveStatus(result.isSuccess ? 'saved' : 'unsaved');
    if (result.isSuccess) {
      const dose = formatDose(
        { doseAmount, doseUnit: getVersionOnDate(medicine, today).doseUnit },
        localization,
      );
      haptics.playLightImpact();
      showUndoToast(localization.t('doses:logged', { name: medicine.name, dose }), result.value);
    }
  }

  async function submitValues(values: LogDoseValues): Promise<void> {
    const { dose } = parseLogDoseValues(values, clock.getNowMs(), localization);
    if (dose !== null) {
      await confirmIfOverLimit(dose.medicine, dose.takenAt, () => saveDose(dose));
    }
  }

  const form = useFormik<LogDoseValues>({
    initialValues: {
      medicine: initialMedicine,
      amountText: getDefaultAmountText(initialMedicine, today, localization),
      takenAt: clock.getNowMs(),
    },
    validate: values => parseLogDoseValues(values, clock.getNowMs(), localization).errors,
    onSubmit: submitValues,
  });

  return { form, saveStatus, warningSheetProps };
}
