import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { useTopSheetId } from './sheetStack';

interface SheetUnderlayProps {
  children: ReactNode;
}

/**
 * Wraps the screens inside `BottomSheetModalProvider` and hides them from screen readers while a
 * sheet is open. `aria-modal` cannot: Android ignores it, and iOS hides only direct siblings.
 */
export function SheetUnderlay({ children }: SheetUnderlayProps): ReactNode {
  const isCovered = useTopSheetId() !== undefined;
  const styles = useStyles();

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.underlay}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  underlay: { flex: 1 },
}));
