import type { UseQueryResult } from '@tanstack/react-query';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';

import { listWhile } from '../../shared/collections/iterables';
import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { LocalDate } from '../../shared/time/localDate';
import type { LocalDateTime } from '../../shared/time/timeZone';
import type { Medicine } from '../medicines/medicine';
import {
  countMedicines,
  listMedicinesByIds,
  listMedicinesIncludingEnded,
  listRecentMedicines,
} from '../medicines/medicineRepository';
import {
  findLastCountedDate,
  findPauseOnDate,
  getVersionOnDate,
  isFinishedOnDate,
} from '../medicines/regimen/regimenHistory';
import { listSuppliesByIds, type Supply } from '../medicines/supply/supplyRepository';
import { findNextDoseEvent } from './doseEventRepository';
import { getFirstChangeableDate, getMissedCutoffMs } from './doseStatus';
import { iteratePendingDoses } from './saving/savePlan';
import { readStoredDoses } from './scheduling/dosePlanRepository';
import { forecastSupply, needsRefill, type SupplyForecast } from './supply/supplyForecast';

/** Finished medicines accumulate over the years, so a collapsed list shows only this many. */
export const COLLAPSED_FINISHED_COUNT = 3;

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

export interface OverviewList {
  /** In order of name. */
  overviews: MedicineOverview[];
  /** The older finished medicines, which were not read. */
  omittedCount: number;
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

function createSupplyOverview(forecast: SupplyForecast, today: LocalDate): SupplyOverview {
  const { supply, runOutDate } = forecast;
  return { ...supply, runOutDate, isRefillDue: needsRefill(forecast, today) };
}

function readOverviews(
  database: Database,
  medicines: Medicine[],
  time: CurrentTime,
): MedicineOverview[] {
  const supplies = listSuppliesByIds(database, map(medicines, 'id'));
  const missedCutoffMs = getMissedCutoffMs(time.nowMs);
  return medicines.map(medicine => {
    const supply = supplies.find(({ id }) => id === medicine.id);
    const forecast = supply && forecastSupply(database, medicine, supply, time);
    const nextDose = isFinishedOnDate(medicine, getFirstChangeableDate(time.today))
      ? null
      : findNextDoseEvent(database, medicine.id, missedCutoffMs, time.today);
    return {
      medicine,
      status: getMedicineStatus(medicine, nextDose !== null, time.today),
      nextDose,
      remainingDoseCount: countRemainingDoses(database, medicine, time),
      supply: forecast ? createSupplyOverview(forecast, time.today) : null,
    };
  });
}

/** Returns the medicines in order of name. */
export function listMedicineOverviews(database: Database, time: CurrentTime): MedicineOverview[] {
  return readOverviews(database, listMedicinesIncludingEnded(database, time.today), time);
}

export function readOverviewList(
  database: Database,
  time: CurrentTime,
  includesAll: boolean,
): OverviewList {
  // One more than a collapsed list shows, since a single further medicine is never collapsed.
  const overviews = includesAll
    ? listMedicineOverviews(database, time)
    : readOverviews(
        database,
        listRecentMedicines(database, time.today, COLLAPSED_FINISHED_COUNT + 1),
        time,
      );
  return { overviews, omittedCount: countMedicines(database) - overviews.length };
}

/** Returns `null` if the medicine is deleted. */
export function findMedicineOverview(
  database: Database,
  time: CurrentTime,
  medicineId: string,
): MedicineOverview | null {
  const medicines = listMedicinesByIds(database, [medicineId], time.today).filter(
    ({ deletedAt }) => deletedAt === null,
  );
  return readOverviews(database, medicines, time)[0] ?? null;
}

export function useMedicineOverview(medicineId: string): UseQueryResult<MedicineOverview | null> {
  return useDatabaseQuery(['doses', 'medicineOverview', medicineId], (database, time) =>
    findMedicineOverview(database, time, medicineId),
  );
}

export function useOverviewList({ includesAll = false } = {}): UseQueryResult<OverviewList> {
  return useDatabaseQuery(['doses', 'overviewList', includesAll], (database, time) =>
    readOverviewList(database, time, includesAll),
  );
}
