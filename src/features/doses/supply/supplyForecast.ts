import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import { toInstant } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import { listActiveMedicines } from '../../medicines/medicineRepository';
import { isWithinCourse, iterateDoses } from '../../medicines/schedule/scheduledDoses';
import {
  getUnitsForDose,
  listSupplies,
  type Supply,
} from '../../medicines/supply/supplyRepository';
import { getMissedCutoffMs } from '../doseStatus';
import { readDoseKeyIndex } from '../scheduling/doseKeys';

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
  { nowMs, timeZone, today }: CurrentTime,
): LocalDate | null {
  const { isClosed } = readDoseKeyIndex(database, medicine.id, today);
  const lastForecastDate = addDays(today, FORECAST_DAY_COUNT);
  const { doseUnit } = medicine;
  let requiredUnits = 0;
  for (const dose of iterateDoses(medicine, today)) {
    if (dose.localDate > lastForecastDate) {
      break;
    }
    const isMissed =
      dose.localDate === today && toInstant(dose, timeZone) <= getMissedCutoffMs(nowMs);
    if (!isMissed && !isClosed(dose)) {
      requiredUnits += getUnitsForDose(medicine, supply, { doseAmount: dose.doseAmount, doseUnit });
    }
    if (requiredUnits > supply.remainingUnits + UNIT_TOLERANCE) {
      return dose.localDate;
    }
  }
  return null;
}

function forecastSupply(
  database: Database,
  medicine: Medicine,
  supply: Supply,
  time: CurrentTime,
): SupplyForecast {
  if (medicine.schedule.repeat.kind === 'asNeeded') {
    const isLow = supply.remainingUnits <= AS_NEEDED_REFILL_DOSE_COUNT * supply.unitsPerDose;
    const refillDate = isLow && isWithinCourse(medicine, time.today) ? time.today : null;
    return { medicine, supply, runOutDate: null, refillDate };
  }
  const runOutDate = findRunOutDate(database, medicine, supply, time);
  const refillDate = runOutDate === null ? null : addDays(runOutDate, -supply.refillLeadDays);
  return { medicine, supply, runOutDate, refillDate };
}

/** Returns a forecast for each active medicine whose supply is tracked. */
export function listSupplyForecasts(database: Database, time: CurrentTime): SupplyForecast[] {
  const supplies = listSupplies(database);
  return listActiveMedicines(database).flatMap(medicine => {
    const supply = supplies.find(({ id }) => id === medicine.id);
    return supply ? [forecastSupply(database, medicine, supply, time)] : [];
  });
}

export function needsRefill({ refillDate }: SupplyForecast, today: LocalDate): boolean {
  return refillDate !== null && refillDate <= today;
}
