import { type ReactNode, useLayoutEffect } from 'react';

import { useEraseStatus } from '../commands/erase/eraseStatusSlice';
import { useSettings } from '../features/settings/settingsRepository';
import { EraseProgressScreen } from '../screens/lock/EraseProgressScreen';
import { useServices } from '../shared/platform/PlatformServices';
import { ErrorBoundary } from './ErrorBoundary';
import { AppearanceProvider } from './providers/AppearanceProvider';

interface AppContentProps {
  children: ReactNode;
}

/** Applies the stored language and theme, and replaces `children` during an erase. */
export function AppContent({ children }: AppContentProps): ReactNode {
  const { appearance, logger } = useServices();
  const { language, theme } = useSettings();
  const eraseStatus = useEraseStatus();
  useLayoutEffect(() => appearance.setThemePreference(theme), [appearance, theme]);

  return (
    <AppearanceProvider language={language} theme={theme}>
      <ErrorBoundary logger={logger}>
        {/* Data entered during an unfinished erase would be lost when the erase resumes. */}
        {eraseStatus === 'idle' ? (
          children
        ) : (
          <EraseProgressScreen hasFailed={eraseStatus === 'failed'} />
        )}
      </ErrorBoundary>
    </AppearanceProvider>
  );
}
