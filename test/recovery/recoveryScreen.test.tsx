import { screen } from '@testing-library/react-native';

import { chooseBackupFile, submitPassphrase, waitForProgressEnd } from '../support/backupScreens';
import { pressButton, pressControl } from '../support/controls';
import { damageDatabase } from '../support/databaseFile';
import { startLockedApp } from '../support/lock';
import { isLockScreenShown, submitUnlockForm } from '../support/lockScreens';
import { renderApp } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

const RECOVERY_HEADING = { name: 'Your data on this phone is damaged' };

/** Fails the matching statements as SQLite does on a damaged page, until the spy is restored. */
async function failStatements(app, sqlPattern) {
  const connection = await app.services.databaseDriver.open(0);
  const { execute } = connection;
  return jest.spyOn(connection, 'execute').mockImplementation((sql, parameters) => {
    if (sqlPattern.test(sql)) {
      throw new Error('database disk image is malformed');
    }
    return execute(sql, parameters);
  });
}

describe('with an unreadable file', () => {
  let app;

  beforeEach(async () => {
    app = await startAppWithProfile({ now: '2027-02-01T09:05:00-05:00' });
    await damageDatabase(app);
    await renderApp(app);
  });

  it('says that the data is damaged', () => {
    expect(screen.getByRole('heading', RECOVERY_HEADING)).toBeVisible();
  });

  it('opens Today after a restore', async () => {
    await chooseBackupFile(app);
    await submitPassphrase();

    await pressButton('Restore this backup');
    await waitForProgressEnd();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('returns to the first launch after an erase', async () => {
    await pressButton('Erase all data');
    await pressButton('Erase all data');

    await pressButton('Erase everything');

    expect(screen.getByLabelText('Your name')).toBeVisible();
  });

  it('says that a retry failed', async () => {
    await pressButton('Try again');

    expect(await screen.findByText('Your data still can’t be read.')).toBeOnTheScreen();
  });
});

describe.each([
  ['the header', undefined],
  ['medicines', 'medicines'],
])('with the lock on and damage in %s', (_, table) => {
  beforeEach(async () => {
    const app = await startLockedApp();
    await damageDatabase(app, table);
    await renderApp(app);
  });

  it('shows the lock screen', () => {
    expect(isLockScreenShown()).toBe(true);
  });

  it('offers no restore before the unlock', () => {
    expect(screen.queryByText('Restore a backup', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the recovery screen after the unlock', async () => {
    await submitUnlockForm();

    expect(screen.getByRole('heading', RECOVERY_HEADING)).toBeVisible();
  });
});

describe('with damage that a later query meets', () => {
  let app;

  beforeEach(async () => {
    app = await startAppWithProfile();
    await renderApp(app);
  });

  it.each([
    ['one table', /FROM readings/],
    ['every table', /SELECT/],
  ])('shows the recovery screen when %s is unreadable', async (_, sqlPattern) => {
    jest.spyOn(console, 'error').mockImplementation();
    await failStatements(app, sqlPattern);

    await pressControl('tab', 'Health');

    expect(await screen.findByRole('heading', RECOVERY_HEADING)).toBeVisible();
  });

  it('returns to Today after a retry', async () => {
    const executeSpy = await failStatements(app, /FROM readings/);
    await pressControl('tab', 'Health');
    executeSpy.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
