import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { restoreBackup } from '../../commands/backup/restoreBackup';
import { useCommand, useCommandContext } from '../../commands/useCommand';
import type { Backup } from '../../features/backup/parsePayload';
import { useProfile } from '../../features/profile/profileRepository';
import { readLocalization } from '../../features/settings/settingsRepository';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/buttons/Button';
import { Notice } from '../../shared/ui/feedback/Notice';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { showToast } from '../../shared/ui/toasts/showToast';
import { ProgressCard } from '../../widgets/export/ProgressCard';
import { useProgress } from '../../widgets/export/useProgress';
import { BackupSummaryCard } from './BackupSummaryCard';

interface ReviewStepProps {
  backup: Backup;
}

export function ReviewStep({ backup }: ReviewStepProps): ReactNode {
  const { t } = useTranslation('backup');
  const { database, services } = useCommandContext();
  const navigation = useRootNavigation();
  const hasDataToReplace = useProfile() !== null;
  const runRestore = useCommand(restoreBackup);
  const { progress, runWithProgress } = useProgress();
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldOpenToday, setShouldOpenToday] = useState(false);

  // In an effect, since `useProgress` blocks leaving until the next render.
  useEffect(() => {
    if (shouldOpenToday) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }, [shouldOpenToday, navigation]);

  async function restoreData(): Promise<void> {
    const result = await runWithProgress(onProgress => runRestore(backup, onProgress));
    if (result.isSuccess) {
      // `t` is still bound to the language from before the restore.
      const localization = readLocalization(database, services.locale);
      showToast({ message: localization.t('backup:restore.done') });
      // At first launch, the navigator itself opens Today once the profile exists.
      setShouldOpenToday(hasDataToReplace);
    }
  }

  return (
    <FormScreen
      title={t('restore.title')}
      footer={
        progress === null ? (
          <Button
            label={t('restore.confirm')}
            onPress={hasDataToReplace ? () => setIsConfirming(true) : restoreData}
          />
        ) : (
          <ProgressCard label={t('restore.progress')} progress={progress} />
        )
      }
    >
      <Notice tone="warning" icon={TriangleAlert} message={t('restore.laterDoses')} />
      <BackupSummaryCard backup={backup} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('replace.title')}
        message={t('replace.message')}
        actions={[{ label: t('replace.confirm'), variant: 'danger', onPress: restoreData }]}
      />
    </FormScreen>
  );
}
