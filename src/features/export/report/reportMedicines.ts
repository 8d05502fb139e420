import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { DateRange, LocalDate } from '../../../shared/time/localDate';
import type { DoseEventKind } from '../../doses/doseEvent';
import {
  countDosesByMedicine,
  type DoseCounts,
  getDueCount,
  sumDoseCounts,
} from '../../insights/adherence';
import type { Dose } from '../../medicines/dose';
import type { Medicine } from '../../medicines/medicine';
import { listAllMedicines } from '../../medicines/medicineRepository';
import { listMedicineChanges, type MedicineChange } from '../../medicines/regimen/medicineChanges';
import type { RegimenVersion } from '../../medicines/regimen/regimen';
import { findPauseOnDate, getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import { hasCourseEnded } from '../../medicines/schedule/courseEnd';

/** The doses of one medicine, kind and unit that were taken outside the schedule. */
export interface LoggedDoseTotal extends Dose {
  medicineId: string;
  kind: Exclude<DoseEventKind, 'scheduled'>;
  doseCount: number;
  dayCount: number;
}

export interface ReportMedicine {
  medicine: Medicine;
  version: RegimenVersion;
  /** As of today, whatever the report's period. */
  status: 'current' | 'upcoming' | 'paused' | 'stopped';
  /** From the start of the period through today, so that it matches the schedule shown. */
  latestChange: MedicineChange | undefined;
  counts: DoseCounts;
  loggedDoses: LoggedDoseTotal[];
}

function sumLoggedDoses(database: Database, range: DateRange): LoggedDoseTotal[] {
  return database.execute<LoggedDoseTotal>(
    `SELECT medicineId, kind, doseUnit, round(sum(doseAmount), 6) AS doseAmount,
       count(*) AS doseCount, count(DISTINCT localDate) AS dayCount
     FROM dose_events WHERE kind <> 'scheduled' AND localDate BETWEEN ? AND ?
     GROUP BY kind, medicineId, doseUnit`,
    [range.startDate, range.endDate],
  );
}

function getReportStatus(medicine: Medicine, today: LocalDate): ReportMedicine['status'] {
  const { schedule } = getVersionOnDate(medicine, today);
  if (medicine.deletedAt !== null || hasCourseEnded(schedule, today)) {
    return 'stopped';
  }
  if (findPauseOnDate(medicine, today) !== null) {
    return 'paused';
  }
  return schedule.startDate > today ? 'upcoming' : 'current';
}

/** Lists the current and upcoming medicines, then any other that had a dose in `range`. */
export function listReportMedicines(
  database: Database,
  time: CurrentTime,
  range: DateRange,
): ReportMedicine[] {
  const countsById = groupBy(countDosesByMedicine(database, range, time.nowMs), 'medicineId');
  const loggedDosesById = groupBy(sumLoggedDoses(database, range), 'medicineId');
  const changes = listMedicineChanges(database, { ...range, endDate: time.today });
  const entries = listAllMedicines(database, time.today).map(medicine => ({
    medicine,
    version: getVersionOnDate(medicine, time.today),
    status: getReportStatus(medicine, time.today),
    latestChange: findLast(changes, change => change.medicine.id === medicine.id),
    counts: sumDoseCounts(countsById[medicine.id] ?? []),
    loggedDoses: loggedDosesById[medicine.id] ?? [],
  }));
  const [active, inactive] = partition(
    entries,
    ({ status }) => status === 'current' || status === 'upcoming',
  );
  return [
    ...active,
    ...inactive.filter(entry => getDueCount(entry.counts) > 0 || entry.loggedDoses.length > 0),
  ];
}
