import { NEW_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/scenarios/testPassword';
import { changeLockMode } from '../../src/commands/lock/changeLockMode';
import { changePassword } from '../../src/commands/lock/changePassword';
import { unlockWithBiometrics, unlockWithPassword } from '../../src/commands/lock/unlockApp';
import { getLockState } from '../../src/features/lock/lockState';
import { advanceClock, failAttempt, startLockedApp } from '../support/lock';

const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };

let app;

function getFailedAttempts() {
  return getLockState(app.database).failedAttempts;
}

function tryCorrectPasswordAfter(seconds) {
  advanceClock(app, seconds);
  return unlockWithPassword(app.context, TEST_PASSWORD);
}

beforeEach(async () => {
  app = await startLockedApp('biometric');
});

afterEach(() => jest.restoreAllMocks());

it.each([
  [30, 5],
  [60, 10],
  [120, 15],
  [240, 20],
  [480, 25],
  [900, 30],
  [900, 35],
])('blocks for %i s after %i failures, across a restart', async (seconds, failedAttempts) => {
  await failAttempt(app, failedAttempts);
  await app.restartProcess();

  const results = [await tryCorrectPasswordAfter(seconds - 1), await tryCorrectPasswordAfter(1)];

  expect(results).toEqual(['blocked', 'success']);
});

it.each([4, 6])('does not block after %i failures', async failedAttempts => {
  await failAttempt(app, failedAttempts);

  expect(await tryCorrectPasswordAfter(0)).toBe('success');
});

it('keeps the count when a block ends', async () => {
  await failAttempt(app, 5);
  advanceClock(app, 86_400);

  await unlockWithPassword(app.context, 'incorrect');

  expect(getFailedAttempts()).toBe(6);
});

it('counts no attempt during a block', async () => {
  await failAttempt(app, 5);

  await unlockWithPassword(app.context, 'incorrect');

  expect(getFailedAttempts()).toBe(5);
});

it('resets the backoff when the fifth attempt is correct', async () => {
  await failAttempt(app, 4);

  await tryCorrectPasswordAfter(0);

  expect(getLockState(app.database)).toMatchObject({ failedAttempts: 0, lockedUntil: null });
});

it('resets the count after a biometric unlock', async () => {
  await failAttempt(app, 5);

  await unlockWithBiometrics(app.context, PROMPT);

  expect(getFailedAttempts()).toBe(0);
});

it('counts an attempt whose process ends during the check', async () => {
  await new Promise(reportCheckStarted => {
    jest.spyOn(app.services.crypto.subtle, 'deriveBits').mockImplementation(() => {
      reportCheckStarted();
      return new Promise(() => {});
    });
    unlockWithPassword(app.context, 'incorrect');
  });

  await app.restartProcess();

  expect(getFailedAttempts()).toBe(1);
});

it('blocks for at most 30 s after the clock is set back a year', async () => {
  await failAttempt(app, 5);

  const results = [await tryCorrectPasswordAfter(-365 * 86_400), await tryCorrectPasswordAfter(30)];

  expect(results).toEqual(['blocked', 'success']);
});

it('counts no failure when the keychain read throws', async () => {
  jest.spyOn(app.services.keychain, 'readPasswordRecord').mockRejectedValue(new Error('E_READ'));

  await unlockWithPassword(app.context, 'incorrect');

  expect(getFailedAttempts()).toBe(0);
});

it.each(['cancel', 'changed', 'none'])(
  'counts no failure for the biometric outcome %s',
  async outcome => {
    app.services.biometrics.setOutcome(outcome);

    await unlockWithBiometrics(app.context, PROMPT);

    expect(getFailedAttempts()).toBe(0);
  },
);

describe.each([
  ['turning the lock off', password => changeLockMode(app.context, 'off', password)],
  ['enabling biometrics', password => changeLockMode(app.context, 'biometric', password)],
  [
    'changing the password',
    currentPassword =>
      changePassword(app.context, { currentPassword, newPassword: NEW_TEST_PASSWORD }),
  ],
])('%s', (_description, runCommand) => {
  it('refuses an incorrect password', async () => {
    expect(await runCommand('incorrect')).toBe('incorrectPassword');
  });

  it('shares the backoff of the lock screen', async () => {
    await failAttempt(app, 4);
    await runCommand('incorrect');

    const result = await runCommand(TEST_PASSWORD);

    expect(result).toBe('blocked');
  });
});
