import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function BackupAndExportScreen(): ReactNode {
  return <StackScreen title="BackupAndExport">{null}</StackScreen>;
}
