import { screen } from '@testing-library/react-native';

import { TEST_PASSPHRASE } from '../../dev/scenarios/testPassword';
import { findProfile } from '../../src/features/profile/profileRepository';
import { chooseBackupFile, submitPassphrase, waitForProgressEnd } from '../support/backupScreens';
import { fillField, pressButton } from '../support/controls';
import { addMedicine, takeDose } from '../support/doses';
import { renderTab } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

async function openBackupScreen(app) {
  await renderTab(app, 'Settings');
  await pressButton(/Backup and export/);
}

async function submitNewPassphrase(confirmation) {
  await pressButton('Create backup');
  await fillField('Passphrase', TEST_PASSPHRASE);
  await fillField('Repeat passphrase', confirmation);
  await pressButton('Save backup');
  await waitForProgressEnd();
}

describe('Backup and export', () => {
  it('names a mismatch of the two passphrases', async () => {
    await openBackupScreen(await startAppWithProfile());

    await submitNewPassphrase('something else');

    expect(await screen.findByRole('alert')).toHaveTextContent('The two passphrases don’t match');
  });

  it('keeps the passphrase after a failed save', async () => {
    const app = await startAppWithProfile();
    jest.spyOn(app.services.fileDialogs, 'saveFile').mockRejectedValue(new Error('ENOSPC'));
    await openBackupScreen(app);

    await submitNewPassphrase(TEST_PASSPHRASE);

    await screen.findByText(/That didn’t work/);
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(TEST_PASSPHRASE);
  });

  it("names another app's file as the cause", async () => {
    const app = await startAppWithProfile();
    await openBackupScreen(app);

    await chooseBackupFile(app, { fileName: 'photo.jpg', bytes: Uint8Array.of(0xff, 0xd8) });

    expect(await screen.findByText('This isn’t a Doselight backup')).toBeOnTheScreen();
  });

  it('names a wrong passphrase as the cause', async () => {
    const app = await startAppWithProfile();
    await openBackupScreen(app);
    await chooseBackupFile(app);

    await submitPassphrase('something else');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The passphrase is wrong/);
  });

  it('keeps the data when the replacement is cancelled', async () => {
    const app = await startAppWithProfile();
    await openBackupScreen(app);
    await chooseBackupFile(app);
    await submitPassphrase(TEST_PASSPHRASE);
    await pressButton('Restore this backup');

    await pressButton('Cancel');

    expect(findProfile(app.database)?.name).toBe('Alex Rivera');
  });

  it('disables only the export that has no rows', async () => {
    const app = await startAppWithProfile();
    await addMedicine(app);
    await takeDose(app, '02-01 08:00');

    await openBackupScreen(app);

    expect(await screen.findByRole('button', { disabled: true })).toHaveTextContent(
      /^Readings.*Nothing to export yet/,
    );
  });
});
