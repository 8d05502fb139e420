import { selectRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { DoseEvent } from '../doses/doseEvent';
import { getFirstChangeableDate } from '../doses/doseStatus';
import type { Medicine } from '../medicines/medicine';

export const MAX_DOSE_NOTIFICATION_COUNT = 60;

const EVENT_COLUMNS = [
  'id',
  'medicineId',
  'versionId',
  'doseTimeId',
  'medicineName',
  'strength',
  'doseAmount',
  'doseUnit',
  'localDate',
  'localTime',
  'scheduledAt',
  'snoozedUntil',
] as const;

export interface UnresolvedDose extends Pick<DoseEvent, (typeof EVENT_COLUMNS)[number]> {
  /** See `runWithCatchUps`. */
  catchUpAt: number | null;
}

const COLUMNS = [...EVENT_COLUMNS, 'catchUpAt'];
const ORDER_SQL = 'ORDER BY scheduledAt, medicineName COLLATE NOCASE, id';
const SOURCE_SQL = `dose_events
  WHERE resolution IS NULL AND NOT isEarlier
    AND medicineId IN (SELECT id FROM medicines WHERE deletedAt IS NULL AND reminderStyle <> 'none')`;

// One JSON text is faster to parse than hundreds of rows are to convert in the driver.
const LATER_DOSES_SQL = `
  SELECT json_group_array(json_object(${COLUMNS.map(column => `'${column}', ${column}`).join()})) AS dosesJson
  FROM (
    SELECT ${COLUMNS.join()} FROM ${SOURCE_SQL} AND localDate > ?1 AND scheduledAt IN (
      SELECT DISTINCT scheduledAt FROM ${SOURCE_SQL} AND localDate > ?1
      ORDER BY scheduledAt LIMIT ${MAX_DOSE_NOTIFICATION_COUNT + 1})
    ${ORDER_SQL})`;

const laterDosesCache = new WeakMap<Database, { key: string; doses: UnresolvedDose[] }>();

/**
 * The doses after `today`, up to the first instant for which no slot is left. Their fields follow
 * from `medicines` and the zone, so they are read again only if those or the set of events differ.
 */
function listLaterDoses(
  database: Database,
  medicines: Medicine[],
  { today }: CurrentTime,
): UnresolvedDose[] {
  const eventSet = selectRow(
    database,
    `SELECT group_concat(rowid), sum(scheduledAt) FROM ${SOURCE_SQL} AND localDate > ?`,
    [today],
  );
  const key = JSON.stringify([medicines, eventSet]);
  const cached = laterDosesCache.get(database);
  if (cached?.key === key) {
    return cached.doses;
  }
  const { dosesJson } = selectRow<{ dosesJson: string }>(database, LATER_DOSES_SQL, [today]);
  const doses = JSON.parse(dosesJson) as UnresolvedDose[];
  laterDosesCache.set(database, { key, doses });
  return doses;
}

/** Lists the changeable doses of those `medicines` that have notifications, in chronological order. */
export function listUnresolvedDoses(
  database: Database,
  medicines: Medicine[],
  time: CurrentTime,
): UnresolvedDose[] {
  const recentDoses = database.execute<UnresolvedDose>(
    `SELECT ${COLUMNS.join()} FROM ${SOURCE_SQL} AND localDate BETWEEN ? AND ? ${ORDER_SQL}`,
    [getFirstChangeableDate(time.today), time.today],
  );
  return recentDoses.concat(listLaterDoses(database, medicines, time));
}
