/** The rows that are processed between two yields to the UI. */
export const BATCH_ROW_COUNT = 1000;

/** `progress` is from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Resolves in a later task, so that React can render and notification handlers can run. */
export function reportProgress(onProgress: ProgressListener, progress: number): Promise<void> {
  onProgress(progress);
  return new Promise(resolve => setTimeout(resolve, 0));
}
