import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { toInstant } from '../../../shared/time/timeZone';
import { updateSupply } from '../../medicines/supply/supplyRepository';
import { listSupplyForecasts } from './supplyForecast';

const REFILL_ALERT_TIME = '09:00';

/** The first future alert time on or after `refillDate`. */
function getRefillAlertInstant(refillDate: LocalDate, time: CurrentTime): number {
  const localDate = getLaterDate(refillDate, time.today);
  const alertAt = toInstant({ localDate, localTime: REFILL_ALERT_TIME }, time.timeZone);
  return alertAt > time.nowMs ? alertAt : getRefillAlertInstant(addDays(localDate, 1), time);
}

/** Keeps `refillNotificationAt` at one notification for each time that a supply becomes low. */
export function updateRefillAlerts(database: Database, time: CurrentTime): void {
  for (const forecast of listSupplyForecasts(database, time)) {
    const { supply, refillDate } = forecast;
    const hasAlerted =
      supply.refillNotificationAt !== null && supply.refillNotificationAt <= time.nowMs;
    const refillNotificationAt =
      refillDate === null ? null : getRefillAlertInstant(refillDate, time);
    if (!hasAlerted && refillNotificationAt !== supply.refillNotificationAt) {
      updateSupply(database, { id: supply.id, refillNotificationAt });
    }
  }
}
