import { Platform, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setAppSwitcherHidden(isHidden: boolean): void;
}

/** `null` on iOS, where the app covers its own content. */
export const NativeScreenPrivacy =
  Platform.OS === 'android' ? TurboModuleRegistry.getEnforcing<Spec>('ScreenPrivacy') : null;
