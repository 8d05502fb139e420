import { createPlaceholders, insertRow, selectRow, updateRow } from '../../shared/database/rows';
import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import { addDays, getLaterDate, type LocalDate } from '../../shared/time/localDate';
import type { Medicine, MedicineRecord } from './medicine';
import { sortByName } from './medicineNames';
import { getLastDateWithPauses, getLastVersion } from './regimen/regimenHistory';
import {
  attachRegimenHistories,
  getFromDateForEdit,
  updateRegimenHistory,
  WHOLE_HISTORY,
} from './regimen/regimenRepository';

// `fromDate` and `toDate` bound the dates about which the caller asks the medicines' histories.

function selectRecords(
  database: Database,
  condition: string,
  parameters: SqlValue[] = [],
): MedicineRecord[] {
  const sql = `SELECT * FROM medicines WHERE ${condition} ORDER BY createdAt, rowid`;
  return sortByName(database.execute<MedicineRecord>(sql, parameters));
}

/** The medicines that are not deleted, in order of name. */
export function listMedicineRecords(database: Database): MedicineRecord[] {
  return selectRecords(database, 'deletedAt IS NULL');
}

/** The name and look of each medicine that is not deleted, in no order. */
export function listMedicineLabels(
  database: Database,
): Pick<MedicineRecord, 'id' | 'name' | 'shape' | 'color'>[] {
  return database.execute('SELECT id, name, shape, color FROM medicines WHERE deletedAt IS NULL');
}

/** The current medicines, and the deleted ones that still have dose events. */
export function listMedicinesWithEvents(database: Database, fromDate: LocalDate): Medicine[] {
  const condition =
    'deletedAt IS NULL OR EXISTS (SELECT 1 FROM dose_events WHERE medicineId = medicines.id)';
  return attachRegimenHistories(database, selectRecords(database, condition), fromDate);
}

/** The parameters are the first `historyEndDate` and the first event date of interest. */
const NOT_ENDED_SQL = `(historyEndDate IS NULL OR historyEndDate >= ?
  OR EXISTS (SELECT 1 FROM dose_events WHERE medicineId = medicines.id AND localDate >= ?))`;

/** Omits each medicine whose history and events all precede the day before `fromDate`. */
function selectMedicinesFromDate(
  database: Database,
  condition: string,
  fromDate: LocalDate,
): Medicine[] {
  const firstDate = addDays(fromDate, -1);
  const records = selectRecords(database, `${condition} AND ${NOT_ENDED_SQL}`, [
    firstDate,
    firstDate,
  ]);
  return attachRegimenHistories(database, records, fromDate);
}

/** Includes medicines that are paused or have not started, but not those that ended earlier. */
export function listMedicines(database: Database, fromDate: LocalDate): Medicine[] {
  return selectMedicinesFromDate(database, 'deletedAt IS NULL', fromDate);
}

/** Those of `listMedicines` whose supply is tracked. */
export function listMedicinesWithSupply(database: Database, fromDate: LocalDate): Medicine[] {
  return selectMedicinesFromDate(database, 'id IN (SELECT id FROM supplies)', fromDate);
}

export function listMedicinesIncludingDeleted(database: Database, fromDate: LocalDate): Medicine[] {
  return selectMedicinesFromDate(database, 'TRUE', fromDate);
}

/** Like `listMedicinesIncludingDeleted`, without whatever starts after `toDate`. */
export function listMedicinesBetween(
  database: Database,
  fromDate: LocalDate,
  toDate: LocalDate,
): Medicine[] {
  const firstDate = addDays(fromDate, -1);
  const startCondition = 'medicineId = medicines.id AND effectiveDate <= ?';
  const records = selectRecords(
    database,
    `${NOT_ENDED_SQL} AND (EXISTS (SELECT 1 FROM regimen_versions WHERE ${startCondition})
       OR EXISTS (SELECT 1 FROM amount_only_versions WHERE ${startCondition}))`,
    [firstDate, firstDate, toDate, toDate],
  );
  return attachRegimenHistories(database, records, fromDate, toDate);
}

