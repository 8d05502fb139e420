import groupBy from 'lodash/groupBy';

import { createPlaceholders, insertRows, selectRow } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { type LocalDate, MAX_DATE } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import type { Schedule } from '../schedule/schedule';
import { toRegimenVersions } from './historyEdits';
import type { Pause, RegimenHistory, RegimenVersion } from './regimen';

/** A `fromDate` that includes every version and pause. */
export const WHOLE_HISTORY: LocalDate = '0000-01-01';

interface VersionRow extends Omit<RegimenVersion, 'firstDose' | 'schedule'> {
  medicineId: string;
  /** The index in the medicine's whole list of versions. */
  position: number;
  firstDoseDate: LocalDate | null;
  firstDoseTime: LocalTime | null;
  /** JSON. */
  schedule: string;
}

type PauseRow = Pause & { medicineId: string };

function parseVersionRow(row: VersionRow): RegimenVersion {
  const { medicineId, position, firstDoseDate, firstDoseTime, schedule, ...fields } = row;
  return {
    ...fields,
    firstDose:
      firstDoseDate && firstDoseTime
        ? { localDate: firstDoseDate, localTime: firstDoseTime }
        : null,
    schedule: JSON.parse(schedule) as Schedule,
  };
}

function serializeVersion(
  { firstDose, schedule, ...fields }: RegimenVersion,
  medicineId: string,
  position: number,
): VersionRow {
  return {
    ...fields,
    medicineId,
    position,
    firstDoseDate: firstDose?.localDate ?? null,
    firstDoseTime: firstDose?.localTime ?? null,
    schedule: JSON.stringify(schedule),
  };
}

/**
 * Adds each medicine's history, as far as it concerns the day before `fromDate` through `toDate`.
 * The result must not be asked about another date.
 */
export function attachRegimenHistories<Row extends { id: string }>(
  database: Database,
  medicines: Row[],
  fromDate: LocalDate,
  toDate = MAX_DATE,
): (Row & RegimenHistory)[] {
  if (medicines.length === 0) {
    return [];
  }
  const medicineIds = medicines.map(medicine => medicine.id);
  const idList = createPlaceholders(medicineIds.length);
  // CROSS JOIN fixes the join order, so that each medicine's bounds limit its index scan.
  const versionRows = database.execute<VersionRow>(
    `SELECT version.* FROM medicines CROSS JOIN regimen_versions AS version
       ON version.medicineId = medicines.id AND version.effectiveDate >= coalesce(
         (SELECT max(effectiveDate) FROM regimen_versions
          WHERE medicineId = medicines.id AND effectiveDate < ?), '')
       AND version.effectiveDate <= max(
         (SELECT min(effectiveDate) FROM regimen_versions WHERE medicineId = medicines.id), ?)
     WHERE medicines.id IN (${idList}) ORDER BY version.position`,
    [fromDate, toDate, ...medicineIds],
  );
  const pauseRows = database.execute<PauseRow>(
    `SELECT * FROM medicine_pauses
     WHERE (endDate IS NULL OR date(endDate, '+1 day') >= ?) AND startDate <= ?
       AND medicineId IN (${idList})
     ORDER BY startDate`,
    [fromDate, toDate, ...medicineIds],
  );
  const versionRowsById = groupBy(versionRows, row => row.medicineId);
  const pauseRowsById = groupBy(pauseRows, row => row.medicineId);
  return medicines.map(medicine => ({
    ...medicine,
    versions: toRegimenVersions((versionRowsById[medicine.id] ?? []).map(parseVersionRow)),
    pauses: (pauseRowsById[medicine.id] ?? []).map(({ medicineId, ...pause }) => pause),
  }));
}

/**
 * The `fromDate` for an edit of `firstEditedDate` and later dates. It includes the whole pause
 * around that date, and one version that the edit cannot change, to which it compares the next.
 */
export function getFromDateForEdit(
  database: Database,
  medicineId: string,
  firstEditedDate: LocalDate,
): LocalDate {
  const { fromDate } = selectRow<{ fromDate: LocalDate | null }>(
    database,
    `SELECT max(effectiveDate) AS fromDate FROM regimen_versions
     WHERE medicineId = ? AND effectiveDate < coalesce(
       (SELECT startDate FROM medicine_pauses
        WHERE medicineId = ? AND ? BETWEEN startDate AND coalesce(endDate, '${MAX_DATE}')), ?)`,
    [medicineId, medicineId, firstEditedDate, firstEditedDate],
  );
  return fromDate ?? WHOLE_HISTORY;
}

function getStoredPosition(database: Database, { id }: RegimenVersion): number {
  const sql = 'SELECT position FROM regimen_versions WHERE id = ?';
  return selectRow<{ position: number }>(database, sql, [id]).position;
}

/** Stores what differs between `previous`, which was read without a `toDate`, and `next`. */
export function updateRegimenHistory(
  database: Database,
  medicineId: string,
  previous: { versions: RegimenVersion[]; pauses: Pause[] },
  next: RegimenHistory,
): void {
  const [firstVersion] = previous.versions;
  const firstPosition = firstVersion ? getStoredPosition(database, firstVersion) : 0;
  previous.versions
    .filter((version, index) => version !== next.versions[index])
    .forEach(({ id }) => database.execute('DELETE FROM regimen_versions WHERE id = ?', [id]));
  const versionRows = next.versions.flatMap((version, index) =>
    version === previous.versions[index]
      ? []
      : serializeVersion(version, medicineId, firstPosition + index),
  );
  insertRows(database, 'regimen_versions', versionRows);

  previous.pauses
    .filter(pause => !next.pauses.includes(pause))
    .forEach(({ id }) => database.execute('DELETE FROM medicine_pauses WHERE id = ?', [id]));
  const pauseRows = next.pauses
    .filter(pause => !previous.pauses.includes(pause))
    .map(pause => ({ ...pause, medicineId }));
  insertRows(database, 'medicine_pauses', pauseRows);
}
