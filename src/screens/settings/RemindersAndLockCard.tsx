import BellRing from 'lucide-react-native/icons/bell-ring';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockMode } from '../../features/lock/lockState';
import { getReminderState } from '../../features/reminders/reminderState';
import { useReminderStatus } from '../../features/reminders/reminderStatusSlice';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/cards/Card';
import { ListRow } from '../../shared/ui/rows/ListRow';

export function RemindersAndLockCard(): ReactNode {
  const { t } = useTranslation(['settings', 'lock']);
  const navigation = useRootNavigation();
  const reminderState = getReminderState(useReminderStatus());
  const lockMode = useLockMode();

  return (
    <Card variant="list">
      <ListRow
        icon={BellRing}
        title={t('reminders.title')}
        value={reminderState ? t(`reminders.states.${reminderState}`) : undefined}
        onPress={() => navigation.navigate('ReminderSettings')}
      />
      <ListRow
        icon={LockKeyhole}
        title={t('lock:settings.title')}
        value={t(`lockModes.${lockMode}`)}
        onPress={() => navigation.navigate('LockSettings')}
      />
      {lockMode !== 'off' && (
        <ListRow
          icon={KeyRound}
          title={t('lock:changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
    </Card>
  );
}
