import type { CommandContext } from '../commands/CommandContext';
import { refreshDoseEvents } from '../commands/doses/refreshDoseEvents';
import {
  displayNotification,
  type FixedNotification,
} from '../commands/reminders/displayNotification';
import { handleNotificationAction } from '../commands/reminders/handleNotificationAction';
import { getSettings } from '../features/settings/settingsRepository';
import type { Language } from '../shared/i18n/languages';
import { getLocalization } from '../shared/i18n/localization';
import type { PlatformServices } from '../shared/platform/PlatformServices';
import type { ReminderAction } from '../shared/platform/ReminderScheduler';

export function registerNotificationHandlers(
  services: PlatformServices,
  getContext: () => Promise<CommandContext>,
): void {
  const { locale, logger, reminderScheduler } = services;

  async function getHandlerContext(): Promise<CommandContext> {
    const context = await getContext();
    context.notificationSync.processMode ??= 'headless';
    return context;
  }

  async function handleAction(action: ReminderAction): Promise<void> {
    let language: Language | null = null;
    const failures: FixedNotification[] = [];
    try {
      const context = await getHandlerContext();
      language = getSettings(context.database).language;
      if ((await handleNotificationAction(context, action)) === 'stale') {
        failures.push({ kind: 'staleAction' });
      }
      if (context.store.getState().reminderStatus.hasSyncFailed) {
        failures.push({ kind: 'syncFailure' });
      }
    } catch (error) {
      logger.logError('handleNotificationAction', error);
      failures.push({ kind: 'actionFailure', subjectIds: action.doseEventIds });
    }
    // The pressed notification is gone and there may be no UI, so another one tells the user.
    if (action.type !== 'open') {
      for (const failure of failures) {
        await displayNotification(services, failure, getLocalization(locale, language));
      }
    }
  }

  function refreshNotifications(): Promise<void> {
    return getHandlerContext()
      .then(refreshDoseEvents)
      .catch((error: unknown) => logger.logError('refreshNotifications', error));
  }

  reminderScheduler.onAction(action =>
    handleAction(action).catch((error: unknown) => logger.logError('displayActionFailure', error)),
  );
  reminderScheduler.onDelivery(refreshNotifications);
  reminderScheduler.onSystemChange(refreshNotifications);
}
