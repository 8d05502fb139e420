import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

/** Columns are equally wide while each needs less than this percentage of an equal share. */
const EQUAL_WIDTH_PERCENT = 85;

interface WrappingRowProps {
  children: ReactNode;
}

/** Puts buttons, fields or tiles side by side, and stacks them when their text does not fit. */
export function WrappingRow({ children }: WrappingRowProps): ReactNode {
  const styles = useStyles();
  const minWidth = `${EQUAL_WIDTH_PERCENT / Children.toArray(children).length}%` as const;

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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, maxWidth: '100%' },
}));
