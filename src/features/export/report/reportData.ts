import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { DateRange, LocalDate } from '../../../shared/time/localDate';
import {
  type ReadingStatistics,
  readStatistics,
  readTrend,
  type Trend,
} from '../../insights/trend';
import { listMedicineChanges, type MedicineChange } from '../../medicines/medicineChanges';
import { findProfile } from '../../profile/profileRepository';
import {
  type Reading,
  READING_CATEGORIES,
  SUGAR_CONTEXTS,
  type SugarContext,
} from '../../readings/reading';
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
  { dayPart: (typeof DAY_PARTS)[number] } | { sugarContext: SugarContext }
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
  tableReadings: Reading[];
}

function listSubsets(database: Database, { category, range }: Trend): ReadingSubset[] {
  switch (category) {
    case 'bp':
      return DAY_PARTS.map(dayPart => ({
        dayPart,
        statistics: readStatistics(database, { category, range, timeWindow: dayPart }),
      }));
    case 'sugar':
      return SUGAR_CONTEXTS.map(sugarContext => ({
        sugarContext,
        statistics: readStatistics(database, { category, range, sugarContext }),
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
  return {
    profileName: findProfile(database)?.name ?? '',
    today: time.today,
    range,
    medicines: listReportMedicines(database, time, range),
    changes: listMedicineChanges(database, range),
    trends: READING_CATEGORIES.map(category => readTrend(database, { category, range }))
      .filter(trend => trend.readings.length > 0)
      .map(trend => ({ ...trend, subsets: listSubsets(database, trend) })),
    tableReadings: includesReadingsTable ? listReadings(database, range) : [],
  };
}
