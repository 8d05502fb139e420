import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { NEW_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/scenarios/testPassword';
import type { CommandContext } from '../../src/commands/CommandContext';
import { getLockState } from '../../src/features/lock/lockState';
import { isPasswordCorrect } from '../../src/features/lock/passwordRecord';
import { FLAG_NAMES } from '../../src/shared/platform/stores';
import { readAllData } from '../support/backup';
import { listDelivered } from '../support/notifications';
import type { TestApp } from '../support/TestApp';
import { runOnFixtureDevice } from './fixture';
import { type Fault, injectFault } from './injectFault';

export interface CommandCase {
  command: (context: CommandContext, ...commandArguments: never[]) => Promise<unknown>;
  variant?: string;
  /** Prepares the fixture device, and returns the arguments that follow `context`. */
  arrange?: (app: TestApp) => unknown[] | void | Promise<unknown[] | void>;
  /** No UI is mounted, so only a notification can tell the user. */
  isHeadless?: boolean;
  /** The paths of the state that are bookkeeping, whose failed write is only logged. */
  optionalPaths?: string[];
}

/** A UUID, or an import id, which is the last group of one. */
const UUID_PATTERN = /([\da-f]{8}(-[\da-f]{4}){3}-|(?<="))[\da-f]{12}/g;

/** A rejection, and the results that a screen shows as a failure. */
const FAILURE_STATUSES = ['rejected', 'checkFailed', 'wrongPassphrase'];

/** Makes the values of separate runs comparable. */
function maskUuids<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value).replace(UUID_PATTERN, 'uuid'));
}

async function checkPasswords({ services }: TestApp) {
  const record = JSON.parse(await services.keychain.readPasswordRecord());
  return (
    record && {
      acceptsTestPassword: await isPasswordCorrect(services.crypto, TEST_PASSWORD, record),
      acceptsNewPassword: await isPasswordCorrect(services.crypto, NEW_TEST_PASSWORD, record),
    }
  );
}

async function readStateAtNextOpen(app: TestApp) {
  await app.restartProcess();
  await app.open();

  const { services, store } = app.context;
  return maskUuids({
    // An interrupted password check counts as a failed attempt by design.
    ...omit(await readAllData(app), 'rows.lock_state'),
    lockState: omit(getLockState(app.database), 'failedAttempts'),
    passwords: await checkPasswords(app),
    biometricResult: await services.biometrics.authenticate(),
    flags: await Promise.all(FLAG_NAMES.map(services.flagStore.getFlag)),
    temporaryFiles: services.fileStore.listTemporaryFiles(),
    savedFileCount: services.fileDialogs.savedFiles.length,
    pending: await services.reminderScheduler.listPending(),
    delivered: sortBy(await listDelivered(app), 'triggerAt'),
    reminderStatus: store.getState().reminderStatus,
    eraseStatus: store.getState().eraseStatus,
  });
}

/** `failure` says that nothing was changed; `warning` that reminders or an erase are unfinished. */
async function readFeedback(app: TestApp, { isHeadless }: CommandCase, status: unknown) {
  const delivered = await listDelivered(app);
  if (
    FAILURE_STATUSES.includes(status) ||
    delivered.some(event => event.kind === 'actionFailure')
  ) {
    return 'failure';
  }
  const { eraseStatus, reminderStatus } = app.context.store.getState();
  const hasWarning = isHeadless
    ? delivered.some(event => event.kind === 'syncFailure')
    : reminderStatus.hasSyncFailed || eraseStatus.status === 'failed';
  return hasWarning ? 'warning' : 'none';
}

export function readStateWithoutCommand({ arrange }: CommandCase) {
  return runOnFixtureDevice(async app => {
    await arrange?.(app);
    return readStateAtNextOpen(app);
  });
}

/** Runs the command on a new device under `fault`, then restarts and opens the app without it. */
export function runCase(commandCase: CommandCase, fault: Fault | null) {
  return runOnFixtureDevice(async app => {
    const commandArguments = (await commandCase.arrange?.(app)) ?? [];
    const { calls, restore } = await injectFault(app, fault);
    const result = await commandCase
      .command(app.context, ...commandArguments)
      .catch(() => 'rejected');
    // Lets the clean-ups that the command does not await run under the fault too.
    await new Promise(setImmediate);
    restore();

    return {
      calls,
      feedback: await readFeedback(app, commandCase, result?.status ?? result),
      hasLoggedError: app.services.logger.entries.length > 0,
      pending: maskUuids(await app.services.reminderScheduler.listPending()),
      stateAtNextOpen: await readStateAtNextOpen(app),
    };
  });
}
