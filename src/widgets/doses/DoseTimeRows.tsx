import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { recordDoses, snoozeDoseUntil } from '../../commands/doses/recordDoses';
import { useCommand } from '../../commands/useCommand';
import type { DoseListItem } from '../../features/doses/doseListItems';
import { findTimeEditWarning } from '../../features/doses/recording/loggedDoseWarnings';
import { findTakenDateTime, formatTakenTime } from '../../features/doses/recording/takenTime';
import { useLocalization } from '../../shared/i18n/localization';
import { MINUTE_MS } from '../../shared/time/durations';
import { toLocalDateTime } from '../../shared/time/timeZone';
import { useCurrentMinuteMs, useTimeZone, useToday } from '../../shared/time/useClock';
import { DateTimePickerModal } from '../../shared/ui/pickers/DateTimePickerModal';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { DoseQuestionSheet, useDoseQuestions } from './DoseQuestionSheet';

interface DoseTimeRowProps {
  dose: DoseListItem;
}

/** When a dose was taken. The row edits it for as long as the dose can be changed. */
export function TakenTimeRow({ dose }: DoseTimeRowProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const timeZone = useTimeZone();
  const runRecordDoses = useCommand(recordDoses);
  const { askQuestion, confirmWarning, questionProps } = useDoseQuestions();
  const { localDate } = findTakenDateTime(dose) ?? dose;
  const actedAt = dose.actedAt ?? dose.scheduledAt;

  async function saveTakenAt(takenAt: number): Promise<void> {
    if (takenAt !== actedAt) {
      await confirmWarning(
        context => findTimeEditWarning(context, dose, takenAt),
        () => runRecordDoses([{ doseEventId: dose.id, resolution: 'taken', actedAt: takenAt }]),
      );
    }
  }

  function openPicker(): void {
    askQuestion({ kind: 'time', dose, onPick: saveTakenAt });
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={t('doses:sheet.takenAt')}
        value={t('doses:dayAndTime', {
          day: formatter.formatRelativeDate(localDate, today),
          time: formatTakenTime({ ...dose, actedAt }, timeZone, localization),
        })}
        onPress={dose.isChangeable ? openPicker : undefined}
      />
      <DoseQuestionSheet {...questionProps} />
    </>
  );
}

const SUGGESTED_SNOOZE_MS = 30 * MINUTE_MS;

/** Snoozes a due dose until a time that the user picks. */
export function SnoozeRow({ dose }: DoseTimeRowProps): ReactNode {
  const { t, formatter } = useLocalization();
  const timeZone = useTimeZone();
  const currentMinuteMs = useCurrentMinuteMs();
  const runSnoozeDose = useCommand(snoozeDoseUntil);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const title = t('doses:sheet.remindAt');
  const suggestedTime = toLocalDateTime(currentMinuteMs + SUGGESTED_SNOOZE_MS, timeZone).localTime;

  return (
    <>
      <ListRow
        icon={AlarmClock}
        title={title}
        value={dose.snoozeTime === null ? undefined : formatter.formatTime(dose.snoozeTime)}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePickerModal
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        mode="time"
        title={title}
        value={dose.snoozeTime ?? suggestedTime}
        onConfirm={localTime => void runSnoozeDose(dose.id, localTime)}
      />
    </>
  );
}
