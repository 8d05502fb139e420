import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import some from 'lodash/some';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { DoseEvent } from '../../../src/features/doses/doseEvent';
import { formatDose } from '../../../src/features/medicines/formatDose';
import type {
  NotificationKind,
  ReminderEvent,
} from '../../../src/shared/platform/ReminderScheduler';
import { buildLocalization } from '../../builders/buildLocalization';
import { addDays, getInstant, MINUTE_MS } from '../model/calendar';
import { requiresDoses } from '../model/prescription';
import { HORIZON_DAY_COUNT, type Simulation } from '../Simulation';
import { assertNoViolations } from './assertNoViolations';

const localization = buildLocalization();
const formatAmount = memoize(
  (dose: DoseEvent) => formatDose(dose, localization),
  dose => `${dose.doseAmount} ${dose.doseUnit}`,
);

interface Notifications {
  pending: ReminderEvent[];
  delivered: ReminderEvent[];
  /** Before the current step. */
  previouslyPending: ReminderEvent[];
}

function filterByKind(events: ReminderEvent[], kind: NotificationKind): ReminderEvent[] {
  return events.filter(event => event.kind === kind);
}

function listTriggers(events: ReminderEvent[], dose: DoseEvent): number[] {
  return events.filter(event => event.doseEventIds.includes(dose.id)).map(event => event.triggerAt);
}

function formatDoseText(dose: DoseEvent): string {
  const { medicineName, strength } = dose;
  const name = strength === '' ? medicineName : `${medicineName} ${strength} ·`;
  return `${name} ${formatAmount(dose)}`;
}

function assertLimits({ pending }: Notifications): void {
  assertNoViolations('at most 64 notifications are pending', pending.slice(64));
  assertNoViolations(
    'at most 60 dose notifications are pending',
    filterByKind(pending, 'dose').slice(60),
  );
}

