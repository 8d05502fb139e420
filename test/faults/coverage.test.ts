import { readdirSync } from 'node:fs';
import path from 'node:path';

import difference from 'lodash/difference';
import functions from 'lodash/functions';

import { COMMAND_CASES } from './cases';

const COMMANDS_DIRECTORY = path.join(__dirname, '../../src/commands');

/** These run inside the cases of other commands or of a process start, or make no fallible call. */
const HELPER_NAMES = [
  'assertClockTrusted',
  'completeErase',
  'createAppStore',
  'createCommandContext',
  'deleteUnusedFiles',
  'deleteUnusedSecrets',
  'displayNotification',
  'handleDamage',
  'openDatabase',
  'openRecoveryFile',
  'replacePhoto',
  'reportSyncFailure',
  'resumePendingErase',
  'runBestEffort',
  'runDatedWrite',
  'runReadingWrite',
  'runRecordWrite',
  'runRefresh',
  'runScheduleWrite',
  'runWrite',
  'saveLockState',
  'setDatabaseStatus',
  'setEraseStatus',
  'startLockTimer',
  'syncNotifications',
  'useCommand',
  'useCommandContext',
  'useDatabaseStatus',
  'useEraseStatus',
  'verifyPassword',
];

it('has a case for every exported command', () => {
  const exportedNames = readdirSync(COMMANDS_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('.ts') && !filePath.endsWith('.test.ts'))
    .flatMap(filePath => functions(jest.requireActual(path.join(COMMANDS_DIRECTORY, filePath))));
  const caseNames = COMMAND_CASES.map(({ command }) => command.name);

  expect(difference(exportedNames, caseNames).sort()).toEqual(HELPER_NAMES);
});
