import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { SheetUnderlay } from '../shared/ui/sheets/SheetUnderlay';
import { ToastHost } from '../shared/ui/toasts/ToastHost';
import { LockGate } from './lock/LockGate';
import { AppNavigationContainer } from './navigation/AppNavigationContainer';
import { RootNavigator } from './navigation/RootNavigator';
import { useDoseRefresh } from './useDoseRefresh';

/** The screens, sheets and toasts, behind the lock. Reminders are refilled while locked too. */
export function MainContent(): ReactNode {
  useDoseRefresh();

  return (
    <LockGate>
      <AppNavigationContainer>
        <BottomSheetModalProvider>
          <SheetUnderlay>
            <RootNavigator />
          </SheetUnderlay>
        </BottomSheetModalProvider>
      </AppNavigationContainer>
      <ToastHost />
    </LockGate>
  );
}
