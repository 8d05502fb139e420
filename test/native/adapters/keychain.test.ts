import noop from 'lodash/noop';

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

  it('keeps no copy of a replaced record', async () => {
    const { keychain, nativeModule } = setUpKeychain();
    await keychain.writePasswordRecord('previous');

    await keychain.writePasswordRecord('replacement');

    expect([...nativeModule.passwordsByService.values()]).toEqual(['replacement']);
  });

  describe('after a write that deletes the item but fails to add it', () => {
    let keychain;
    let nativeModule;

    beforeEach(async () => {
      ({ keychain, nativeModule } = setUpKeychain());
      nativeModule.setGenericPasswordForOptions.mockImplementation(
        async ({ service }, _, record) => {
          nativeModule.passwordsByService.delete(service);
          if (record === 'unwritable') {
            throw new Error('SecItemAdd failed');
          }
          nativeModule.passwordsByService.set(service, record);
        },
      );
      await keychain.writePasswordRecord('previous');
      await keychain.writePasswordRecord('unwritable').catch(noop);
    });

    it('reads the previous record', async () => {
      expect(await keychain.readPasswordRecord()).toBe('previous');
    });

    it('reads the previous record after a second such write', async () => {
      await expect(keychain.writePasswordRecord('unwritable')).rejects.toThrow('SecItemAdd');

      expect(await keychain.readPasswordRecord()).toBe('previous');
    });

    it('reads null after a delete', async () => {
      await keychain.deletePasswordRecord();

      expect(await keychain.readPasswordRecord()).toBeNull();
    });
  });

  it('rejects when a read fails, instead of reporting no record', async () => {
    const { keychain, nativeModule } = setUpKeychain();
    nativeModule.getGenericPasswordForOptions.mockRejectedValue(new Error('Keystore failure'));

    await expect(keychain.readPasswordRecord()).rejects.toThrow('Keystore failure');
  });
});
