import type { Localization } from '../../shared/i18n/localization';
import type { LocalDate } from '../../shared/time/localDate';
import type { CountedStatus } from '../doses/doseEvent';
import { type DailyDoseCounts, type DoseCounts, getScheduledCount } from './adherence';

/** "1 skipped · 2 missed". Omits the statuses whose count is 0. */
export function describeDoseCounts(
  counts: DoseCounts,
  statuses: Exclude<CountedStatus, 'taken'>[],
  { t }: Localization,
): string {
  return statuses
    .filter(status => counts[status] > 0)
    .map(status => t(`insights:statusCount.${status}`, { count: counts[status] }))
    .join(' · ');
}

/** "4 of 6 taken". Unlike adherence, the total includes the pending doses. */
export function describeDayProgress(counts: DoseCounts, t: Localization['t']): string {
  const count = getScheduledCount(counts);
  return count === 0
    ? t('insights:noDosesYet')
    : t('insights:dosesTaken', { taken: counts.taken, count });
}

/** "10 doses planned" after today, and otherwise "4 of 6 taken". */
export function describeDay(day: DailyDoseCounts, today: LocalDate, t: Localization['t']): string {
  const count = getScheduledCount(day);
  if (count === 0) {
    return t('doses:calendar.noDoses');
  }
  return day.localDate > today
    ? t('doses:calendar.plannedCount', { count })
    : describeDayProgress(day, t);
}
