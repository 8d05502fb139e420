import keyBy from 'lodash/keyBy';

import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { DateRange } from '../../shared/time/localDate';
import type { Medicine } from '../medicines/medicine';
import { listMedicinesByIds } from '../medicines/medicineRepository';
import {
  countDosesByDay,
  countDosesByMedicine,
  type DailyDoseCounts,
  type DoseCounts,
  getAdherencePercent,
} from './adherence';

export interface MedicineAdherence {
  medicine: Medicine;
  counts: DoseCounts;
  percent: number;
}

export interface PeriodAdherence {
  range: DateRange;
  days: DailyDoseCounts[];
  /** The medicines with a dose due in the period, by name. */
  medicines: MedicineAdherence[];
}

export function readPeriodAdherence(
  database: Database,
  { nowMs }: CurrentTime,
  range: DateRange,
): PeriodAdherence {
  const countsById = keyBy(countDosesByMedicine(database, range, nowMs), 'medicineId');
  const sortedMedicines = listMedicinesByIds(database, Object.keys(countsById), range.startDate);
  const medicines = sortedMedicines.flatMap(medicine => {
    const counts = countsById[medicine.id];
    const percent = counts ? getAdherencePercent(counts) : null;
    return counts && percent !== null ? { medicine, counts, percent } : [];
  });
  return { range, days: countDosesByDay(database, range, nowMs), medicines };
}
