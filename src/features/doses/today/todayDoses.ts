import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toInstant } from '../../../shared/time/timeZone';
import type { DoseEvent } from '../doseEvent';
import { listDoseEvents } from '../doseEventRepository';
import { createDoseListItems, type DoseListItem } from '../doseListItems';
import { getFirstChangeableDate, getMissedCutoffMs } from '../doseStatus';

function wasOpenAtMidnight(event: DoseEvent, midnightMs: number): boolean {
  const wasUnresolved = event.actedAt === null || event.actedAt >= midnightMs;
  const wasPending = event.scheduledAt > getMissedCutoffMs(midnightMs);
  const wasSnoozed = event.snoozedUntil !== null && event.snoozedUntil >= midnightMs;
  return wasUnresolved && (wasPending || wasSnoozed);
}

/**
 * Lists today's events in chronological order, after those of yesterday that were still pending or
 * snoozed at midnight, or that a tapped notification names in `highlightedIds`.
 */
export function listTodayDoses(
  database: Database,
  time: CurrentTime,
  highlightedIds: string[] = [],
): DoseListItem[] {
  const { today, timeZone } = time;
  const midnightMs = toInstant({ localDate: today, localTime: '00:00' }, timeZone);
  const range = { startDate: getFirstChangeableDate(today), endDate: today };
  const events = listDoseEvents(database, range).filter(
    event =>
      event.localDate === today ||
      wasOpenAtMidnight(event, midnightMs) ||
      highlightedIds.includes(event.id),
  );
  return createDoseListItems(database, events, time);
}
