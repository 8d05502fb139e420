import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSettings } from '../../commands/settings/saveSettings';
import { useCommand } from '../../commands/useCommand';
import { useHasMissedReminder } from '../../features/reminders/missedReminder';
import { getReminderState } from '../../features/reminders/reminderState';
import { useReminderStatus } from '../../features/reminders/reminderStatusSlice';
import { DEFAULT_FOLLOW_UP_COUNT } from '../../features/settings/settings';
import { useSettings } from '../../features/settings/settingsRepository';
import { useFormatter } from '../../shared/i18n/localization';
import { Notice } from '../../shared/ui/feedback/Notice';
import { showToast } from '../../shared/ui/toasts/showToast';

/** Offers follow-up notifications after the first missed dose, until the user answers. */
export function FollowUpOffer(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatDuration } = useFormatter();
  const { followUpCount, followUpIntervalMinutes, hasOfferedFollowUps } = useSettings();
  const reminderState = getReminderState(useReminderStatus());
  const hasMissedReminder = useHasMissedReminder();
  const saveChanges = useCommand(saveSettings);

  async function acceptOffer(): Promise<void> {
    const result = await saveChanges({
      followUpCount: DEFAULT_FOLLOW_UP_COUNT,
      hasOfferedFollowUps: true,
    });
    if (result.isSuccess) {
      showToast({ message: t('followUpOffer.accepted') });
    }
  }

  if (!hasMissedReminder || hasOfferedFollowUps || followUpCount > 0 || reminderState === 'off') {
    return null;
  }
  return (
    <Notice
      icon={BellPlus}
      title={t('followUpOffer.title')}
      message={t('followUpOffer.message', {
        count: DEFAULT_FOLLOW_UP_COUNT,
        interval: formatDuration(followUpIntervalMinutes),
      })}
      actions={[
        {
          label: t('followUpOffer.decline'),
          onPress: () => saveChanges({ hasOfferedFollowUps: true }),
        },
        { label: t('followUpOffer.accept'), onPress: acceptOffer },
      ]}
    />
  );
}
