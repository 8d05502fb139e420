import type { Clock } from '../platform/deviceSources';
import type { LocalDate } from './localDate';
import { toLocalDateTime } from './timeZone';

/** One consistent reading of the clock, which a query or command uses from start to end. */
export interface CurrentTime {
  nowMs: number;
  timeZone: string;
  today: LocalDate;
}

export function readCurrentTime(clock: Clock): CurrentTime {
  const nowMs = clock.getNowMs();
  const timeZone = clock.getTimeZone();
  return { nowMs, timeZone, today: toLocalDateTime(nowMs, timeZone).localDate };
}
