import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function CreateBackupScreen(): ReactNode {
  return <StackScreen title="CreateBackup">{null}</StackScreen>;
}
