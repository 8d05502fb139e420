import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { SurfaceContext } from '../cards/Card';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { useAndroidBackHandler } from '../navigation/useAndroidBackHandler';
import { Text } from '../text/Text';
import { closeTopSheet, useTopSheetId } from './sheetStack';

/** A taller footer would leave no room to read the sheet, so it scrolls with the content. */
const MAX_PINNED_FOOTER_RATIO = 0.6;

export interface SheetContentProps {
  sheetId: string;
  /** The heading, and the dialog's name for screen readers. */
  title: string;
  /** Set it when the children bring their own heading. */
  isTitleHidden?: boolean;
  /** Secondary text under the title. */
  message?: string;
  /** Laid out in a padded column. Keep text fields on screens. */
  children?: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
}

export function SheetContent({
  sheetId,
  title,
  isTitleHidden = false,
  message,
  children,
  footer,
}: SheetContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  // A sheet that is closing has left the stack, so a second tap cannot repeat its action.
  const isActive = useTopSheetId() === sheetId;
  useAndroidBackHandler(closeTopSheet, isActive);
  const isTextLarge = useIsTextLarge();
  const windowHeight = useWindowDimensions().height;
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterPinned = Boolean(footer) && footerHeight < MAX_PINNED_FOOTER_RATIO * windowHeight;

  const footerView = (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        Boolean(footer) && [styles.footer, isTextLarge && styles.footerDivider],
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {footer}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      accessibilityElementsHidden={!isActive}
      importantForAccessibility={isActive ? 'auto' : 'no-hide-descendants'}
      onAccessibilityEscape={closeTopSheet}
      style={[styles.dialog, !isActive && styles.inactive]}
    >
      <SurfaceContext value>
        <BottomSheetScrollView alwaysBounceVertical={false}>
          <View style={styles.content}>
            {!isTitleHidden && (
              <Text role="heading" variant="heading" style={styles.text}>
                {title}
              </Text>
            )}
            {message ? (
              <Text color="textSecondary" style={[styles.text, styles.message]}>
                {message}
              </Text>
            ) : null}
            {children}
          </View>
          {isFooterPinned ? <View style={{ height: footerHeight + spacing.sm }} /> : footerView}
        </BottomSheetScrollView>
        {isFooterPinned && <View style={styles.pinned}>{footerView}</View>}
      </SurfaceContext>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: { flex: 1 },
  inactive: { pointerEvents: 'none' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  message: { marginTop: -spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  footerDivider: { borderTopWidth: 1, borderTopColor: colors.divider },
  pinned: { position: 'absolute', start: 0, end: 0, bottom: 0 },
}));
