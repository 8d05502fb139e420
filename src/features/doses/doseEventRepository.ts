import chunk from 'lodash/chunk';
import orderBy from 'lodash/orderBy';

import { BATCH_ROW_COUNT } from '../../shared/async/progress';
import { createPlaceholders, insertRows, updateRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { addDays, type DateRange, type LocalDate } from '../../shared/time/localDate';
import { toLocalDateTime } from '../../shared/time/timeZone';
import { normalizeName } from '../medicines/medicineNames';
import type { DoseEvent } from './doseEvent';
import { getFirstChangeableDate, STATUS_SQL } from './doseStatus';

/** How far `localDate` can lie from the UTC date of `actedAt`: a day late, plus the zone's offset. */
const MAX_ACTED_DAY_OFFSET = 2;

export function insertDoseEvents(database: Database, events: DoseEvent[]): void {
  insertRows(database, 'dose_events', events);
}

export function updateDoseEvent(
  database: Database,
  changes: Pick<DoseEvent, 'id'> & Partial<DoseEvent>,
): void {
  updateRow(database, 'dose_events', changes);
}

/** Adds no row to `deleted_dose_keys`, so `events` can be planned again. */
export function deleteDoseEventRows(database: Database, events: Pick<DoseEvent, 'id'>[]): void {
  for (const batch of chunk(events, BATCH_ROW_COUNT)) {
    database.execute(
      `DELETE FROM dose_events WHERE id IN (${createPlaceholders(batch.length)})`,
      batch.map(event => event.id),
    );
  }
}

export function findDoseEvent(database: Database, doseEventId: string): DoseEvent | null {
  const sql = 'SELECT * FROM dose_events WHERE id = ?';
  return database.execute<DoseEvent>(sql, [doseEventId])[0] ?? null;
}

/** Sorts by date and time in `direction`, and the events of one time by name. */
export function sortDoseEvents(
  events: DoseEvent[],
  direction: 'asc' | 'desc' = 'asc',
): DoseEvent[] {
  return orderBy(
    events,
    ['localDate', 'localTime', event => normalizeName(event.medicineName), 'id'],
    [direction, direction],
  );
}

/** Returns the events in chronological order. */
export function listDoseEvents(database: Database, range: DateRange): DoseEvent[] {
  const sql = 'SELECT * FROM dose_events WHERE localDate BETWEEN ? AND ?';
  return sortDoseEvents(database.execute<DoseEvent>(sql, [range.startDate, range.endDate]));
}

/** The medicine's first unresolved, changeable event with `scheduledAt` after `afterMs`. */
export function findNextDoseEvent(
  database: Database,
  medicineId: string,
  afterMs: number,
  today: LocalDate,
): DoseEvent | null {
  const [event] = database.execute<DoseEvent>(
    `SELECT * FROM dose_events
     WHERE medicineId = ? AND localDate >= ? AND ${STATUS_SQL.pending}
     ORDER BY localDate, scheduledAt LIMIT 1`,
    [medicineId, getFirstChangeableDate(today), afterMs],
  );
  return event ?? null;
}

export type TakenDoseEvent = DoseEvent & { actedAt: number };

/** The part of a query that follows its column list. `medicineIdSql` is an SQL expression. */
function createLastTakenSql(medicineIdSql: string): string {
  // A dose of the day before can have been taken later than any dose of the last day.
  return `FROM dose_events
    WHERE medicineId = ${medicineIdSql} AND resolution = 'taken' AND localDate >= date(
      (SELECT max(localDate) FROM dose_events
       WHERE medicineId = ${medicineIdSql} AND resolution = 'taken'),
      '-1 day')
    ORDER BY actedAt DESC LIMIT 1`;
}

export function findLastTakenEvent(database: Database, medicineId: string): TakenDoseEvent | null {
  const sql = `SELECT * ${createLastTakenSql('?')}`;
  return database.execute<TakenDoseEvent>(sql, [medicineId, medicineId])[0] ?? null;
}

/** The `actedAt` of `findLastTakenEvent` for each of `medicineIds`. */
export function getLastTakenInstants(
  database: Database,
  medicineIds: string[],
): Map<string, number | null> {
  const rows = database.execute<{ id: string; actedAt: number | null }>(
    `SELECT id, (SELECT actedAt ${createLastTakenSql('medicines.id')}) AS actedAt
     FROM medicines WHERE id IN (${createPlaceholders(medicineIds.length)})`,
    medicineIds,
  );
  return new Map(rows.map(({ id, actedAt }) => [id, actedAt]));
}

/** The medicine's doses taken from `startMs` through `endMs`, in order of `actedAt`. */
export function listTakenEvents(
  database: Database,
  medicineId: string,
  startMs: number,
  endMs: number,
): TakenDoseEvent[] {
  const startDate = addDays(toLocalDateTime(startMs, 'UTC').localDate, -MAX_ACTED_DAY_OFFSET);
  const endDate = addDays(toLocalDateTime(endMs, 'UTC').localDate, MAX_ACTED_DAY_OFFSET);
  return database.execute<TakenDoseEvent>(
    `SELECT * FROM dose_events
     WHERE medicineId = ? AND resolution = 'taken' AND localDate BETWEEN ? AND ?
       AND actedAt BETWEEN ? AND ?
     ORDER BY actedAt`,
    [medicineId, startDate, endDate, startMs, endMs],
  );
}
