import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button from every handler that was enabled earlier, navigators included. */
export function useAndroidBackHandler(onBack: () => void, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
