import {
  createFixedContent,
  getReminderLabels,
} from '../../features/reminders/notificationContent';
import { createReminderEvent } from '../../features/reminders/plannedNotification';
import type { Localization } from '../../shared/i18n/localization';
import type { PlatformServices } from '../../shared/platform/PlatformServices';
import type { ScheduleResult } from '../../shared/platform/ReminderScheduler';

/** Displays a notification at once, so it takes no pending slot. Needs no database. */
export async function displayNotification(
  { clock, reminderScheduler }: PlatformServices,
  kind: 'test' | 'actionFailure' | 'syncFailure',
  localization: Localization,
): Promise<ScheduleResult> {
  const content = createFixedContent(kind, localization);
  await reminderScheduler.setLabels(getReminderLabels(localization));
  return reminderScheduler.schedule(
    createReminderEvent({ kind, triggerAt: clock.getNowMs(), subject: '', ...content }),
  );
}
