import { v4 as createUuid } from 'uuid';

import type { ReadingDraft } from '../../features/readings/reading';
import {
  findReading,
  insertReading,
  setLastReadingCategory,
  updateReading,
} from '../../features/readings/readingRepository';
import { assertValidReading, isDatedIntoFuture } from '../../features/readings/readingSchema';
import { RefusalError } from '../../shared/errors/RefusalError';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

/** Returns the reading's id. */
export function saveReading(context: CommandContext, draft: ReadingDraft): Promise<string> {
  return runWrite(context, ['readings'], (database, { nowMs }) => {
    const reading = { ...draft, id: draft.id ?? createUuid() };
    assertValidReading(reading);
    const original = findReading(database, reading.id);
    if (isDatedIntoFuture(reading, original, nowMs)) {
      throw new RefusalError('futureTime');
    }
    if (original === null) {
      insertReading(database, reading);
      setLastReadingCategory(database, reading.category);
    } else {
      updateReading(database, reading);
    }
    return reading.id;
  });
}
