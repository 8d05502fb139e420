import takeWhile from 'lodash/takeWhile';

import { postponeOverdueRefills } from '../../features/doses/supply/refillNotifications';
import type { Medicine } from '../../features/medicines/medicine';
import { diffNotifications, type SchedulerCall } from '../../features/reminders/diffNotifications';
import { classifyEvents, listDueEvents } from '../../features/reminders/dueNotifications';
import { updateAllowedSince } from '../../features/reminders/missedReminder';
import { getReminderLabels } from '../../features/reminders/notificationContent';
import { readPlanInput } from '../../features/reminders/planInput';
import type { PlannedNotification } from '../../features/reminders/plannedNotification';
import { planNotifications } from '../../features/reminders/planNotifications';
import { isDeliveryAllowed } from '../../features/reminders/reminderState';
import { updateReminderStatus } from '../../features/reminders/reminderStatusSlice';
import { readScheduleSnapshot } from '../../features/reminders/scheduleSnapshot';
import { invalidateScope } from '../../shared/database/queryCache';
import { runInTransaction } from '../../shared/database/runInTransaction';
import type { ReminderPermissionStatus } from '../../shared/platform/permissions';
import type { PlatformServices } from '../../shared/platform/PlatformServices';
import { MAX_PENDING_COUNT } from '../../shared/platform/ReminderScheduler';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { runBestEffort } from '../runBestEffort';

interface SyncOptions {
  /** The write before this sync changed no medicine, setting or reading. */
  isAfterRecord?: boolean;
  /** From `advanceDoseEvents`, in the same task: a later write must queue its sync after this one. */
  medicines?: Medicine[] | null;
}

// Android can end a headless process at any moment, and starts a task for each trigger that is
// created. The nearest few suffice there, since each delivery runs another sync.
const HEADLESS_RECREATE_COUNT = 4;

/** Makes every call even if some fail, and returns whether all of them succeeded. */
async function runSchedulerCalls(
  { reminderScheduler, logger }: PlatformServices,
  calls: SchedulerCall[],
): Promise<boolean> {
  let isComplete = true;
  for (const { method, event } of calls) {
    try {
      await (method === 'cancel'
        ? reminderScheduler.cancel(event.id)
        : reminderScheduler.schedule(event));
    } catch (error) {
      logger.logError('runSchedulerCall', error);
      isComplete = false;
    }
  }
  return isComplete;
}

function getScheduledUntil(plan: PlannedNotification[]): number | null {
  const beforeRenewal = takeWhile(plan, ({ kind }) => kind !== 'renewal');
  return beforeRenewal.filter(({ kind }) => kind === 'dose').pop()?.triggerAt ?? null;
}

/** Stores whether notifications can be delivered, and postpones the refills that could not be. */
async function storeDeliveryState(
  { database, queryClient, services }: CommandContext,
  permissions: ReminderPermissionStatus,
): Promise<void> {
  const time = readCurrentTime(services.clock);
  const isAllowed = isDeliveryAllowed(permissions);
  const hasChanged = updateAllowedSince(database, isAllowed, time.nowMs);
  if (hasChanged || !isAllowed) {
    runInTransaction(database, () => postponeOverdueRefills(database, time));
  }
  if (hasChanged) {
    await invalidateScope(queryClient, 'doses');
  }
}

async function runSync(
  context: CommandContext,
  { isAfterRecord, medicines = null }: SyncOptions,
): Promise<void> {
  const { database, notificationSync, services, store } = context;
  if (!isAfterRecord) {
    notificationSync.snapshot = null;
  }
  const permissions = await services.reminderPermissions.getStatus();
  await runBestEffort(context, 'storeDeliveryState', () =>
    storeDeliveryState(context, permissions),
  );
  store.dispatch(updateReminderStatus({ permissions }));
  const pending = await services.reminderScheduler.listPending();
  const delivered = await services.reminderScheduler.listDelivered();

  // Reading the clock after the lists keeps a notification that has just fired out of the plan.
  const time = readCurrentTime(services.clock);
  const snapshot = readScheduleSnapshot(database, services.locale, time, {
    snapshot: notificationSync.snapshot,
    medicines,
  });
  notificationSync.snapshot = snapshot;
  const input = readPlanInput(database, snapshot, permissions, time);
  const labels = getReminderLabels(input.localization);

  // Android keeps listing alarms that a force-stop or a permission change has removed, and iOS
  // triggers carry no zone. Notifications are therefore created again at a cold start and whenever
  // `configuration` changes.
  const isHeadless = notificationSync.processMode === 'headless';
  const configuration = JSON.stringify([permissions, labels, time.timeZone]);
  const isConfigurationApplied = configuration === notificationSync.appliedConfiguration;
  let recreateCount = 0;
  if (!isConfigurationApplied) {
    await services.reminderScheduler.setLabels(labels);
    recreateCount = isHeadless ? HEADLESS_RECREATE_COUNT : MAX_PENDING_COUNT;
  }

  const listed = classifyEvents(pending, delivered, input);
  const dueEvents = listDueEvents(listed, input);
  const plan = planNotifications(
    input,
    dueEvents.flatMap(event => event.doseEventIds),
  );
  const { areNotificationsAllowed } = permissions;
  const isComplete = await runSchedulerCalls(
    services,
    diffNotifications({ listed, dueEvents, plan, recreateCount, areNotificationsAllowed }),
  );

  const areAllCreated = isComplete && (isConfigurationApplied || !isHeadless);
  notificationSync.appliedConfiguration = areAllCreated ? configuration : null;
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
export function syncNotifications(
  context: CommandContext,
  options: SyncOptions = {},
): Promise<void> {
  const { notificationSync } = context;
  notificationSync.queue = notificationSync.queue
    .then(() => runSync(context, options))
    .catch((error: unknown) => reportSyncFailure(context, error));
  return notificationSync.queue;
}
