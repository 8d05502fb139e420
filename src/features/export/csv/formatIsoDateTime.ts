import { MINUTE_MS, MINUTES_PER_HOUR } from '../../../shared/time/durations';
import type { LocalDateTime } from '../../../shared/time/timeZone';

function formatOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  const hours = String(Math.floor(magnitude / MINUTES_PER_HOUR)).padStart(2, '0');
  const minutes = String(magnitude % MINUTES_PER_HOUR).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/**
 * `2027-02-01T08:00:00-05:00`, exact to the minute. The offset is the difference between the wall
 * clock and `instantMs`, since a dose event does not store the zone in which it was due.
 */
export function formatIsoDateTime(
  { localDate, localTime }: LocalDateTime,
  instantMs: number,
): string {
  const wallClock = `${localDate}T${localTime}:00`;
  return wallClock + formatOffset(Math.ceil((Date.parse(`${wallClock}Z`) - instantMs) / MINUTE_MS));
}
