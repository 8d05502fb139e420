import { MINUTE_MS, MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { addDays } from '../../../shared/time/localDate';
import { toInstant } from '../../../shared/time/timeZone';
import { createReadingTime } from '../../readings/reading';
import { isBlankCell } from '../cells/parseQuantity';
import { hasDate } from '../cells/parseTimestamp';
import type { ColumnGroup } from '../columns/groupColumns';
import { getCell, type Row } from '../file/table';
import { isProblem, type RowProblem } from '../plan/importPlan';
import { readTime, type RowTime } from './readTime';
import { readMainValue } from './readValue';
import type { RowContext } from './RowContext';

const HALF_DAY_MINUTES = 12 * MINUTES_PER_HOUR;
/** "11:00 – 6:30" is longer than this, so its start is on a 12-hour clock. */
const MAX_NIGHT_MINUTES = 16 * MINUTES_PER_HOUR;

interface Sleep {
  end: RowTime;
  minuteCount: number;
}

function moveByDays({ localDate, localTime, timeZone }: RowTime, dayCount: number): RowTime {
  const instantMs = toInstant({ localDate: addDays(localDate, dayCount), localTime }, timeZone);
  return createReadingTime(instantMs, timeZone);
}

function createInvalidSleep(row: Row, { sleepStart, sleepEnd }: ColumnGroup): RowProblem {
  const text = [sleepStart, sleepEnd].map(column => getCell(row, column) || '?').join(' – ');
  return { reason: 'invalidSleep', text };
}

/** Where only times of day put the start after the end, a night lies between them. */
function createSleepBetween(
  start: RowTime,
  end: RowTime,
  row: Row,
  group: ColumnGroup,
  context: RowContext,
): Sleep {
  const countMinutes = (from: RowTime, to: RowTime): number =>
    (to.measuredAt - from.measuredAt) / MINUTE_MS;
  const startCell = context.parseTimeCell(getCell(row, group.sleepStart));
  const endCell = context.parseTimeCell(getCell(row, group.sleepEnd));
  if (start.measuredAt <= end.measuredAt || (hasDate(startCell) && hasDate(endCell))) {
    return { end, minuteCount: countMinutes(start, end) };
  }
  if (hasDate(startCell)) {
    const nextDayEnd = moveByDays(end, 1);
    return { end: nextDayEnd, minuteCount: countMinutes(start, nextDayEnd) };
  }
  context.assumptions.add('wakingDate');
  const minuteCount = countMinutes(moveByDays(start, -1), end);
  const isTwelveHourClock =
    !startCell?.dayPart && start.localTime < '13:00' && minuteCount > MAX_NIGHT_MINUTES;
  return { end, minuteCount: minuteCount - (isTwelveHourClock ? HALF_DAY_MINUTES : 0) };
}

function createSleepFrom(
  start: RowTime,
  minuteCount: number,
  hasOwnDate: boolean,
  context: RowContext,
): Sleep {
  const end = createReadingTime(start.measuredAt + minuteCount * MINUTE_MS, start.timeZone);
  if (hasOwnDate || end.localDate === start.localDate) {
    return { end, minuteCount };
  }
  context.assumptions.add('wakingDate');
  return { end: moveByDays(end, -1), minuteCount };
}

/**
 * A sleep is given by any two of its start, end and duration, or by its duration alone. Without an
 * end column, the row's date and time are those of waking.
 */
export function readSleep(
  row: Row,
  group: ColumnGroup,
  context: RowContext,
): Sleep | RowProblem | null {
  const { main, sleepStart, sleepEnd, kind } = group;
  const [hasStart, hasEnd] = [sleepStart, sleepEnd].map(
    column => !isBlankCell(getCell(row, column)),
  );
  const duration = main.role === 'kind:sleep' ? readMainValue(row, group, context) : null;
  if (duration === null && !hasStart) {
    return hasEnd ? createInvalidSleep(row, group) : null;
  }
  const start = hasStart ? readTime(row, group, sleepStart, context) : null;
  const end = readTime(row, group, hasEnd ? sleepEnd : group.time, context);
  if (isProblem(start)) {
    return start;
  }

  const isEndStated = hasEnd || group.date !== sleepStart;
  if (start && isEndStated && !isProblem(end) && !end.defaultTimeName) {
    const sleep = createSleepBetween(start, end, row, group, context);
    const { min, max } = kind.fields[0];
    return sleep.minuteCount >= min && sleep.minuteCount <= max
      ? sleep
      : createInvalidSleep(row, group);
  }
  if (typeof duration !== 'number') {
    return duration ?? createInvalidSleep(row, group);
  }
  if (start) {
    return createSleepFrom(
      start,
      duration,
      hasDate(context.parseTimeCell(getCell(row, sleepStart))),
      context,
    );
  }
  return isProblem(end) ? end : { end, minuteCount: duration };
}
