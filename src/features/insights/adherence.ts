import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DateRange, LocalDate } from '../../shared/time/localDate';
import type { CountedStatus } from '../doses/doseEvent';
import { COUNTED_SQL, getMissedCutoffMs, STATUS_SQL } from '../doses/doseStatus';

/** Scheduled doses by status. Doses logged outside the schedule are not counted. */
export type DoseCounts = Record<CountedStatus, number>;

export type DailyDoseCounts = DoseCounts & { localDate: LocalDate };
type MedicineDoseCounts = DoseCounts & { medicineId: string };

function selectDoseCounts<Row>(
  database: Database,
  groupColumn: 'localDate' | 'medicineId',
  range: DateRange,
  nowMs: number,
  medicineId?: string,
): Row[] {
  const missedCutoffMs = getMissedCutoffMs(nowMs);
  // The unary plus keeps SQLite from scanning a whole index in order to avoid sorting the groups.
  return database.execute<Row>(
    `SELECT ${groupColumn},
       sum(resolution IS 'taken') AS taken,
       sum(resolution IS 'skipped') AS skipped,
       sum(${STATUS_SQL.missed}) AS missed,
       sum(${STATUS_SQL.pending}) AS pending
     FROM dose_events
     WHERE kind = 'scheduled' AND ${COUNTED_SQL} AND localDate BETWEEN ? AND ?
       ${medicineId ? 'AND medicineId = ?' : ''}
     GROUP BY +${groupColumn}`,
    [missedCutoffMs, missedCutoffMs, range.startDate, range.endDate, ...compact([medicineId])],
  );
}

/** Omits the days without a scheduled dose. Without `medicineId`, it counts all medicines. */
export function countDosesByDay(
  database: Database,
  range: DateRange,
  nowMs: number,
  medicineId?: string,
): DailyDoseCounts[] {
  return selectDoseCounts(database, 'localDate', range, nowMs, medicineId);
}

export function countDosesByMedicine(
  database: Database,
  range: DateRange,
  nowMs: number,
): MedicineDoseCounts[] {
  return selectDoseCounts(database, 'medicineId', range, nowMs);
}

export function sumDoseCounts(groups: DoseCounts[]): DoseCounts {
  return {
    taken: sumBy(groups, 'taken'),
    skipped: sumBy(groups, 'skipped'),
    missed: sumBy(groups, 'missed'),
    pending: sumBy(groups, 'pending'),
  };
}

/** The denominator of adherence, which excludes pending doses. */
export function getDueCount({ taken, skipped, missed }: DoseCounts): number {
  return taken + skipped + missed;
}

export function getScheduledCount(counts: DoseCounts): number {
  return getDueCount(counts) + counts.pending;
}

/** Taken ÷ scheduled, from 0 to 1, which every ring draws. */
export function getTakenShare(counts: DoseCounts): number {
  return counts.taken === 0 ? 0 : counts.taken / getScheduledCount(counts);
}

/** A whole number that is 0 or 100 only when exact, or `null` if no dose has been due. */
export function getAdherencePercent(counts: DoseCounts): number | null {
  const dueCount = getDueCount(counts);
  if (dueCount === 0) {
    return null;
  }
  const percent = (100 * counts.taken) / dueCount;
  return percent === 0 || percent === 100 ? percent : clamp(Math.round(percent), 1, 99);
}
