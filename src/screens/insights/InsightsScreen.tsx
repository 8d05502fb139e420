import type { ReactNode } from 'react';

import { TabScreen } from '../../shared/ui/layout/TabScreen';

export function InsightsScreen(): ReactNode {
  return <TabScreen title="Insights">{null}</TabScreen>;
}
