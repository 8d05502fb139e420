import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function HistoryScreen(): ReactNode {
  return <StackScreen title="History">{null}</StackScreen>;
}
