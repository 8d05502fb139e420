import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastBackupDate } from '../../features/settings/settingsRepository';
import { useFormatter } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { FileCard } from '../../widgets/export/FileCard';

interface BackupCardProps {
  isDisabled: boolean;
}

export function BackupCard({ isDisabled }: BackupCardProps): ReactNode {
  const { t } = useTranslation('backup');
  const { formatInlineRelativeDate } = useFormatter();
  const navigation = useRootNavigation();
  const lastBackupDate = useLastBackupDate();
  const today = useToday();

  return (
    <FileCard
      kind="backup"
      title={t('backup.title')}
      subtitle={
        lastBackupDate === null
          ? t('backup.noBackup')
          : t('backup.lastBackup', { day: formatInlineRelativeDate(lastBackupDate, today) })
      }
      description={t('backup.purpose')}
    >
      <Button
        label={t('create.title')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('CreateBackup')}
      />
      <Button
        variant="tinted"
        label={t('restore.title')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </FileCard>
  );
}
