import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

interface ChipGridProps {
  /** Names the group for screen readers. */
  label: string;
  role: 'group' | 'radiogroup';
  /** A line holds fewer chips when their labels need more room. */
  columnCount: number;
  /** `Chip`s with `isInGrid`. */
  children: ReactNode;
}

/** Chips of equal width that fill their lines. */
export function ChipGrid({ label, role, columnCount, children }: ChipGridProps): ReactNode {
  const styles = useStyles();
  const minWidth = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {Children.map(children, chip => (
        <View style={[styles.cell, { minWidth }]}>{chip}</View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
