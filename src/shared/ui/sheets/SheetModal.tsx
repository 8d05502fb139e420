import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useEffectEvent, useId, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, spacing } from '../../theme/tokens';
import { ContentHiddenContext } from '../layout/ContentHiddenContext';
import { hideToast } from '../toasts/showToast';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetHandle } from './SheetHandle';
import { closeSheet, registerSheet } from './sheetStack';

const ANIMATION_CONFIG = { duration: motion.longDurationMs, easing: Easing.out(Easing.cubic) };

export interface SheetModalProps extends Omit<SheetContentProps, 'sheetId'> {
  /** Called when the user closes the sheet, never because its owner closed it. */
  onClose: () => void;
}

/** Slides in when it mounts. When it unmounts, its last content slides out. */
export function SheetModal({ onClose, ...contentProps }: SheetModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isContentHidden = useContext(ContentHiddenContext);
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const handleClose = useEffectEvent(onClose);

  useLayoutEffect(() => {
    if (isContentHidden) {
      return undefined;
    }
    return registerSheet({ id: sheetId, close: () => handleClose() });
  }, [sheetId, isContentHidden]);

  // A layout effect's cleanup runs before the portal's, which only removes a dismissed sheet.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    // An earlier toast would cover the sheet's text.
    hideToast();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top + spacing.xxl}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the library merges the whole content into one accessibility element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onDismiss={() => closeSheet(sheetId)}
    >
      <SheetContent {...contentProps} sheetId={sheetId} />
    </BottomSheetModal>
  );
}
