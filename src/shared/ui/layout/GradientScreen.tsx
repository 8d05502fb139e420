import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { GradientFill } from '../graphics/GradientFill';
import { ScreenScrollView } from './ScreenScrollView';
import { ScreenStatusBar } from './ScreenStatusBar';

interface GradientScreenProps {
  /** Laid out in a scrolling column that is at least as tall as the screen. */
  children: ReactNode;
}

/** A full-screen gradient. It also works outside a navigator. */
export function GradientScreen({ children }: GradientScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenStatusBar isOverGradient />
      <GradientFill gradient="header" />
      <ScreenScrollView>{children}</ScreenScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  screen: { flex: 1, paddingHorizontal: spacing.sm, backgroundColor: colors.onGradientInverse },
}));
