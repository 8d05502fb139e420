import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import {
  addDays,
  type DateRange,
  getRangeEndingOn,
  getWeekday,
  listDates,
  type LocalDate,
  type Weekday,
} from '../../shared/time/localDate';
import { listDoseEvents } from '../doses/doseEventRepository';
import { createDoseListItems, type DoseListItem } from '../doses/doseListItems';
import { countDosesByDay, type DailyDoseCounts, type DoseCounts, sumDoseCounts } from './adherence';

export interface DayDoses {
  date: LocalDate;
  counts: DoseCounts;
  /** Includes the doses logged outside the schedule. */
  doses: DoseListItem[];
  /** The seven days of the week that contains `date`. */
  week: DailyDoseCounts[];
}

function getWeekRange(date: LocalDate, orderedWeekdays: Weekday[]): DateRange {
  const startDate = addDays(date, -orderedWeekdays.indexOf(getWeekday(date)));
  return { startDate, endDate: addDays(startDate, orderedWeekdays.length - 1) };
}

export function readDayDoses(
  database: Database,
  time: CurrentTime,
  date: LocalDate,
  orderedWeekdays: Weekday[],
): DayDoses {
  const weekRange = getWeekRange(date, orderedWeekdays);
  const days = countDosesByDay(database, weekRange, time.nowMs);
  const getCounts = (localDate: LocalDate): DoseCounts =>
    sumDoseCounts(days.filter(day => day.localDate === localDate));
  const events = listDoseEvents(database, getRangeEndingOn(date, 1));
  return {
    date,
    counts: getCounts(date),
    doses: createDoseListItems(database, events, time),
    week: listDates(weekRange).map(localDate => ({ localDate, ...getCounts(localDate) })),
  };
}
