import { createPlaceholders, insertRow, selectRow, updateRow } from '../../shared/database/rows';
import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { Medicine } from './medicine';
import { sortByName } from './medicineNames';
import type { Schedule } from './schedule/schedule';

interface MedicineRow extends Omit<Medicine, 'isActive' | 'schedule'> {
  isActive: number;
  /** JSON. */
  schedule: string;
}

function parseMedicineRow(row: MedicineRow): Medicine {
  return {
    ...row,
    isActive: Boolean(row.isActive),
    schedule: JSON.parse(row.schedule) as Schedule,
  };
}

function serializeMedicine(medicine: Medicine): MedicineRow {
  return {
    ...medicine,
    isActive: Number(medicine.isActive),
    schedule: JSON.stringify(medicine.schedule),
  };
}

function selectMedicines(
  database: Database,
  condition: string,
  parameters: SqlValue[] = [],
): Medicine[] {
  return database
    .execute<MedicineRow>(
      `SELECT * FROM medicines WHERE ${condition} ORDER BY name COLLATE NOCASE, createdAt`,
      parameters,
    )
    .map(parseMedicineRow);
}

/** Also returns a medicine that was deleted with its history kept. */
export function getMedicine(database: Database, medicineId: string): Medicine {
  return parseMedicineRow(
    selectRow(database, 'SELECT * FROM medicines WHERE id = ?', [medicineId]),
  );
}

export function listMedicines(database: Database): Medicine[] {
  return sortByName(selectMedicines(database, 'deletedAt IS NULL'));
}

/** Includes medicines whose course has ended or has not started. */
export function listActiveMedicines(database: Database): Medicine[] {
  return selectMedicines(database, 'isActive');
}

/** Includes medicines that were deleted with their history kept. */
export function listMedicinesByIds(database: Database, medicineIds: string[]): Medicine[] {
  return selectMedicines(
    database,
    `id IN (${createPlaceholders(medicineIds.length)})`,
    medicineIds,
  );
}

/** The current medicines, and the deleted ones that still have dose events. */
export function listMedicinesWithHistory(database: Database): Medicine[] {
  const condition =
    'deletedAt IS NULL OR EXISTS (SELECT 1 FROM dose_events WHERE medicineId = medicines.id)';
  return sortByName(selectMedicines(database, condition));
}

export function insertMedicine(database: Database, medicine: Medicine): void {
  insertRow(database, 'medicines', serializeMedicine(medicine));
}

export function updateMedicine(database: Database, medicine: Medicine): void {
  updateRow(database, 'medicines', serializeMedicine(medicine));
}

/** Cascades to the medicine's dose events, supply and changes. */
export function deleteMedicineRow(database: Database, medicineId: string): void {
  database.execute('DELETE FROM medicines WHERE id = ?', [medicineId]);
}
