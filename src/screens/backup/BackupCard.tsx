import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../features/settings/useSettings';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { useRootNavigation } from '../../shared/navigation/routes';
import { toLocalDateTime } from '../../shared/time/timeZone';
import { useTimeZone, useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { FileCard } from '../../widgets/export/FileCard';

interface BackupCardProps {
  isDisabled: boolean;
}

export function BackupCard({ isDisabled }: BackupCardProps): ReactNode {
  const { t } = useTranslation('backup');
  const { formatInlineRelativeDate } = useFormatter();
  const navigation = useRootNavigation();
  const { lastBackupAt } = useSettings();
  const timeZone = useTimeZone();
  const today = useToday();
  const lastBackupDate =
    lastBackupAt === null ? null : toLocalDateTime(lastBackupAt, timeZone).localDate;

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
