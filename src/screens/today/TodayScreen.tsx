import type { ReactNode } from 'react';

import { TabScreen } from '../../shared/ui/layout/TabScreen';

export function TodayScreen(): ReactNode {
  return <TabScreen title="Today">{null}</TabScreen>;
}
