import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';

interface FieldGridProps {
  children: ReactNode;
}

/** Two columns that keep their width when an error appears, or one column for large text. */
export function FieldGrid({ children }: FieldGridProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, isTextLarge && styles.fullWidth]}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  cell: { width: '50%', paddingHorizontal: spacing.xs },
  fullWidth: { width: '100%' },
}));
