import { type ReactNode, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Settings } from '../../features/settings/settings';
import { FormatterContext, getI18n, getLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/PlatformServices';
import { ThemeProvider } from '../../shared/theme/ThemeProvider';

interface AppearanceProviderProps extends Pick<Settings, 'language' | 'theme'> {
  children: ReactNode;
}

/** Provides the theme, the translations and the formatter. */
export function AppearanceProvider({
  language,
  theme,
  children,
}: AppearanceProviderProps): ReactNode {
  const { appearance, appState, locale } = useServices();
  const deviceColorScheme = useSyncExternalStore(appearance.onChange, appearance.getColorScheme);
  // The device's language, region and clock format can change while the app is in the background.
  const { formatter } = useSyncExternalStore(appState.onChange, () =>
    getLocalization(locale, language),
  );

  return (
    <I18nextProvider i18n={getI18n(formatter.language)}>
      <FormatterContext value={formatter}>
        <ThemeProvider colorScheme={theme === 'system' ? deviceColorScheme : theme}>
          {children}
        </ThemeProvider>
      </FormatterContext>
    </I18nextProvider>
  );
}
