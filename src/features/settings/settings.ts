import type { Language } from '../../shared/i18n/languages';
import type { ThemePreference } from '../../shared/platform/deviceSources';
import { type UnitSettings } from './units';

export const THEME_PREFERENCES: readonly ThemePreference[] = ['system', 'light', 'dark'];
export const FOLLOW_UP_INTERVALS_MINUTES = [5, 10, 15, 30] as const;
export const DEFAULT_FOLLOW_UP_COUNT = 3;
export const MAX_FOLLOW_UP_COUNT = 5;

export interface Settings extends UnitSettings {
  /** `null` follows the device. */
  language: Language | null;
  theme: ThemePreference;
  /** Keeps medicine names and amounts out of notifications. */
  hidesMedicineNames: boolean;
  /** The most follow-up notifications for one dose time; 0 turns them off. */
  followUpCount: number;
  followUpIntervalMinutes: number;
  hasOfferedFollowUps: boolean;
  lastBackupAt: number | null;
}
