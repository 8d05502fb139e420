import {
  createFixedContent,
  type FixedContentKind,
  getReminderLabels,
} from '../../features/reminders/notificationContent';
import { createReminderEvent } from '../../features/reminders/plannedNotification';
import { readLocalization } from '../../features/settings/settingsRepository';
import type { Localization } from '../../shared/i18n/localization';
import type { PlatformServices } from '../../shared/platform/PlatformServices';
import type { ReminderEvent, ScheduleResult } from '../../shared/platform/ReminderScheduler';
import type { CommandContext } from '../CommandContext';

export interface FixedNotification extends Partial<
  Pick<ReminderEvent, 'subjectIds' | 'isInsistent'>
> {
  kind: FixedContentKind;
}

/** Displays a notification at once, so it takes no pending slot. Needs no database. */
export async function displayNotification(
  { clock, reminderScheduler }: PlatformServices,
  notification: FixedNotification,
  localization: Localization,
): Promise<ScheduleResult> {
  const content = createFixedContent(notification.kind, localization);
  await reminderScheduler.setLabels(getReminderLabels(localization));
  return reminderScheduler.schedule(
    createReminderEvent({ ...content, ...notification, triggerAt: clock.getNowMs() }),
  );
}

export async function sendTestReminder(
  { database, services }: CommandContext,
  style: 'standard' | 'insistent',
): Promise<ScheduleResult> {
  const localization = readLocalization(database, services.locale);
  const { isInsistentChannelAllowed } = await services.reminderPermissions.getStatus();
  const isInsistent = style === 'insistent' && isInsistentChannelAllowed !== false;
  return displayNotification(services, { kind: 'test', isInsistent }, localization);
}