function assertContent({ pending, delivered }: Notifications, doses: DoseEvent[]): void {
  const textByEventId = new Map(doses.map(dose => [dose.id, formatDoseText(dose)]));
  const notifications = [...pending, ...delivered];
  assertNoViolations(
    'a notification names only unresolved doses',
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

/** The instants of the prescribed doses on the first date that needs no events yet. */
function listInstantsAfterHorizon({ clock, medicines }: Simulation): number[] {
  const date = addDays(clock.today, HORIZON_DAY_COUNT + 1);
  return medicines.flatMap(medicine => {
    const prescription = medicine.findActivePrescription(date);
    const isRequired =
      prescription &&
      requiresDoses(prescription.schedule, date) &&
      date > medicine.savedAt &&
      date > prescription.firstDoseAt;
    const doseTimes = isRequired ? prescription.schedule.doseTimes : [];
    return doseTimes.map(({ localTime }) => getInstant(date, localTime, clock.timeZone));
  });
}

function assertDoseAlarms(simulation: Simulation, alarms: ReminderEvent[], doses: DoseEvent[]) {
  const { nowMs } = simulation.clock;
  const doseAlarms = filterByKind(alarms, 'dose');
  const renewalAt = filterByKind(alarms, 'renewal')[0]?.triggerAt ?? Infinity;

  assertNoViolations('every upcoming dose has a notification, or the renewal comes first', [
    ...doses
      .filter(({ scheduledAt }) => scheduledAt > nowMs && scheduledAt < renewalAt)
      .filter(dose => !listTriggers(doseAlarms, dose).includes(dose.scheduledAt)),
    ...listInstantsAfterHorizon(simulation)
      .filter(instantMs => instantMs < renewalAt)
      .filter(instantMs => !doseAlarms.some(alarm => alarm.triggerAt === instantMs)),
  ]);
  assertNoViolations(
    'no dose is announced twice',
    doses.filter(dose => listTriggers(doseAlarms, dose).length > 1),
  );
}

function assertSnoozeAlarms(
  simulation: Simulation,
  alarms: ReminderEvent[],
  doses: DoseEvent[],
): void {
  const { clock, snoozes } = simulation;
  // A change that removes a missed dose keeps its event, and clears its `snoozedUntil`.
  const askedDoses = doses.filter(
    dose => dose.snoozedUntil !== null || !simulation.wasMissedAtChange(dose),
  );
  // A snooze ends once its dose is resolved, is moved, or is upcoming again under an earlier clock.
  for (const [id, { scheduledAt }] of snoozes) {
    if (scheduledAt > clock.nowMs || !some(askedDoses, { id, scheduledAt })) {
      snoozes.delete(id);
    }
  }
  const snoozeAlarms = filterByKind(alarms, 'snooze');
  assertNoViolations(
    'a snoozed dose has one more notification',
    doses.filter(dose => {
      const snoozedUntil = snoozes.get(dose.id)?.snoozedUntil ?? 0;
      return (
        snoozedUntil > clock.nowMs && !isEqual(listTriggers(snoozeAlarms, dose), [snoozedUntil])
      );
    }),
  );
}

function assertFollowUpAlarms(
  simulation: Simulation,
  alarms: ReminderEvent[],
  unresolvedDoses: DoseEvent[],
): void {
  const { clock, followUps } = simulation;
  // A missed dose loses its notifications if a change has replaced its amount.
  const doses = unresolvedDoses.filter(
    dose => !simulation.wasMissedAtChange(dose) || listTriggers(alarms, dose).length > 0,
  );
  const listFollowUps = (scheduledAt: number, afterMs: number) =>
    range(1, followUps.followUpCount + 1)
      .map(count => scheduledAt + count * followUps.followUpIntervalMinutes * MINUTE_MS)
      .filter(triggerAt => triggerAt > afterMs);
  const followedInstants = sortBy(uniq(doses.map(dose => dose.scheduledAt)))
    .filter(scheduledAt => listFollowUps(scheduledAt, clock.nowMs).length > 0)
    .slice(0, 3);
  const snoozeAlarms = filterByKind(alarms, 'snooze');
  const followUpAlarms = filterByKind(alarms, 'followUp');
  assertNoViolations(
    'the next three dose times have their follow-ups',
    doses.filter(dose => {
      const afterMs = Math.max(clock.nowMs, ...listTriggers(snoozeAlarms, dose));
      const isFollowed = followedInstants.includes(dose.scheduledAt);
      const expected = isFollowed ? listFollowUps(dose.scheduledAt, afterMs) : [];
      return !isEqual(listTriggers(followUpAlarms, dose), expected);
    }),
  );
}

/** These hold whenever the app has just run. `events` must include all those from yesterday on. */
export function assertNotificationInvariants(
  simulation: Simulation,
  events: DoseEvent[],
  notifications: Notifications,
): void {
  const { nowMs, today } = simulation.clock;
  const yesterday = addDays(today, -1);
  const medicinesById = keyBy(simulation.medicines, 'id');
  const doses = events
    .filter(event => event.resolution === null && !event.isEarlier && event.localDate >= yesterday)
    .filter(({ medicineId }) => !medicinesById[medicineId].isDeleted)
    .filter(
      ({ medicineId, localDate }) =>
        localDate > today || !medicinesById[medicineId].isPausedOn(localDate),
    );
  assertLimits(notifications);
  assertContent(notifications, doses);
  if (!simulation.areNotificationsAllowed) {
    return;
  }

  const alarms = listAlarms(simulation, notifications.pending);
  const previousAlarms = filterByKind(notifications.previouslyPending, 'dose');
  assertDoseAlarms(simulation, alarms, doses);
  assertSnoozeAlarms(simulation, alarms, doses);
  assertFollowUpAlarms(simulation, alarms, doses);
  assertNoViolations(
    'a notification whose dose became due is displayed',
    doses
      .filter(dose => dose.scheduledAt <= nowMs && !simulation.wasMissedAtChange(dose))
      .filter(dose => listTriggers(previousAlarms, dose).includes(dose.scheduledAt))
      .filter(
        dose =>
          listTriggers([...notifications.delivered, ...filterByKind(alarms, 'snooze')], dose)
            .length === 0,
      ),
  );
}
