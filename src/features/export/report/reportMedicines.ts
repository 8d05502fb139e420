import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type DateRange, type LocalDate } from '../../../shared/time/localDate';
import type { SkipReason } from '../../doses/doseEvent';
import {
  countDosesByDay,
  countDosesByMedicine,
  type DoseCounts,
  getDueCount,
  sumDoseCounts,
} from '../../insights/adherence';
import { type LoggedDoseTotal, sumLoggedDoses } from '../../insights/loggedDoses';
import type { Medicine } from '../../medicines/medicine';
import { listMedicinesIncludingDeleted } from '../../medicines/medicineRepository';
import { listMedicineChanges, type MedicineChange } from '../../medicines/regimen/medicineChanges';
import { getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import { hasCourseEnded } from '../../medicines/schedule/courseEnd';
import { listRegimenSpans, type RegimenSpan } from './regimenSpans';

interface SkipReasonCount {
  medicineId: string;
  skipReason: SkipReason;
  doseCount: number;
}

interface LaterChange extends MedicineChange {
  kind: Exclude<MedicineChange['kind'], 'stepped'>;
}

export interface ReportMedicine {
  medicine: Medicine;
  spans: RegimenSpan[];
  /** At the end of the period. */
  status: 'current' | 'paused' | 'stopped';
  /** The first change from the period's end through today, which makes the last span outdated. */
  laterChange: LaterChange | undefined;
  counts: DoseCounts;
  skipReasons: SkipReasonCount[];
  loggedDoses: LoggedDoseTotal[];
}

export interface DoseDayCounts {
  /** The days on which a scheduled dose was due. */
  dueDayCount: number;
  /** Those of them that are over, without a record of any dose, scheduled or not. */
  unrecordedDayCount: number;
}

function countSkipReasons(database: Database, range: DateRange): SkipReasonCount[] {
  return database.execute<SkipReasonCount>(
    `SELECT medicineId, skipReason, count(*) AS doseCount FROM dose_events
     WHERE resolution = 'skipped' AND localDate BETWEEN ? AND ? AND skipReason IS NOT NULL
     GROUP BY skipReason, medicineId ORDER BY doseCount DESC, skipReason`,
    [range.startDate, range.endDate],
  );
}

export function countDoseDays(
  database: Database,
  time: CurrentTime,
  range: DateRange,
): DoseDayCounts {
  const dueDays = countDosesByDay(database, range, time.nowMs).filter(day => getDueCount(day) > 0);
  const recordedRows = database.execute<{ localDate: LocalDate }>(
    `SELECT DISTINCT localDate FROM dose_events
     WHERE resolution IN ('taken', 'skipped') AND localDate BETWEEN ? AND ?`,
    [range.startDate, range.endDate],
  );
  const recordedDates = new Set(recordedRows.map(row => row.localDate));
  const unrecordedDays = dueDays.filter(
    day => day.pending === 0 && !recordedDates.has(day.localDate),
  );
  return { dueDayCount: dueDays.length, unrecordedDayCount: unrecordedDays.length };
}

function getReportStatus(
  medicine: Medicine,
  spans: RegimenSpan[],
  endDate: LocalDate,
): ReportMedicine['status'] {
  const lastSpan = spans.at(-1);
  const nextDate = addDays(endDate, 1);
  // The date of `deletedAt` is the course's last, although no dose follows the deletion.
  const isDeleted =
    medicine.deletedAt !== null &&
    hasCourseEnded(getVersionOnDate(medicine, nextDate).schedule, nextDate);
  if (lastSpan?.endDate !== null || isDeleted) {
    return 'stopped';
  }
  return lastSpan.isPaused ? 'paused' : 'current';
}

function wasInUse({ spans, counts, loggedDoses }: ReportMedicine): boolean {
  return spans.some(span => !span.isPaused) || getDueCount(counts) > 0 || loggedDoses.length > 0;
}

/** The medicines that were in use in `range`: first those that still were at its end. */
export function listReportMedicines(
  database: Database,
  time: CurrentTime,
  range: DateRange,
): ReportMedicine[] {
  const countsById = groupBy(countDosesByMedicine(database, range, time.nowMs), 'medicineId');
  const skipReasonsById = groupBy(countSkipReasons(database, range), 'medicineId');
  const loggedDosesById = groupBy(sumLoggedDoses(database, range), 'medicineId');
  // A `stepped` change does not outdate a span, which prints all steps of its taper.
  const laterChanges = listMedicineChanges(database, {
    startDate: addDays(range.endDate, 1),
    endDate: time.today,
  }).filter((change): change is LaterChange => change.kind !== 'stepped');
  const entries = listMedicinesIncludingDeleted(database, range.startDate).map(medicine => {
    const spans = listRegimenSpans(database, medicine, range);
    return {
      medicine,
      spans,
      status: getReportStatus(medicine, spans, range.endDate),
      laterChange: laterChanges.find(change => change.medicine.id === medicine.id),
      counts: sumDoseCounts(countsById[medicine.id] ?? []),
      skipReasons: skipReasonsById[medicine.id] ?? [],
      loggedDoses: loggedDosesById[medicine.id] ?? [],
    };
  });
  return sortBy(entries.filter(wasInUse), entry => entry.status !== 'current');
}
