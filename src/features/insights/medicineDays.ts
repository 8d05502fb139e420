import type { UseQueryResult } from '@tanstack/react-query';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { type DateRange, listDates, type LocalDate } from '../../shared/time/localDate';
import type { CountedStatus } from '../doses/doseEvent';
import {
  countDosesByDay,
  type DailyDoseCounts,
  getScheduledCount,
  sumDoseCounts,
} from './adherence';
import { describeDay, describeDoseCounts } from './describeDoseCounts';

export interface MedicineDay extends DailyDoseCounts {
  /** The doses taken outside the schedule. */
  loggedCount: number;
}

/** One medicine's doses on each date of `range`, which must end within the stored events. */
export function listMedicineDays(
  database: Database,
  { nowMs }: CurrentTime,
  medicineId: string,
  range: DateRange,
): MedicineDay[] {
  const scheduledCounts = groupBy(countDosesByDay(database, range, nowMs, medicineId), 'localDate');
  const loggedRows = database.execute<Pick<MedicineDay, 'localDate' | 'loggedCount'>>(
    `SELECT localDate, count(*) AS loggedCount FROM dose_events
     WHERE medicineId = ? AND localDate BETWEEN ? AND ? AND kind <> 'scheduled' GROUP BY localDate`,
    [medicineId, range.startDate, range.endDate],
  );
  return listDates(range).map(localDate => ({
    localDate,
    ...sumDoseCounts(scheduledCounts[localDate] ?? []),
    loggedCount: loggedRows.find(row => row.localDate === localDate)?.loggedCount ?? 0,
  }));
}

export function useMedicineDays(
  medicineId: string,
  range: DateRange,
): UseQueryResult<MedicineDay[]> {
  return useDatabaseQuery(['doses', 'medicineDays', medicineId, range], (database, time) =>
    listMedicineDays(database, time, medicineId, range),
  );
}

/** A day is taken only if all its doses are. Returns `null` for a day without doses. */
export function getDayStatus(day: MedicineDay): CountedStatus | null {
  const statuses = ['missed', 'skipped', 'pending', 'taken'] as const;
  return statuses.find(status => day[status] > 0) ?? (day.loggedCount > 0 ? 'taken' : null);
}

/** "1 of 2 taken · 1 missed". */
export function describeMedicineDay(
  day: MedicineDay,
  today: LocalDate,
  localization: Localization,
): string {
  const { t } = localization;
  const { loggedCount } = day;
  return compact([
    (getScheduledCount(day) > 0 || loggedCount === 0) && describeDay(day, today, t),
    describeDoseCounts(day, ['skipped', 'missed'], localization),
    loggedCount > 0 && t('medicineOverview:weeks.logged', { count: loggedCount }),
  ]).join(' · ');
}
