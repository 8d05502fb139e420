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
import {
  getMedicineForEdit,
  listMedicineRecords,
  listMedicines,
  storeMedicine,
} from '../../medicines/medicineRepository';
import { getFirstChangeableDate, getMissedCutoffMs } from '../doseStatus';
import {
  applyDosePlan,
  getFillFromDateAfterChange,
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
import {
  getHorizonDate,
  getLastPlannedDate,
  MAX_FILLED_DAY_COUNT,
  planDoseEvents,
} from './planDoseEvents';
import { deleteProvisionalEvents, insertProvisionalEvents } from './provisionalEvents';
import { keepChangesInForce } from './zoneChange';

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

/** Applies `keepChangesInForce` to each medicine whose last save is dated after `time.today`. */
function redateAfterTravel(database: Database, time: CurrentTime): void {
  for (const { id, fillFromDate } of listMedicineRecords(database)) {
    if (fillFromDate > getFillFromDateAfterChange(time.today)) {
      const medicine = getMedicineForEdit(database, id, time.today);
      const history = keepChangesInForce(medicine, addDays(fillFromDate, -1), time.today);
      storeMedicine(database, medicine, { ...medicine, ...history });
    }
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
  const hasTraveled = isOffsetNew && isClockTrusted;
  if (hasTraveled) {
    redateAfterTravel(database, time);
  }
  const { deletedBeforeDate } = state;
  // After an ordinary change of date, `firstDate` is new to every daily medicine.
  const storedMedicineIds = listMedicineIdsWithStoredDoses(database, firstDate);

  const medicines = listMedicines(
    database,
    getEarlierDate(firstDate, getFirstChangeableDate(today)),
  );
  const plans = medicines.map(medicine => {
    // With `hasTraveled`, a dose that was missed at the last change can be pending again.
    const firstPlannedDate = hasTraveled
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
  deleteProvisionalEvents(database, state, time);
  if (!isClockTrusted) {
    insertProvisionalEvents(database, time);
  }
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
