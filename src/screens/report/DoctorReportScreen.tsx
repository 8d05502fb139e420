import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function DoctorReportScreen(): ReactNode {
  return <StackScreen title="DoctorReport">{null}</StackScreen>;
}
