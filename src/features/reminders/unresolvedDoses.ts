import flatten from 'lodash/flatten';
import zipObject from 'lodash/zipObject';

import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { LocalDate } from '../../shared/time/localDate';
import type { ScheduledEvent } from '../doses/doseEvent';
import { getFirstChangeableDate } from '../doses/doseStatus';
import { DOSE_IDENTITY_SQL, getDoseIdentity } from '../doses/scheduling/planDoseEvents';
import { sortByName } from '../medicines/medicineNames';

export const MAX_DOSE_NOTIFICATION_COUNT = 60;

const SERIES_COLUMNS = [
  'doseTimeId',
  'medicineId',
  'versionId',
  'medicineName',
  'strength',
  'doseAmount',
  'doseUnit',
  'localTime',
  'snoozedUntil',
  'catchUpAt',
] as const;

interface EventRow extends ScheduledEvent {
  /** See `runWithCatchUps`. */
  catchUpAt: number | null;
}

/** The fields of doses that differ only in their date. */
export type DoseSeries = Pick<EventRow, (typeof SERIES_COLUMNS)[number]>;

export interface UnresolvedDose
  extends DoseSeries, Pick<EventRow, 'id' | 'localDate' | 'scheduledAt'> {
  /** The same object for each dose of the series. */
  series: DoseSeries;
}

/** Doses with the same `scheduledAt`, which share one notification. */
export type DoseGroup = [UnresolvedDose, ...UnresolvedDose[]];

type EncodedSeries = [
  values: SqlValue[],
  /** The id of an event from schema 1. Every other id is the event's `getDoseIdentity`. */
  migratedId: string | null,
  instantsByDate: Record<LocalDate, number>,
];

/** The events that can have a notification. */
const SOURCE_SQL = `dose_events
  WHERE resolution IS NULL AND NOT isEarlier
    AND medicineId IN (SELECT id FROM medicines WHERE deletedAt IS NULL AND reminderStyle <> 'none')`;

function expandSeries([values, migratedId, instantsByDate]: EncodedSeries): UnresolvedDose[] {
  const series = zipObject(SERIES_COLUMNS, values) as DoseSeries;
  return Object.keys(instantsByDate).map(localDate => ({
    id: migratedId ?? getDoseIdentity({ localDate, doseTimeId: series.doseTimeId }),
    localDate,
    scheduledAt: instantsByDate[localDate] as number,
    series,
    ...series,
  }));
}

/** In order of name. Reads one row for each series, since a driver is slow to convert many rows. */
function selectDoses(
  database: Database,
  condition: string,
  parameters: SqlValue[],
): UnresolvedDose[] {
  const columnsSql = SERIES_COLUMNS.join();
  const migratedIdSql = `nullif(id, ${DOSE_IDENTITY_SQL})`;
  const rows = database.execute<{ name: string; seriesJson: string }>(
    `SELECT medicineName AS name,
       json_array(
         json_array(${columnsSql}), ${migratedIdSql}, json_group_object(localDate, scheduledAt)
       ) AS seriesJson
     FROM ${SOURCE_SQL} AND ${condition}
     GROUP BY ${columnsSql}, ${migratedIdSql}`,
    parameters,
  );
  return flatten(
    sortByName(rows).map(row => expandSeries(JSON.parse(row.seriesJson) as EncodedSeries)),
  );
}

/** The doses of yesterday and today. */
export function listRecentDoses(database: Database, today: LocalDate): UnresolvedDose[] {
  return selectDoses(database, 'localDate BETWEEN ? AND ?', [getFirstChangeableDate(today), today]);
}

/** The doses from yesterday through the first instant after `today` that cannot have a slot. */
export function listUnresolvedDoses(
  database: Database,
  { nowMs, today }: CurrentTime,
): UnresolvedDose[] {
  // A dose after `today` can precede `nowMs` if its `scheduledAt` is from another zone.
  return selectDoses(
    database,
    `localDate >= ? AND scheduledAt <= coalesce(
       (SELECT DISTINCT scheduledAt FROM ${SOURCE_SQL} AND localDate > ? AND scheduledAt > ?
        ORDER BY scheduledAt LIMIT 1 OFFSET ${MAX_DOSE_NOTIFICATION_COUNT}),
       scheduledAt)`,
    [getFirstChangeableDate(today), today, nowMs],
  );
}

/** The doses after `today` that were taken or skipped ahead of their date. */
export function listResolvedLaterIds(database: Database, today: LocalDate): string[] {
  const rows = database.execute<{ id: string }>(
    "SELECT id FROM dose_events WHERE resolution IN ('taken', 'skipped') AND localDate > ?",
    [today],
  );
  return rows.map(row => row.id);
}

export function hasDoses(doses: UnresolvedDose[]): doses is DoseGroup {
  return doses.length > 0;
}

/** The groups are in chronological order, and each keeps the order of `doses`. */
export function groupByInstant(doses: UnresolvedDose[]): DoseGroup[] {
  const groupsByInstant = new Map<number, DoseGroup>();
  for (const dose of doses) {
    const group = groupsByInstant.get(dose.scheduledAt);
    if (group) {
      group.push(dose);
    } else {
      groupsByInstant.set(dose.scheduledAt, [dose]);
    }
  }
  return [...groupsByInstant.values()].sort(
    (first, second) => first[0].scheduledAt - second[0].scheduledAt,
  );
}
