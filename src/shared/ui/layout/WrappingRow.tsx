import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { useIsTextLarge } from './useIsTextLarge';

interface WrappingRowProps {
  children: ReactNode;
}

/** Puts buttons, fields or tiles in equal columns, and stacks them when their text does not fit. */
export function WrappingRow({ children }: WrappingRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const columnCount = isTextLarge ? 1 : Children.toArray(children).length;
  const minWidth = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child !== null && <View style={[styles.column, { minWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Padding instead of a gap lets the percentage widths add up to the row's width.
  column: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
}));
