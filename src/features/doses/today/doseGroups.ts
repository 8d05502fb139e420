import groupBy from 'lodash/groupBy';

import type { LocalDate } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import type { TodayDose } from './todayDoses';

/** The scheduled doses of one date and time, or all that are listed of yesterday. */
export interface DoseGroup {
  /** Sorts chronologically. */
  key: string;
  localDate: LocalDate;
  /** `null` for yesterday's group. */
  localTime: LocalTime | null;
  doses: TodayDose[];
}

export function getGroupKey({ localDate, localTime }: LocalDateTime): string {
  return `${localDate} ${localTime}`;
}

/** `doses` are in chronological order. */
export function groupDoses(doses: TodayDose[], today: LocalDate): DoseGroup[] {
  const dosesByKey = groupBy(doses, dose =>
    dose.localDate < today ? dose.localDate : getGroupKey(dose),
  );
  return Object.entries(dosesByKey).map(([key, dosesOfKey]) => {
    const [{ localDate, localTime }] = dosesOfKey as [TodayDose];
    return { key, localDate, localTime: localDate < today ? null : localTime, doses: dosesOfKey };
  });
}
