import type { UseQueryResult } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import { listWhile } from '../../shared/collections/iterables';
import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { LocalDate } from '../../shared/time/localDate';
import type { LocalDateTime } from '../../shared/time/timeZone';
import type { Medicine } from '../medicines/medicine';
import { listMedicinesIncludingEnded } from '../medicines/medicineRepository';
import {
  findLastCountedDate,
  findPauseOnDate,
  getVersionOnDate,
  isFinishedOnDate,
} from '../medicines/regimen/regimenHistory';
import { listSupplies, type Supply } from '../medicines/supply/supplyRepository';
import { findNextDoseEvent } from './doseEventRepository';
import { getFirstChangeableDate, getMissedCutoffMs } from './doseStatus';
import { iteratePendingDoses } from './saving/savePlan';
import { readStoredDoses } from './scheduling/dosePlanRepository';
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
  /** The pending doses of a course that is counted in doses; `null` for any other medicine. */
  remainingDoseCount: number | null;
  supply: SupplyOverview | null;
}

function getMedicineStatus(
  medicine: Medicine,
  hasNextDose: boolean,
  today: LocalDate,
): MedicineStatus {
  if (isFinishedOnDate(medicine, today) && !hasNextDose) {
    return 'finished';
  }
  return findPauseOnDate(medicine, today) === null ? 'active' : 'paused';
}

function countRemainingDoses(
  database: Database,
  medicine: Medicine,
  time: CurrentTime,
): number | null {
  const { schedule } = getVersionOnDate(medicine, time.today);
  if (schedule.courseLength?.unit !== 'doses') {
    return null;
  }
  const lastDate = findLastCountedDate(medicine, schedule) ?? time.today;
  const firstDate = getFirstChangeableDate(time.today);
  if (lastDate < firstDate) {
    return 0;
  }
  const { events } = readStoredDoses(database, medicine.id, firstDate);
  const doses = iteratePendingDoses({ medicine, events: sortBy(events, 'scheduledAt'), time });
  return listWhile(doses, dose => dose.localDate <= lastDate).length;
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
  return listMedicinesIncludingEnded(database, time.today).map(medicine => {
    const nextDose = isFinishedOnDate(medicine, getFirstChangeableDate(time.today))
      ? null
      : findNextDoseEvent(database, medicine.id, missedCutoffMs, time.today);
    return {
      medicine,
      status: getMedicineStatus(medicine, nextDose !== null, time.today),
      nextDose,
      remainingDoseCount: countRemainingDoses(database, medicine, time),
      supply: supplies.find(({ id }) => id === medicine.id) ?? null,
    };
  });
}

export function useMedicineOverviews(): UseQueryResult<MedicineOverview[]> {
  return useDatabaseQuery(['doses', 'medicineOverviews'], listMedicineOverviews);
}
