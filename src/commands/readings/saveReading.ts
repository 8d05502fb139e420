import { v4 as createUuid } from 'uuid';

import { advanceLastWriteAt } from '../../features/doses/scheduling/doseState';
import { insertImportedOriginal } from '../../features/import/importRepository';
import { listReadingKinds } from '../../features/readings/kinds/kindRepository';
import { getKind } from '../../features/readings/kinds/readingKind';
import type { ReadingDraft } from '../../features/readings/reading';
import { revealReading } from '../../features/readings/readingListSlice';
import {
  findReading,
  insertReading,
  setLastReadingKindId,
  updateReading,
} from '../../features/readings/readingRepository';
import { assertValidReading, isDatedIntoFuture } from '../../features/readings/readingSchema';
import { findNewSleepOverlap } from '../../features/readings/sleep';
import { RefusalError } from '../../shared/errors/RefusalError';
import type { CommandContext } from '../CommandContext';
import { runReadingWrite } from './runReadingWrite';

/** Returns the reading's id. */
export async function saveReading(context: CommandContext, draft: ReadingDraft): Promise<string> {
  const reading = { ...draft, id: draft.id ?? createUuid() };
  await runReadingWrite(context, (database, { nowMs }) => {
    assertValidReading(getKind(listReadingKinds(database), reading.kindId), reading);
    const original = findReading(database, reading.id);
    if (isDatedIntoFuture(reading, original, nowMs)) {
      throw new RefusalError('futureTime');
    }
    if (findNewSleepOverlap(database, reading, original) !== null) {
      throw new RefusalError('sleepOverlap');
    }
    advanceLastWriteAt(database, nowMs);
    if (original === null) {
      insertReading(database, reading);
      setLastReadingKindId(database, reading.kindId);
    } else {
      insertImportedOriginal(database, reading.id);
      updateReading(database, reading);
    }
  });
  if (draft.id === null) {
    context.store.dispatch(revealReading({ id: reading.id, kindId: reading.kindId }));
  }
  return reading.id;
}
