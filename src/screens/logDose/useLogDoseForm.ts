import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';

import { logDose, recordDoses } from '../../commands/doses/recordDoses';
import { useCommand } from '../../commands/useCommand';
import { findIntakeWarning } from '../../features/doses/recording/doseWarnings';
import {
  DEFAULT_LOG_DOSE_VALUES,
  type LogDoseEntry,
  type LogDoseSource,
  type LogDoseValues,
  type ParsedLogDose,
  parseLogDoseEntry,
  resolveLogDoseEntry,
  useLogDoseSource,
  type ValidLogDose,
} from '../../features/doses/recording/logDoseForm';
import { findLoggedDoseWarning } from '../../features/doses/recording/loggedDoseWarnings';
import { formatDose } from '../../features/medicines/formatDose';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/PlatformServices';
import { readCurrentTime } from '../../shared/time/currentTime';
import { useCurrentMinuteMs, useTimeZone, useToday } from '../../shared/time/useClock';
import {
  type DoseQuestionSheetProps,
  useDoseQuestions,
} from '../../widgets/doses/DoseQuestionSheet';
import { useUndoToast } from '../../widgets/doses/useDoseActions';

type SaveStatus = 'unsaved' | 'saving' | 'saved';

interface LogDoseFormState {
  form: FormikProps<LogDoseValues>;
  /** Its medicines have the versions of the form's date. */
  source: LogDoseSource;
  /** What the form shows: its values, with the defaults of the current minute. */
  entry: LogDoseEntry;
  saveStatus: SaveStatus;
  questionProps: DoseQuestionSheetProps;
  showAllMedicines: () => void;
}

export function useLogDoseForm(
  initialSource: LogDoseSource,
  initialMedicineId: string | null,
): LogDoseFormState {
  const { clock, haptics } = useServices();
  const localization = useLocalization();
  const runLogDose = useCommand(logDose);
  const runRecordDoses = useCommand(recordDoses);
  const showUndoToast = useUndoToast();
  const { confirmWarning, questionProps } = useDoseQuestions();
  const time = { nowMs: useCurrentMinuteMs(), timeZone: useTimeZone(), today: useToday() };
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('unsaved');
  const [listsAllMedicines, setListsAllMedicines] = useState(false);

  function parseValues(values: LogDoseValues): ParsedLogDose {
    const currentTime = readCurrentTime(clock);
    const entry = resolveLogDoseEntry(source, values, currentTime, localization);
    return parseLogDoseEntry(entry, currentTime, localization);
  }

  async function saveDose({
    medicine,
    event,
    taken,
    takenAt,
    ...dose
  }: ValidLogDose): Promise<void> {
    const { doseAmount } = dose;
    setSaveStatus('saving');
    const result =
      event === null
        ? await runLogDose({ medicineId: medicine.id, doseAmount, takenAt })
        : await runRecordDoses([
            {
              doseEventId: event.id,
              resolution: 'taken',
              actedAt: takenAt,
              takenAmount: doseAmount,
            },
          ]);
    setSaveStatus(result.isSuccess ? 'saved' : 'unsaved');

    if (result.isSuccess) {
      const { strength } = event ?? getVersionOnDate(medicine, taken.localDate);
      const name = formatMedicineName({ name: medicine.name, strength });
      const values = { name, dose: formatDose(dose, localization) };
      haptics.playLightImpact();
      showUndoToast(localization.t('doses:logged', values), result.value);
    }
  }

  async function submitValues(values: LogDoseValues): Promise<void> {
    const { dose } = parseValues(values);
    if (dose === null) {
      return;
    }
    const { medicine, event, doseAmount, takenAt } = dose;
    await confirmWarning(
      context =>
        event === null
          ? findLoggedDoseWarning(context, { medicineId: medicine.id, doseAmount, takenAt })
          : findIntakeWarning(context, [{ event, takenAt }]),
      () => saveDose(dose),
    );
  }

  const form = useFormik<LogDoseValues>({
    initialValues: { ...DEFAULT_LOG_DOSE_VALUES, medicineId: initialMedicineId },
    validate: values => parseValues(values).errors,
    onSubmit: submitValues,
  });

  const { medicineId, localDate } = form.values;
  const source =
    useLogDoseSource({ medicineId, localDate, listsAllMedicines }).data ?? initialSource;
  const entry = resolveLogDoseEntry(source, form.values, time, localization);
  return {
    form,
    source,
    entry,
    saveStatus,
    questionProps,
    showAllMedicines: () => setListsAllMedicines(true),
  };
}
