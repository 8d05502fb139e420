import { insertRow } from '../../shared/database/rows';
import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { LocalDate } from '../../shared/time/localDate';

export interface Profile {
  id: string;
  name: string;
  photoFileName: string | null;
  birthDate: LocalDate | null;
  /** Free text. Empty means not given, which differs from having none. */
  allergies: string;
  createdAt: number;
}

/** Returns `null` until the first launch is complete. */
export function findProfile(database: Database): Profile | null {
  return database.execute<Profile>('SELECT * FROM profile')[0] ?? null;
}

export function replaceProfile(database: Database, profile: Profile): void {
  database.execute('DELETE FROM profile');
  insertRow(database, 'profile', profile);
}

/** Returns `null` until the first launch is complete. */
export function useProfile(): Profile | null {
  return useDatabaseValue(['profile'], findProfile);
}
