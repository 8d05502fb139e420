import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { RegisterErrorContext, SubmitEndContext, useErrorScrolling } from './errorScrolling';
import { useContentPadding } from './useContentPadding';

/** Room under the caret for the rest of the field and its error. */
const FOCUSED_FIELD_MARGIN = 56;

export type ScreenScrollViewRef = KeyboardAwareScrollViewRef;

export interface ScreenScrollViewProps extends Pick<ScrollViewProps, 'onScroll' | 'bounces'> {
  /** Scrolls with the content, without the gutter. */
  header?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScreenScrollViewRef>;
  /** Laid out in a column with the screen's gutter and gap. */
  children: ReactNode;
}

/** Scrolls to the first `FieldError` in `children` when a button in `footer` submits them. */
export function ScreenScrollView({
  header,
  footer,
  scrollRef,
  children,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const scrollViewRef = useRef<ScreenScrollViewRef>(null);
  const { viewportRef, contentRef, registerError, handleSubmitEnd } =
    useErrorScrolling(scrollViewRef);

  useImperativeHandle(scrollRef, () => scrollViewRef.current as ScreenScrollViewRef);

  return (
    <>
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <KeyboardAwareScrollView
          {...scrollViewProps}
          ref={scrollViewRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View ref={contentRef} collapsable={false} style={styles.scrollContent}>
            {header}
            <View style={[styles.column, contentPadding, hasFooter && styles.columnAboveFooter]}>
              <RegisterErrorContext value={registerError}>{children}</RegisterErrorContext>
            </View>
          </View>
        </KeyboardAwareScrollView>
      </View>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ marginBottom: insets.bottom }}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            <SubmitEndContext value={handleSubmitEnd}>{footer}</SubmitEndContext>
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  viewport: { flex: 1 },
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
