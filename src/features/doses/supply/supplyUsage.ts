import { roundAmount } from '../../../shared/numbers/roundAmount';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { type Dose, isCountedUnit } from '../../medicines/dose';
import { getMedicine } from '../../medicines/medicineRepository';
import type { RegimenRules } from '../../medicines/regimen/regimen';
import { findSupply, updateSupply } from '../../medicines/supply/supplyRepository';
import { type DoseEvent, type DoseRecord, getTakenDose } from '../doseEvent';
import { getDoseVersion } from '../doseGap';

/** The units of the supply that `dose` uses under `regimen`. */
export function getUnitsForDose(regimen: RegimenRules, { doseAmount, doseUnit }: Dose): number {
  if (doseUnit === regimen.doseUnit && regimen.amountPerSupplyUnit !== null) {
    return doseAmount / regimen.amountPerSupplyUnit;
  }
  return isCountedUnit(doseUnit) ? doseAmount : 1;
}

/** Removes a taken dose from the supply, or returns it. Returns the new `supplyUnitsUsed`. */
export function adjustSupply(
  database: Database,
  event: DoseEvent,
  record: Pick<DoseRecord, 'resolution' | 'actedAt' | 'takenAmount'>,
): number {
  const isTaken = record.resolution === 'taken';
  if (isTaken === (event.resolution === 'taken') && record.takenAmount === event.takenAmount) {
    return event.supplyUnitsUsed;
  }
  const supply = findSupply(database, event.medicineId);
  if (supply === null) {
    return 0;
  }
  const version = getDoseVersion(getMedicine(database, event.medicineId, event.localDate), event);
  const availableUnits = supply.remainingUnits + event.supplyUnitsUsed;
  const takenDose = getTakenDose({ ...event, ...record });
  const usedUnits = Math.min(isTaken ? getUnitsForDose(version, takenDose) : 0, availableUnits);
  updateSupply(database, {
    id: supply.id,
    remainingUnits: roundAmount(availableUnits - usedUnits),
  });
  return usedUnits;
}

/** Whether undoing or deleting `event` would raise the count of its supply. */
export function isReturnableToSupply(database: Database, event: DoseEvent): boolean {
  return event.supplyUnitsUsed > 0 && findSupply(database, event.medicineId) !== null;
}
