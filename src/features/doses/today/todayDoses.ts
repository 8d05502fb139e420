import { createPlaceholders } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { MINUTE_MS } from '../../../shared/time/durations';
import { addDays } from '../../../shared/time/localDate';
import { START_OF_DAY } from '../../../shared/time/localTime';
import { toInstant } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import type { DoseEvent } from '../doseEvent';
import { listTakenEvents, sortDoseEvents } from '../doseEventRepository';
import { type DoseGap, findTooCloseGap, findUsualGapMs } from '../doseGap';
import { createDoseListItem, type DoseListItem } from '../doseListItems';
import { getEarlyCutoffMs, getFirstChangeableDate } from '../doseStatus';

export interface ShortGap extends DoseGap {
  /** If false, the gap ends at the due time instead of now. */
  isDue: boolean;
}

export interface TodayDose extends DoseListItem {
  /** Set if the dose is unresolved and too close to the last one taken. */
  shortGap: ShortGap | null;
}

/**
 * Lists today's events in chronological order. Before them come those of yesterday that were
 * unresolved at midnight or are in `includedIds`, and after them those of tomorrow that can
 * already be taken.
 */
export function listTodayEvents(
  database: Database,
  { nowMs, timeZone, today }: CurrentTime,
  includedIds: string[] = [],
): DoseEvent[] {
  const midnightMs = toInstant({ localDate: today, localTime: START_OF_DAY }, timeZone);
  const events = database.execute<DoseEvent>(
    `SELECT * FROM dose_events
     WHERE localDate BETWEEN ? AND ? AND CASE
       WHEN localDate > ? THEN scheduledAt <= ?
       WHEN localDate < ? THEN
         coalesce(actedAt >= ?, TRUE) OR id IN (${createPlaceholders(includedIds.length)})
       ELSE TRUE END`,
    [
      getFirstChangeableDate(today),
      addDays(today, 1),
      today,
      getEarlyCutoffMs(nowMs),
      today,
      midnightMs,
      ...includedIds,
    ],
  );
  return sortDoseEvents(events);
}

/** `events` are those of `medicine`. A gap is measured at the later of now and the due time. */
export function createTodayDoses(
  database: Database,
  medicine: Medicine,
  events: DoseEvent[],
  time: CurrentTime,
): TodayDose[] {
  const { nowMs, timeZone } = time;
  const measurements = events.map(event => ({
    event,
    measuredAt: Math.max(nowMs, event.scheduledAt),
    usualGapMs: event.resolution === null ? findUsualGapMs(medicine, event, timeZone) : null,
  }));

  // Only a dose taken since `earliestMs` can be too close, so most medicines read no row here.
  const earliestMs = Math.min(
    ...measurements.map(({ measuredAt, usualGapMs }) =>
      usualGapMs === null ? Infinity : measuredAt - usualGapMs / 2 - MINUTE_MS,
    ),
  );
  const lastEvent =
    earliestMs > nowMs
      ? undefined
      : listTakenEvents(database, medicine.id, earliestMs, nowMs).at(-1);

  return measurements.map(({ event, measuredAt, usualGapMs }) => {
    const gap = lastEvent && findTooCloseGap(lastEvent.actedAt, measuredAt, usualGapMs);
    return {
      ...createDoseListItem(event, medicine, time),
      shortGap: gap ? { ...gap, isDue: measuredAt === nowMs } : null,
    };
  });
}
