import zipObject from 'lodash/zipObject';

import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { LocalDate } from '../../shared/time/localDate';
import type { DoseEvent } from '../doses/doseEvent';
import { getFirstChangeableDate } from '../doses/doseStatus';

export const MAX_DOSE_NOTIFICATION_COUNT = 60;

/** A series is the doses that share these columns and `catchUpAt`: usually one time on many dates. */
const SERIES_EVENT_COLUMNS = [
  'doseTimeId',
  'medicineId',
  'versionId',
  'medicineName',
  'strength',
  'doseAmount',
  'doseUnit',
  'localTime',
  'snoozedUntil',
] as const;
const SERIES_COLUMNS = [...SERIES_EVENT_COLUMNS, 'catchUpAt'];

type EventColumn = (typeof SERIES_EVENT_COLUMNS)[number] | 'id' | 'localDate' | 'scheduledAt';
type DoseSeries = [
  seriesValues: SqlValue[],
  occurrences: [id: string, localDate: LocalDate, scheduledAt: number][],
];

export interface UnresolvedDose extends Pick<DoseEvent, EventColumn> {
  /** See `runWithCatchUps`. */
  catchUpAt: number | null;
}

/** Doses with the same `scheduledAt`, which share one notification. */
export type DoseGroup = [UnresolvedDose, ...UnresolvedDose[]];

/** The events that can have a notification. */
const SOURCE_SQL = `dose_events
  WHERE resolution IS NULL AND NOT isEarlier
    AND medicineId IN (SELECT id FROM medicines WHERE deletedAt IS NULL AND reminderStyle <> 'none')`;

function expandSeries([seriesValues, occurrences]: DoseSeries): UnresolvedDose[] {
  const fields = zipObject(SERIES_COLUMNS, seriesValues);
  return occurrences.map(
    ([id, localDate, scheduledAt]) => ({ id, localDate, scheduledAt, ...fields }) as UnresolvedDose,
  );
}

/** Reads one JSON text for each series, since a driver is slow to convert many rows and columns. */
function selectDoses(
  database: Database,
  condition: string,
  parameters: SqlValue[],
): UnresolvedDose[] {
  const rows = database.execute<{ seriesJson: string }>(
    `SELECT json_array(
       json_array(${SERIES_COLUMNS.join()}),
       json_group_array(json_array(id, localDate, scheduledAt))) AS seriesJson
     FROM ${SOURCE_SQL} AND ${condition}
     GROUP BY ${SERIES_COLUMNS.join()} ORDER BY medicineName COLLATE NOCASE, doseTimeId`,
    parameters,
  );
  const doses = rows.flatMap(row => expandSeries(JSON.parse(row.seriesJson) as DoseSeries));
  return doses.sort((first, second) => first.scheduledAt - second.scheduledAt);
}

/** The doses of yesterday and today, in chronological order. */
export function listRecentDoses(database: Database, today: LocalDate): UnresolvedDose[] {
  return selectDoses(database, 'localDate BETWEEN ? AND ?', [getFirstChangeableDate(today), today]);
}

/** The doses after `today`, in chronological order, through the first instant without a slot. */
export function listLaterDoses(database: Database, today: LocalDate): UnresolvedDose[] {
  return selectDoses(
    database,
    `localDate > ? AND scheduledAt IN (
       SELECT DISTINCT scheduledAt FROM ${SOURCE_SQL} AND localDate > ?
       ORDER BY scheduledAt LIMIT ${MAX_DOSE_NOTIFICATION_COUNT + 1})`,
    [today, today],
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

/** `doses` must be in chronological order. */
export function groupByInstant(doses: UnresolvedDose[]): DoseGroup[] {
  const groups: DoseGroup[] = [];
  for (const dose of doses) {
    const group = groups[groups.length - 1];
    if (group?.[0].scheduledAt === dose.scheduledAt) {
      group.push(dose);
    } else {
      groups.push([dose]);
    }
  }
  return groups;
}
