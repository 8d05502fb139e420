import maxBy from 'lodash/maxBy';

import type { ReadingKind } from '../../readings/kinds/readingKind';
import { areLikelyNames } from '../cells/findPersonName';
import { isPersonLabel, type LabelMeaning, parseLabel } from '../cells/parseLabel';
import { isCheckMark } from '../cells/parseQuantity';
import { hasDate, parseTimeCell, parseTimestamp } from '../cells/parseTimestamp';
import type { Subject } from '../cells/vocabulary';
import {
  type Column,
  hasDates,
  listPossibleNames,
  matchesMostSamples,
  type Table,
} from '../file/table';
import { type ColumnRole, findRoleKindId, isKindRole } from './columnRole';
import {
  findNamedRole,
  findStatedUnit,
  matchValueColumn,
  type RoleMatch,
} from './matchValueColumn';
import { findUserKind } from './userKinds';

interface ColumnMatch extends RoleMatch {
  column: Column;
}

const SLEEP_SUBJECTS: Subject[] = ['sleep', 'sleepStart', 'sleepEnd'];

function hasTimes(column: Column): boolean {
  return matchesMostSamples(column, cell => {
    const timestamp = parseTimestamp(cell);
    return timestamp?.time !== undefined || timestamp?.instantMs !== undefined;
  });
}

function matchSleepTime(column: Column, isAboutSleep: boolean): RoleMatch | undefined {
  const { subjects, isBedtime, isFullyKnown } = column.meaning;
  if (!isAboutSleep || !hasTimes(column)) {
    return undefined;
  }
  if (subjects.includes('sleepStart') || subjects.includes('start')) {
    return { role: 'sleepStart', isWeak: !isFullyKnown };
  }
  if (subjects.includes('sleepEnd') || subjects.includes('end')) {
    return { role: 'sleepEnd', isWeak: !isFullyKnown };
  }
  return isBedtime ? { role: 'sleepStart', isWeak: true } : undefined;
}

/** The cells decide, since "Time" can hold a date, and "Dia" is a day or a diastolic pressure. */
function matchDateOrTime(column: Column): RoleMatch | undefined {
  const { subjects, isFullyKnown } = column.meaning;
  const isNamed = subjects.includes('dateOrTime') || subjects.includes('start');
  const isWeak = !isNamed || !isFullyKnown;
  // Without a header to say so, 45000 is a step count and 7.30 a measurement.
  const isCandidate = (cell: string): boolean => isNamed || !/^\d{1,7}([.,]\d+)?$/.test(cell);
  // `column` can also hold each date in a row of its own, above the times of that day.
  const isTimestamp = (cell: string): boolean => isCandidate(cell) && parseTimestamp(cell) !== null;
  if (matchesMostSamples(column, isTimestamp) && column.samples.map(parseTimestamp).some(hasDate)) {
    return { role: 'date', isWeak };
  }
  const isDuration =
    subjects.includes('sleep') || (!isNamed && isFullyKnown && column.header !== '');
  const isTime = (cell: string): boolean => isCandidate(cell) && parseTimeCell(cell) !== null;
  const hasClockTime = column.samples.some(cell => parseTimeCell(cell)?.time !== undefined);
  return !isDuration && hasClockTime && matchesMostSamples(column, isTime)
    ? { role: 'time', isWeak }
    : undefined;
}

function isContextLabel({ context, isControlTest, isFullyKnown }: LabelMeaning): boolean {
  return isFullyKnown && (context !== null || isControlTest);
}

/** True for a column such as "Before meal" that holds check marks, and no values. */
function isContextChecklist({ meaning, samples }: Column): boolean {
  return (
    isContextLabel(meaning) &&
    samples.some(isCheckMark) &&
    samples.every(cell => /^([01]|\D+)$/.test(cell))
  );
}

/** True for the World Health Organization's grades of a pressure, whose `header` reads as "who". */
function hasWhoGrades({ header, samples }: Column): boolean {
  return /^who$/i.test(header) && samples.some(cell => /normal|optimal|hyper/i.test(cell));
}

function matchTextColumn(column: Column): RoleMatch | undefined {
  const { subjects, isFullyKnown } = column.meaning;
  const namedRole = (['note', 'timeZone', 'unit'] as const).find(role => subjects.includes(role));
  if (namedRole === 'note' || (namedRole && isFullyKnown)) {
    return { role: namedRole, isWeak: !isFullyKnown };
  }
  // "User 1" is a name, so its column holds that person's values.
  if (isPersonLabel(column.meaning) && !/\d/.test(column.header) && !hasWhoGrades(column)) {
    return { role: 'person' };
  }
  const labels = column.samples.filter(cell => !/^[\d.,]+$/.test(cell)).map(parseLabel);
  if (labels.some(isContextLabel) || isContextChecklist(column)) {
    return { role: 'context' };
  }
  const isDayPart = (cell: string): boolean => !/\d/.test(cell) && parseTimestamp(cell) !== null;
  return matchesMostSamples(column, isDayPart) ? { role: 'dayPart' } : undefined;
}

function matchNameColumn(column: Column, table: Table, profileName: string): RoleMatch | undefined {
  const labels = table.isOwnExport ? [] : listPossibleNames(column, table.rows);
  return labels.length > 0 && areLikelyNames(labels, column.header, profileName)
    ? { role: 'person', isWeak: true }
    : undefined;
}

