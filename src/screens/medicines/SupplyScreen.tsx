import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function SupplyScreen(): ReactNode {
  return <StackScreen title="Supply">{null}</StackScreen>;
}
