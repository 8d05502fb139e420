import { pbkdf2Sync } from 'node:crypto';

import { NEW_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/scenarios/testPassword';
import { changeLockMode, enableLock } from '../../src/commands/lock/changeLockMode';
import { changePassword } from '../../src/commands/lock/changePassword';
import { unlockWithPassword } from '../../src/commands/lock/unlockApp';
import { getLockState } from '../../src/features/lock/lockState';
import { createFakeDatabaseDriver } from '../fakes/DatabaseDriver';
import { startLockedApp } from '../support/lock';
import { TestApp } from '../support/TestApp';

const OPTIONS = { lockMode: 'password', password: TEST_PASSWORD, hidesMedicineNames: false };
const CHANGE = { currentPassword: TEST_PASSWORD, newPassword: NEW_TEST_PASSWORD };

let app;

function getLockMode() {
  return getLockState(app.database).lockMode;
}

describe('enableLock', () => {
  beforeEach(async () => {
    app = await TestApp.start();
  });

  it('stores a salted hash of 600,000 iterations with its parameters', async () => {
    await enableLock(app.context, OPTIONS);

    const { salt, ...record } = JSON.parse(await app.services.keychain.readPasswordRecord());
    expect(salt).toHaveLength(16);
    expect(record).toEqual({
      algorithm: 'PBKDF2-HMAC-SHA256',
      iterationCount: 600_000,
      hash: [...pbkdf2Sync(TEST_PASSWORD, Buffer.from(salt), 600_000, 32, 'sha256')],
    });
  });

  it('falls back to the password mode when the biometric prompt is cancelled', async () => {
    app.services.biometrics.setOutcome('cancel');

    await enableLock(app.context, { ...OPTIONS, lockMode: 'biometric' });

    expect(getLockMode()).toBe('password');
  });

  it('rejects a password of 3 characters', async () => {
    await expect(enableLock(app.context, { ...OPTIONS, password: '123' })).rejects.toThrow(
      'password must have 4 to 32 characters',
    );
  });

  it('refuses to replace the password of a lock that is on', async () => {
    await enableLock(app.context, OPTIONS);

    await expect(enableLock(app.context, OPTIONS)).rejects.toThrow('received password');
  });
});

describe('with the password lock on', () => {
  beforeEach(async () => {
    app = await startLockedApp();
  });

  it('deletes the record when the lock is turned off', async () => {
    await changeLockMode(app.context, 'off', TEST_PASSWORD);

    expect(await app.services.keychain.readPasswordRecord()).toBeNull();
  });

  it('keeps the mode when the prompt that enables biometrics is cancelled', async () => {
    app.services.biometrics.setOutcome('cancel');

    await changeLockMode(app.context, 'biometric', TEST_PASSWORD);

    expect(getLockMode()).toBe('password');
  });

  it('refuses the previous password after a change', async () => {
    await changePassword(app.context, CHANGE);

    expect(await unlockWithPassword(app.context, TEST_PASSWORD)).toBe('incorrectPassword');
  });

  it('keeps the lock on when the record disappears after a completed change', async () => {
    await changePassword(app.context, CHANGE);
    await app.services.keychain.deletePasswordRecord();

    await app.restartProcess();

    expect(getLockMode()).toBe('password');
  });
});

describe('after a reinstall on iOS', () => {
  beforeEach(async () => {
    app = await startLockedApp('biometric');
    app.services.databaseDriver = createFakeDatabaseDriver();
    await app.restartProcess();
  });

  it('starts unlocked', () => {
    expect(getLockMode()).toBe('off');
  });

  it('deletes the old password record', async () => {
    expect(await app.services.keychain.readPasswordRecord()).toBeNull();
  });

  it('deletes the old biometric token', async () => {
    expect(await app.services.biometrics.authenticate()).toBe('enrollmentChanged');
  });
});
