export const FLAG_NAMES = ['hasRequestedNotificationPermission'] as const;

export type FlagName = (typeof FLAG_NAMES)[number];

/** Boolean flags that are stored outside the database. An unset flag is false. */
export interface FlagStore {
  getFlag(name: FlagName): Promise<boolean>;
  setFlag(name: FlagName): Promise<void>;
  clearFlag(name: FlagName): Promise<void>;
}
