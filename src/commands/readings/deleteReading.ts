import { findProfile } from '../../features/profile/profileRepository';
import type { Reading } from '../../features/readings/reading';
import {
  deleteReadingRow,
  findReading,
  insertReading,
} from '../../features/readings/readingRepository';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

export function deleteReading(context: CommandContext, readingId: string): Promise<void> {
  return runWrite(context, ['readings'], database => deleteReadingRow(database, readingId));
}

/** Does nothing if an erase has removed the profile, or a backup has brought the reading back. */
export function undoDeleteReading(context: CommandContext, reading: Reading): Promise<void> {
  return runWrite(context, ['readings'], database => {
    if (findProfile(database) !== null && findReading(database, reading.id) === null) {
      insertReading(database, reading);
    }
  });
}
