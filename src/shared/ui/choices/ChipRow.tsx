import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

interface ChipRowProps {
  /** Names the group for screen readers. */
  label?: string;
  /** Defaults to `group`. */
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Chips that wrap onto further lines. For one choice among options, use `ChoiceChips`. */
export function ChipRow({ label, role = 'group', children }: ChipRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));
