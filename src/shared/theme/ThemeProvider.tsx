import { createContext, type ReactNode, useContext } from 'react';

import type { ColorScheme } from '../platform/deviceSources';
import { type Theme, themes } from './themes';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