/** Those of `listMedicines`, and the `endedCount` that ended or were saved last before them. */
export function listRecentMedicines(
  database: Database,
  fromDate: LocalDate,
  endedCount: number,
): Medicine[] {
  const firstDate = addDays(fromDate, -1);
  const [oldestRow] = database.execute<{ historyEndDate: LocalDate }>(
    `SELECT historyEndDate FROM medicines WHERE deletedAt IS NULL AND historyEndDate < ?
     ORDER BY historyEndDate DESC LIMIT 1 OFFSET ?`,
    [firstDate, endedCount - 1],
  );
  const records = selectRecords(database, `deletedAt IS NULL AND ${NOT_ENDED_SQL}`, [
    oldestRow?.historyEndDate ?? WHOLE_HISTORY,
    firstDate,
  ]);
  return attachRegimenHistories(database, records, fromDate);
}

/** Its cost grows with every past course, so use it only for a list that displays them. */
export function listMedicinesIncludingEnded(database: Database, fromDate: LocalDate): Medicine[] {
  return attachRegimenHistories(database, listMedicineRecords(database), fromDate);
}

export function countMedicines(database: Database): number {
  const sql = 'SELECT count(*) AS medicineCount FROM medicines WHERE deletedAt IS NULL';
  return selectRow<{ medicineCount: number }>(database, sql).medicineCount;
}

export function hasAnyMedicine(database: Database): boolean {
  return database.execute('SELECT 1 FROM medicines WHERE deletedAt IS NULL LIMIT 1').length > 0;
}

/** Includes medicines that were deleted with their history kept. */
export function listMedicinesByIds(
  database: Database,
  medicineIds: string[],
  fromDate: LocalDate,
  toDate?: LocalDate,
): Medicine[] {
  if (medicineIds.length === 0) {
    return [];
  }
  const condition = `id IN (${createPlaceholders(medicineIds.length)})`;
  return attachRegimenHistories(
    database,
    selectRecords(database, condition, medicineIds),
    fromDate,
    toDate,
  );
}

/** Also returns a medicine that was deleted with its history kept. */
export function getMedicine(
  database: Database,
  medicineId: string,
  fromDate = WHOLE_HISTORY,
): Medicine {
  const [medicine] = listMedicinesByIds(database, [medicineId], fromDate);
  if (medicine === undefined) {
    throw new Error(`No medicine has medicineId ${medicineId}`);
  }
  return medicine;
}

/** Has as much history as a change of `firstEditedDate` and later dates needs. */
export function getMedicineForEdit(
  database: Database,
  medicineId: string,
  firstEditedDate: LocalDate,
): Medicine {
  return getMedicine(
    database,
    medicineId,
    getFromDateForEdit(database, medicineId, firstEditedDate),
  );
}

/** No dose, version or save of `medicine` is dated after the result; `null` if it has no end. */
function getHistoryEndDate(medicine: Medicine): LocalDate | null {
  const { effectiveDate } = getLastVersion(medicine);
  const lastDate = getLastDateWithPauses(medicine);
  return lastDate && [lastDate, effectiveDate, medicine.fillFromDate].reduce(getLaterDate);
}

/** `previous` is the result of `getMedicineForEdit`, or `null` if `medicine` is new. */
export function storeMedicine(
  database: Database,
  previous: Medicine | null,
  medicine: Medicine,
): void {
  const { versions, pauses, ...record } = medicine;
  const row = { ...record, historyEndDate: getHistoryEndDate(medicine) };
  if (previous === null) {
    insertRow(database, 'medicines', row);
  } else {
    updateRow(database, 'medicines', row);
  }
  updateRegimenHistory(database, medicine.id, previous ?? { versions: [], pauses: [] }, medicine);
}

/** Cascades to the medicine's history, dose events and supply. */
export function deleteMedicineRow(database: Database, medicineId: string): void {
  database.execute('DELETE FROM medicines WHERE id = ?', [medicineId]);
}
