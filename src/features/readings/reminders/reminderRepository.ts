import Joi from 'joi';

import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { type LocalDate, type Weekday, WEEKDAYS } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import { localDateSchema, localTimeSchema } from '../../../shared/time/timeSchemas';

export const MAX_REMINDER_TIME_COUNT = 8;

export interface ReadingReminder {
  id: string;
  kindId: string;
  /** Wall-clock times, in ascending order. */
  times: LocalTime[];
  weekdays: Weekday[];
  /** Inclusive. */
  endDate: LocalDate | null;
}

/** The lists are stored as JSON. */
type ReminderRow = Omit<ReadingReminder, 'times' | 'weekdays'> & {
  times: string;
  weekdays: string;
};

export const reminderSchema = Joi.object<ReadingReminder>({
  id: Joi.string(),
  kindId: Joi.string(),
  times: Joi.array().items(localTimeSchema.optional()).min(1).max(MAX_REMINDER_TIME_COUNT).unique(),
  weekdays: Joi.array()
    .items(Joi.valid(...WEEKDAYS).optional())
    .min(1)
    .unique(),
  endDate: localDateSchema.allow(null),
}).prefs({ presence: 'required', convert: false });

/** In the order of their first times. */
export function listReadingReminders(database: Database): ReadingReminder[] {
  const rows = database.execute<ReminderRow>('SELECT * FROM reading_reminders ORDER BY times');
  return rows.map(row => ({
    ...row,
    times: JSON.parse(row.times) as LocalTime[],
    weekdays: JSON.parse(row.weekdays) as Weekday[],
  }));
}

export function useReadingReminders(): ReadingReminder[] {
  return useDatabaseValue(['readings', 'reminders'], listReadingReminders);
}

export function hasReadingReminders(database: Database): boolean {
  return database.execute('SELECT 1 FROM reading_reminders LIMIT 1').length > 0;
}

export function upsertReadingReminder(database: Database, reminder: ReadingReminder): void {
  const { id, kindId, times, weekdays, endDate } = reminder;
  database.execute(
    `INSERT OR REPLACE INTO reading_reminders (id, kindId, times, weekdays, endDate)
     VALUES (?, ?, ?, ?, ?)`,
    [id, kindId, JSON.stringify([...times].sort()), JSON.stringify([...weekdays].sort()), endDate],
  );
}

export function deleteReminderRow(database: Database, reminderId: string): void {
  database.execute('DELETE FROM reading_reminders WHERE id = ?', [reminderId]);
}
