import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function AboutScreen(): ReactNode {
  return <StackScreen title="About">{null}</StackScreen>;
}
