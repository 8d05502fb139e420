import compact from 'lodash/compact';

import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { useServices } from '../../../shared/platform/PlatformServices';
import { type CurrentTime, readCurrentTime } from '../../../shared/time/currentTime';
import { HOUR_MS } from '../../../shared/time/durations';
import { addDays } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import { toInstant } from '../../../shared/time/timeZone';
import type { DoseEvent } from '../doseEvent';
import { findDoseEvent } from '../doseEventRepository';
import { createDoseListItems, type DoseListItem } from '../doseListItems';
import { type DeletionEffects, getDeletionEffects } from '../history/doseDeletion';

/** Covers the interval of a 12-weekly injection, whose site the note can record. */
const NOTE_SEARCH_DAY_COUNT = 100;

const MAX_OVERNIGHT_SNOOZE_MS = 12 * HOUR_MS;

export const MAX_DOSE_NOTE_LENGTH = 200;

type DatedNote = Pick<DoseEvent, 'localDate' | 'note'>;

export interface DoseDetails extends DoseListItem {
  previousNote: DatedNote | null;
  canBeSnoozed: boolean;
  deletionEffects: DeletionEffects;
}

/** The note of the medicine's latest recorded dose that precedes `event` and has one. */
function findPreviousNote(database: Database, event: DoseEvent): DatedNote | null {
  const { medicineId, localDate, scheduledAt } = event;
  const [note] = database.execute<DatedNote>(
    `SELECT localDate, note FROM dose_events
     WHERE medicineId = ? AND localDate BETWEEN ? AND ? AND scheduledAt < ?
       AND note != '' AND actedAt IS NOT NULL
     ORDER BY localDate DESC, scheduledAt DESC LIMIT 1`,
    [medicineId, addDays(localDate, -NOTE_SEARCH_DAY_COUNT), localDate, scheduledAt],
  );
  return note ?? null;
}

/** Returns `null` if the event no longer exists. */
export function readDoseDetails(
  database: Database,
  doseEventId: string,
  time: CurrentTime,
): DoseDetails | null {
  const [dose] = createDoseListItems(
    database,
    compact([findDoseEvent(database, doseEventId)]),
    time,
  );
  if (dose === undefined) {
    return null;
  }
  const wasAskedFor = dose.status === 'missed' || dose.status === 'pending';
  return {
    ...dose,
    previousNote: findPreviousNote(database, dose),
    canBeSnoozed:
      wasAskedFor && dose.scheduledAt <= time.nowMs && dose.isChangeable && dose.hasReminders,
    deletionEffects: getDeletionEffects(database, dose, time),
  };
}

export function useDoseDetails(doseEventId: string | null): DoseDetails | null {
  const { clock } = useServices();

  return useDatabaseValue(['doses', 'details', doseEventId], database =>
    doseEventId === null ? null : readDoseDetails(database, doseEventId, readCurrentTime(clock)),
  );
}

/** A `localTime` that has passed today means tomorrow if that is near, and is otherwise refused. */
export function getSnoozeInstant(
  localTime: LocalTime,
  { nowMs, timeZone, today }: CurrentTime,
): number {
  const todayMs = toInstant({ localDate: today, localTime }, timeZone);
  if (todayMs > nowMs) {
    return todayMs;
  }
  const tomorrowMs = toInstant({ localDate: addDays(today, 1), localTime }, timeZone);
  if (tomorrowMs - nowMs > MAX_OVERNIGHT_SNOOZE_MS) {
    throw new RefusalError('pastTime');
  }
  return tomorrowMs;
}
