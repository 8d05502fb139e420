import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../../shared/theme/ThemeProvider';

interface AppNavigationContainerProps {
  children: ReactNode;
}

/** Gives the navigators the app's background, which shows during screen transitions. */
export function AppNavigationContainer({ children }: AppNavigationContainerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
