import isEqual from 'lodash/isEqual';

import type { Localization } from '../../../shared/i18n/localization';
import { preventLineBreaks } from '../../../shared/text/invisibleCharacters';
import { HOUR_MS } from '../../../shared/time/durations';
import { addDays } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import {
  getUtcOffsetMinutes,
  type LocalDateTime,
  toInstant,
  toLocalDateTime,
} from '../../../shared/time/timeZone';
import { type DoseEvent, EMPTY_RECORD } from '../doseEvent';
import type { TakenDoseEvent } from '../doseEventRepository';
import { getMissedCutoffMs } from '../doseStatus';

const MAX_MIDNIGHT_SHIFT_MS = 6 * HOUR_MS;

/** The date and time that the user is editing, on the wall clock of `timeZone`. */
export interface TakenTimeDraft extends LocalDateTime {
  timeZone: string;
  initialMs: number;
  isDatePicked: boolean;
}

/** In the zone in which the record was made. Returns `null` unless the dose is taken. */
export function findTakenDateTime({
  resolution,
  actedAt,
  actedTimeZone,
}: DoseEvent): LocalDateTime | null {
  return resolution === 'taken' && actedAt !== null && actedTimeZone !== null
    ? toLocalDateTime(actedAt, actedTimeZone)
    : null;
}

/** "10:02 PM", or "10:02 PM New York time" if `currentTimeZone` has another time at `actedAt`. */
export function formatTakenTime(
  { actedAt, actedTimeZone }: TakenDoseEvent,
  currentTimeZone: string,
  { t, formatter }: Localization,
): string {
  const timeZone = actedTimeZone ?? currentTimeZone;
  const time = preventLineBreaks(
    formatter.formatTime(toLocalDateTime(actedAt, timeZone).localTime),
  );
  if (getUtcOffsetMinutes(actedAt, timeZone) === getUtcOffsetMinutes(actedAt, currentTimeZone)) {
    return time;
  }
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return t('doses:timeInZone', { time, city });
}

/** Whether Taken has to ask when, because "now" is unlikely to be the answer. */
export function needsTakenTime(event: DoseEvent, nowMs: number): boolean {
  return event.isEarlier === 1 || event.scheduledAt <= getMissedCutoffMs(nowMs);
}

/** Starts at the time taken, in the zone of that record, or else at the due time. */
export function createTakenTimeDraft(event: DoseEvent, currentTimeZone: string): TakenTimeDraft {
  const record = event.resolution === 'taken' ? event : EMPTY_RECORD;
  const initialMs = record.actedAt ?? event.scheduledAt;
  const timeZone = record.actedTimeZone ?? currentTimeZone;
  return { ...toLocalDateTime(initialMs, timeZone), timeZone, initialMs, isDatePicked: false };
}

/** An unchanged draft keeps its seconds, and its side of a repeated hour. */
export function getDraftInstant(draft: TakenTimeDraft): number {
  const { localDate, localTime, initialMs, timeZone } = draft;
  return isEqual({ localDate, localTime }, toLocalDateTime(initialMs, timeZone))
    ? initialMs
    : toInstant(draft, timeZone);
}

/**
 * Keeps the draft's date, unless the user hasn't picked it and `localTime` lies in the past just
 * across midnight from `initialMs`: 00:10 corrected to 23:45 means the evening before.
 */
export function pickDraftTime(
  draft: TakenTimeDraft,
  localTime: LocalTime,
  nowMs: number,
): TakenTimeDraft {
  const nearbyDate = [-1, 1]
    .map(dayOffset => addDays(draft.localDate, dayOffset))
    .find(localDate => {
      const instantMs = toInstant({ localDate, localTime }, draft.timeZone);
      return instantMs <= nowMs && Math.abs(instantMs - draft.initialMs) <= MAX_MIDNIGHT_SHIFT_MS;
    });
  const localDate = draft.isDatePicked ? draft.localDate : (nearbyDate ?? draft.localDate);
  return { ...draft, localDate, localTime };
}
