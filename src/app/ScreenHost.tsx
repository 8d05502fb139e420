import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { SheetUnderlay } from '../shared/ui/sheets/SheetUnderlay';
import { ToastHost } from '../shared/ui/toasts/ToastHost';
import { LockGate } from './lock/LockGate';
import { AppNavigationContainer } from './navigation/AppNavigationContainer';

interface ScreenHostProps {
  /** A navigator. */
  children: ReactNode;
}

/** The screens, sheets and toasts, behind the lock. */
export function ScreenHost({ children }: ScreenHostProps): ReactNode {
  return (
    <LockGate>
      <AppNavigationContainer>
        <BottomSheetModalProvider>
          <SheetUnderlay>{children}</SheetUnderlay>
        </BottomSheetModalProvider>
      </AppNavigationContainer>
      <ToastHost />
    </LockGate>
  );
}
