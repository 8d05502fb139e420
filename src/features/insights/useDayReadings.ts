import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import { getRangeEndingOn, type LocalDate } from '../../shared/time/localDate';
import type { ListedReading } from '../readings/reading';
import { listReadings } from '../readings/readingRepository';

export function useDayReadings(date: LocalDate): UseQueryResult<ListedReading[]> {
  return useDatabaseQuery(['readings', 'day', date], database =>
    listReadings(database, getRangeEndingOn(date, 1)),
  );
}
