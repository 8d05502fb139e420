import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openSystemSettings } from '../../commands/settings/openSystemSettings';
import { useCommand } from '../../commands/useCommand';
import { getReminderState } from '../../features/reminders/reminderState';
import { useReminderStatus } from '../../features/reminders/reminderStatusSlice';
import { useHasRequestedPermission } from '../../features/reminders/useHasRequestedPermission';
import type { Action } from '../../shared/ui/buttons/Touchable';
import { Notice } from '../../shared/ui/feedback/Notice';
import { SyncFailureNotice } from './SyncFailureNotice';
import { useEnableNotificationsAction } from './useEnableNotificationsAction';

/** One sibling `Notice` for each reason that reminders may not arrive. The parent spaces them. */
export function ReminderBanners(): ReactNode {
  const { t } = useTranslation('settings');
  const status = useReminderStatus();
  const hasRequestedPermission = useHasRequestedPermission();
  const enableNotificationsAction = useEnableNotificationsAction();
  const openSettings = useCommand(openSystemSettings);
  const areNotificationsAllowed = status.permissions?.areNotificationsAllowed;
  const needsPrompt = !areNotificationsAllowed && !hasRequestedPermission;

  const enableChannelAction: Action = {
    label: t('openSystemSettings'),
    onPress: () => openSettings('notificationChannel'),
  };

  return (
    <>
      {getReminderState(status) === 'off' && (
        <Notice
          tone="warning"
          icon={BellOff}
          message={t(needsPrompt ? 'banners.notRequested' : 'banners.off')}
          actions={[areNotificationsAllowed ? enableChannelAction : enableNotificationsAction]}
        />
      )}
      {status.permissions?.areExactAlarmsAllowed === false && (
        <Notice
          tone="warning"
          icon={AlarmClock}
          message={t('banners.inexact')}
          actions={[{ label: t('allowExactAlarms'), onPress: () => openSettings('exactAlarms') }]}
        />
      )}
      {status.hasSyncFailed && <SyncFailureNotice />}
    </>
  );
}
