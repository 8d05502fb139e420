import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { countMinutesBetween, DAY_MS, MINUTE_MS } from '../../../shared/time/durations';
import type { Medicine } from '../../medicines/medicine';
import { formatMedicineNames } from '../describeDose';
import { findLastTakenEvent, findNextDoseEvent } from '../doseEventRepository';
import { type DoseGap, findUsualGapMs } from '../doseGap';
import { getMissedCutoffMs } from '../doseStatus';
import { getDoseState } from '../scheduling/doseState';

const NOTICE_LIFETIME_MS = 2 * DAY_MS;
/** A shift of some hours is negligible in a longer gap. */
const MAX_REPORTED_GAP_MS = 3 * DAY_MS;

/** The gap is that from the last dose taken before the zone change to the next pending one. */
export interface TravelNotice extends DoseGap {
  medicineId: string;
  medicineName: string;
}

/** A medicine's notice ends once a dose of it is taken in the new zone. */
export function listTravelNotices(
  database: Database,
  medicines: Medicine[],
  time: CurrentTime,
): TravelNotice[] {
  const { offsetChangedAt } = getDoseState(database);
  if (offsetChangedAt === null || time.nowMs - offsetChangedAt > NOTICE_LIFETIME_MS) {
    return [];
  }
  return medicines.flatMap(medicine => {
    const { id } = medicine;
    const lastEvent = findLastTakenEvent(database, id);
    const nextEvent = findNextDoseEvent(database, id, getMissedCutoffMs(time.nowMs), time.today);
    if (lastEvent === null || nextEvent === null || lastEvent.actedAt >= offsetChangedAt) {
      return [];
    }
    const gapMinutes = Math.max(countMinutesBetween(lastEvent.actedAt, nextEvent.scheduledAt), 0);
    const usualGapMs = findUsualGapMs(medicine, nextEvent, time.timeZone);
    return usualGapMs === null || gapMinutes * MINUTE_MS > MAX_REPORTED_GAP_MS
      ? []
      : {
          medicineId: id,
          medicineName: formatMedicineNames([nextEvent]),
          gapMinutes,
          usualGapMinutes: usualGapMs / MINUTE_MS,
        };
  });
}
