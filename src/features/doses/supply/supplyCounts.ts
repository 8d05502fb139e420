import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import type { Medicine, MedicineDraft, SupplyDraft } from '../../medicines/medicine';
import { storeMedicine } from '../../medicines/medicineRepository';
import { toRegimenVersions } from '../../medicines/regimen/historyEdits';
import type { RegimenRules } from '../../medicines/regimen/regimen';
import {
  deleteSupply,
  findSupply,
  insertSupply,
  listSupplies,
  type Supply,
  updateSupply,
} from '../../medicines/supply/supplyRepository';
import { hasOwnSupplyUnit } from '../../medicines/supply/supplyUnits';
import { getFirstChangeableDate } from '../doseStatus';
import type { SavePlan } from '../saving/savePlan';

/** Sets `countedAt` and clears `supplyUnitsUsed`, so that no earlier dose returns to the supply. */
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

function startTracking(
  database: Database,
  medicineId: string,
  draft: SupplyDraft,
  time: CurrentTime,
): void {
  const supply: Supply = {
    ...draft,
    id: medicineId,
    fullUnits: draft.remainingUnits,
    countedAt: time.nowMs,
    needsRecount: 0,
    refillNotificationAt: null,
  };
  insertSupply(database, supply);
  storeSupplyCount(database, supply, draft.remainingUnits, time);
}

/** A count applies at once, so a version before a planned `regimen` must count in the same items. */
function shareSupplyUnit(database: Database, medicine: Medicine, regimen: RegimenRules): void {
  const { doseUnit, amountPerSupplyUnit } = regimen;
  const isOutdated = (version: RegimenRules): boolean =>
    version.doseUnit === doseUnit && hasOwnSupplyUnit(version) !== hasOwnSupplyUnit(regimen);

  if (medicine.versions.some(isOutdated)) {
    const versions = medicine.versions.map(version =>
      isOutdated(version) ? { ...version, amountPerSupplyUnit } : version,
    );
    storeMedicine(database, medicine, { ...medicine, versions: toRegimenVersions(versions) });
  }
}

/** Starts, reconfigures or stops tracking, after `plan` is stored. */
export function saveSupply(database: Database, plan: SavePlan, draft: MedicineDraft): void {
  const { medicine, kind, time } = plan;
  const supply = findSupply(database, medicine.id);
  const hasNewRegimen = kind === 'change' || kind === 'resume';

  shareSupplyUnit(database, medicine, draft);
  if (draft.supply === null) {
    deleteSupply(database, medicine.id);
  } else if (supply === null || draft.replacesSupplyCount) {
    deleteSupply(database, medicine.id);
    startTracking(database, medicine.id, draft.supply, time);
  } else if (hasNewRegimen || draft.supply.refillLeadDays !== supply.refillLeadDays) {
    const { refillLeadDays } = draft.supply;
    updateSupply(database, { id: medicine.id, refillLeadDays, refillNotificationAt: null });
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
