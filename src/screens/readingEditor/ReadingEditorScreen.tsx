import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function ReadingEditorScreen(): ReactNode {
  return <StackScreen title="ReadingEditor">{null}</StackScreen>;
}
