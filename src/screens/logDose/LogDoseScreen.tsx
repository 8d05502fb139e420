import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function LogDoseScreen(): ReactNode {
  return <StackScreen title="LogDose">{null}</StackScreen>;
}
