import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSettings } from '../../commands/settings/saveSettings';
import { useCommand } from '../../commands/useCommand';
import { useReminderStatus } from '../../features/reminders/reminderStatusSlice';
import { useSettings } from '../../features/settings/settingsRepository';
import { Card } from '../../shared/ui/cards/Card';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { StackScreen } from '../../shared/ui/layout/StackScreen';
import { SwitchRow } from '../../shared/ui/rows/SwitchRow';
import { SyncFailureNotice } from '../../widgets/reminders/SyncFailureNotice';
import { FollowUpCard } from './reminders/FollowUpCard';
import { InsistentCard } from './reminders/InsistentCard';
import { PermissionsCard } from './reminders/PermissionsCard';
import { ReminderSummaryCard } from './reminders/ReminderSummaryCard';

export function ReminderSettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { hasSyncFailed, permissions } = useReminderStatus();
  const settings = useSettings();
  const saveChanges = useCommand(saveSettings);

  return (
    <StackScreen title={t('reminders.title')}>
      <ScreenScrollView>
        {hasSyncFailed && <SyncFailureNotice />}
        <ReminderSummaryCard />
        {permissions && <PermissionsCard permissions={permissions} />}
        <FollowUpCard />
        <InsistentCard />
        <Card variant="list">
          <SwitchRow
            icon={EyeOff}
            title={t('reminders.hideNames.title')}
            description={t('reminders.hideNames.description')}
            value={settings.hidesMedicineNames}
            onChange={hidesMedicineNames => saveChanges({ hidesMedicineNames })}
          />
        </Card>
      </ScreenScrollView>
    </StackScreen>
  );
}
