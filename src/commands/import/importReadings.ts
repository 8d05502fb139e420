import chunk from 'lodash/chunk';

import {
  type FileProblem,
  type ImportFile,
  MAX_IMPORT_BYTE_COUNT,
  readImportFile,
} from '../../features/import/file/readImportFile';
import {
  createStagingTable,
  deleteImport,
  dropStagingTable,
  insertStagedImport,
  stageReadings,
} from '../../features/import/importRepository';
import type { FileReading, ImportPlan } from '../../features/import/plan/importPlan';
import { enableKind, upsertUserKind } from '../../features/readings/kinds/kindRepository';
import type { Reading } from '../../features/readings/reading';
import {
  BATCH_ROW_COUNT,
  type ProgressListener,
  reportProgress,
} from '../../shared/async/progress';
import type { CommandContext } from '../CommandContext';
import { runReadingWrite } from '../readings/runReadingWrite';
import { runBestEffort } from '../runBestEffort';

/** The rest is the final transaction, which cannot report progress. */
const STAGING_PROGRESS_SHARE = 0.8;
const INDEX_DIGIT_COUNT = 7;

/** Shows the open dialog. Returns `null` if it is cancelled. */
export async function pickImportFile(
  { services }: CommandContext,
  onProgress: ProgressListener,
): Promise<ImportFile | FileProblem | null> {
  const result = await services.fileDialogs.openFile(MAX_IMPORT_BYTE_COUNT);
  if (result.status === 'opened') {
    return readImportFile(result.file, onProgress);
  }
  return result.status === 'tooLarge' ? { reason: 'tooLarge' } : null;
}

/** Lists order the readings of one minute by id, so the id keeps the order of the file. */
function createStoredReading(fileReading: FileReading, importId: string, index: number): Reading {
  const { rowNumber: _rowNumber, defaultTimeName: _defaultTimeName, ...columns } = fileReading;
  return {
    ...columns,
    importId,
    id: `${importId}-${String(index).padStart(INDEX_DIGIT_COUNT, '0')}`,
  };
}

/** Stores every reading of `plan` and enables their kinds. If it rejects, nothing is stored. */
export async function importReadings(
  context: CommandContext,
  { id, fileName, readings, kindSummaries, newKinds }: ImportPlan,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, services } = context;
  const kindIds = kindSummaries.map(({ kind }) => kind.id);
  // In this order, the final transaction appends to each index of `readings`, which is fastest.
  const sortedReadings = [...readings].sort(
    (first, second) => first.measuredAt - second.measuredAt,
  );
  const batches = chunk(sortedReadings, BATCH_ROW_COUNT);
  try {
    createStagingTable(database);
    for (const [batchIndex, batch] of batches.entries()) {
      const firstIndex = batchIndex * BATCH_ROW_COUNT;
      stageReadings(
        database,
        batch.map((reading, index) => createStoredReading(reading, id, firstIndex + index)),
      );
      await reportProgress(
        onProgress,
        (STAGING_PROGRESS_SHARE * (batchIndex + 1)) / batches.length,
      );
    }
    await runReadingWrite(context, (_, { nowMs }) => {
      newKinds
        .filter(kind => kindIds.includes(kind.id))
        .forEach(kind => upsertUserKind(database, kind));
      kindIds.forEach(kindId => enableKind(database, kindId, services.locale.getRegion()));
      insertStagedImport(database, { id, fileName, importedAt: nowMs });
    });
  } finally {
    // A failed `dropStagingTable` only retains memory, and must not fail a committed import.
    await runBestEffort(context, 'dropStagingTable', () => dropStagingTable(database));
  }
}

/** Deletes the import's readings, edited ones included. Its kinds stay enabled. */
export function undoImport(context: CommandContext, importId: string): Promise<void> {
  return runReadingWrite(context, database => deleteImport(database, importId));
}
