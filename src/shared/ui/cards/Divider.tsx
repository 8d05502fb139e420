import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

interface DividerProps {
  /** Set it in a container without horizontal padding, such as a `GroupCard`. */
  isInset?: boolean;
}

export function Divider({ isInset = false }: DividerProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  line: { height: 1, marginHorizontal: spacing.xs, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.xl },
}));
