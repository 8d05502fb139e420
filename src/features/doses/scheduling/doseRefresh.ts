import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../../../shared/time/localDate';
import { getUtcOffsetMinutes } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import { listMedicines } from '../../medicines/medicineRepository';
import { getFirstChangeableDate, getMissedCutoffMs } from '../doseStatus';
import {
  applyDosePlan,
  listMedicineIdsWithStoredDoses,
  mergeDosePlans,
  readStoredDoses,
} from './dosePlanRepository';
import {
  advanceLastWriteAt,
  type DoseState,
  getDoseState,
  isClockBehind,
  updateDoseState,
} from './doseState';
import { getHorizonDate, getLastPlannedDate, planDoseEvents } from './planDoseEvents';

const MAX_FILLED_DAY_COUNT = 366;

/** The date in one zone is at most this far from the date in any other. */
const MAX_ZONE_SHIFT_DAY_COUNT = 2;

function isStateCurrent({ localDate, timeZone }: DoseState, time: CurrentTime): boolean {
  return localDate === time.today && timeZone === time.timeZone;
}

export function isRefreshCurrent(database: Database, time: CurrentTime): boolean {
  return isStateCurrent(getDoseState(database), time);
}

/** The first date on which events can be missing, or can have the instants of another zone. */
function getFirstOutdatedDate(state: DoseState, { today, timeZone }: CurrentTime): LocalDate {
  const firstFilledDate = addDays(today, -MAX_FILLED_DAY_COUNT);
  // A refresh more than `MAX_FILLED_DAY_COUNT` days ahead did not fill the dates around `today`.
  if (state.localDate === null || countDaysBetween(today, state.localDate) > MAX_FILLED_DAY_COUNT) {
    return firstFilledDate;
  }
  const firstNewDate = getLaterDate(addDays(getHorizonDate(state.localDate), 1), firstFilledDate);
  return state.timeZone === timeZone && state.localDate < today
    ? firstNewDate
    : getEarlierDate(firstNewDate, addDays(today, -MAX_ZONE_SHIFT_DAY_COUNT));
}

function hasOffsetChanged(state: DoseState, { nowMs, timeZone }: CurrentTime): boolean {
  const previousOffset = getUtcOffsetMinutes(nowMs, state.timeZone ?? timeZone);
  return previousOffset !== getUtcOffsetMinutes(nowMs, timeZone);
}

/**
 * History that was deleted under a clock that was ahead can cover the real `today`. While the clock
 * is behind, the upcoming doses before `deletedBeforeDate` therefore get events, so that their
 * notifications continue. The unresolved ones are deleted again once the clock has moved forward.
 */
function refreshDeletedDates(database: Database, state: DoseState, time: CurrentTime): void {
  const { deletedBeforeDate, localDate } = state;
  const { nowMs, today } = time;
  if (deletedBeforeDate === null) {
    return;
  }

  if (today < deletedBeforeDate && isClockBehind(state, nowMs)) {
    const plans = listMedicines(database, today).map(medicine => {
      const stored = { ...readStoredDoses(database, medicine.id, today), deletedBeforeDate: null };
      return planDoseEvents(medicine, stored, { startDate: today }, time);
    });
    const inserts = mergeDosePlans(plans).inserts.filter(
      event => event.localDate < deletedBeforeDate,
    );
    applyDosePlan(database, { inserts, updates: [], deletions: [] });
  } else if (localDate !== null && localDate < deletedBeforeDate) {
    database.execute('DELETE FROM dose_events WHERE resolution IS NULL AND localDate < ?', [
      deletedBeforeDate,
    ]);
  }
}

/**
 * Brings the stored events up to the current date and zone. Returns the medicines that it read, or
 * `null` if neither changed.
 */
export function advanceDoseEvents(database: Database, time: CurrentTime): Medicine[] | null {
  const state = getDoseState(database);
  if (isStateCurrent(state, time)) {
    return null;
  }
  const { nowMs, timeZone, today } = time;
  const firstDate = getFirstOutdatedDate(state, time);
  const isOffsetNew = hasOffsetChanged(state, time);
  const isClockTrusted = !isClockBehind(state, nowMs);
  // A clock that is wrongly behind makes past doses from other zones look upcoming.
  const keepsInstants = !isClockTrusted && state.timeZone === timeZone;
  const { deletedBeforeDate } = state;
  // After an ordinary change of date, `firstDate` is new to every daily medicine.
  const storedMedicineIds = listMedicineIdsWithStoredDoses(database, firstDate);

  const medicines = listMedicines(
    database,
    getEarlierDate(firstDate, getFirstChangeableDate(today)),
  );
  const plans = medicines.map(medicine => {
    // With `isOffsetNew`, a dose that was missed at the last change can be pending again.
    const firstPlannedDate =
      isOffsetNew && isClockTrusted
        ? getEarlierDate(medicine.fillFromDate, getFirstChangeableDate(today))
        : medicine.fillFromDate;
    // Under a clock that is wrongly behind, the events after `endDate` are the user's history.
    const endDate = isClockTrusted ? undefined : getLastPlannedDate(medicine, today);
    const stored = storedMedicineIds.includes(medicine.id)
      ? readStoredDoses(database, medicine.id, firstDate, endDate)
      : { events: [], deletedKeys: [], deletedBeforeDate, lastTakenEvent: null };
    const scope = { startDate: getLaterDate(firstDate, firstPlannedDate), keepsInstants };
    return planDoseEvents(medicine, stored, scope, time);
  });
  applyDosePlan(database, mergeDosePlans(plans));
  refreshDeletedDates(database, state, time);
  const offsetChangedAt = isOffsetNew ? nowMs : state.offsetChangedAt;
  updateDoseState(database, { localDate: today, timeZone, offsetChangedAt });
  return medicines;
}

/**
 * Brings a restored database up to date. Nothing is known about the days between `backupCreatedAt`
 * and yesterday, so they get no events.
 */
export function advanceRestoredEvents(
  database: Database,
  backupCreatedAt: number,
  time: CurrentTime,
): void {
  const firstDate = getFirstChangeableDate(time.today);
  database.execute(
    'DELETE FROM dose_events WHERE resolution IS NULL AND localDate < ? AND scheduledAt > ?',
    [firstDate, getMissedCutoffMs(backupCreatedAt)],
  );
  database.execute('UPDATE medicines SET fillFromDate = max(fillFromDate, ?)', [firstDate]);
  advanceLastWriteAt(database, time.nowMs);
  advanceDoseEvents(database, time);
}
