import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useCallback, useContext, useSyncExternalStore } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { ContentHiddenContext } from './ContentHiddenContext';

interface ScreenStatusBarProps {
  isOverGradient: boolean;
}

/** Sets the status bar style while its screen is the visible one. */
export function ScreenStatusBar({ isOverGradient }: ScreenStatusBarProps): ReactNode {
  const { colorScheme } = useTheme();
  const isContentHidden = useContext(ContentHiddenContext);
  const isFocused = useIsScreenFocused();

  if (!isFocused || isContentHidden) {
    return null;
  }
  return (
    <StatusBar
      barStyle={isOverGradient || colorScheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  );
}

// React Navigation's useIsFocused throws outside a navigator, where the lock and error screens are.
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
