import type { DateTimePickerProps } from '../shared/platform/DateTimePickerProps';
import { clampDate, type LocalDate } from '../shared/time/localDate';
import { toInstant } from '../shared/time/timeZone';

interface PickerInstants {
  /** The zone in which the native picker displays the instants, and in which its result is read. */
  timeZoneName: string;
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Arbitrary: the native picker needs a full instant to show a time of day. */
const TIME_MODE_DATE = '2000-01-01';

export function getPickerInstants(
  { mode, value, minimumDate, maximumDate }: DateTimePickerProps,
  deviceTimeZone: string,
): PickerInstants {
  if (mode === 'time') {
    // In UTC no DST change skips a time of day.
    const instantMs = toInstant({ localDate: TIME_MODE_DATE, localTime: value }, 'UTC');
    return { timeZoneName: 'UTC', date: new Date(instantMs) };
  }

  // Android's calendar reads its bounds in the device's zone, whichever zone it is given.
  function toNoonInstant(localDate: LocalDate): Date {
    return new Date(toInstant({ localDate, localTime: '12:00' }, deviceTimeZone));
  }

  // For a value outside the bounds, iOS would display the nearest bound but confirm the value.
  const clampedDate = clampDate(value, minimumDate, maximumDate);
  return {
    timeZoneName: deviceTimeZone,
    date: toNoonInstant(clampedDate),
    minimumDate: minimumDate ? toNoonInstant(minimumDate) : undefined,
    maximumDate: maximumDate ? toNoonInstant(maximumDate) : undefined,
  };
}
