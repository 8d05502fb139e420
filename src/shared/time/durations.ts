export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function toEpochMinute(instantMs: number): number {
  return Math.floor(instantMs / MINUTE_MS);
}

/** The difference between the times that a clock shows. Negative if `toMs` is before `fromMs`. */
export function countMinutesBetween(fromMs: number, toMs: number): number {
  return toEpochMinute(toMs) - toEpochMinute(fromMs);
}
