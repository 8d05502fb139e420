import { createPlaceholders, insertRow, updateRow } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { SupplyDraft } from '../medicine';

/** Counted in the user's own units, such as tablets. Further doses take `remainingUnits` below 0. */
export interface Supply extends SupplyDraft {
  /** The id of the medicine. */
  id: string;
  /** When the user last counted the supply. */
  countedAt: number;
  /** 1 from the restore of an older backup until the next count. */
  needsRecount: 0 | 1;
  /** The count after the last refill, which a full progress bar stands for. */
  fullUnits: number;
  /** When the refill notification is or was due; `null` has it planned anew, if one is forecast. */
  refillNotificationAt: number | null;
}

export function findSupply(database: Database, medicineId: string): Supply | null {
  return database.execute<Supply>('SELECT * FROM supplies WHERE id = ?', [medicineId])[0] ?? null;
}

export function getSupply(database: Database, medicineId: string): Supply {
  const supply = findSupply(database, medicineId);
  if (supply === null) {
    throw new Error(`medicineId ${medicineId} has no tracked supply`);
  }
  return supply;
}

export function listSupplies(database: Database): Supply[] {
  return database.execute<Supply>('SELECT * FROM supplies');
}

export function listSuppliesWithNotification(database: Database): Supply[] {
  return database.execute('SELECT * FROM supplies WHERE refillNotificationAt IS NOT NULL');
}

export function listSuppliesByIds(database: Database, medicineIds: string[]): Supply[] {
  const sql = `SELECT * FROM supplies WHERE id IN (${createPlaceholders(medicineIds.length)})`;
  return medicineIds.length === 0 ? [] : database.execute<Supply>(sql, medicineIds);
}

export function updateSupply(
  database: Database,
  changes: Pick<Supply, 'id'> & Partial<Supply>,
): void {
  updateRow(database, 'supplies', changes);
}

export function insertSupply(database: Database, supply: Supply): void {
  insertRow(database, 'supplies', supply);
}

export function deleteSupply(database: Database, medicineId: string): void {
  database.execute('DELETE FROM supplies WHERE id = ?', [medicineId]);
}
