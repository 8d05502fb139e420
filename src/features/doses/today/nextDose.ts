import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { MINUTE_MS } from '../../../shared/time/durations';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import type { DoseEvent } from '../doseEvent';
import { listDoseEvents } from '../doseEventRepository';
import { createDoseListItems, type DoseListItem } from '../doseListItems';
import {
  getDoseStatus,
  getFirstChangeableDate,
  getMissedCutoffMs,
  isTooEarlyToTake,
  STATUS_SQL,
} from '../doseStatus';

/** The earliest time that has pending doses. */
export interface NextDose extends LocalDateTime {
  doses: DoseListItem[];
  /** 0 once the doses are due. */
  minutesUntilDue: number;
  /** False on a later date, unless that is just after midnight and close enough to take now. */
  canBeTaken: boolean;
}

export function countMinutesUntilDue(event: DoseEvent, nowMs: number): number {
  return Math.max(Math.ceil((event.scheduledAt - nowMs) / MINUTE_MS), 0);
}

export function findNextDose(database: Database, time: CurrentTime): NextDose | null {
  const [firstEvent] = database.execute<DoseEvent>(
    `SELECT * FROM dose_events
     WHERE localDate >= ? AND ${STATUS_SQL.pending}
     ORDER BY localDate, scheduledAt LIMIT 1`,
    [getFirstChangeableDate(time.today), getMissedCutoffMs(time.nowMs)],
  );
  if (firstEvent === undefined) {
    return null;
  }
  const { localDate, localTime, scheduledAt } = firstEvent;
  const events = listDoseEvents(database, { startDate: localDate, endDate: localDate }).filter(
    event => getDoseStatus(event, time.nowMs) === 'pending' && event.scheduledAt === scheduledAt,
  );
  return {
    localDate,
    localTime,
    doses: createDoseListItems(database, events, time),
    minutesUntilDue: countMinutesUntilDue(firstEvent, time.nowMs),
    canBeTaken: localDate <= time.today || !isTooEarlyToTake(firstEvent, time.nowMs),
  };
}
