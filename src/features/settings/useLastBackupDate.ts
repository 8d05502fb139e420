import type { LocalDate } from '../../shared/time/localDate';
import { toLocalDateTime } from '../../shared/time/timeZone';
import { useTimeZone } from '../../shared/time/useClock';
import { useSettings } from './useSettings';

/** In the current zone. Returns `null` before the first backup. */
export function useLastBackupDate(): LocalDate | null {
  const { lastBackupAt } = useSettings();
  const timeZone = useTimeZone();
  return lastBackupAt === null ? null : toLocalDateTime(lastBackupAt, timeZone).localDate;
}
