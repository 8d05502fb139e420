import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { createPlaceholders } from '../../../shared/database/rows';
import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { HOUR_MS } from '../../../shared/time/durations';
import {
  addDays,
  type DateRange,
  getRangeEndingOn,
  getWeekday,
  listDates,
} from '../../../shared/time/localDate';
import { type LocalDateTime, toInstant } from '../../../shared/time/timeZone';
import { useTimeZone, useToday } from '../../../shared/time/useClock';
import { listReadingKinds } from '../kinds/kindRepository';
import type { ReadingKind } from '../kinds/readingKind';
import type { Reading } from '../reading';
import { listReadingReminders, type ReadingReminder } from './reminderRepository';

const COMPLETION_MARGIN_MS = 2 * HOUR_MS;

interface ReminderTime extends LocalDateTime {
  scheduledAt: number;
}

/** One time at which a reading is asked for. Occurrences are derived, and never stored. */
export interface ReadingOccurrence extends ReminderTime {
  /** The same for one kind, date and time, whichever reminder asks for it. */
  id: string;
  kind: ReadingKind;
  /** The first reading that completes the occurrence, or `null` while it is incomplete. */
  reading: Reading | null;
}

interface OccurrenceSource {
  kinds: ReadingKind[];
  reminders: ReadingReminder[];
  /** In order of `measuredAt`. */
  readings: Reading[];
}

function listReminderTimes(
  reminders: ReadingReminder[],
  range: DateRange,
  timeZone: string,
): ReminderTime[] {
  const reminderTimes = listDates(range).flatMap(localDate =>
    reminders
      .filter(({ weekdays }) => weekdays.includes(getWeekday(localDate)))
      .filter(({ endDate }) => endDate === null || localDate <= endDate)
      .flatMap(({ times }) => times)
      .map(localTime => ({
        localDate,
        localTime,
        scheduledAt: toInstant({ localDate, localTime }, timeZone),
      })),
  );
  return sortBy(uniqBy(reminderTimes, 'scheduledAt'), 'scheduledAt');
}

/**
 * The instants at which a reading completes `time`; `endMs` is exclusive. The window opens 2 hours
 * early, but not before the midpoint from `previousTime`: the fasting sugar for 08:00 must not
 * cancel the reminder for 10:00. It closes at midnight, or 2 hours after `time` if that is later.
 */
function getCompletionWindow(
  { localDate, scheduledAt }: ReminderTime,
  previousTime: ReminderTime | undefined,
  timeZone: string,
): { startMs: number; endMs: number } {
  const midpointMs = previousTime ? (previousTime.scheduledAt + scheduledAt) / 2 : -Infinity;
  const midnightMs = toInstant({ localDate: addDays(localDate, 1), localTime: '00:00' }, timeZone);
  return {
    startMs: Math.max(scheduledAt - COMPLETION_MARGIN_MS, midpointMs),
    endMs: Math.max(scheduledAt + COMPLETION_MARGIN_MS, midnightMs),
  };
}

function listKindOccurrences(
  kind: ReadingKind,
  source: OccurrenceSource,
  range: DateRange,
  timeZone: string,
): ReadingOccurrence[] {
  const reminders = source.reminders.filter(({ kindId }) => kindId === kind.id);
  const readings = source.readings.filter(({ kindId }) => kindId === kind.id);
  // The last time of the day before `range` bounds the first window in it.
  const extendedRange = { ...range, startDate: addDays(range.startDate, -1) };
  const times = listReminderTimes(reminders, extendedRange, timeZone);
  return times
    .map((time, index) => {
      const { startMs, endMs } = getCompletionWindow(time, times[index - 1], timeZone);
      // The `measuredAt` of a sleep is its end, which can be many hours before it is logged.
      const reading = readings.find(({ localDate, measuredAt }) =>
        kind.isDailyTotal
          ? localDate === time.localDate
          : measuredAt >= startMs && measuredAt < endMs,
      );
      const id = `${kind.id}:${time.localDate}T${time.localTime}`;
      return { ...time, id, kind, reading: reading ?? null };
    })
    .filter(({ localDate }) => localDate >= range.startDate);
}

/** The occurrences of the enabled kinds' reminders in `range`, in order of `scheduledAt`. */
export function listReadingOccurrences(
  source: OccurrenceSource,
  range: DateRange,
  timeZone: string,
): ReadingOccurrence[] {
  const occurrences = source.kinds
    .filter(kind => kind.isEnabled && source.reminders.some(({ kindId }) => kindId === kind.id))
    .flatMap(kind => listKindOccurrences(kind, source, range, timeZone));
  return sortBy(occurrences, 'scheduledAt');
}

/** `listReadingOccurrences` for the stored reminders. Without any, it runs one query. */
export function readReadingOccurrences(
  database: Database,
  range: DateRange,
  timeZone: string,
): ReadingOccurrence[] {
  const reminders = listReadingReminders(database);
  if (reminders.length === 0) {
    return [];
  }
  const readings = database.execute<Reading>(
    `SELECT * FROM readings
     WHERE kindId IN (${createPlaceholders(reminders.length)}) AND localDate BETWEEN ? AND ?
     ORDER BY measuredAt`,
    [
      ...reminders.map(({ kindId }) => kindId),
      addDays(range.startDate, -1),
      addDays(range.endDate, 1),
    ],
  );
  const kinds = listReadingKinds(database);
  return listReadingOccurrences({ kinds, reminders, readings }, range, timeZone);
}

export function useTodayReadingOccurrences(): ReadingOccurrence[] {
  const timeZone = useTimeZone();
  const today = useToday();
  return useDatabaseValue(['readings', 'occurrences', today, timeZone], database =>
    readReadingOccurrences(database, getRangeEndingOn(today, 1), timeZone),
  );
}
