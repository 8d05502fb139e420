/** Secure storage that, on iOS, outlives an uninstall. Every method rejects if the keychain fails. */
export interface Keychain {
  /** Returns the serialized password hash with its parameters, or `null` if none is stored. */
  readPasswordRecord(): Promise<string | null>;
  /** Atomic: a rejected or interrupted write leaves the previous record. */
  writePasswordRecord(record: string): Promise<void>;
  deletePasswordRecord(): Promise<void>;
}
