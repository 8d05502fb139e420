import {
  findSupply,
  type Supply,
  updateSupply,
} from '../../features/medicines/supply/supplyRepository';
import { roundAmount } from '../../shared/numbers/roundAmount';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CommandContext } from '../CommandContext';
import { runDatedWrite } from '../runWrite';

function getSupply(database: Database, medicineId: string): Supply {
  const supply = findSupply(database, medicineId);
  if (supply === null) {
    throw new Error(`medicineId ${medicineId} has no tracked supply`);
  }
  return supply;
}

// Resetting `refillNotificationAt` lets the new count have a refill notification of its own.

export function addRefill(
  context: CommandContext,
  medicineId: string,
  addedUnits: number,
): Promise<void> {
  return runDatedWrite(context, database => {
    const remainingUnits = roundAmount(getSupply(database, medicineId).remainingUnits + addedUnits);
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
  return runDatedWrite(context, database => {
    const fullUnits = Math.max(getSupply(database, medicineId).fullUnits, remainingUnits);
    updateSupply(database, {
      id: medicineId,
      remainingUnits,
      fullUnits,
      refillNotificationAt: null,
    });
  });
}