/** True for two dates that each lead values of their own, as in "Date, Weight, Day, Pulse". */
function areSideBySide(first: Column, second: Column, matches: ColumnMatch[]): boolean {
  const startIndex = Math.min(first.index, second.index);
  const endIndex = Math.max(first.index, second.index);
  const valueIndexes = matches
    .filter(({ role }) => findRoleKindId(role) !== null)
    .map(({ column }) => column.index);
  return (
    valueIndexes.some(index => index > startIndex && index < endIndex) &&
    valueIndexes.some(index => index > endIndex)
  );
}

/** Of several dates, such as "Date" and "Measured at", the most exact one counts. */
function isSecondaryDate({ column, role }: ColumnMatch, matches: ColumnMatch[]): boolean {
  const dateColumns = matches.filter(match => match.role === 'date').map(match => match.column);
  const bestColumn = maxBy(dateColumns, dateColumn => Number(hasTimes(dateColumn))) ?? column;
  return (
    role === 'date' &&
    column.header !== bestColumn.header &&
    !areSideBySide(column, bestColumn, matches)
  );
}

/** The time of an upload dates a reading only in a table that has no other date. */
function removeTransferTimes(matches: ColumnMatch[]): ColumnMatch[] {
  const otherMatches = matches.filter(
    ({ column, role }) => !column.meaning.isTransfer || (role !== 'date' && role !== 'time'),
  );
  return otherMatches.some(({ column }) => hasDates(column)) ? otherMatches : matches;
}

/** True for a column that gives a value again: a weight in another unit, or `120/80` beside its parts. */
function isRepetition(
  { column, role }: ColumnMatch,
  matches: ColumnMatch[],
  table: Table,
): boolean {
  const hasRole = (otherRole: ColumnRole): boolean =>
    matches.some(match => match.role === otherRole);
  if (role === 'kind:bp') {
    return hasRole('systolic') && hasRole('diastolic');
  }
  if (role === 'kind:sleep' && hasRole('sleepStart') && hasRole('sleepEnd')) {
    return true;
  }
  return (
    isKindRole(role) &&
    matches.some(
      ({ column: other, role: otherRole }) =>
        otherRole === role &&
        other.index < column.index &&
        other.meaning.unit !== null &&
        ![null, other.meaning.unit].includes(findStatedUnit(column)) &&
        table.rows.some(({ cells }) => cells[other.index] && cells[column.index]),
    )
  );
}

function removeConflicts(allMatches: ColumnMatch[], table: Table): ColumnMatch[] {
  const namedRoles = allMatches
    .filter(
      ({ column, role, isWeak }) => !isWeak && (!isKindRole(role) || findNamedRole(column.meaning)),
    )
    .map(({ role }) => role);
  const matches = allMatches.filter(({ role, isWeak }) => !isWeak || !namedRoles.includes(role));
  const dateMatches = matches.filter(({ role }) => role === 'date');
  const isSleepLog = dateMatches.length === 0 && matches.some(({ role }) => role === 'sleepStart');
  const hasTimeInDate = dateMatches.some(({ column }) => hasTimes(column));
  return matches.filter(match => {
    // If `isSleepLog`, a pulse or oxygen column is a statistic of the night, not a reading.
    const isSleepStatistic = isSleepLog && ![null, 'sleep'].includes(findRoleKindId(match.role));
    const isOtherTime = hasTimeInDate && match.role === 'time' && match.isWeak;
    return (
      !isSleepStatistic &&
      !isOtherTime &&
      !isSecondaryDate(match, matches) &&
      !isRepetition(match, matches, table)
    );
  });
}

/** Returns the role of each column that has one, by the column's id. */
export function detectRoles(
  table: Table,
  fileName: string,
  kinds: ReadingKind[],
  profileName: string,
): Record<string, ColumnRole> {
  const meanings = table.columns.map(column => column.meaning);
  const titles: LabelMeaning[] = [table.title, fileName.replace(/\.\w+$/, '')].map(parseLabel);
  if (meanings.some(({ context }) => context !== null)) {
    titles.push(parseLabel('sugar'));
  }
  const isAboutSleep = [...titles, ...meanings].some(({ subjects }) =>
    subjects.some(subject => SLEEP_SUBJECTS.includes(subject)),
  );

  function matchColumn(column: Column): RoleMatch | undefined {
    const userKind = findUserKind(column, kinds);
    if (column.userKind || (userKind && !table.isOwnExport)) {
      return { role: userKind ? `kind:${userKind.id}` : 'newKind' };
    }
    if (column.meaning.isDerived || column.samples.length === 0) {
      return undefined;
    }
    return (
      matchSleepTime(column, isAboutSleep) ??
      matchDateOrTime(column) ??
      matchTextColumn(column) ??
      matchValueColumn(column, titles, kinds) ??
      matchNameColumn(column, table, profileName)
    );
  }

  const matches = table.columns.flatMap(column => {
    const match = matchColumn(column);
    return match ? { ...match, column } : [];
  });
  return Object.fromEntries(
    removeConflicts(removeTransferTimes(matches), table).map(({ column, role }) => [
      column.id,
      role,
    ]),
  );
}
