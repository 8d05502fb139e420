import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendTestReminder } from '../../../commands/reminders/displayNotification';
import { useCommand } from '../../../commands/useCommand';
import { getReminderState } from '../../../features/reminders/reminderState';
import { useReminderStatus } from '../../../features/reminders/reminderStatusSlice';
import { Button } from '../../../shared/ui/buttons/Button';
import { showToast } from '../../../shared/ui/toasts/showToast';

interface TestReminderButtonProps {
  reminderStyle: 'standard' | 'insistent';
}

export function TestReminderButton({ reminderStyle }: TestReminderButtonProps): ReactNode {
  const { t } = useTranslation('settings');
  const reminderState = getReminderState(useReminderStatus());
  const sendTest = useCommand(sendTestReminder);

  async function handlePress(): Promise<void> {
    const result = await sendTest(reminderStyle);
    if (result.isSuccess) {
      showToast(
        result.value === 'scheduled'
          ? { message: t('reminders.test.sent') }
          : { tone: 'danger', message: t('banners.off') },
      );
    }
  }

  return (
    <Button
      variant="tinted"
      label={t(
        reminderStyle === 'standard' ? 'reminders.test.send' : 'reminders.test.sendInsistent',
      )}
      isCompact
      isDisabled={reminderState === 'off'}
      onPress={handlePress}
    />
  );
}
