import { insertRow, updateRow } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { SupplyDraft } from '../medicine';

/** Counted in the user's own units, such as tablets, whatever the dose unit is. */
export interface Supply extends SupplyDraft {
  /** The id of the medicine. */
  id: string;
  /** When the user last counted the supply. */
  countedAt: number;
  /** The count after the last refill, which a full progress bar stands for. */
  fullUnits: number;
  /** When the refill notification is or was due; `null` if no refill is forecast. */
  refillNotificationAt: number | null;
}

export function findSupply(database: Database, medicineId: string): Supply | null {
  return database.execute<Supply>('SELECT * FROM supplies WHERE id = ?', [medicineId])[0] ?? null;
}

export function listSupplies(database: Database): Supply[] {
  return database.execute<Supply>('SELECT * FROM supplies');
}

export function updateSupply(
  database: Database,
  changes: Pick<Supply, 'id'> & Partial<Supply>,
): void {
  updateRow(database, 'supplies', changes);
}

/** Starts, reconfigures or, for a `draft` of `null`, stops tracking. Keeps an existing count. */
export function saveSupply(
  database: Database,
  medicineId: string,
  draft: SupplyDraft | null,
  nowMs: number,
): void {
  if (draft === null) {
    database.execute('DELETE FROM supplies WHERE id = ?', [medicineId]);
  } else if (findSupply(database, medicineId) === null) {
    insertRow(database, 'supplies', {
      id: medicineId,
      ...draft,
      fullUnits: draft.remainingUnits,
      countedAt: nowMs,
    });
  } else {
    updateSupply(database, { id: medicineId, refillLeadDays: draft.refillLeadDays });
  }
}
