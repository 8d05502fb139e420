import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { SurfaceContext } from '../cards/SurfaceContext';
import { useAndroidBackHandler } from '../navigation/useAndroidBackHandler';
import { Text } from '../text/Text';
import { closeTopSheet, useTopSheetId } from './sheetStack';

export interface SheetContentProps {
  sheetId: string;
  /** The heading, and the dialog's name for screen readers. */
  title: string;
  /** Set it when the children bring their own heading. */
  isTitleHidden?: boolean;
  /** Secondary text under the title. */
  message?: string;
  /** Laid out in a padded column. Keep text fields on screens. */
  children: ReactNode;
}

export function SheetContent({
  sheetId,
  title,
  isTitleHidden = false,
  message,
  children,
}: SheetContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  // A sheet that is closing has left the stack, so a second tap cannot repeat its action.
  const isActive = useTopSheetId() === sheetId;
  useAndroidBackHandler(closeTopSheet, isActive);

  return (
    <BottomSheetScrollView alwaysBounceVertical={false}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        accessibilityElementsHidden={!isActive}
        importantForAccessibility={isActive ? 'auto' : 'no-hide-descendants'}
        onAccessibilityEscape={closeTopSheet}
        style={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.md },
          !isActive && styles.inactive,
        ]}
      >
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
        <SurfaceContext value>{children}</SurfaceContext>
      </View>
    </BottomSheetScrollView>
  );
}

const useStyles = createStyleHook(() => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  inactive: { pointerEvents: 'none' },
  text: { paddingHorizontal: spacing.xs },
  message: { marginTop: -spacing.xs },
}));
