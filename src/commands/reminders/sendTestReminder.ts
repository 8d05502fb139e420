import { getSettings } from '../../features/settings/settingsRepository';
import { getLocalization } from '../../shared/i18n/localization';
import type { ScheduleResult } from '../../shared/platform/ReminderScheduler';
import type { CommandContext } from '../CommandContext';
import { displayNotification } from './displayNotification';

export async function sendTestReminder({
  database,
  services,
}: CommandContext): Promise<ScheduleResult> {
  const localization = getLocalization(services.locale, getSettings(database).language);
  return displayNotification(services, 'test', localization);
}
