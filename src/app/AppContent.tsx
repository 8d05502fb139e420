import { type ReactNode, useLayoutEffect } from 'react';

import { useEraseStatus } from '../commands/erase/eraseStatusSlice';
import { useSettings } from '../features/settings/useSettings';
import { EraseProgressScreen } from '../screens/lock/EraseProgressScreen';
import { useServices } from '../shared/platform/ServicesContext';
import { ErrorBoundary } from './ErrorBoundary';
import { MainContent } from './MainContent';
import { AppearanceProvider } from './providers/AppearanceProvider';

/** The app once its database is open. */
export function AppContent(): ReactNode {
  const { appearance, logger } = useServices();
  const { language, theme } = useSettings();
  const eraseStatus = useEraseStatus();
  useLayoutEffect(() => appearance.setThemePreference(theme), [appearance, theme]);

  return (
    <AppearanceProvider language={language} theme={theme}>
      <ErrorBoundary logger={logger}>
        {/* Data entered during an unfinished erase would be lost when the erase resumes. */}
        {eraseStatus === 'idle' ? (
          <MainContent />
        ) : (
          <EraseProgressScreen hasFailed={eraseStatus === 'failed'} />
        )}
      </ErrorBoundary>
    </AppearanceProvider>
  );
}
