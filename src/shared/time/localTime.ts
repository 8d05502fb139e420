import { MINUTES_PER_HOUR } from './durations';

/** A wall-clock time as ASCII `HH:mm`. String order is chronological order. */
export type LocalTime = string;

export const START_OF_DAY: LocalTime = '00:00';

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** `minuteOfDay` is from 0 to 1439. */
export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}
