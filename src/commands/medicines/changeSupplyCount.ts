import { storeSupplyCount } from '../../features/doses/supply/supplyCounts';
import { getSupply, updateSupply } from '../../features/medicines/supply/supplyRepository';
import { getCountAfterRefill } from '../../features/medicines/supply/supplyUnits';
import type { CommandContext } from '../CommandContext';
import { runDatedWrite } from '../runWrite';

/** Adds to the stored count, which is below 0 if doses were taken after it had run out. */
export function addRefill(
  context: CommandContext,
  medicineId: string,
  addedUnits: number,
): Promise<void> {
  return runDatedWrite(context, database => {
    const remainingUnits = getCountAfterRefill(getSupply(database, medicineId), addedUnits);
    updateSupply(database, {
      id: medicineId,
      remainingUnits,
      fullUnits: remainingUnits,
      refillNotificationAt: null,
    });
  });
}

export function correctSupplyCount(
  context: CommandContext,
  medicineId: string,
  remainingUnits: number,
): Promise<void> {
  return runDatedWrite(context, (database, time) =>
    storeSupplyCount(database, getSupply(database, medicineId), remainingUnits, time),
  );
}
