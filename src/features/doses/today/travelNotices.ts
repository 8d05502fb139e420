import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { DAY_MS, MINUTE_MS } from '../../../shared/time/durations';
import { listMedicineRecords } from '../../medicines/medicineRepository';
import { findLastTakenEvent, findNextDoseEvent } from '../doseEventRepository';
import { getMissedCutoffMs } from '../doseStatus';
import { getDoseState } from '../scheduling/doseState';

const NOTICE_LIFETIME_MS = 2 * DAY_MS;
/** A shift of some hours is negligible in a longer gap. */
const MAX_REPORTED_GAP_MS = 3 * DAY_MS;

export interface TravelNotice {
  medicineId: string;
  medicineName: string;
  /** From the last dose taken before the zone change to the next pending one. */
  gapMinutes: number;
}

/** A medicine's notice ends once a dose of it is taken in the new zone. */
export function listTravelNotices(database: Database, time: CurrentTime): TravelNotice[] {
  const { offsetChangedAt } = getDoseState(database);
  if (offsetChangedAt === null || time.nowMs - offsetChangedAt > NOTICE_LIFETIME_MS) {
    return [];
  }
  return listMedicineRecords(database).flatMap(({ id, name }) => {
    const lastEvent = findLastTakenEvent(database, id);
    const nextEvent = findNextDoseEvent(database, id, getMissedCutoffMs(time.nowMs), time.today);
    if (lastEvent === null || nextEvent === null || lastEvent.actedAt >= offsetChangedAt) {
      return [];
    }
    const gapMs = Math.max(nextEvent.scheduledAt - lastEvent.actedAt, 0);
    return gapMs > MAX_REPORTED_GAP_MS
      ? []
      : [{ medicineId: id, medicineName: name, gapMinutes: Math.round(gapMs / MINUTE_MS) }];
  });
}
