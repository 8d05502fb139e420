import { insertImportedOriginal } from '../../features/import/importRepository';
import { findProfile } from '../../features/profile/profileRepository';
import type { Reading } from '../../features/readings/reading';
import {
  deleteReadingRow,
  findReading,
  insertReading,
} from '../../features/readings/readingRepository';
import type { CommandContext } from '../CommandContext';
import { runReadingWrite } from './runReadingWrite';

/** Returns the deleted reading for `undoDeleteReading`, or `null` if there was none. */
export function deleteReading(context: CommandContext, readingId: string): Promise<Reading | null> {
  return runReadingWrite(context, database => {
    const reading = findReading(database, readingId);
    insertImportedOriginal(database, readingId);
    deleteReadingRow(database, readingId);
    return reading;
  });
}

/** Does nothing if an erase has removed the profile, or a backup has brought the reading back. */
export function undoDeleteReading(context: CommandContext, reading: Reading): Promise<void> {
  return runReadingWrite(context, database => {
    if (findProfile(database) !== null && findReading(database, reading.id) === null) {
      insertReading(database, reading);
    }
  });
}
