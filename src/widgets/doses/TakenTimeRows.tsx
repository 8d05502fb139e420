import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recordDoses } from '../../commands/doses/recordDoses';
import { useCommand } from '../../commands/useCommand';
import type { DoseListItem } from '../../features/doses/doseListItems';
import { resolveTakenAt } from '../../features/doses/recording/takenTime';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { useServices } from '../../shared/platform/ServicesContext';
import { readCurrentTime } from '../../shared/time/currentTime';
import { addDays } from '../../shared/time/localDate';
import { toInstant, toLocalDateTime } from '../../shared/time/timeZone';
import { useTimeZone, useToday } from '../../shared/time/useClock';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { TimeRow } from '../../shared/ui/pickers/TimeRow';
import { ListRow } from '../../shared/ui/rows/ListRow';

interface TakenTimeRowsProps {
  dose: DoseListItem;
  actedAt: number;
}

/** When a dose was taken. The rows edit it for as long as the dose can be changed. */
export function TakenTimeRows({ dose, actedAt }: TakenTimeRowsProps): ReactNode {
  const { t } = useTranslation('doses');
  const { formatRelativeDate, formatTime } = useFormatter();
  const { clock } = useServices();
  const today = useToday();
  const timeZone = useTimeZone();
  const record = useCommand(recordDoses);
  const taken = toLocalDateTime(actedAt, dose.actedTimeZone ?? timeZone);
  const isScheduled = dose.kind === 'scheduled';
  const isDateImplied = isScheduled && dose.localDate === today && taken.localDate === today;

  function saveTakenAt(takenAt: number): void {
    void record([{ doseEventId: dose.id, resolution: 'taken', actedAt: takenAt }]);
  }

  if (!dose.isChangeable) {
    const value = t('dayAndTime', {
      day: formatRelativeDate(taken.localDate, today),
      time: formatTime(taken.localTime),
    });
    return <ListRow icon={Clock} title={t('sheet.takenAt')} value={value} />;
  }
  return (
    <DividedList>
      <TimeRow
        title={t('sheet.takenAt')}
        value={taken.localTime}
        onChange={localTime =>
          saveTakenAt(resolveTakenAt({ ...dose, actedAt }, localTime, readCurrentTime(clock)))
        }
      />
      {!isDateImplied && (
        <DateRow
          title={t('sheet.takenOn')}
          value={taken.localDate}
          minimumDate={isScheduled ? addDays(dose.localDate, -1) : undefined}
          maximumDate={today}
          onChange={localDate => saveTakenAt(toInstant({ ...taken, localDate }, timeZone))}
        />
      )}
    </DividedList>
  );
}
