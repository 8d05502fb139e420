import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import type { Settings } from './settings';
import { getSettings } from './settingsRepository';

export function useSettings(): Settings {
  return useDatabaseValue(['settings'], getSettings);
}
