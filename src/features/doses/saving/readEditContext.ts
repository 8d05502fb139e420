import { selectRow } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import type { Medicine, MedicineDraft } from '../../medicines/medicine';
import type { RegimenVersion } from '../../medicines/regimen/regimen';
import { getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import type { DoseKey } from '../../medicines/schedule/doseDays';
import { assignDoseTimeIds, type PreviousTime } from '../../medicines/schedule/doseTimeIds';
import type { DoseTime } from '../../medicines/schedule/schedule';
import { getMissedCutoffMs, STATUS_SQL } from '../doseStatus';
import { createAvailableDoseTest, type StoredDoses } from '../scheduling/planDoseEvents';
import { getSaveIntent, type SaveIntent } from './saveIntent';

/** Everything that an edit of a saved medicine depends on, apart from the user's choices. */
export interface EditContext {
  medicine: Medicine;
  draft: MedicineDraft;
  intent: SaveIntent;
  /** The draft's times, with their ids. */
  doseTimes: DoseTime[];
  /** Whether a dose was taken, skipped, missed or deleted under the version in force. */
  isVersionUsed: boolean;
  hasTakenDose: boolean;
  /** The date of the last scheduled dose that was taken. */
  lastTakenDate: LocalDate | null;
  canBeTaken: (dose: DoseKey) => boolean;
  time: CurrentTime;
}

function isCurrentVersionUsed(
  database: Database,
  medicine: Medicine,
  { deletedBeforeDate }: StoredDoses,
  { nowMs, timeZone, today }: CurrentTime,
): boolean {
  const { id, effectiveDate, savedAt } = getVersionOnDate(medicine, today);
  const firstDate = getLaterDate(effectiveDate, toLocalDateTime(savedAt, timeZone).localDate);
  const rows = database.execute(
    `SELECT 1 FROM dose_events WHERE medicineId = ? AND localDate >= ? AND versionId = ?
       AND (resolution IS NOT NULL OR ${STATUS_SQL.missed})
     UNION ALL SELECT 1 FROM deleted_dose_keys WHERE medicineId = ? AND localDate >= ?
     LIMIT 1`,
    [medicine.id, effectiveDate, id, getMissedCutoffMs(nowMs), medicine.id, firstDate],
  );
  return rows.length > 0 || (deletedBeforeDate ?? firstDate) > firstDate;
}

function findLastTakenDate(database: Database, medicineId: string): LocalDate | null {
  return selectRow<{ lastDate: LocalDate | null }>(
    database,
    `SELECT max(localDate) AS lastDate FROM dose_events
     WHERE medicineId = ? AND resolution = 'taken' AND doseTimeId IS NOT NULL`,
    [medicineId],
  ).lastDate;
}

/**
 * Lists the times whose ids the draft can continue: those of `baseVersion`, then those that an
 * earlier save of today has removed. Removing a time and adding another therefore has the same
 * result in two saves as in one.
 */
function listPreviousTimes(
  medicine: Medicine,
  baseVersion: RegimenVersion,
  { events, deletedKeys }: StoredDoses,
  { timeZone, today }: CurrentTime,
): PreviousTime[] {
  const todayKeys = [...events, ...deletedKeys].filter(key => key.localDate === today);
  const todayVersions = medicine.versions.filter(version => version.effectiveDate === today);
  // With `wasPlannedForToday`, the times of yesterday's version never applied today.
  const wasPlannedForToday = todayVersions.some(
    ({ savedAt }) => toLocalDateTime(savedAt, timeZone).localDate < today,
  );
  const versions = [
    ...todayVersions.reverse(),
    ...(wasPlannedForToday ? [] : [getVersionOnDate(medicine, addDays(today, -1))]),
  ];
  return [
    ...baseVersion.schedule.doseTimes,
    ...todayKeys.map(({ doseTimeId, localTime }) => ({ id: doseTimeId, localTime })),
    ...versions.flatMap(version => version.schedule.doseTimes),
  ];
}

/** `stored` must start no later than yesterday. */
export function readEditContext(
  database: Database,
  medicine: Medicine,
  draft: MedicineDraft,
  stored: StoredDoses,
  time: CurrentTime,
): EditContext {
  const { today } = time;
  const hasTakenDose = stored.lastTakenEvent !== null;
  const intent = getSaveIntent(medicine, draft, hasTakenDose, today);
  const previousTimes = listPreviousTimes(medicine, intent.baseVersion, stored, time);
  return {
    medicine,
    draft,
    intent,
    doseTimes: assignDoseTimeIds(draft.schedule.doseTimes, previousTimes),
    isVersionUsed: isCurrentVersionUsed(database, medicine, stored, time),
    hasTakenDose,
    lastTakenDate: findLastTakenDate(database, medicine.id),
    canBeTaken: createAvailableDoseTest(stored, time),
    time,
  };
}
