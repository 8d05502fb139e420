import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import type { SupplyDraft } from '../../medicines/medicine';
import {
  deleteSupply,
  findSupply,
  insertSupply,
  listSupplies,
  type Supply,
  updateSupply,
} from '../../medicines/supply/supplyRepository';
import { getFirstChangeableDate } from '../doseStatus';

/** A count is true at its instant, so no dose that was taken before it can return to the supply. */
export function storeSupplyCount(
  database: Database,
  supply: Supply,
  remainingUnits: number,
  time: CurrentTime,
): void {
  updateSupply(database, {
    id: supply.id,
    remainingUnits,
    fullUnits: Math.max(supply.fullUnits, remainingUnits),
    countedAt: time.nowMs,
    needsRecount: 0,
    refillNotificationAt: null,
  });
  database.execute(
    'UPDATE dose_events SET supplyUnitsUsed = 0 WHERE medicineId = ? AND localDate >= ? AND supplyUnitsUsed > 0',
    [supply.id, getFirstChangeableDate(time.today)],
  );
}

/** Starts, reconfigures or, for a `draft` of `null`, stops tracking. Keeps an existing count. */
export function saveSupply(
  database: Database,
  medicineId: string,
  draft: SupplyDraft | null,
  time: CurrentTime,
): void {
  const supply = findSupply(database, medicineId);
  if (draft === null) {
    deleteSupply(database, medicineId);
  } else if (supply === null) {
    const newSupply: Supply = {
      ...draft,
      id: medicineId,
      fullUnits: draft.remainingUnits,
      countedAt: time.nowMs,
      needsRecount: 0,
      refillNotificationAt: null,
    };
    insertSupply(database, newSupply);
    storeSupplyCount(database, newSupply, draft.remainingUnits, time);
  } else if (draft.refillLeadDays !== supply.refillLeadDays) {
    updateSupply(database, {
      id: medicineId,
      refillLeadDays: draft.refillLeadDays,
      refillNotificationAt: null,
    });
  }
}

/** This phone has shown none of a backup's notifications, and knows no dose taken since then. */
export function resetRestoredSupplies(
  database: Database,
  backupCreatedAt: number,
  time: CurrentTime,
): void {
  const isOutdated = toLocalDateTime(backupCreatedAt, time.timeZone).localDate < time.today;
  for (const { id, needsRecount } of listSupplies(database)) {
    updateSupply(database, {
      id,
      needsRecount: isOutdated ? 1 : needsRecount,
      refillNotificationAt: null,
    });
  }
}
