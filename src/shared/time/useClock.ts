import { useSyncExternalStore } from 'react';

import { useServices } from '../platform/PlatformServices';
import { type CurrentTime, readCurrentTime } from './currentTime';
import { MINUTE_MS, toEpochMinute } from './durations';
import type { LocalDate } from './localDate';

function useClockValue<Value extends string | number>(
  selectValue: (time: CurrentTime) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.onTick, () => selectValue(readCurrentTime(clock)));
}

export function useToday(): LocalDate {
  return useClockValue(time => time.today);
}

export function useTimeZone(): string {
  return useClockValue(time => time.timeZone);
}

/** The start of the current minute in epoch milliseconds. The caller renders once a minute. */
export function useCurrentMinuteMs(): number {
  return useClockValue(time => toEpochMinute(time.nowMs) * MINUTE_MS);
}
