import type { Language } from '../../shared/i18n/languages';
import type { ThemePreference } from '../../shared/platform/AppearanceSource';

export const THEME_PREFERENCES: readonly ThemePreference[] = ['system', 'light', 'dark'];
export const GLUCOSE_UNITS = ['mg_dl', 'mmol_l'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const FOLLOW_UP_INTERVALS_MINUTES = [5, 10, 15, 30] as const;
export const DEFAULT_FOLLOW_UP_COUNT = 3;
export const MAX_FOLLOW_UP_COUNT = 5;

export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export interface Settings {
  /** `null` follows the device. */
  language: Language | null;
  theme: ThemePreference;
  glucoseUnit: GlucoseUnit;
  weightUnit: WeightUnit;
  /** Keeps medicine names and amounts out of notifications. */
  hidesMedicineNames: boolean;
  /** The most follow-up notifications for one dose time; 0 turns them off. */
  followUpCount: number;
  followUpIntervalMinutes: number;
  hasOfferedFollowUps: boolean;
  lastBackupAt: number | null;
}
