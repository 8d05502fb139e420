import { createKeychainModule } from '../mocks/createKeychainModule';
import { loadAdapter, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

describe.each(PLATFORMS)('keychain on %s', platform => {
  function setUpKeychain() {
    const nativeModule = createKeychainModule();
    mockPlatform(platform, { RNKeychainManager: nativeModule });
    return { nativeModule, keychain: loadAdapter('security/keychain').keychain };
  }

  it('reads a written record', async () => {
    const { keychain } = setUpKeychain();

    await keychain.writePasswordRecord('record');

    expect(await keychain.readPasswordRecord()).toBe('record');
  });

  it('reads null after a delete', async () => {
    const { keychain } = setUpKeychain();
    await keychain.writePasswordRecord('record');

    await keychain.deletePasswordRecord();

    expect(await keychain.readPasswordRecord()).toBeNull();
  });

  it('stores the record for this device only, without authentication', async () => {
    const { keychain, nativeModule } = setUpKeychain();

    await keychain.writePasswordRecord('record');

    expect(nativeModule.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
      service: 'app.doselight.password',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects when a read fails, instead of reporting no record', async () => {
    const { keychain, nativeModule } = setUpKeychain();
    nativeModule.getGenericPasswordForOptions.mockRejectedValue(new Error('Keystore failure'));

    await expect(keychain.readPasswordRecord()).rejects.toThrow('Keystore failure');
  });
});
