import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAuthentication } from '../../features/lock/authenticationSlice';
import { useLockMode } from '../../features/lock/lockState';
import { LockScreen } from '../../screens/lock/LockScreen';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { ContentHiddenContext } from '../../shared/ui/layout/ContentHiddenContext';
import { SheetUnderlay } from '../../shared/ui/sheets/SheetUnderlay';
import { PrivacyCover } from './PrivacyCover';

interface LockGateProps {
  /** Not mounted before the first unlock. After it, a lock hides them and keeps their state. */
  children: ReactNode;
}

export function LockGate({ children }: LockGateProps): ReactNode {
  const isLockOn = useLockMode() !== 'off';
  const { isAuthenticated, expirationCount } = useAuthentication();
  const styles = useStyles();
  const isLocked = isLockOn && !isAuthenticated;
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);

  if (!isLocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  return (
    <>
      {/* `display: 'none'` would remove the native views on iOS, along with their state. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hiddenContent]}
      >
        <ContentHiddenContext value={isLocked}>{hasBeenUnlocked && children}</ContentHiddenContext>
      </View>
      {isLocked && (
        // The key clears a typed password and repeats the biometric prompt after each timeout.
        // There is no ToastHost here, since it would also display the toasts of the hidden screens.
        <View key={expirationCount} style={styles.overlay}>
          <BottomSheetModalProvider>
            <SheetUnderlay>
              <LockScreen />
            </SheetUnderlay>
          </BottomSheetModalProvider>
        </View>
      )}
      <PrivacyCover isEnabled={isLockOn} />
    </>
  );
}

const useStyles = createStyleHook(() => ({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0 },
}));
