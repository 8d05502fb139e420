import type { BiometricResult, Biometrics } from '../../src/shared/platform/Biometrics';
import type { BiometricOutcome, DeviceState } from './DeviceState';

export interface FakeBiometrics extends Biometrics {
  /** Applies to every later prompt. `changed` lasts until a new token is created. */
  setOutcome: (outcome: BiometricOutcome) => void;
  /** The number of `authenticate` calls. */
  authenticationCount: number;
}

const RESULTS_BY_OUTCOME: Record<BiometricOutcome, BiometricResult> = {
  success: 'success',
  cancel: 'cancelled',
  none: 'unavailable',
  changed: 'enrollmentChanged',
};

export function createFakeBiometrics(state: DeviceState): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    authenticationCount: 0,
    async getBiometryType() {
      if (state.biometricOutcome === 'none') {
        return null;
      }
      return state.platform === 'ios' ? 'faceId' : 'fingerprint';
    },
    async createToken() {
      if (state.biometricOutcome === 'changed') {
        state.biometricOutcome = 'success';
      }
      state.hasBiometricToken = state.biometricOutcome === 'success';
      return RESULTS_BY_OUTCOME[state.biometricOutcome];
    },
    async authenticate() {
      biometrics.authenticationCount += 1;
      // The keychain reports a missing token in the same way as an invalidated one.
      if (!state.hasBiometricToken && state.biometricOutcome !== 'none') {
        return 'enrollmentChanged';
      }
      return RESULTS_BY_OUTCOME[state.biometricOutcome];
    },
    async deleteToken() {
      state.hasBiometricToken = false;
    },
    setOutcome(outcome) {
      state.biometricOutcome = outcome;
      if (outcome === 'changed') {
        state.hasBiometricToken = false;
      }
    },
  };
  return biometrics;
}
