import { readLocalization } from '../../features/settings/readLocalization';
import type { ScheduleResult } from '../../shared/platform/ReminderScheduler';
import type { CommandContext } from '../CommandContext';
import { displayNotification } from './displayNotification';

export async function sendTestReminder({
  database,
  services,
}: CommandContext): Promise<ScheduleResult> {
  const localization = readLocalization(database, services.locale);
  return displayNotification(services, 'test', localization);
}
