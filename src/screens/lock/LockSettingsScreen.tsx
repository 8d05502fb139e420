import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function LockSettingsScreen(): ReactNode {
  return <StackScreen title="LockSettings">{null}</StackScreen>;
}
