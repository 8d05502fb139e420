import takeWhile from 'lodash/takeWhile';

import {
  diffNotifications,
  type NotificationDiff,
} from '../../features/reminders/diffNotifications';
import { getReminderLabels } from '../../features/reminders/notificationContent';
import { readPlanInput } from '../../features/reminders/planInput';
import type { PlannedNotification } from '../../features/reminders/plannedNotification';
import { planNotifications } from '../../features/reminders/planNotifications';
import { updateReminderStatus } from '../../features/reminders/reminderStatusSlice';
import type { PlatformServices } from '../../shared/platform/PlatformServices';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';

/** Makes every call even if some fail, and returns whether all of them succeeded. */
async function applyDiff(
  { reminderScheduler, logger }: PlatformServices,
  { idsToCancel, eventsToSchedule }: NotificationDiff,
): Promise<boolean> {
  // Cancelling first keeps the pending count within the iOS limit at every step.
  const calls = [
    ...idsToCancel.map(id => () => reminderScheduler.cancel(id)),
    ...eventsToSchedule.map(event => () => reminderScheduler.schedule(event)),
  ];
  let isComplete = true;
  for (const callScheduler of calls) {
    try {
      await callScheduler();
    } catch (error) {
      logger.logError('applyNotificationDiff', error);
      isComplete = false;
    }
  }
  return isComplete;
}

function getScheduledUntil(plan: PlannedNotification[]): number | null {
  const beforeRenewal = takeWhile(plan, ({ kind }) => kind !== 'renewal');
  return beforeRenewal.filter(({ kind }) => kind === 'dose').pop()?.triggerAt ?? null;
}

async function runSync(context: CommandContext): Promise<void> {
  const { database, notificationSync, services, store } = context;
  const permissions = await services.reminderPermissions.getStatus();
  store.dispatch(updateReminderStatus({ permissions }));
  const pending = await services.reminderScheduler.listPending();
  const delivered = await services.reminderScheduler.listDelivered();

  // Reading the clock after the lists keeps a notification that has just fired out of the plan.
  const input = readPlanInput(database, services.locale, readCurrentTime(services.clock));
  const labels = getReminderLabels(input.localization);

  // Android keeps listing alarms that a force-stop or a permission change has removed, and iOS
  // triggers carry no zone. Every notification is therefore created again at a cold start and
  // whenever the configuration changes.
  const configuration = JSON.stringify([permissions, labels, input.time.timeZone]);
  const isPendingListReliable = configuration === notificationSync.appliedConfiguration;
  if (!isPendingListReliable) {
    await services.reminderScheduler.setLabels(labels);
  }

  const plan = planNotifications(input);
  const { areNotificationsAllowed } = permissions;
  const state = { pending, delivered, isPendingListReliable, areNotificationsAllowed };
  const isComplete = await applyDiff(services, diffNotifications(plan, state, input));

  notificationSync.appliedConfiguration = isComplete ? configuration : null;
  store.dispatch(
    updateReminderStatus({
      hasSyncFailed: !isComplete,
      scheduledUntil: areNotificationsAllowed && isComplete ? getScheduledUntil(plan) : null,
    }),
  );
}

export function reportSyncFailure(context: CommandContext, error: unknown): void {
  context.services.logger.logError('syncNotifications', error);
  context.store.dispatch(updateReminderStatus({ hasSyncFailed: true, scheduledUntil: null }));
}

/**
 * Makes the scheduler match the database. Serialized and idempotent. It never rejects: a failure
 * is reported through the reminder status, and the next sync retries.
 */
export function syncNotifications(context: CommandContext): Promise<void> {
  const { notificationSync } = context;
  notificationSync.queue = notificationSync.queue
    .then(() => runSync(context))
    .catch((error: unknown) => reportSyncFailure(context, error));
  return notificationSync.queue;
}
