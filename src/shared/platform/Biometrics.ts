export type BiometryType = 'faceId' | 'touchId' | 'fingerprint' | 'face' | 'iris';

export type BiometricResult = 'success' | 'cancelled' | 'enrollmentChanged' | 'unavailable';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** `null` without a sensor, an enrollment or the user's consent; the platform gives no reason. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Stores a keychain token that is bound to the current enrollment. May show the prompt. */
  createToken(prompt: BiometricPrompt): Promise<BiometricResult>;
  /** Shows the prompt, and succeeds only if it releases the stored token. */
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
  deleteToken(): Promise<void>;
}
