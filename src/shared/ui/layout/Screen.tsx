import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { ScreenStatusBar } from './ScreenStatusBar';

interface ScreenProps {
  /** A title row that stays in place. */
  header?: ReactNode;
  /** Search or filters that stay in place under the header. */
  toolbar?: ReactNode;
  /** Not padded and not scrolling: a `ScreenScrollView`, or a list with `useContentPadding`. */
  children: ReactNode;
}

export type ScreenContentProps = Pick<ScreenProps, 'toolbar' | 'children'>;

/** The background, safe area and status bar of a screen. It also works outside a navigator. */
export function Screen({ header, toolbar, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <ScreenStatusBar isOverGradient={false} />
      {header}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  content: { flex: 1 },
}));
