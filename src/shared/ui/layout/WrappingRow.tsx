import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

interface WrappingRowProps {
  children: ReactNode;
}

/** Puts buttons, fields or tiles in equal columns, and stacks them when their text does not fit. */
export function WrappingRow({ children }: WrappingRowProps): ReactNode {
  const styles = useStyles();
  const minWidth = `${Math.floor(100 / Children.toArray(children).length)}%` as const;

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
