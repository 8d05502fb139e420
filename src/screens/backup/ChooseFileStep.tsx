import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { BackupFileProblem } from '../../commands/backup/pickBackupFile';
import { Button } from '../../shared/ui/buttons/Button';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { FormScreen } from '../../shared/ui/layout/FormScreen';

interface ChooseFileStepProps {
  /** Why the previous file was refused. */
  problem: BackupFileProblem | null;
  isReading?: boolean;
  onChooseFile: () => Promise<void>;
}

export function ChooseFileStep({
  problem,
  isReading = false,
  onChooseFile,
}: ChooseFileStepProps): ReactNode {
  const { t } = useTranslation('backup');
  const chooseLabel = t(problem ? 'restore.chooseAnother' : 'restore.choose');

  useEffect(() => {
    if (problem) {
      AccessibilityInfo.announceForAccessibility(t(`fileProblem.${problem}.title`));
    }
  }, [problem, t]);

  return (
    <FormScreen
      title={t('restore.title')}
      footer={
        <Button
          label={isReading ? t('restore.reading') : chooseLabel}
          isLoading={isReading}
          onPress={onChooseFile}
        />
      }
    >
      {problem ? (
        <EmptyState
          icon={FileX}
          color="red"
          title={t(`fileProblem.${problem}.title`)}
          message={t(`fileProblem.${problem}.message`)}
        />
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          color="indigo"
          title={t('restore.chooseTitle')}
          message={t('restore.chooseMessage')}
        />
      )}
    </FormScreen>
  );
}
