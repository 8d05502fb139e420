import { roundAmount } from '../../../shared/numbers/amounts';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { getMedicine } from '../../medicines/medicineRepository';
import { findSupply, type Supply, updateSupply } from '../../medicines/supply/supplyRepository';
import { getUnitsForDose } from '../../medicines/supply/supplyUnits';
import type { DoseEvent, DoseRecord } from '../doseEvent';
import { getDoseVersion } from '../doseGap';

type SupplyRecord = Pick<DoseRecord, 'resolution' | 'actedAt' | 'takenAmount'>;

/** Whether the count of `supply` was made before the taken dose `next`, and so still includes it. */
function isTakenAfterCount(supply: Supply, event: DoseEvent, next: SupplyRecord): boolean {
  const isSameRecord = event.resolution === 'taken' && event.actedAt === next.actedAt;
  // `storeSupplyCount` clears `supplyUnitsUsed`, which also orders a dose and a count of one instant.
  return isSameRecord ? event.supplyUnitsUsed > 0 : (next.actedAt ?? 0) >= supply.countedAt;
}

/** Applies the change of a dose's record to the supply, and returns the new `supplyUnitsUsed`. */
export function adjustSupply(database: Database, event: DoseEvent, next: SupplyRecord): number {
  const supply = findSupply(database, event.medicineId);
  if (supply === null) {
    return 0;
  }
  let usedUnits = 0;
  if (next.resolution === 'taken' && isTakenAfterCount(supply, event, next)) {
    const version = getDoseVersion(getMedicine(database, event.medicineId, event.localDate), event);
    usedUnits = getUnitsForDose(version, {
      doseUnit: event.doseUnit,
      doseAmount: next.takenAmount ?? event.doseAmount,
    });
  }
  const remainingUnits = roundAmount(supply.remainingUnits + event.supplyUnitsUsed - usedUnits);
  updateSupply(database, { id: supply.id, remainingUnits });
  return usedUnits;
}

/** Whether undoing or deleting the changeable dose `event` raises its medicine's count. */
export function isReturnableToSupply(database: Database, event: DoseEvent): boolean {
  return event.supplyUnitsUsed > 0 && findSupply(database, event.medicineId) !== null;
}
