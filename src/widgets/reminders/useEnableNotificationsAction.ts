import { useTranslation } from 'react-i18next';

import { requestNotificationPermission } from '../../commands/reminders/requestNotificationPermission';
import { openSystemSettings } from '../../commands/settings/openSystemSettings';
import { useCommand } from '../../commands/useCommand';
import { useHasRequestedPermission } from '../../features/reminders/useHasRequestedPermission';
import type { Action } from '../../shared/ui/buttons/Touchable';

/** Shows the prompt if it was never shown, since iOS has no notification switch before then. */
export function useEnableNotificationsAction(): Action {
  const { t } = useTranslation('settings');
  const hasRequestedPermission = useHasRequestedPermission();
  const requestPermission = useCommand(requestNotificationPermission);
  const openSettings = useCommand(openSystemSettings);

  return hasRequestedPermission
    ? { label: t('openSystemSettings'), onPress: () => openSettings('notifications') }
    : { label: t('allowNotifications'), onPress: () => requestPermission() };
}
