import minBy from 'lodash/minBy';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import type { DoseEvent } from '../doseEvent';
import { sortDoseEvents } from '../doseEventRepository';
import { createDoseListItems, type DoseListItem } from '../doseListItems';
import { getMissedCutoffMs, STATUS_SQL } from '../doseStatus';

/** The earliest time that has pending doses. */
export interface NextDose extends LocalDateTime {
  doses: DoseListItem[];
  scheduledAt: number;
  /** Whether Today lists the doses, so that they can be taken there. */
  isListed: boolean;
}

function listFirstEventsAfterToday(database: Database, { nowMs, today }: CurrentTime): DoseEvent[] {
  const missedCutoffMs = getMissedCutoffMs(nowMs);
  const events = database.execute<DoseEvent>(
    `SELECT * FROM dose_events
     WHERE ${STATUS_SQL.pending} AND (localDate, scheduledAt) = (
       SELECT localDate, scheduledAt FROM dose_events WHERE localDate > ? AND ${STATUS_SQL.pending}
       ORDER BY localDate, scheduledAt LIMIT 1)`,
    [missedCutoffMs, today, missedCutoffMs],
  );
  return sortDoseEvents(events);
}

/** `listedDoses` are the doses that Today shows. */
export function findNextDose(
  database: Database,
  listedDoses: DoseListItem[],
  time: CurrentTime,
): NextDose | null {
  const pendingDoses = listedDoses.filter(dose => dose.status === 'pending');
  const isListed = pendingDoses.length > 0;
  const candidates = isListed
    ? pendingDoses
    : createDoseListItems(database, listFirstEventsAfterToday(database, time), time);

  const firstDose = minBy(candidates, 'scheduledAt');
  if (firstDose === undefined) {
    return null;
  }
  const { localDate, localTime, scheduledAt } = firstDose;
  return {
    localDate,
    localTime,
    doses: candidates.filter(dose => dose.scheduledAt === scheduledAt),
    scheduledAt,
    isListed,
  };
}
