import { MINUTE_MS } from '../../../shared/time/durations';
import type { LocalTime } from '../../../shared/time/localTime';
import { getUtcOffsetMinutes, type LocalDateTime, toInstant } from '../../../shared/time/timeZone';
import { createReadingTime, type ReadingTime } from '../../readings/reading';
import { isBlankCell } from '../cells/parseQuantity';
import { hasDate, parseTimeZone, type Timestamp, UTC_ZONE } from '../cells/parseTimestamp';
import type { DayPart } from '../cells/vocabulary';
import { type AssignedColumn, type ColumnGroup, findDayPart } from '../columns/groupColumns';
import { getCell, type Row } from '../file/table';
import {
  DEFAULT_TIMES,
  type DefaultTimeName,
  type FileReading,
  isProblem,
  type RowProblem,
} from '../plan/importPlan';
import { readContextLabels } from './readValue';
import type { RowContext } from './RowContext';

export type RowTime = ReadingTime & Pick<FileReading, 'defaultTimeName'>;

const HALF_DAY_HOURS = 12;
/** The first hour that a part of the day moves past noon: 7:30 in the evening is 19:30. */
const FIRST_AFTERNOON_HOURS: Partial<Record<DayPart, number>> = {
  pm: 0,
  afternoon: 1,
  evening: 4,
  night: 7,
};

function applyDayPart(time: LocalTime, dayPart: DayPart | null): LocalTime {
  const hour = Number(time.slice(0, 2));
  const firstAfternoonHour = (dayPart && FIRST_AFTERNOON_HOURS[dayPart]) ?? HALF_DAY_HOURS;
  const isEarlyAfternoon = dayPart === 'noon' && hour >= 1 && hour <= 4;
  if ((hour >= firstAfternoonHour && hour < HALF_DAY_HOURS) || isEarlyAfternoon) {
    return `${hour + HALF_DAY_HOURS}${time.slice(2)}`;
  }
  return dayPart === 'am' && hour === HALF_DAY_HOURS ? `00${time.slice(2)}` : time;
}

/** The part of the day that its own column names, or else the header. */
function readDayPart(row: Row, group: ColumnGroup, { parseLabel }: RowContext): DayPart | null {
  const headerDayPart = findDayPart(group.main) ?? group.time?.meaning.dayPart ?? null;
  // As a header, "AM" names the morning's column, in which 12:15 is still after noon.
  return (
    parseLabel(getCell(row, group.dayPart)).dayPart ??
    (headerDayPart === 'am' ? 'morning' : headerDayPart)
  );
}

/** A meal selects a default time, but never moves a stated one: a dinner can be at 07:00. */
function readMealDayPart(row: Row, group: ColumnGroup, context: RowContext): DayPart | null {
  const meal =
    readContextLabels(row, group, context).find(label => label.dayPart ?? label.context) ??
    group.main.meaning;
  return meal.dayPart ?? (meal.context === 'fasting' ? 'morning' : null);
}

function getDefaultTimeName(dayPart: DayPart | null): DefaultTimeName {
  if (dayPart === 'am' || dayPart === 'pm') {
    return dayPart === 'am' ? 'morning' : 'evening';
  }
  return dayPart ?? 'noTime';
}

/** The zone of the row's zone column, or else that of the phone. */
function readTimeZone(row: Row, group: ColumnGroup, { time, assumptions }: RowContext): string {
  const cell = getCell(row, group.timeZone);
  const timeZone = isBlankCell(cell) ? time.timeZone : parseTimeZone(cell);
  if (timeZone === undefined) {
    assumptions.add('unknownZone');
  }
  return timeZone ?? time.timeZone;
}

function isTimeAlone(dateCell: string, { parseDateCell }: RowContext): boolean {
  const timestamp = parseDateCell(dateCell);
  return timestamp !== null && !hasDate(timestamp);
}

/** Keeps the row's date for the rows below it that have only a time. */
export function storePreviousDate(row: Row, { date }: ColumnGroup, context: RowContext): void {
  const dateCell = getCell(row, date);
  if (date && dateCell !== '' && !isTimeAlone(dateCell, context)) {
    context.previousDateCells.set(date.id, dateCell);
  }
}

