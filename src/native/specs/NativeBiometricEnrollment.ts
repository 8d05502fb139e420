import { Platform, type TurboModule, TurboModuleRegistry } from 'react-native';

/** An Android Keystore key that the system invalidates when a biometric is enrolled. */
export interface Spec extends TurboModule {
  /** Replaces an existing key. */
  createKey(): Promise<void>;
  /** False if the key is missing or invalidated. Shows no prompt. */
  isKeyValid(): Promise<boolean>;
  deleteKey(): Promise<void>;
}

/** `null` on iOS, where the keychain item itself is bound to the enrollment. */
export const NativeBiometricEnrollment =
  Platform.OS === 'android' ? TurboModuleRegistry.getEnforcing<Spec>('BiometricEnrollment') : null;
