import type { SqlRow } from '../../shared/platform/DatabaseDriver';
import { countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import { CATEGORY_DEFINITIONS } from '../readings/categories';
import { READING_FIELDS, type ReadingCategory } from '../readings/reading';

// Each function receives a row whose values have passed their own checks.

/** A restore generates the events of every day since `generatedThrough` in one transaction. */
const MAX_CATCH_UP_DAY_COUNT = 20 * 365;

export function isMedicineConsistent(row: SqlRow, today: LocalDate): boolean {
  const catchUpDayCount = countDaysBetween(row.generatedThrough as LocalDate, today);
  return !row.isActive || (row.deletedAt === null && catchUpDayCount <= MAX_CATCH_UP_DAY_COUNT);
}

export function isDoseEventConsistent(row: SqlRow): boolean {
  const isResolved = row.resolution !== null;
  return (
    isResolved === (row.actedAt !== null) &&
    isResolved === (row.actedTimeZone !== null) &&
    (row.kind === 'scheduled') === (row.doseTimeId !== null)
  );
}

export function isReadingConsistent(row: SqlRow): boolean {
  const { fields, optionalFields } = CATEGORY_DEFINITIONS[row.category as ReadingCategory];
  return (
    (row.category === 'sugar') === (row.sugarContext !== null) &&
    READING_FIELDS.every(
      field => optionalFields.includes(field) || fields.includes(field) === (row[field] !== null),
    )
  );
}

export function getDoseIdentity(row: SqlRow): string {
  return `${row.localDate} ${row.localTime} ${row.medicineId}`;
}
