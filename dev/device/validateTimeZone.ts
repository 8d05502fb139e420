import moment from 'moment-timezone';

export function validateTimeZone(timeZone: string): string {
  if (!moment.tz.zone(timeZone)) {
    throw new RangeError(`timeZone must be an IANA zone name, received ${timeZone}`);
  }
  return timeZone;
}
