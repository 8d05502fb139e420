import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function ChangePasswordScreen(): ReactNode {
  return <StackScreen title="ChangePassword">{null}</StackScreen>;
}
