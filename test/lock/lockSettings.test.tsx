import { act, screen, userEvent } from '@testing-library/react-native';

import { NEW_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/scenarios/testPassword';
import { unlockWithPassword } from '../../src/commands/lock/unlockApp';
import { verifyPassword } from '../../src/commands/lock/verifyPassword';
import { getSettings } from '../../src/features/settings/settingsRepository';
import { createFastCrypto } from '../fakes/CryptoProvider';
import { pressControl } from '../support/controls';
import { startLockedApp } from '../support/lock';
import { submitPasswordForm } from '../support/lockScreens';
import { renderApp } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

let app;

async function openSettingsRow(name) {
  await renderApp(app);
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(screen.getByRole('button', { name }));
}

async function selectLockMode(name) {
  await openSettingsRow('App lock');
  await userEvent.press(screen.getByRole('radio', { name }));
}

describe('with the lock off', () => {
  function submitNewPassword(password, confirmation) {
    return submitPasswordForm(
      { 'New password': password, 'Repeat new password': confirmation },
      'Turn on app lock',
    );
  }

  beforeEach(async () => {
    app = await startAppWithProfile();
    app.services.crypto = createFastCrypto();
  });

  it.each(['Password', 'Password and Face ID'])('turns on the mode "%s"', async name => {
    await selectLockMode(name);

    await submitNewPassword(TEST_PASSWORD, TEST_PASSWORD);

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('keeps medicine names in notifications when the lock is turned on', async () => {
    await selectLockMode('Password');

    await submitNewPassword(TEST_PASSWORD, TEST_PASSWORD);

    expect(getSettings(app.database).hidesMedicineNames).toBe(false);
  });

  it('hides medicine names on request when the lock is turned on', async () => {
    await selectLockMode('Password');
    await pressControl('switch', 'Hide medicine names in alerts');

    await submitNewPassword(TEST_PASSWORD, TEST_PASSWORD);

    expect(getSettings(app.database).hidesMedicineNames).toBe(true);
  });

  it('says that the two passwords differ', async () => {
    await selectLockMode('Password');

    await submitNewPassword(TEST_PASSWORD, 'different');

    expect(screen.getByRole('alert')).toHaveTextContent('The two passwords don’t match.');
  });

  it('disables the biometric option, with the reason, on a device without biometrics', async () => {
    app.services.biometrics.setOutcome('none');

    await openSettingsRow('App lock');

    expect(screen.getByHintText(/no face or fingerprint set up/)).toBeDisabled();
  });
});

describe('with the password lock on', () => {
  beforeEach(async () => {
    app = await startLockedApp();
    await unlockWithPassword(app.context, TEST_PASSWORD);
  });

  it.each([
    ['Off', 'Turn off app lock'],
    ['Password and Face ID', 'Turn on biometrics'],
  ])('changes to the mode "%s" with the current password', async (name, buttonName) => {
    await selectLockMode(name);

    await submitPasswordForm({ 'Current password': TEST_PASSWORD }, buttonName);

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('changes the password', async () => {
    await openSettingsRow('Change password');

    await submitPasswordForm(
      {
        'Current password': TEST_PASSWORD,
        'New password': NEW_TEST_PASSWORD,
        'Repeat new password': NEW_TEST_PASSWORD,
      },
      'Save password',
    );

    expect(await act(() => verifyPassword(app.context, NEW_TEST_PASSWORD))).toBe('success');
  });
});
