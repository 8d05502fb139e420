import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import { MAX_PENDING_COUNT } from '../../shared/platform/ReminderScheduler';
import { MINUTE_MS } from '../../shared/time/durations';
import {
  createDoseContent,
  createFixedContent,
  createRefillContent,
  hasDoses,
  type NotificationDoses,
} from './notificationContent';
import type { PlanInput, UnresolvedDose } from './planInput';
import { type PlannedNotification, sortByTrigger } from './plannedNotification';

const MAX_DOSE_NOTIFICATION_COUNT = 60;
const FOLLOW_UP_DOSE_TIME_COUNT = 3;

interface DoseTrigger {
  kind: 'dose' | 'snooze' | 'followUp';
  triggerAt: number;
  doses: NotificationDoses;
}

function groupDoses(
  doses: UnresolvedDose[],
  getKey: (dose: UnresolvedDose) => unknown,
): NotificationDoses[] {
  const groups = Object.values(groupBy(doses, getKey)).filter(hasDoses);
  return sortBy(groups, ([firstDose]) => firstDose.scheduledAt);
}

function listDueTriggers(doseGroups: NotificationDoses[], nowMs: number): DoseTrigger[] {
  return doseGroups
    .map((doses): DoseTrigger => ({ kind: 'dose', triggerAt: doses[0].scheduledAt, doses }))
    .filter(trigger => trigger.triggerAt > nowMs);
}

function listSnoozeTriggers({ unresolvedDoses, time }: PlanInput): DoseTrigger[] {
  // A change of zone or clock can make a snoozed dose future again; its own notification suffices.
  const dueDoses = unresolvedDoses.filter(dose => dose.scheduledAt <= time.nowMs);
  return groupDoses(dueDoses, dose => `${dose.scheduledAt} ${dose.snoozedUntil}`)
    .map((doses): DoseTrigger => ({ kind: 'snooze', triggerAt: doses[0].snoozedUntil ?? 0, doses }))
    .filter(trigger => trigger.triggerAt > time.nowMs);
}

function listFollowUpsOfGroup(
  group: NotificationDoses,
  { settings, time }: PlanInput,
): DoseTrigger[] {
  const intervalMs = settings.followUpIntervalMinutes * MINUTE_MS;
  return times(settings.followUpCount, index => group[0].scheduledAt + (index + 1) * intervalMs)
    .filter(triggerAt => triggerAt > time.nowMs)
    .flatMap((triggerAt): DoseTrigger[] => {
      const doses = group.filter(dose => (dose.snoozedUntil ?? 0) < triggerAt);
      return hasDoses(doses) ? [{ kind: 'followUp', triggerAt, doses }] : [];
    });
}

function listFollowUpTriggers(doseGroups: NotificationDoses[], input: PlanInput): DoseTrigger[] {
  return doseGroups
    .map(group => listFollowUpsOfGroup(group, input))
    .filter(triggers => triggers.length > 0)
    .slice(0, FOLLOW_UP_DOSE_TIME_COUNT)
    .flat();
}

function planDoseNotifications(input: PlanInput): PlannedNotification[] {
  const doseGroups = groupDoses(input.unresolvedDoses, dose => dose.scheduledAt);
  const nearestTriggers = sortByTrigger([
    ...listDueTriggers(doseGroups, input.time.nowMs),
    ...listSnoozeTriggers(input),
  ]).slice(0, MAX_DOSE_NOTIFICATION_COUNT);

  return [...nearestTriggers, ...listFollowUpTriggers(doseGroups, input)].map(
    ({ kind, triggerAt, doses }) => ({
      kind,
      triggerAt,
      ...createDoseContent(doses, input),
    }),
  );
}

/** Includes those whose trigger has passed. */
export function listRefillNotifications(input: PlanInput): PlannedNotification[] {
  return input.medicines.flatMap(({ id, name }): PlannedNotification[] => {
    const triggerAt = input.supplies.find(supply => supply.id === id)?.refillNotificationAt ?? null;
    return triggerAt === null
      ? []
      : [{ kind: 'refill', triggerAt, ...createRefillContent({ id, name }, input) }];
  });
}

/** Asks the user to open the app at the earliest coming dose that `planned` does not announce. */
function planRenewal(planned: PlannedNotification[], input: PlanInput): PlannedNotification[] {
  const announcedInstants = new Set(
    planned.filter(({ kind }) => kind === 'dose').map(({ triggerAt }) => triggerAt),
  );
  const unannouncedInstants = input.unresolvedDoses
    .map(dose => dose.scheduledAt)
    .filter(scheduledAt => scheduledAt > input.time.nowMs && !announcedInstants.has(scheduledAt));
  const triggerAt = min([...unannouncedInstants, ...input.unplannedInstants]);
  if (triggerAt === undefined) {
    return [];
  }
  const content = createFixedContent('renewal', input.localization);
  return [{ kind: 'renewal', triggerAt, ...content }];
}

/** Lists every notification that should be pending, nearest first. Pure. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const refills = sortByTrigger(listRefillNotifications(input)).filter(
    refill => refill.triggerAt > input.time.nowMs,
  );
  const nearestRefills = refills.slice(0, 1);
  // The nearest refill and the renewal each have a reserved slot; the rest compete by time.
  const freeSlotCount = MAX_PENDING_COUNT - nearestRefills.length - 1;
  const candidates = sortByTrigger([...planDoseNotifications(input), ...refills.slice(1)]);
  const planned = [...nearestRefills, ...candidates.slice(0, freeSlotCount)];
  return sortByTrigger([...planned, ...planRenewal(planned, input)]);
}
