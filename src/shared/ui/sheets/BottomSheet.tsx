import type { ReactNode } from 'react';

import { SheetModal, type SheetModalProps } from './SheetModal';

export interface BottomSheetProps extends SheetModalProps {
  isOpen: boolean;
}

/**
 * Children render at `BottomSheetModalProvider`, outside the screen's contexts: call
 * `useNavigation` and `useFormikContext` in the component that renders the sheet.
 */
export function BottomSheet({ isOpen, ...modalProps }: BottomSheetProps): ReactNode {
  // Each opening gets a new modal, since the library drops present() on one that is closing.
  return isOpen ? <SheetModal {...modalProps} /> : null;
}
