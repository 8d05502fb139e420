import type { UseQueryResult } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import union from 'lodash/union';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { DateRange, LocalDate } from '../../shared/time/localDate';
import type { Medicine } from '../medicines/medicine';
import { listMedicinesByIds } from '../medicines/medicineRepository';
import { getVersionOnDate } from '../medicines/regimen/regimenHistory';
import {
  countDosesByDay,
  countDosesByMedicine,
  type DailyDoseCounts,
  type DoseCounts,
  getAdherencePercent,
} from './adherence';
import { type LoggedDoseTotal, sumLoggedDoses } from './loggedDoses';

/** `strength` is the one at the end of the period. */
export type PeriodMedicine = Medicine & { strength: string };

interface MedicineAdherence {
  medicine: PeriodMedicine;
  counts: DoseCounts;
  percent: number;
}

export interface AsNeededUse {
  medicine: PeriodMedicine;
  total: LoggedDoseTotal;
}

export interface PeriodAdherence {
  range: DateRange;
  days: DailyDoseCounts[];
  /** The medicines with a dose due in `range`, by name. */
  medicines: MedicineAdherence[];
  asNeededUses: AsNeededUse[];
  /** Before `range`. */
  hasEarlierDose: boolean;
}

function hasDoseBefore(database: Database, date: LocalDate): boolean {
  return (
    database.execute('SELECT 1 FROM dose_events WHERE localDate < ? LIMIT 1', [date]).length > 0
  );
}

export function readPeriodAdherence(
  database: Database,
  { nowMs }: CurrentTime,
  range: DateRange,
): PeriodAdherence {
  const countsById = keyBy(countDosesByMedicine(database, range, nowMs), 'medicineId');
  const asNeededTotals = sumLoggedDoses(database, range).filter(({ kind }) => kind === 'asNeeded');
  const medicineIds = union(
    Object.keys(countsById),
    asNeededTotals.map(total => total.medicineId),
  );
  const medicines = listMedicinesByIds(database, medicineIds, range.endDate, range.endDate).map(
    medicine => ({
      ...medicine,
      strength: getVersionOnDate(medicine, range.endDate).strength,
    }),
  );
  return {
    range,
    days: countDosesByDay(database, range, nowMs),
    medicines: medicines.flatMap(medicine => {
      const counts = countsById[medicine.id];
      const percent = counts ? getAdherencePercent(counts) : null;
      return counts && percent !== null ? { medicine, counts, percent } : [];
    }),
    asNeededUses: medicines.flatMap(medicine =>
      asNeededTotals
        .filter(total => total.medicineId === medicine.id)
        .map(total => ({ medicine, total })),
    ),
    hasEarlierDose: hasDoseBefore(database, range.startDate),
  };
}

export function usePeriodAdherence(
  range: DateRange,
  isSubscribed: boolean,
): UseQueryResult<PeriodAdherence> {
  return useDatabaseQuery(
    ['doses', 'periodAdherence', range],
    (database, time) => readPeriodAdherence(database, time, range),
    isSubscribed,
  );
}
