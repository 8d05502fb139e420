import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import type { LocalDate } from '../../../shared/time/localDate';
import { countEventsBefore } from './doseDeletion';

/** `beforeDate` is exclusive. Returns 0 while it is `null`. */
export function useEventCountBefore(beforeDate: LocalDate | null): number {
  return useDatabaseValue(['doses', 'eventCountBefore', beforeDate], database =>
    beforeDate === null ? 0 : countEventsBefore(database, beforeDate),
  );
}
