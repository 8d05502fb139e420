import type { ReactNode } from 'react';

import { useDatabaseStatus } from '../commands/database/databaseStatusSlice';
import { useServices } from '../shared/platform/ServicesContext';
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
    // The key clears the error of a render that met the damage.
    <ErrorBoundary key={status} logger={logger}>
      <AppContent>{status === 'damaged' ? <RecoveryContent /> : <MainContent />}</AppContent>
    </ErrorBoundary>
  );
}
