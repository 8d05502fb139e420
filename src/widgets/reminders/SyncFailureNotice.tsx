import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshDoseEvents } from '../../commands/doses/refreshDoseEvents';
import { useCommand } from '../../commands/useCommand';
import { Notice } from '../../shared/ui/feedback/Notice';

export function SyncFailureNotice(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const refreshReminders = useCommand(refreshDoseEvents);

  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      message={t('banners.syncFailed')}
      actions={[{ label: t('common:retry'), onPress: () => refreshReminders() }]}
    />
  );
}
