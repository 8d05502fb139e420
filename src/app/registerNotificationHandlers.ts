import type { CommandContext } from '../commands/CommandContext';
import { refreshDoseEvents } from '../commands/doses/refreshDoseEvents';
import { displayNotification } from '../commands/reminders/displayNotification';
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

  async function handleAction(action: ReminderAction): Promise<void> {
    let language: Language | null = null;
    let failureKind: 'actionFailure' | 'syncFailure' | null;
    try {
      const context = await getContext();
      language = getSettings(context.database).language;
      await handleNotificationAction(context, action);
      failureKind = context.store.getState().reminderStatus.hasSyncFailed ? 'syncFailure' : null;
    } catch (error) {
      logger.logError('handleNotificationAction', error);
      failureKind = 'actionFailure';
    }
    // The pressed notification is gone and there may be no UI, so another one tells the user.
    if (failureKind !== null && action.type !== 'open') {
      await displayNotification(services, failureKind, getLocalization(locale, language));
    }
  }

  reminderScheduler.onAction(action =>
    handleAction(action).catch((error: unknown) => logger.logError('displayActionFailure', error)),
  );
  reminderScheduler.onDelivery(() =>
    getContext()
      .then(refreshDoseEvents)
      .catch((error: unknown) => logger.logError('handleNotificationDelivery', error)),
  );
}
