/** The rows that are processed between two yields to the UI. */
export const BATCH_ROW_COUNT = 1000;

/** `progress` is from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Resolves in a later task, so that React can render and notification handlers can run. */
export function reportProgress(onProgress: ProgressListener, progress: number): Promise<void> {
  onProgress(progress);
  return new Promise(resolve => setTimeout(resolve, 0));
}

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
