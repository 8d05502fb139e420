import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { toInstant } from '../../../shared/time/timeZone';
import {
  listSuppliesWithNotification,
  type Supply,
  updateSupply,
} from '../../medicines/supply/supplyRepository';
import { getDoseState, isClockBehind } from '../scheduling/doseState';
import { listSupplyForecasts, type SupplyForecast } from './supplyForecast';

const NOTIFICATION_TIME = '09:00';

/** The first future `NOTIFICATION_TIME` on or after `refillDate`. */
function getNotificationInstant(refillDate: LocalDate, time: CurrentTime): number {
  const localDate = getLaterDate(refillDate, time.today);
  const instant = toInstant({ localDate, localTime: NOTIFICATION_TIME }, time.timeZone);
  return instant > time.nowMs ? instant : getNotificationInstant(addDays(localDate, 1), time);
}

function isNotificationOverdue({ refillNotificationAt }: Supply, { nowMs }: CurrentTime): boolean {
  return refillNotificationAt !== null && refillNotificationAt <= nowMs;
}

/** Whether a notification has already reported the shortage that `forecast` describes. */
function isAlreadyNotified({ supply, refillDate }: SupplyForecast, time: CurrentTime): boolean {
  // One skipped dose can move `refillDate` to tomorrow, which is still the same shortage.
  const hasRecovered = refillDate !== null && refillDate > addDays(time.today, 1);
  return isNotificationOverdue(supply, time) && !hasRecovered;
}

/** Keeps `refillNotificationAt` at one notification for each time that a supply becomes low. */
export function updateRefillNotifications(database: Database, time: CurrentTime): void {
  // A forecast under a clock that is behind would discard a delivered `refillNotificationAt`.
  if (isClockBehind(getDoseState(database), time.nowMs)) {
    return;
  }
  for (const forecast of listSupplyForecasts(database, time)) {
    const { supply, refillDate } = forecast;
    const refillNotificationAt =
      refillDate === null ? null : getNotificationInstant(refillDate, time);
    if (
      !isAlreadyNotified(forecast, time) &&
      refillNotificationAt !== supply.refillNotificationAt
    ) {
      updateSupply(database, { id: supply.id, refillNotificationAt });
    }
  }
}

/** Plans each overdue notification again, for a phone that cannot deliver notifications now. */
export function postponeOverdueRefills(database: Database, time: CurrentTime): void {
  const overdueSupplies = listSuppliesWithNotification(database).filter(supply =>
    isNotificationOverdue(supply, time),
  );
  if (overdueSupplies.length > 0) {
    overdueSupplies.forEach(({ id }) => updateSupply(database, { id, refillNotificationAt: null }));
    updateRefillNotifications(database, time);
  }
}
