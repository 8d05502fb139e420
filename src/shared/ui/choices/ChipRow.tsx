import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

interface ChipRowProps {
  children: ReactNode;
}

/** Chips that wrap onto further lines. For one choice among options, use `ChoiceChips`. */
export function ChipRow({ children }: ChipRowProps): ReactNode {
  const styles = useStyles();

  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));
