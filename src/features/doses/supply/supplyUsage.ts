import { roundAmount } from '../../../shared/numbers/roundAmount';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { getMedicine } from '../../medicines/medicineRepository';
import { findSupply, type Supply, updateSupply } from '../../medicines/supply/supplyRepository';
import { getUnitsForDose } from '../../medicines/supply/supplyUnits';
import type { DoseEvent } from '../doseEvent';
import { getDoseVersion } from '../doseGap';

/** Whether the count of `supply` was made before the taken dose `next`, and so still includes it. */
function isTakenAfterCount(supply: Supply, previous: DoseEvent, next: DoseEvent): boolean {
  const isSameRecord = previous.resolution === 'taken' && previous.actedAt === next.actedAt;
  // `storeSupplyCount` clears `supplyUnitsUsed`, which also orders a dose and a count of one instant.
  return isSameRecord ? previous.supplyUnitsUsed > 0 : (next.actedAt ?? 0) >= supply.countedAt;
}

/** Applies the change of a dose's record to the supply, and returns the new `supplyUnitsUsed`. */
export function adjustSupply(database: Database, previous: DoseEvent, next: DoseEvent): number {
  const supply = findSupply(database, next.medicineId);
  if (supply === null) {
    return 0;
  }
  let usedUnits = 0;
  if (next.resolution === 'taken' && isTakenAfterCount(supply, previous, next)) {
    const version = getDoseVersion(getMedicine(database, next.medicineId, next.localDate), next);
    usedUnits = getUnitsForDose(version, {
      ...next,
      doseAmount: next.takenAmount ?? next.doseAmount,
    });
  }
  const remainingUnits = roundAmount(supply.remainingUnits + previous.supplyUnitsUsed - usedUnits);
  updateSupply(database, { id: supply.id, remainingUnits });
  return usedUnits;
}

/** Whether undoing or deleting the changeable dose `event` raises its medicine's count. */
export function isReturnableToSupply(database: Database, event: DoseEvent): boolean {
  return event.supplyUnitsUsed > 0 && findSupply(database, event.medicineId) !== null;
}
