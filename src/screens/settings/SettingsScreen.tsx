import type { ReactNode } from 'react';

import { TabScreen } from '../../shared/ui/layout/TabScreen';

export function SettingsScreen(): ReactNode {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
