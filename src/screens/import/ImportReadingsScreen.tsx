import { type ReactNode, useState } from 'react';

import { pickImportFile } from '../../commands/import/importReadings';
import { useCommand } from '../../commands/useCommand';
import type { FileProblem, ImportFile } from '../../features/import/file/readImportFile';
import { useProgress } from '../../widgets/export/useProgress';
import { ChooseFileStep } from './ChooseFileStep';
import { ReviewStep } from './ReviewStep';

export function ImportReadingsScreen(): ReactNode {
  const pickFile = useCommand(pickImportFile);
  const { progress, runWithProgress } = useProgress();
  const [pickResult, setPickResult] = useState<ImportFile | FileProblem | null>(null);
  const [pickCount, setPickCount] = useState(0);

  async function chooseFile(): Promise<void> {
    const result = await runWithProgress(pickFile);
    if (result.isSuccess && result.value !== null) {
      setPickResult(result.value);
      setPickCount(pickCount + 1);
    }
  }

  // A new `pickCount` discards the answers and column choices of the previous file.
  return pickResult !== null && 'tables' in pickResult ? (
    <ReviewStep
      key={pickCount}
      file={pickResult}
      readProgress={progress}
      onChooseFile={chooseFile}
    />
  ) : (
    <ChooseFileStep problem={pickResult} readProgress={progress} onChooseFile={chooseFile} />
  );
}
