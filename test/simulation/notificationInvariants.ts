import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sortedUniq from 'lodash/sortedUniq';

import type { ReminderEvent } from '../../src/shared/platform/ReminderScheduler';
import { assertNoViolations } from './assertNoViolations';
import { addDays, MINUTE_MS } from './model/calendar';
import type { ModelDose } from './model/modelDose';
import type { MedicineDose, Simulation } from './Simulation';

interface Notifications {
  pending: ReminderEvent[];
  delivered: ReminderEvent[];
  /** Before the current step. */
  previouslyPending: ReminderEvent[];
}

function filterByKind(events: ReminderEvent[], kind: string): ReminderEvent[] {
  return events.filter(event => event.kind === kind);
}

function listTriggers(events: ReminderEvent[], { eventId }: ModelDose): number[] {
  return events
    .filter(event => eventId !== null && event.doseEventIds.includes(eventId))
    .map(event => event.triggerAt);
}

function assertLimits({ pending }: Notifications): void {
  assertNoViolations('at most 64 notifications are pending', pending.slice(64));
  assertNoViolations(
    'at most 60 dose notifications are pending',
    filterByKind(pending, 'dose').slice(60),
  );
}

function assertContent(
  { pending, delivered }: Notifications,
  unresolvedDoses: MedicineDose[],
): void {
  const textByEventId = new Map(
    unresolvedDoses.map(({ medicine, dose }) => [
      dose.eventId,
      `${medicine.draft.name} ${dose.doseAmount}`,
    ]),
  );
  const notifications = [...pending, ...delivered];
  assertNoViolations(
    'no notification names a resolved dose',
    notifications.filter(event => event.doseEventIds.some(id => !textByEventId.has(id))),
  );
  assertNoViolations(
    'a notification states the amount of each dose',
    notifications.filter(({ title, body, doseEventIds }) =>
      doseEventIds.some(id => !`${title} ${body}`.includes(`${textByEventId.get(id)}`)),
    ),
  );
}

/** After a force-stop, a pending notification has no alarm until it is scheduled again. */
function listAlarms({ scheduler }: Simulation, pending: ReminderEvent[]): ReminderEvent[] {
  const scheduledIds = new Set(scheduler.calls.schedule.map(event => event.id));
  return pending.filter(event => scheduledIds.has(event.id));
}

function assertDoseAlarms(
  { clock, medicines }: Simulation,
  alarms: ReminderEvent[],
  doses: ModelDose[],
): void {
  const doseAlarms = filterByKind(alarms, 'dose');
  const renewalAt = filterByKind(alarms, 'renewal')[0]?.triggerAt ?? Infinity;
  const comingDoses = [
    ...doses.filter(dose => dose.scheduledAt > clock.nowMs),
    ...medicines.flatMap(medicine => medicine.listFirstUngeneratedDoses()),
  ];

  assertNoViolations(
    'every coming dose has a notification, or the renewal comes first',
    comingDoses.filter(
      dose =>
        dose.scheduledAt < renewalAt && !listTriggers(doseAlarms, dose).includes(dose.scheduledAt),
    ),
  );
  assertNoViolations(
    'no dose is announced twice',
    doses.filter(dose => listTriggers(doseAlarms, dose).length > 1),
  );
}

function assertSnoozeAlarms(
  simulation: Simulation,
  alarms: ReminderEvent[],
  doses: ModelDose[],
): void {
  const { nowMs } = simulation.clock;
  const dueDoses = doses.filter(dose => dose.scheduledAt <= nowMs);
  assertNoViolations(
    'a snoozed dose has one extra notification',
    dueDoses.filter(dose => {
      const expected = dose.snoozedUntil > nowMs ? [dose.snoozedUntil] : [];
      return !isEqual(listTriggers(filterByKind(alarms, 'snooze'), dose), expected);
    }),
  );
}

function assertFollowUpAlarms(
  { clock, followUps }: Simulation,
  alarms: ReminderEvent[],
  doses: ModelDose[],
): void {
  const listFollowUps = (dose: ModelDose) =>
    range(1, followUps.followUpCount + 1)
      .map(count => dose.scheduledAt + count * followUps.followUpIntervalMinutes * MINUTE_MS)
      .filter(triggerAt => triggerAt > Math.max(clock.nowMs, dose.snoozedUntil));
  const followedInstants = sortedUniq(
    sortBy(doses.filter(dose => listFollowUps(dose).length > 0).map(dose => dose.scheduledAt)),
  ).slice(0, 3);
  const followUpAlarms = filterByKind(alarms, 'followUp');
  assertNoViolations(
    'the next three dose times have their follow-ups',
    doses.filter(dose => {
      const expected = followedInstants.includes(dose.scheduledAt) ? listFollowUps(dose) : [];
      return !isEqual(listTriggers(followUpAlarms, dose), expected);
    }),
  );
}

/** These hold whenever the app has just run. */
export function assertNotificationInvariants(
  simulation: Simulation,
  notifications: Notifications,
): void {
  const { nowMs, today } = simulation.clock;
  const unresolvedDoses = simulation
    .listVisibleDoses(addDays(today, -1))
    .filter(({ medicine, dose }) => medicine.draft.isActive && !dose.resolution);
  assertLimits(notifications);
  assertContent(notifications, unresolvedDoses);
  if (!simulation.areNotificationsAllowed) {
    return;
  }

  const doses = unresolvedDoses.map(({ dose }) => dose);
  const alarms = listAlarms(simulation, notifications.pending);
  assertDoseAlarms(simulation, alarms, doses);
  assertSnoozeAlarms(simulation, alarms, doses);
  assertFollowUpAlarms(simulation, alarms, doses);
  assertNoViolations(
    'a notification whose dose became due is displayed',
    doses
      .filter(dose => dose.scheduledAt <= nowMs)
      .filter(
        dose =>
          listTriggers(filterByKind(notifications.previouslyPending, 'dose'), dose).length > 0,
      )
      .filter(dose => listTriggers(notifications.delivered, dose).length === 0),
  );
}
