import { type ReactNode, type Ref, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { useContentPadding } from './useContentPadding';

/** Room under the caret for the rest of the field and its error. */
const FOCUSED_FIELD_MARGIN = 56;

export type ScreenScrollViewRef = KeyboardAwareScrollViewRef;

export interface ScreenScrollViewProps extends Pick<ScrollViewProps, 'onScroll' | 'bounces'> {
  /** Scrolls with the content, without the gutter. */
  header?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Keeps the end of the content clear of a `FloatingAddButton`. */
  hasAddButton?: boolean;
  scrollRef?: Ref<ScreenScrollViewRef>;
  /** Laid out in a column with the screen's gutter and gap. */
  children: ReactNode;
}

export function ScreenScrollView({
  header,
  footer,
  hasAddButton,
  scrollRef,
  children,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding({ hasAddButton });
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  return (
    <>
      <KeyboardAwareScrollView
        {...scrollViewProps}
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {header}
        <View style={[styles.column, contentPadding, hasFooter && styles.columnAboveFooter]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ marginBottom: insets.bottom }}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  scrollContent: { flexGrow: 1 },
  column: { flexGrow: 1, gap: spacing.md },
  columnAboveFooter: { paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
