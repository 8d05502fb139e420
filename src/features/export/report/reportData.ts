import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { DateRange, LocalDate } from '../../../shared/time/localDate';
import { type ChangeComparison, findChangeComparison } from '../../insights/changeComparison';
import { type ChangeDay, listChangeDays } from '../../insights/changeDays';
import { readLatestDate } from '../../insights/period';
import { findTrend, type Trend } from '../../insights/trend';
import { listReadingKinds } from '../../readings/kinds/kindRepository';
import type { ReadingKind } from '../../readings/kinds/readingKind';
import type { ListedReading } from '../../readings/reading';
import { listReadings } from '../../readings/readingRepository';
import { type Patient, readPatient } from '../document/patient';
import {
  countDoseDays,
  type DoseDayCounts,
  listReportMedicines,
  type ReportMedicine,
} from './reportMedicines';

export interface ReportOptions {
  range: DateRange;
  includesReadingsTable: boolean;
}

export interface ReportTrend extends Trend {
  /** For the days of medicine changes that have enough readings on both sides. */
  comparisons: (ChangeComparison & { day: ChangeDay })[];
}

export interface ReportData {
  patient: Patient;
  today: LocalDate;
  range: DateRange;
  medicines: ReportMedicine[];
  doseDays: DoseDayCounts;
  changeDays: ChangeDay[];
  kinds: ReadingKind[];
  /** For the kinds with a reading in `range`, enabled or not. */
  trends: ReportTrend[];
  /** Empty without `includesReadingsTable`. */
  tableReadings: ListedReading[];
}

export function readReportData(
  database: Database,
  time: CurrentTime,
  { range, includesReadingsTable }: ReportOptions,
): ReportData {
  const kinds = listReadingKinds(database);
  const changeDays = listChangeDays(database, range);
  const latestDate = readLatestDate(database, time);
  const listComparisons = (kind: ReadingKind): ReportTrend['comparisons'] =>
    changeDays.flatMap(day => {
      const comparison = findChangeComparison(database, {
        kind,
        latestDate,
        changeDate: day.localDate,
      });
      return comparison ? { ...comparison, day } : [];
    });

  return {
    patient: readPatient(database),
    today: time.today,
    range,
    medicines: listReportMedicines(database, time, range),
    doseDays: countDoseDays(database, time, range),
    changeDays,
    kinds,
    trends: kinds.flatMap(kind => {
      const trend = findTrend(database, { kind, range });
      return trend ? { ...trend, comparisons: listComparisons(kind) } : [];
    }),
    tableReadings: includesReadingsTable ? listReadings(database, range) : [],
  };
}
