import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';

import { getDoseStatus, getMissedCutoffMs } from '../../features/doses/doseStatus';
import { type DoseGroup, getGroupKey } from '../../features/doses/today/doseGroups';
import type { ReadingOccurrence } from '../../features/readings/reminders/readingOccurrences';
import type { CurrentTime } from '../../shared/time/currentTime';

/** With more doses than this, the groups before the current one start collapsed. */
const MAX_SHORT_DAY_DOSE_COUNT = 6;

export interface TodayGroup extends DoseGroup {
  readings: ReadingOccurrence[];
}

/** Puts each reading in the group of its time, or in a group of its own. */
export function createTodayGroups(
  doseGroups: DoseGroup[],
  readings: ReadingOccurrence[],
): TodayGroup[] {
  const readingGroups = readings.map(({ localDate, localTime }): DoseGroup => {
    return { key: getGroupKey({ localDate, localTime }), localDate, localTime, doses: [] };
  });
  return sortBy(unionBy(doseGroups, readingGroups, 'key'), 'key').map(group => ({
    ...group,
    readings: readings.filter(reading => getGroupKey(reading) === group.key),
  }));
}

/**
 * The groups that must not be collapsed. On a long day, the current group is the first with a
 * pending dose, or else the last one.
 */
export function listOpenGroupKeys(
  groups: TodayGroup[],
  highlightedIds: string[],
  { nowMs, today }: CurrentTime,
): string[] {
  const hasPendingDose = ({ doses }: TodayGroup): boolean =>
    doses.some(dose => getDoseStatus(dose, nowMs) === 'pending');
  const hasPendingReading = ({ readings }: TodayGroup): boolean =>
    readings.some(({ reading, scheduledAt }) => !reading && scheduledAt > getMissedCutoffMs(nowMs));

  const doseGroups = groups.filter(group => group.localDate === today && group.doses.length > 0);
  const isLongDay = sumBy(doseGroups, group => group.doses.length) > MAX_SHORT_DAY_DOSE_COUNT;
  const currentGroup = doseGroups.find(hasPendingDose) ?? doseGroups.at(-1);
  const firstOpenKey = isLongDay && currentGroup ? currentGroup.key : today;

  return groups
    .filter(
      group =>
        group.key >= firstOpenKey ||
        hasPendingDose(group) ||
        hasPendingReading(group) ||
        group.doses.some(dose => highlightedIds.includes(dose.id)),
    )
    .map(group => group.key);
}
