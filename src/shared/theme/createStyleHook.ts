import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Returns a `useStyles` hook. `buildStyles` runs once for each color scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create<Styles>(buildStyles(theme)));

  return function useStyles() {
    return getStyles(useTheme());
  };
}
