import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { useIsTextLarge } from '../layout/useIsTextLarge';

interface ChipGridProps {
  /** Names the group for screen readers. */
  label: string;
  role: 'group' | 'radiogroup';
  /** Halved for large text. A line also holds fewer chips when their labels need more room. */
  columnCount: number;
  /** `Chip`s with `isInGrid`. */
  children: ReactNode;
}

/** Chips of equal width that fill their lines. */
export function ChipGrid({ label, role, columnCount, children }: ChipGridProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const chipsPerLine = isTextLarge ? Math.ceil(columnCount / 2) : columnCount;
  const minWidth = `${Math.floor(100 / chipsPerLine)}%` as const;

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
