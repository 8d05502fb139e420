import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function ProfileEditorScreen(): ReactNode {
  return <StackScreen title="ProfileEditor">{null}</StackScreen>;
}
