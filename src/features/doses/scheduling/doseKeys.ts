import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { LocalDate } from '../../../shared/time/localDate';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import type { DoseTime } from '../../medicines/schedule/schedule';
import type { ScheduledDose } from '../../medicines/schedule/scheduledDoses';

/** Identifies a scheduled dose of one medicine that has, or had, an event. */
interface DoseKey extends LocalDateTime {
  doseTimeId: string;
  /** 1 if the event was taken, skipped or deleted. */
  isClosed: number;
}

type DosePredicate = (dose: ScheduledDose<DoseTime>) => boolean;

interface DoseKeyIndex {
  /** Whether that dose of the day was taken, skipped or deleted, at whichever time it then had. */
  isClosed: DosePredicate;
  /** Whether the dose is neither closed nor already represented by an event at its time. */
  needsEvent: DosePredicate;
}

function listDoseKeys(database: Database, medicineId: string, fromDate: LocalDate): DoseKey[] {
  return database.execute<DoseKey>(
    `SELECT localDate, localTime, doseTimeId, resolution IS NOT NULL AS isClosed FROM dose_events
     WHERE medicineId = ? AND localDate >= ? AND doseTimeId IS NOT NULL
     UNION ALL
     SELECT localDate, localTime, doseTimeId, 1 FROM deleted_dose_keys
     WHERE medicineId = ? AND localDate >= ?`,
    [medicineId, fromDate, medicineId, fromDate],
  );
}

/** The `doseTimeId` of the event, possibly a deleted one, that has this date and time. */
export function findDoseTimeIdAt(
  database: Database,
  medicineId: string,
  { localDate, localTime }: LocalDateTime,
): string | null {
  const identity = [medicineId, localDate, localTime];
  const [key] = database.execute<Pick<DoseKey, 'doseTimeId'>>(
    `SELECT doseTimeId FROM dose_events
     WHERE medicineId = ? AND localDate = ? AND localTime = ? AND kind = 'scheduled'
     UNION ALL
     SELECT doseTimeId FROM deleted_dose_keys
     WHERE medicineId = ? AND localDate = ? AND localTime = ?`,
    [...identity, ...identity],
  );
  return key?.doseTimeId ?? null;
}

/** The index covers the doses on or after `fromDate`. */
export function readDoseKeyIndex(
  database: Database,
  medicineId: string,
  fromDate: LocalDate,
): DoseKeyIndex {
  const keys = listDoseKeys(database, medicineId, fromDate);
  const usedTimes = new Set(keys.map(key => `${key.localDate} ${key.localTime}`));
  const closedDoses = new Set(
    keys.filter(key => key.isClosed).map(key => `${key.localDate} ${key.doseTimeId}`),
  );
  const isClosed: DosePredicate = dose => closedDoses.has(`${dose.localDate} ${dose.doseTime.id}`);
  return {
    isClosed,
    needsEvent: dose => !isClosed(dose) && !usedTimes.has(`${dose.localDate} ${dose.localTime}`),
  };
}

/**
 * Lists the times whose ids an edit can pass on: those of the schedule, then those that an earlier
 * save removed although they have an event today. Removing a time and adding another therefore
 * has the same result in two saves as in one.
 */
export function listReusableDoseTimes(
  database: Database,
  medicine: Medicine,
  today: LocalDate,
): Pick<DoseTime, 'id' | 'localTime'>[] {
  const { doseTimes } = medicine.schedule;
  const removedTimes = listDoseKeys(database, medicine.id, today)
    .filter(key => !doseTimes.some(doseTime => doseTime.id === key.doseTimeId))
    .map(key => ({ id: key.doseTimeId, localTime: key.localTime }));
  return [...doseTimes, ...removedTimes];
}
