import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { LocalDate } from '../../shared/time/localDate';
import type { LocalDateTime } from '../../shared/time/timeZone';
import type { Medicine } from '../medicines/medicine';
import { listMedicines } from '../medicines/medicineRepository';
import { findPauseOnDate } from '../medicines/regimen/regimenHistory';
import { hasCourseEnded } from '../medicines/schedule/courseEnd';
import { listSupplies, type Supply } from '../medicines/supply/supplyRepository';
import { findNextDoseEvent } from './doseEventRepository';
import { getMissedCutoffMs } from './doseStatus';
import { listSupplyForecasts, needsRefill } from './supply/supplyForecast';

export const MEDICINE_STATUSES = ['active', 'paused', 'finished'] as const;

export type MedicineStatus = (typeof MEDICINE_STATUSES)[number];

export interface SupplyOverview extends Supply {
  runOutDate: LocalDate | null;
  isRefillDue: boolean;
}

export interface MedicineOverview {
  medicine: Medicine;
  status: MedicineStatus;
  /** The first pending dose, which can be slightly overdue. */
  nextDose: LocalDateTime | null;
  supply: SupplyOverview | null;
}

function getMedicineStatus(
  medicine: Medicine,
  hasNextDose: boolean,
  today: LocalDate,
): MedicineStatus {
  const { schedule } = medicine.versions.at(-1) ?? medicine.versions[0];
  if (hasCourseEnded(schedule, today) && !hasNextDose) {
    return 'finished';
  }
  return findPauseOnDate(medicine, today) === null ? 'active' : 'paused';
}

function listSupplyOverviews(database: Database, time: CurrentTime): SupplyOverview[] {
  const forecasts = listSupplyForecasts(database, time);
  return listSupplies(database).map(supply => {
    const forecast = forecasts.find(({ medicine }) => medicine.id === supply.id);
    return {
      ...supply,
      runOutDate: forecast?.runOutDate ?? null,
      isRefillDue: forecast !== undefined && needsRefill(forecast, time.today),
    };
  });
}

/** Returns the medicines in order of name. */
export function listMedicineOverviews(database: Database, time: CurrentTime): MedicineOverview[] {
  const supplies = listSupplyOverviews(database, time);
  const missedCutoffMs = getMissedCutoffMs(time.nowMs);
  return listMedicines(database, time.today).map(medicine => {
    const nextDose = findNextDoseEvent(database, medicine.id, missedCutoffMs, time.today);
    return {
      medicine,
      status: getMedicineStatus(medicine, nextDose !== null, time.today),
      nextDose,
      supply: supplies.find(({ id }) => id === medicine.id) ?? null,
    };
  });
}
