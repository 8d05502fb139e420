import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ProgressListener } from '../../shared/async/progress';

interface ProgressState {
  /** From 0 to 1, or `null` while no task runs. */
  progress: number | null;
  runWithProgress: <Result>(
    task: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result>;
}

/** Keeps the screen open while a task runs, so that its dialog or result never appears elsewhere. */
export function useProgress(): ProgressState {
  const [progress, setProgress] = useState<number | null>(null);
  usePreventRemove(progress !== null, noop);

  return {
    progress,
    runWithProgress(task) {
      Keyboard.dismiss();
      setProgress(0);
      return task(setProgress).finally(() => setProgress(null));
    },
  };
}
