import type { ReactNode } from 'react';

import { TabScreen } from '../../shared/ui/layout/TabScreen';

export function MedicinesScreen(): ReactNode {
  return <TabScreen title="Medicines">{null}</TabScreen>;
}
