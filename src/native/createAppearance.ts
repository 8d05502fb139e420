import { Appearance } from 'react-native';

import type { AppearanceSource, ThemePreference } from '../shared/platform/deviceSources';
import { appState } from './appState';

export function createAppearance(): AppearanceSource {
  let currentPreference: ThemePreference = 'system';
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  function applyPreference(): void {
    Appearance.setColorScheme(currentPreference === 'system' ? 'unspecified' : currentPreference);
    notifyListeners();
  }

  Appearance.addChangeListener(notifyListeners);

  // iOS applies the override to connected windows only, and a background launch has none.
  appState.onChange(status => {
    if (status === 'active') {
      applyPreference();
    }
  });

  return {
    getColorScheme() {
      if (currentPreference !== 'system') {
        return currentPreference;
      }
      return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setThemePreference(preference) {
      currentPreference = preference;
      applyPreference();
    },
  };
}
