import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openSystemSettings } from '../../../commands/settings/openSystemSettings';
import { useCommand } from '../../../commands/useCommand';
import type {
  ReminderPermissionStatus,
  SystemSettingsPage,
} from '../../../shared/platform/permissions';
import type { Action } from '../../../shared/ui/buttons/Touchable';
import { GroupCard } from '../../../shared/ui/cards/GroupCard';
import { useEnableNotificationsAction } from '../../../widgets/reminders/useEnableNotificationsAction';
import { PermissionRow } from './PermissionRow';

interface PermissionsCardProps {
  permissions: ReminderPermissionStatus;
}

/** One row for each permission that the platform has. */
export function PermissionsCard({ permissions }: PermissionsCardProps): ReactNode {
  const { t } = useTranslation('settings');
  const enableNotificationsAction = useEnableNotificationsAction();
  const openSettings = useCommand(openSystemSettings);
  const { areNotificationsAllowed, isChannelAllowed, areExactAlarmsAllowed, isBatteryOptimized } =
    permissions;

  function createSettingsAction(page: SystemSettingsPage): Action {
    return { label: t('openSystemSettings'), onPress: () => openSettings(page) };
  }

  return (
    <GroupCard title={t('permissions.title')} hasDividers>
      <PermissionRow
        permission="notifications"
        icon={Bell}
        isAllowed={areNotificationsAllowed}
        fixAction={enableNotificationsAction}
      />
      {/* Android hides a channel's switch while the app's notifications are off. */}
      {areNotificationsAllowed && isChannelAllowed !== null && (
        <PermissionRow
          permission="channel"
          icon={Pill}
          isAllowed={isChannelAllowed}
          fixAction={createSettingsAction('notificationChannel')}
        />
      )}
      {areNotificationsAllowed && permissions.isInsistentChannelAllowed === false && (
        <PermissionRow
          permission="insistentChannel"
          icon={BellRing}
          isAllowed={false}
          fixAction={createSettingsAction('insistentChannel')}
        />
      )}
      {areExactAlarmsAllowed !== null && (
        <PermissionRow
          permission="exactAlarms"
          icon={AlarmClock}
          isAllowed={areExactAlarmsAllowed}
          fixAction={createSettingsAction('exactAlarms')}
        />
      )}
      {isBatteryOptimized !== null && (
        <PermissionRow
          permission="battery"
          icon={BatteryMedium}
          isAllowed={!isBatteryOptimized}
          fixAction={createSettingsAction('batteryOptimization')}
        />
      )}
    </GroupCard>
  );
}
