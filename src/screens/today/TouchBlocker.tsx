import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';

interface TouchBlockerProps {
  ref?: Ref<View>;
  isActive: boolean;
  children: ReactNode;
}

/** A column whose children ignore touches while `isActive`. The screen around it still scrolls. */
export function TouchBlocker({ ref, isActive, children }: TouchBlockerProps): ReactNode {
  const styles = useStyles();

  return (
    <View ref={ref} collapsable={false} style={[styles.column, isActive && styles.blocked]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  column: { flexGrow: 1, gap: spacing.md },
  blocked: { pointerEvents: 'none' },
}));
