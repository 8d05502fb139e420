import type { ReactNode } from 'react';
import { createContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { DividedList } from './DividedList';

/** True inside a `Card` or sheet: rows are already padded, and controls need a muted fill. */
export const SurfaceContext = createContext(false);

interface CardProps {
  /** `padded`, the default, spaces its children. `list` puts dividers between `ListRow`s. */
  variant?: 'padded' | 'list';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'padded', style, children }: CardProps): ReactNode {
  const styles = useStyles();

  return (
    <SurfaceContext value>
      <View style={[styles.card, styles[variant], style]}>
        {variant === 'list' ? <DividedList>{children}</DividedList> : children}
      </View>
    </SurfaceContext>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, paddingVertical: 14 },
  list: { paddingVertical: spacing.xs },
}));
