import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { GradientFill } from '../graphics/GradientFill';

const CURVE_HEIGHT = 16;

interface GradientHeaderProps {
  /** Less padding, for a header above a long list. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Extends under the status bar and ends in a curved edge. */
export function GradientHeader({ isCompact = false, children }: GradientHeaderProps): ReactNode {
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const paddingTop = isCompact
    ? Math.max(insets.top + spacing.xs, spacing.md)
    : insets.top + spacing.md;

  return (
    <View style={[styles.header, isCompact && styles.compact, { paddingTop }]}>
      <GradientFill gradient="header" />
      {children}
      <View aria-hidden style={styles.curve}>
        <Svg width="100%" height="100%" viewBox="0 0 100 17" preserveAspectRatio="none">
          <Path d="M0 0Q50 30 100 0V17H0Z" fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: CURVE_HEIGHT + spacing.sm,
  },
  compact: { gap: 6, paddingBottom: CURVE_HEIGHT + spacing.xs },
  // The extra point covers the seam that pixel rounding leaves under the gradient.
  curve: { position: 'absolute', start: 0, end: 0, bottom: -1, height: CURVE_HEIGHT + 1 },
}));
