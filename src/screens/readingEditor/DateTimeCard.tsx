import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLaterDate } from '../../shared/time/localDate';
import { toLocalDateTime } from '../../shared/time/timeZone';
import { useCurrentMinuteMs, useTimeZone } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { TimeRow } from '../../shared/ui/pickers/TimeRow';
import type { ReadingForm } from './useReadingForm';

interface DateTimeCardProps {
  form: ReadingForm;
}

/** Follows the clock until the user chooses a date or a time. */
export function DateTimeCard({ form }: DateTimeCardProps): ReactNode {
  const { t } = useTranslation('readings');
  const now = toLocalDateTime(useCurrentMinuteMs(), useTimeZone());
  const dateTime = form.values.dateTime ?? now;

  return (
    <Card variant="list">
      <DateRow
        title={t('editor.date')}
        value={dateTime.localDate}
        // After westward travel, a past reading can be dated tomorrow.
        maximumDate={getLaterDate(now.localDate, dateTime.localDate)}
        onChange={localDate => form.changeValues({ dateTime: { ...dateTime, localDate } })}
      />
      <TimeRow
        title={t('editor.time')}
        value={dateTime.localTime}
        error={form.errors.dateTime}
        onChange={localTime => form.changeValues({ dateTime: { ...dateTime, localTime } })}
      />
    </Card>
  );
}
