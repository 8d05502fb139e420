import type { ReactNode } from 'react';

import { useDatabaseStatus } from '../commands/database/databaseStatusSlice';
import { useServices } from '../shared/platform/PlatformServices';
import { AppContent } from './AppContent';
import { ErrorBoundary } from './ErrorBoundary';
import { MainContent } from './MainContent';
import { RecoveryContent } from './RecoveryContent';

export function DatabaseGate(): ReactNode {
  const { logger } = useServices();
  const status = useDatabaseStatus();

  if (status === 'checking') {
    return null;
  }
  return (
    // A new `status` resets the boundary, whose error can be from a read of the damaged file.
    <ErrorBoundary key={status} logger={logger}>
      <AppContent>{status === 'damaged' ? <RecoveryContent /> : <MainContent />}</AppContent>
    </ErrorBoundary>
  );
}
