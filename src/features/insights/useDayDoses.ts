import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import type { LocalDate } from '../../shared/time/localDate';
import { type DayDoses, readDayDoses } from './dayDoses';

export function useDayDoses(date: LocalDate): UseQueryResult<DayDoses> {
  const { orderedWeekdays } = useFormatter();
  return useDatabaseQuery(['doses', 'day', date, orderedWeekdays], (database, time) =>
    readDayDoses(database, time, date, orderedWeekdays),
  );
}
