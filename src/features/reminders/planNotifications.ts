import min from 'lodash/min';

import { MAX_PENDING_COUNT } from '../../shared/platform/ReminderScheduler';
import { addDays } from '../../shared/time/localDate';
import { toInstant, toLocalDateTime } from '../../shared/time/timeZone';
import { getHorizonDate } from '../doses/scheduling/planDoseEvents';
import {
  createReadingContent,
  createRefillContent,
  createRenewalContent,
} from './notificationContent';
import { planDoseNotifications } from './planDoseNotifications';
import type { PlanInput } from './planInput';
import { type PlannedNotification, sortByTrigger } from './plannedNotification';

const RENEWAL_REPEAT_DAY_COUNTS = [1, 7];

/** Includes those whose trigger has passed. */
export function listRefillNotifications(input: PlanInput): PlannedNotification[] {
  return input.supplies.flatMap(({ id, refillNotificationAt }): PlannedNotification[] => {
    const medicine = input.medicinesById[id];
    return medicine === undefined || refillNotificationAt === null
      ? []
      : [
          {
            kind: 'refill',
            triggerAt: refillNotificationAt,
            ...createRefillContent(medicine, input),
          },
        ];
  });
}

/** Includes those whose trigger has passed, and those at the time of a dose. */
export function listReadingNotifications(input: PlanInput): PlannedNotification[] {
  return input.readingOccurrences.map(occurrence => ({
    kind: 'reading',
    triggerAt: occurrence.scheduledAt,
    ...createReadingContent(occurrence, input),
  }));
}

function listDoseInstants(notifications: PlannedNotification[]): number[] {
  return notifications.filter(({ kind }) => kind === 'dose').map(({ triggerAt }) => triggerAt);
}

/** The instant of the earliest upcoming dose that has no notification in `planned`. */
function findFirstOmittedDoseInstant(
  planned: PlannedNotification[],
  input: PlanInput,
): number | undefined {
  const lastPlannedAt = listDoseInstants(planned).at(-1) ?? input.time.nowMs;
  const omittedGroup = input.doseGroups.find(([dose]) => dose.scheduledAt > lastPlannedAt);
  return min([omittedGroup?.[0].scheduledAt, ...input.unplannedInstants]);
}

/** The first renewal is at the earliest dose, or one of `readings`, that `planned` omits. */
function listRenewals(
  planned: PlannedNotification[],
  readings: PlannedNotification[],
  input: PlanInput,
): PlannedNotification[] {
  const { timeZone } = input.time;
  const omittedDoseAt = findFirstOmittedDoseInstant(planned, input);
  const omittedReading = readings.find(reading => !planned.includes(reading));
  const firstTriggerAt = min([omittedDoseAt, omittedReading?.triggerAt]);
  if (firstTriggerAt === undefined) {
    return [];
  }
  const { localDate, localTime } = toLocalDateTime(firstTriggerAt, timeZone);
  const repeatInstants = RENEWAL_REPEAT_DAY_COUNTS.map(dayCount =>
    toInstant({ localDate: addDays(localDate, dayCount), localTime }, timeZone),
  );
  return [firstTriggerAt, ...repeatInstants].map(triggerAt => ({
    kind: 'renewal',
    triggerAt,
    ...createRenewalContent(triggerAt === omittedDoseAt, input.localization),
  }));
}

/** Lists every notification that should be pending, nearest first. Pure. */
export function planNotifications(
  input: PlanInput,
  displayedDoseIds: string[],
): PlannedNotification[] {
  const { nowMs, timeZone, today } = input.time;
  const horizonEndAt = toInstant(
    { localDate: addDays(getHorizonDate(today), 1), localTime: '00:00' },
    timeZone,
  );
  const doseNotifications = planDoseNotifications(input, displayedDoseIds);
  // A reading at one of `doseInstants` is a line in that dose notification.
  const doseInstants = new Set(listDoseInstants(doseNotifications));
  const readings = listReadingNotifications(input).filter(
    ({ triggerAt }) => triggerAt > nowMs && !doseInstants.has(triggerAt),
  );
  const refills = sortByTrigger(listRefillNotifications(input)).filter(
    ({ triggerAt }) => triggerAt > nowMs,
  );

  // `freeSlotCount` excludes the reserved slots of the nearest refill and the first renewal.
  const freeSlotCount = MAX_PENDING_COUNT - Math.min(refills.length, 1) - 1;
  const selectNearest = (candidates: PlannedNotification[]): PlannedNotification[] =>
    sortByTrigger(candidates).slice(0, freeSlotCount);
  const planned = selectNearest([
    ...doseNotifications,
    ...readings.filter(({ triggerAt }) => triggerAt < horizonEndAt),
    ...refills.slice(1),
  ]);
  const renewals = listRenewals(planned, readings, input);
  return sortByTrigger([
    ...selectNearest([...planned, ...renewals.slice(1)]),
    ...refills.slice(0, 1),
    ...renewals.slice(0, 1),
  ]);
}
