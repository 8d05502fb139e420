import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

/** Replaces the library's background, which screen readers announce as an English slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  background: {
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
