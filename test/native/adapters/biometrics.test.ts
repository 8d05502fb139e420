import type { Biometrics } from '../../../src/shared/platform/Biometrics';
import { createKeychainModule } from '../mocks/createKeychainModule';
import { loadAdapter, mockPlatform, type PlatformName, PLATFORMS } from '../mocks/mockPlatform';

const PROMPT = { title: 'Doselight entsperren', cancelLabel: 'Abbrechen' };

async function setUpWithToken(platform: PlatformName) {
  const keychainModule = createKeychainModule();
  const enrollmentKey = { isValid: false };
  mockPlatform(platform, {
    RNKeychainManager: keychainModule,
    BiometricEnrollment: {
      async createKey() {
        enrollmentKey.isValid = true;
      },
      async deleteKey() {
        enrollmentKey.isValid = false;
      },
      isKeyValid: async () => enrollmentKey.isValid,
    },
  });
  const { createBiometrics } = loadAdapter('security/createBiometrics');
  const biometrics: Biometrics = createBiometrics({ logError: jest.fn() });
  await biometrics.createToken(PROMPT);
  return { biometrics, keychainModule, enrollmentKey };
}

describe.each(PLATFORMS)('biometrics on %s', platform => {
  it.each([
    ['FaceID', 'faceId'],
    ['Fingerprint', 'fingerprint'],
    [null, null],
  ])('maps the biometry type %s to %s', async (nativeType, expectedType) => {
    const { biometrics, keychainModule } = await setUpWithToken(platform);
    keychainModule.getSupportedBiometryType.mockResolvedValue(nativeType);

    expect(await biometrics.getBiometryType()).toBe(expectedType);
  });

  it('stores the token in authenticated storage', async () => {
    const { keychainModule } = await setUpWithToken(platform);

    expect(keychainModule.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
      service: 'app.doselight.biometrics',
      accessControl: 'BiometryCurrentSet',
      storage: 'KeystoreAESGCM',
    });
  });

  it('succeeds when the keychain releases the token', async () => {
    const { biometrics } = await setUpWithToken(platform);

    expect(await biometrics.authenticate(PROMPT)).toBe('success');
  });

  it('shows the localized prompt', async () => {
    const { biometrics, keychainModule } = await setUpWithToken(platform);

    await biometrics.authenticate(PROMPT);

    expect(keychainModule.getGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
      authenticationPrompt: { title: 'Doselight entsperren', cancel: 'Abbrechen' },
    });
  });

  it('does not accept another value as the token', async () => {
    const { biometrics, keychainModule } = await setUpWithToken(platform);
    keychainModule.passwordsByService.set('app.doselight.biometrics', 'other');

    expect(await biometrics.authenticate(PROMPT)).toBe('enrollmentChanged');
  });

  it('reports a missing token as a changed enrollment', async () => {
    const { biometrics } = await setUpWithToken(platform);

    await biometrics.deleteToken();

    expect(await biometrics.authenticate(PROMPT)).toBe('enrollmentChanged');
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_BIOMETRIC_TIMEOUT', 'cancelled'],
    ['E_AUTH_INVALIDATED', 'enrollmentChanged'],
    ['E_BIOMETRIC_LOCKOUT', 'unavailable'],
  ])('maps the error %s to %s', async (code, expectedResult) => {
    const { biometrics, keychainModule } = await setUpWithToken(platform);
    keychainModule.getGenericPasswordForOptions.mockRejectedValue({ code });

    expect(await biometrics.authenticate(PROMPT)).toBe(expectedResult);
  });

  it('reports a prompt that is cancelled while the token is created', async () => {
    const { biometrics, keychainModule } = await setUpWithToken(platform);
    keychainModule.setGenericPasswordForOptions.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

    expect(await biometrics.createToken(PROMPT)).toBe('cancelled');
  });
});

describe('biometrics after a new enrollment on Android', () => {
  it('fails although the keychain would release the token', async () => {
    const { biometrics, enrollmentKey } = await setUpWithToken('android');
    enrollmentKey.isValid = false;

    expect(await biometrics.authenticate(PROMPT)).toBe('enrollmentChanged');
  });

  it('succeeds with a new token', async () => {
    const { biometrics, enrollmentKey } = await setUpWithToken('android');
    enrollmentKey.isValid = false;

    await biometrics.createToken(PROMPT);

    expect(await biometrics.authenticate(PROMPT)).toBe('success');
  });
});
