/** The app's private files. A photo is addressed by file name, since its directory can move. */
export interface FileStore {
  writePhoto(fileName: string, jpegBase64: string): Promise<void>;
  /** Returns the JPEG as base64, or `null` if the file is missing. */
  readPhoto(fileName: string): Promise<string | null>;
  /** Returns a URI that `Image` can load. */
  getPhotoUri(fileName: string): string;
  /** Deletes every photo other than `keptFileName`; all of them for `null`. */
  deletePhotosExcept(keptFileName: string | null): Promise<void>;
  /** Deletes whatever pickers and exports have left in the temporary and cache directories. */
  deleteTemporaryFiles(): Promise<void>;
}

export const FLAG_NAMES = ['hasRequestedNotificationPermission'] as const;

export type FlagName = (typeof FLAG_NAMES)[number];

/** Boolean flags that are stored outside the database. An unset flag is false. */
export interface FlagStore {
  getFlag(name: FlagName): Promise<boolean>;
  setFlag(name: FlagName): Promise<void>;
  clearFlag(name: FlagName): Promise<void>;
}

/** Secure storage that, on iOS, outlives an uninstall. Every method rejects if the keychain fails. */
export interface Keychain {
  /** Returns the serialized password hash with its parameters, or `null` if none is stored. */
  readPasswordRecord(): Promise<string | null>;
  /** Atomic: a rejected or interrupted write leaves the previous record. */
  writePasswordRecord(record: string): Promise<void>;
  deletePasswordRecord(): Promise<void>;
}
