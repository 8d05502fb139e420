import map from 'lodash/map';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { listMedicinesWithSupply } from '../../medicines/medicineRepository';
import {
  getVersionOnDate,
  isFinishedOnDate,
  isInUseOnDate,
  iterateDoses,
} from '../../medicines/regimen/regimenHistory';
import { getLargestDose } from '../../medicines/schedule/doseRange';
import { listSuppliesByIds, type Supply } from '../../medicines/supply/supplyRepository';
import { getUnitsForDose } from '../../medicines/supply/supplyUnits';
import { readStoredDoses } from '../scheduling/dosePlanRepository';
import { createAvailableDoseTest } from '../scheduling/planDoseEvents';

const FORECAST_DAY_COUNT = 365;
/** An as-needed medicine has no run-out date, so it needs a refill at this many doses. */
const AS_NEEDED_REFILL_DOSE_COUNT = 5;
/** Absorbs the rounding of fractional doses, such as thirds of a tablet. */
const UNIT_TOLERANCE = 0.001;

export interface SupplyForecast {
  medicine: Medicine;
  supply: Supply;
  /**
   * The date of the first dose that the supply does not cover. `null` if it covers the course or
   * the next year, or if the medicine is taken as needed.
   */
  runOutDate: LocalDate | null;
  /** The date from which the user is asked to refill; `null` if no refill is forecast. */
  refillDate: LocalDate | null;
}

function findRunOutDate(
  database: Database,
  medicine: Medicine,
  supply: Supply,
  time: CurrentTime,
): LocalDate | null {
  const { today } = time;
  const tomorrow = addDays(today, 1);
  const stored = readStoredDoses(database, medicine.id, today, tomorrow);
  const canBeTaken = createAvailableDoseTest(stored, time);
  const lastForecastDate = addDays(today, FORECAST_DAY_COUNT);

  let requiredUnits = 0;
  for (const dose of iterateDoses(medicine, today)) {
    if (dose.localDate > lastForecastDate) {
      break;
    }
    if (dose.localDate > tomorrow || canBeTaken(dose)) {
      const { version, doseAmount } = dose;
      requiredUnits += getUnitsForDose(version, { doseAmount, doseUnit: version.doseUnit });
    }
    if (requiredUnits > supply.remainingUnits + UNIT_TOLERANCE) {
      return dose.localDate;
    }
  }
  return null;
}

export function forecastSupply(
  database: Database,
  medicine: Medicine,
  supply: Supply,
  time: CurrentTime,
): SupplyForecast {
  const version = getVersionOnDate(medicine, time.today);
  if (version.schedule.days.kind === 'asNeeded') {
    const unitsPerDose = getUnitsForDose(version, getLargestDose(version));
    const isLow = supply.remainingUnits <= AS_NEEDED_REFILL_DOSE_COUNT * unitsPerDose;
    const refillDate = isLow && isInUseOnDate(medicine, time.today) ? time.today : null;
    return { medicine, supply, runOutDate: null, refillDate };
  }
  const runOutDate = isFinishedOnDate(medicine, time.today)
    ? null
    : findRunOutDate(database, medicine, supply, time);
  const refillDate = runOutDate === null ? null : addDays(runOutDate, -supply.refillLeadDays);
  return { medicine, supply, runOutDate, refillDate };
}

/** Returns a forecast for each medicine whose supply is tracked. */
export function listSupplyForecasts(database: Database, time: CurrentTime): SupplyForecast[] {
  const medicines = listMedicinesWithSupply(database, time.today);
  const supplies = listSuppliesByIds(database, map(medicines, 'id'));
  return medicines.flatMap(medicine => {
    const supply = supplies.find(({ id }) => id === medicine.id);
    return supply ? [forecastSupply(database, medicine, supply, time)] : [];
  });
}

export function needsRefill({ refillDate }: SupplyForecast, today: LocalDate): boolean {
  return refillDate !== null && refillDate <= today;
}

/** The supplies that need a refill or a recount. Empty until the forecasts are read. */
export function useSuppliesNeedingAction(): SupplyForecast[] {
  const { data = [] } = useDatabaseQuery(['doses', 'suppliesNeedingAction'], (database, time) =>
    listSupplyForecasts(database, time).filter(
      forecast =>
        needsRefill(forecast, time.today) ||
        (forecast.supply.needsRecount === 1 && isInUseOnDate(forecast.medicine, time.today)),
    ),
  );
  return data;
}
