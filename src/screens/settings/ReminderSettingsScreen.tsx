import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function ReminderSettingsScreen(): ReactNode {
  return <StackScreen title="ReminderSettings">{null}</StackScreen>;
}
