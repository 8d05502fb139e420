import type { ReactNode } from 'react';

import { TabScreen } from '../../shared/ui/layout/TabScreen';

export function HealthScreen(): ReactNode {
  return <TabScreen title="Health">{null}</TabScreen>;
}
