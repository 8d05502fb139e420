import { NEW_TEST_PASSWORD, TEST_PASSWORD } from '../../../dev/scenarios/testPassword';
import { changeLockMode, enableLock } from '../../../src/commands/lock/changeLockMode';
import { changePassword } from '../../../src/commands/lock/changePassword';
import { capBackoff } from '../../../src/commands/lock/saveLockState';
import { unlockWithBiometrics, unlockWithPassword } from '../../../src/commands/lock/unlockApp';
import { updateLockState } from '../../../src/features/lock/lockState';
import type { CommandCase } from '../runCase';

const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };

export const LOCK_CASES: CommandCase[] = [
  {
    command: enableLock,
    async arrange(app) {
      await changeLockMode(app.context, 'off', TEST_PASSWORD);
      return [{ lockMode: 'biometric', password: NEW_TEST_PASSWORD, hidesMedicineNames: true }];
    },
  },
  { command: changeLockMode, variant: 'off', arrange: () => ['off', TEST_PASSWORD] },
  {
    command: changeLockMode,
    variant: 'biometric',
    async arrange(app) {
      await changeLockMode(app.context, 'password', TEST_PASSWORD);
      return ['biometric', TEST_PASSWORD];
    },
  },
  {
    command: changePassword,
    arrange: () => [{ currentPassword: TEST_PASSWORD, newPassword: NEW_TEST_PASSWORD }],
  },
  { command: unlockWithPassword, arrange: () => [TEST_PASSWORD] },
  { command: unlockWithBiometrics, variant: 'success', arrange: () => [PROMPT] },
  {
    command: unlockWithBiometrics,
    variant: 'enrollment changed',
    optionalPaths: ['lockState.lockMode'],
    arrange(app) {
      app.services.biometrics.setOutcome('changed');
      return [PROMPT];
    },
  },
  {
    command: capBackoff,
    arrange: app =>
      updateLockState(app.database, {
        failedAttempts: 5,
        lockedUntil: app.parseTime('12-01 08:00'),
      }),
  },
];
