import { selectRow } from '../../shared/database/rows';
import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { LocalDate } from '../../shared/time/localDate';
import type { DoseEvent } from '../doses/doseEvent';
import { getFirstChangeableDate } from '../doses/doseStatus';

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

/** Doses with the same `scheduledAt`, which share one notification. */
export type DoseGroup = [UnresolvedDose, ...UnresolvedDose[]];

const JSON_FIELDS = [...EVENT_COLUMNS, 'catchUpAt'].map(column => `'${column}', ${column}`);
/** The events that can have a notification. */
const SOURCE_SQL = `dose_events
  WHERE resolution IS NULL AND NOT isEarlier
    AND medicineId IN (SELECT id FROM medicines WHERE deletedAt IS NULL AND reminderStyle <> 'none')`;

/** One JSON text is faster to parse than many rows are to convert in the driver. */
function selectDoses(
  database: Database,
  condition: string,
  parameters: SqlValue[],
): UnresolvedDose[] {
  const { dosesJson } = selectRow<{ dosesJson: string }>(
    database,
    `SELECT json_group_array(json_object(${JSON_FIELDS.join()})) AS dosesJson
     FROM (
       SELECT * FROM ${SOURCE_SQL} AND ${condition}
       ORDER BY scheduledAt, medicineName COLLATE NOCASE, id)`,
    parameters,
  );
  return JSON.parse(dosesJson) as UnresolvedDose[];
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

/** Identifies the set of doses after `today`, without reading their fields. */
export function getLaterDosesKey(database: Database, today: LocalDate): string {
  const sql = `SELECT ifnull(group_concat(rowid), '') AS rowIds FROM ${SOURCE_SQL} AND localDate > ?`;
  return selectRow<{ rowIds: string }>(database, sql, [today]).rowIds;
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
