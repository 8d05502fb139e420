import type { SystemSettingsPage } from '../../shared/platform/permissions';
import type { CommandContext } from '../CommandContext';

export function openSystemSettings(
  context: CommandContext,
  page: SystemSettingsPage,
): Promise<void> {
  return context.services.systemSettings.openPage(page);
}
