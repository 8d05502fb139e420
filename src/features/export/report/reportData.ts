import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { DateRange, LocalDate } from '../../../shared/time/localDate';
import {
  type ReadingStatistics,
  readStatistics,
  readTrend,
  type Trend,
} from '../../insights/trend';
import { listMedicineChanges, type MedicineChange } from '../../medicines/regimen/medicineChanges';
import { findProfile } from '../../profile/profileRepository';
import { listReadingKinds } from '../../readings/kinds/kindRepository';
import type { ReadingKind } from '../../readings/kinds/readingKind';
import type { ListedReading, ReadingContext } from '../../readings/reading';
import { listReadings } from '../../readings/readingRepository';
import { listReportMedicines, type ReportMedicine } from './reportMedicines';

const DAY_PARTS = [
  { name: 'morning', startTime: '04:00', endTime: '12:00' },
  { name: 'evening', startTime: '17:00', endTime: '04:00' },
] as const;

export interface ReportOptions {
  range: DateRange;
  includesReadingsTable: boolean;
}

/** The statistics of a part of a category's readings. */
export type ReadingSubset = { statistics: ReadingStatistics } & (
  { dayPart: (typeof DAY_PARTS)[number] } | { context: ReadingContext }
);

export interface ReportTrend extends Trend {
  subsets: ReadingSubset[];
}

export interface ReportData {
  profileName: string;
  today: LocalDate;
  range: DateRange;
  medicines: ReportMedicine[];
  changes: MedicineChange[];
  /** The categories with a reading in the period. */
  trends: ReportTrend[];
  /** Empty unless the table was requested. */
  tableReadings: ListedReading[];
  kinds: ReadingKind[];
}

function listSubsets(database: Database, { kind, range }: Trend): ReadingSubset[] {
  switch (kind.type) {
    case 'bp':
      return DAY_PARTS.map(dayPart => ({
        dayPart,
        statistics: readStatistics(database, { kind, range, timeWindow: dayPart }),
      }));
    case 'sugar':
      return kind.contexts.map(context => ({
        context,
        statistics: readStatistics(database, { kind, range, context }),
      }));
    default:
      return [];
  }
}

export function readReportData(
  database: Database,
  time: CurrentTime,
  { range, includesReadingsTable }: ReportOptions,
): ReportData {
  const kinds = listReadingKinds(database);
  return {
    kinds,
    profileName: findProfile(database)?.name ?? '',
    today: time.today,
    range,
    medicines: listReportMedicines(database, time, range),
    changes: listMedicineChanges(database, range),
    trends: kinds
      .map(kind => readTrend(database, { kind, range }))
      .filter(trend => trend.readings.length > 0)
      .map(trend => ({ ...trend, subsets: listSubsets(database, trend) })),
    tableReadings: includesReadingsTable ? listReadings(database, range) : [],
  };
}