/** Combines the date cell and the time cell. A time cell that has a date of its own stands alone. */
function readTimestamp(
  row: Row,
  group: ColumnGroup,
  timeColumn: AssignedColumn | undefined,
  context: RowContext,
): Timestamp | RowProblem {
  const hasTimeAsDate = isTimeAlone(getCell(row, group.date), context);
  const timeCell = getCell(row, hasTimeAsDate ? group.date : timeColumn);
  const timePart = isBlankCell(timeCell) ? {} : context.parseTimeCell(timeCell);
  if (timePart !== null && hasDate(timePart)) {
    return timePart;
  }
  let dateCell = hasTimeAsDate ? '' : getCell(row, group.date);
  // A spreadsheet often fills `dateCell` only in the first row of each day.
  if (dateCell === '' && group.date && (timeCell !== '' || getCell(row, group.dayPart) !== '')) {
    dateCell = context.previousDateCells.get(group.date.id) ?? '';
    context.assumptions.add('dateFromAbove');
  }
  if (isBlankCell(dateCell)) {
    return { reason: 'noDate' };
  }
  const datePart = context.parseDateCell(dateCell);
  if (datePart === null || !(datePart.instantMs ?? datePart.dates?.[context.dateOrder])) {
    return { reason: 'invalidDate', text: dateCell };
  }
  if (timePart === null) {
    return { reason: 'invalidTime', text: timeCell };
  }
  return {
    ...datePart,
    time: timePart.time ?? datePart.time,
    dayPart: timePart.time ? timePart.dayPart : (timePart.dayPart ?? datePart.dayPart),
    timeZone: timePart.timeZone ?? datePart.timeZone,
  };
}

function createMinuteTime(instantMs: number, timeZone: string): ReadingTime {
  return createReadingTime(instantMs - (instantMs % MINUTE_MS), timeZone);
}

/** `rowZone` replaces a cell's offset where the two agree, since only a zone has a summer time. */
function resolveWallClock(
  wallClock: LocalDateTime,
  cellZone: string,
  rowZone: string,
): ReadingTime {
  const instantMs = toInstant(wallClock, cellZone);
  const isRowZone =
    cellZone === rowZone ||
    cellZone === UTC_ZONE ||
    getUtcOffsetMinutes(instantMs, cellZone) === getUtcOffsetMinutes(instantMs, rowZone);
  return createReadingTime(instantMs, isRowZone ? rowZone : cellZone);
}

/** `timeColumn` is the group's time, or the start or end of its sleep. */
export function readTime(
  row: Row,
  group: ColumnGroup,
  timeColumn: AssignedColumn | undefined,
  context: RowContext,
): RowTime | RowProblem {
  const timestamp = readTimestamp(row, group, timeColumn, context);
  if (isProblem(timestamp)) {
    return timestamp;
  }
  const rowZone = readTimeZone(row, group, context);
  if (timestamp.instantMs !== undefined) {
    return createMinuteTime(timestamp.instantMs, rowZone);
  }
  const localDate = timestamp.dates?.[context.dateOrder];
  if (!localDate) {
    return { reason: 'invalidDate', text: getCell(row, timeColumn) };
  }

  const isSleep = group.kind.id === 'sleep';
  const dayPart = timestamp.dayPart ?? (isSleep ? null : readDayPart(row, group, context));
  if (timestamp.time !== undefined) {
    // Apps write `+00:00` for UTC, but in Doselight's own export it is the wall clock's offset.
    const isUtc = timestamp.timeZone
      ? timestamp.timeZone === 'GMT+00:00' && !context.isOwnExport
      : group.date?.meaning.isUtc || timeColumn?.meaning.isUtc;
    const cellZone = isUtc ? UTC_ZONE : timestamp.timeZone;
    const localTime = cellZone ? timestamp.time : applyDayPart(timestamp.time, dayPart);
    return resolveWallClock({ localDate, localTime }, cellZone ?? rowZone, rowZone);
  }

  const defaultTimeName = isSleep
    ? 'sleepEnd'
    : getDefaultTimeName(dayPart ?? readMealDayPart(row, group, context));
  const instantMs = toInstant({ localDate, localTime: DEFAULT_TIMES[defaultTimeName] }, rowZone);
  const { nowMs, today } = context.time;
  const pastInstantMs = localDate === today ? Math.min(instantMs, nowMs) : instantMs;
  return { ...createMinuteTime(pastInstantMs, rowZone), defaultTimeName };
}
