import {
  BATCH_ROW_COUNT,
  type ProgressListener,
  reportProgress,
} from '../../shared/async/progress';

/** Yields to the UI after each batch. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  onProgress: ProgressListener,
  processItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_ROW_COUNT) {
    if (startIndex > 0) {
      await reportProgress(onProgress, startIndex / items.length);
    }
    items.slice(startIndex, startIndex + BATCH_ROW_COUNT).forEach(processItem);
  }
}

/** Maps the progress of one step onto the part of the whole task from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return progress => onProgress(start + progress * (end - start));
}
