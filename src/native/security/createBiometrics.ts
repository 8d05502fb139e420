import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  type GetOptions,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {
  BiometricPrompt,
  BiometricResult,
  Biometrics,
  BiometryType,
} from '../../shared/platform/Biometrics';
import type { Logger } from '../../shared/platform/PlatformServices';
import { NativeBiometricEnrollment } from '../specs/NativeBiometricEnrollment';

const SERVICE = 'app.doselight.biometrics';
const ACCOUNT = 'biometricToken';

// Not a secret: the proof of identity is that the keychain releases it.
const TOKEN = 'biometric-unlock';

const BIOMETRY_TYPES: Record<BIOMETRY_TYPE, BiometryType> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.OPTIC_ID]: 'iris',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'iris',
};

function buildAccessOptions({ title, cancelLabel }: BiometricPrompt): GetOptions {
  return {
    service: SERVICE,
    // On Android this acts as BIOMETRY_ANY, so NativeBiometricEnrollment detects a change there.
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

async function getBiometryType(): Promise<BiometryType | null> {
  const type = await getSupportedBiometryType();
  return type ? BIOMETRY_TYPES[type] : null;
}

async function deleteToken(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
  await NativeBiometricEnrollment?.deleteKey();
}

async function createToken(prompt: BiometricPrompt): Promise<BiometricResult> {
  // On Android a write reuses the previous token's key, which may be permanently invalidated.
  await deleteToken();
  await setGenericPassword(ACCOUNT, TOKEN, {
    ...buildAccessOptions(prompt),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without an explicit storage, Android may choose one that needs no authentication.
    storage: STORAGE_TYPE.AES_GCM,
  });
  await NativeBiometricEnrollment?.createKey();
  return 'success';
}

async function authenticate(prompt: BiometricPrompt): Promise<BiometricResult> {
  if (NativeBiometricEnrollment && !(await NativeBiometricEnrollment.isKeyValid())) {
    return 'enrollmentChanged';
  }
  // iOS reports an item that an enrollment has invalidated as missing.
  const credentials = await getGenericPassword(buildAccessOptions(prompt));
  return credentials && credentials.password === TOKEN ? 'success' : 'enrollmentChanged';
}

export function createBiometrics(logger: Logger): Biometrics {
  function handleFailure(error: { code?: ERROR_CODE }): BiometricResult {
    switch (error.code) {
      case ERROR_CODE.AUTH_CANCELED:
      case ERROR_CODE.BIOMETRIC_TIMEOUT:
        return 'cancelled';
      case ERROR_CODE.AUTH_INVALIDATED:
        return 'enrollmentChanged';
      default:
        logger.logError('accessBiometricToken', error);
        return 'unavailable';
    }
  }

  return {
    getBiometryType,
    createToken: prompt => createToken(prompt).catch(handleFailure),
    authenticate: prompt => authenticate(prompt).catch(handleFailure),
    deleteToken,
  };
}
