import { type ReactNode, useState } from 'react';

import { type BackupFileProblem, pickBackupFile } from '../../commands/backup/pickBackupFile';
import { useCommand } from '../../commands/useCommand';
import type { Backup } from '../../features/backup/parsePayload';
import type { FileContents } from '../../shared/platform/FileDialogs';
import { ChooseFileStep } from './ChooseFileStep';
import { PassphraseStep } from './PassphraseStep';
import { ReviewStep } from './ReviewStep';

type RestoreStep =
  | { name: 'chooseFile'; problem: BackupFileProblem | null }
  | { name: 'readFile' }
  | { name: 'enterPassphrase'; file: FileContents }
  | { name: 'review'; backup: Backup };

export function RestoreBackupScreen(): ReactNode {
  const pickFile = useCommand(pickBackupFile);
  const [step, setStep] = useState<RestoreStep>({ name: 'chooseFile', problem: null });

  async function chooseFile(): Promise<void> {
    const previousStep = step;
    setStep({ name: 'readFile' });
    const result = await pickFile();
    if (!result.isSuccess || result.value.status === 'cancelled') {
      setStep(previousStep);
    } else if (result.value.status === 'opened') {
      setStep({ name: 'enterPassphrase', file: result.value.file });
    } else {
      setStep({ name: 'chooseFile', problem: result.value.status });
    }
  }

  switch (step.name) {
    case 'chooseFile':
      return <ChooseFileStep problem={step.problem} onChooseFile={chooseFile} />;
    case 'readFile':
      return <ChooseFileStep problem={null} isReading onChooseFile={chooseFile} />;
    case 'enterPassphrase':
      return (
        <PassphraseStep
          file={step.file}
          onChooseFile={chooseFile}
          onDamaged={() => setStep({ name: 'chooseFile', problem: 'damaged' })}
          onDecrypted={backup => setStep({ name: 'review', backup })}
        />
      );
    case 'review':
      return <ReviewStep backup={step.backup} />;
  }
}
