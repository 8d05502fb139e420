import compact from 'lodash/compact';
import { v4 as createUuid } from 'uuid';

import type { Localization } from '../../../shared/i18n/localization';
import { preventLineBreaks } from '../../../shared/text/invisibleCharacters';
import {
  addDays,
  getEarlierDate,
  getWeekday,
  listDates,
  type LocalDate,
  WEEKDAYS,
} from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import type { ReadingReminder } from './reminderRepository';

const DEFAULT_TIME: LocalTime = '08:00';

type ReminderErrors = Partial<Record<'times' | 'weekdays' | 'endDate', string>>;

export function createReminder(kindId: string): ReadingReminder {
  return {
    id: createUuid(),
    kindId,
    times: [DEFAULT_TIME],
    weekdays: [...WEEKDAYS],
    endDate: null,
  };
}

/** True if none of its weekdays falls between `today` and its end. */
function hasEnded({ weekdays, endDate }: ReadingReminder, today: LocalDate): boolean {
  const weekEndDate = addDays(today, WEEKDAYS.length - 1);
  const range = { startDate: today, endDate: getEarlierDate(endDate ?? weekEndDate, weekEndDate) };
  return !listDates(range).some(date => weekdays.includes(getWeekday(date)));
}

export function validateReminder(
  reminder: ReadingReminder,
  today: LocalDate,
  { t }: Localization,
): ReminderErrors {
  const { times, weekdays } = reminder;
  const errors: ReminderErrors = {};
  if (new Set(times).size < times.length) {
    errors.times = t('readings:reminder.error.duplicateTime');
  }
  if (weekdays.length === 0) {
    errors.weekdays = t('readings:reminder.error.noWeekday');
  } else if (hasEnded(reminder, today)) {
    errors.endDate = t('readings:reminder.error.noDayLeft');
  }
  return errors;
}

/** "8:00 AM, 8:00 PM · Every day · until Feb 8", or "Ended yesterday". */
export function describeReminder(
  { times, weekdays, endDate }: ReadingReminder,
  today: LocalDate,
  { t, formatter }: Localization,
): string {
  const date = endDate && formatter.formatInlineRelativeDate(endDate, today);
  if (endDate !== null && endDate < today) {
    return t('readings:reminder.ended', { date });
  }
  return compact([
    times.map(time => preventLineBreaks(formatter.formatTime(time))).join(', '),
    weekdays.length === WEEKDAYS.length
      ? t('readings:reminder.everyDay')
      : formatter.formatWeekdays(weekdays),
    date && t('readings:reminder.until', { date }),
  ]).join(' · ');
}
