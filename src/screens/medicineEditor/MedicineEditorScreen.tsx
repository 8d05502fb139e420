import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function MedicineEditorScreen(): ReactNode {
  return <StackScreen title="MedicineEditor">{null}</StackScreen>;
}
