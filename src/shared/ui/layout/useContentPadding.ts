import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';

interface ContentPadding {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** A list's `contentContainerStyle`: the gutter, and room for the home bar. */
export function useContentPadding(): ContentPadding {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBarHeight = isAboveTabBar ? 0 : insets.bottom;

  return {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md + homeBarHeight,
  };
}
