import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function RestoreBackupScreen(): ReactNode {
  return <StackScreen title="RestoreBackup">{null}</StackScreen>;
}
