import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import { findProfile, type Profile } from './profileRepository';

/** Returns `null` until the first launch is complete. */
export function useProfile(): Profile | null {
  return useDatabaseValue(['profile'], findProfile);
}
