import type { Settings } from '../../features/settings/settings';
import { updateSettings } from '../../features/settings/settingsRepository';
import type { CommandContext } from '../CommandContext';
import { runScheduleWrite } from '../runWrite';

export function saveSettings(context: CommandContext, changes: Partial<Settings>): Promise<void> {
  // The language, follow-ups and hidden names all change notifications.
  return runScheduleWrite(context, database => updateSettings(database, changes), [
    'settings',
    'readings',
  ]);
}
