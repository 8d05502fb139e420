import isEqual from 'lodash/isEqual';
import { v4 as createUuid } from 'uuid';

import { insertRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DateRange, LocalDate } from '../../shared/time/localDate';
import type { Medicine } from './medicine';
import { type DoseRange, getDoseRange, listDoseAmounts } from './schedule/doseRange';
import { getLastDate, isWithinCourse } from './schedule/scheduledDoses';

export const MEDICINE_CHANGE_KINDS = [
  'started',
  'changed',
  'paused',
  'resumed',
  'stopped',
] as const;

export type MedicineChangeKind = (typeof MEDICINE_CHANGE_KINDS)[number];

/** The dose range is the one in force after the change. */
export interface MedicineChange extends DoseRange {
  id: string;
  medicineId: string;
  medicineName: string;
  kind: MedicineChangeKind;
  localDate: LocalDate;
}

type DatedChange = Pick<MedicineChange, 'kind' | 'localDate'>;

/** Omits `endDate`: a new one changes nothing today, and is recorded as a `stopped` on that date. */
function listRegimenValues(medicine: Medicine): unknown[] {
  const { repeat, doseTimes, startDate } = medicine.schedule;
  const localTimes = doseTimes.map(doseTime => doseTime.localTime);
  return [listDoseAmounts(medicine), medicine.doseUnit, repeat, localTimes, startDate];
}

function isInUse(medicine: Medicine, today: LocalDate): boolean {
  return medicine.isActive && isWithinCourse(medicine, today);
}

function findEditKind(
  previous: Medicine,
  medicine: Medicine,
  today: LocalDate,
): MedicineChangeKind | null {
  if (!isInUse(previous, today)) {
    const startKind = previous.isActive ? 'started' : 'resumed';
    return isInUse(medicine, today) ? startKind : null;
  }
  if (!isInUse(medicine, today)) {
    return medicine.isActive || medicine.deletedAt !== null ? 'stopped' : 'paused';
  }
  return isEqual(listRegimenValues(previous), listRegimenValues(medicine)) ? null : 'changed';
}

function listCourseBoundaries(medicine: Medicine): DatedChange[] {
  if (!medicine.isActive) {
    return [];
  }
  const start: DatedChange = { kind: 'started', localDate: medicine.schedule.startDate };
  const lastDate = getLastDate(medicine);
  return lastDate === null ? [start] : [start, { kind: 'stopped', localDate: lastDate }];
}

/** A course starts at the beginning of its first date and stops at the end of its last. */
function isUpcomingBoundary({ kind, localDate }: DatedChange, today: LocalDate): boolean {
  return kind === 'stopped' ? localDate >= today : localDate > today;
}

function insertChange(database: Database, medicine: Medicine, change: DatedChange): void {
  insertRow(database, 'medicine_changes', {
    id: createUuid(),
    medicineId: medicine.id,
    ...change,
    ...getDoseRange(medicine),
  });
}

/** Records the start and the end of a new medicine's course, also ahead of their dates. */
export function recordMedicineCreation(database: Database, medicine: Medicine): void {
  listCourseBoundaries(medicine).forEach(boundary => insertChange(database, medicine, boundary));
}

/** Records what the edit changes today, and replaces the course boundaries that are still ahead. */
export function recordMedicineEdit(
  database: Database,
  previous: Medicine,
  medicine: Medicine,
  today: LocalDate,
): void {
  const listUpcomingBoundaries = (version: Medicine): DatedChange[] =>
    listCourseBoundaries(version).filter(boundary => isUpcomingBoundary(boundary, today));

  for (const { kind, localDate } of listUpcomingBoundaries(previous)) {
    database.execute(
      'DELETE FROM medicine_changes WHERE medicineId = ? AND localDate = ? AND kind = ?',
      [medicine.id, localDate, kind],
    );
  }
  const kind = findEditKind(previous, medicine, today);
  if (kind !== null) {
    insertChange(database, medicine, { kind, localDate: today });
  }
  listUpcomingBoundaries(medicine).forEach(boundary => insertChange(database, medicine, boundary));
}

/** Returns the changes in the order in which they happened. */
export function listMedicineChanges(database: Database, range: DateRange): MedicineChange[] {
  return database.execute<MedicineChange>(
    `SELECT change.*, medicines.name AS medicineName
     FROM medicine_changes AS change JOIN medicines ON medicines.id = change.medicineId
     WHERE change.localDate BETWEEN ? AND ?
     ORDER BY change.localDate, change.rowid`,
    [range.startDate, range.endDate],
  );
}
