import { createPlaceholders, insertRow, updateRow } from '../../shared/database/rows';
import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { LocalDate } from '../../shared/time/localDate';
import type { Medicine, MedicineRecord } from './medicine';
import { sortByName } from './medicineNames';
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

/** The current medicines, and the deleted ones that still have dose events. */
export function listMedicinesWithEvents(database: Database, fromDate: LocalDate): Medicine[] {
  const condition =
    'deletedAt IS NULL OR EXISTS (SELECT 1 FROM dose_events WHERE medicineId = medicines.id)';
  return attachRegimenHistories(database, selectRecords(database, condition), fromDate);
}

/** Includes medicines that are paused, have ended or have not started. */
export function listMedicines(database: Database, fromDate: LocalDate): Medicine[] {
  return attachRegimenHistories(database, listMedicineRecords(database), fromDate);
}

/** Includes medicines that were deleted with their history kept. */
export function listAllMedicines(database: Database, fromDate: LocalDate): Medicine[] {
  return attachRegimenHistories(database, selectRecords(database, 'TRUE'), fromDate);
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

/** `previous` is the result of `getMedicineForEdit`, or `null` if `medicine` is new. */
export function storeMedicine(
  database: Database,
  previous: Medicine | null,
  medicine: Medicine,
): void {
  const { versions, pauses, ...record } = medicine;
  if (previous === null) {
    insertRow(database, 'medicines', record);
  } else {
    updateRow(database, 'medicines', record);
  }
  updateRegimenHistory(database, medicine.id, previous ?? { versions: [], pauses: [] }, medicine);
}

/** Cascades to the medicine's history, dose events and supply. */
export function deleteMedicineRow(database: Database, medicineId: string): void {
  database.execute('DELETE FROM medicines WHERE id = ?', [medicineId]);
}
