import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

/** Replaces the library's handle, whose accessibility texts are English only. */
export function SheetHandle(): ReactNode {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
}));
