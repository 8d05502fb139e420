import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getMinuteOfDay, type LocalTime } from '../../../shared/time/localTime';

const DAY_PARTS = ['morning', 'midday', 'evening', 'night'] as const;

export type DayPart = (typeof DAY_PARTS)[number];

/** Each part lasts until the next one starts, so the night continues after midnight. */
const DAY_PART_START_TIMES: Record<DayPart, LocalTime> = {
  morning: '04:00',
  midday: '11:00',
  evening: '16:00',
  night: '20:00',
};

export interface TimeColumn {
  dayPart: DayPart;
  times: LocalTime[];
}

function getDayPart(time: LocalTime): DayPart {
  return findLast(DAY_PARTS, dayPart => DAY_PART_START_TIMES[dayPart] <= time) ?? 'night';
}

/** One column for each time if there are at most four, and otherwise one for each part of the day. */
export function listTimeColumns(doseTimes: LocalTime[]): TimeColumn[] {
  const times = sortBy(uniq(doseTimes), [
    time => time < DAY_PART_START_TIMES.morning,
    getMinuteOfDay,
  ]);
  if (times.length <= DAY_PARTS.length) {
    return times.map(time => ({ dayPart: getDayPart(time), times: [time] }));
  }
  return uniq(times.map(getDayPart)).map(dayPart => ({
    dayPart,
    times: times.filter(time => getDayPart(time) === dayPart),
  }));
}
