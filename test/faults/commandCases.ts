import noop from 'lodash/noop';

import {
  NEW_TEST_PASSWORD,
  TEST_PASSPHRASE,
  TEST_PASSWORD,
} from '../../dev/scenarios/testPassword';
import { createBackup } from '../../src/commands/backup/createBackup';
import { decryptBackup } from '../../src/commands/backup/decryptBackup';
import { pickBackupFile } from '../../src/commands/backup/pickBackupFile';
import { restoreBackup } from '../../src/commands/backup/restoreBackup';
import type { CommandContext } from '../../src/commands/CommandContext';
import { reopenDatabase } from '../../src/commands/database/openDatabase';
import {
  deleteDoseEvent,
  deleteDoseEventsBefore,
  restoreDoseEvent,
} from '../../src/commands/doses/deleteDoseHistory';
import { logDose, recordDoses, snoozeDoseUntil } from '../../src/commands/doses/recordDoses';
import {
  confirmClock,
  dismissTravelNotices,
  handleClockTick,
  refreshDoseEvents,
} from '../../src/commands/doses/refreshDoseEvents';
import { eraseAllData } from '../../src/commands/erase/eraseAllData';
import { exportCsv } from '../../src/commands/export/exportCsv';
import { saveMedicineList } from '../../src/commands/export/saveMedicineList';
import { saveReport } from '../../src/commands/export/saveReport';
import {
  importReadings,
  pickImportFile,
  undoImport,
} from '../../src/commands/import/importReadings';
import { changeLockMode, enableLock } from '../../src/commands/lock/changeLockMode';
import { changePassword } from '../../src/commands/lock/changePassword';
import { capBackoff } from '../../src/commands/lock/saveLockState';
import { unlockWithBiometrics, unlockWithPassword } from '../../src/commands/lock/unlockApp';
import { addRefill, correctSupplyCount } from '../../src/commands/medicines/changeSupplyCount';
import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import {
  cancelPlannedChange,
  saveMedicine,
  submitMedicine,
} from '../../src/commands/medicines/saveMedicine';
import { changePauseEnd, savePauses } from '../../src/commands/medicines/savePauses';
import { pickPhoto } from '../../src/commands/profile/pickPhoto';
import { saveProfile } from '../../src/commands/profile/saveProfile';
import {
  deleteUserKind,
  saveTargetRanges,
  saveUserKind,
  setKindEnabled,
} from '../../src/commands/readings/changeReadingKinds';
import {
  deleteReadingReminder,
  saveReadingReminder,
} from '../../src/commands/readings/changeReadingReminders';
import { deleteReading, undoDeleteReading } from '../../src/commands/readings/deleteReading';
import { saveReading } from '../../src/commands/readings/saveReading';
import { sendTestReminder } from '../../src/commands/reminders/displayNotification';
import { handleAppOpen } from '../../src/commands/reminders/handleAppOpen';
import { handleNotificationAction } from '../../src/commands/reminders/handleNotificationAction';
import { requestNotificationPermission } from '../../src/commands/reminders/requestNotificationPermission';
import { openSystemSettings } from '../../src/commands/settings/openSystemSettings';
import { saveSettings } from '../../src/commands/settings/saveSettings';
import { updateLockState } from '../../src/features/lock/lockState';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import { buildMedicineDraft } from '../builders/buildMedicineDraft';
import { buildReading, buildReadingReminder } from '../builders/buildReading';
import { decryptFile, saveBackupFile } from '../support/backup';
import { editMedicine, getDose, startOn } from '../support/doses';
import { buildFile, importFile, planFile } from '../support/import';
import type { TestApp } from '../support/TestApp';
import { SHORT_COURSE, STORED_READING } from './fixture';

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

const NEW_PROFILE = {
  name: 'Sam',
  birthDate: null,
  allergies: '',
  photo: { kind: 'picked', jpegBase64: '/9j/BBBB' },
};
const SYMPTOM = { id: 'headache', type: 'symptom', name: 'Headache', unit: '' };
const IMPORT_LINES = ['Date,BP,Pulse', '2027-01-20,120/80,60', '2027-01-21,,64'];
const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };
const REPORT_RANGE = { startDate: '2027-02-01', endDate: '2027-02-02' };

const getDueDose = app => getDose(app, '02-02 08:00');
const getMedicineId = app => getDueDose(app).medicineId;
const buildPauseRequest = app => ({
  mode: 'pause',
  medicineIds: [getMedicineId(app)],
  start: 'now',
  resumeDate: null,
  resumeOptionIndexes: {},
});
const changeTimeZone = app => app.services.clock.setTimeZone('Europe/London');

export const COMMAND_CASES: CommandCase[] = [
  {
    command: saveMedicine,
    variant: 'create',
    arrange: () => [buildMedicineDraft({ ...SHORT_COURSE, name: 'Aspirin' })],
  },
  {
    command: saveMedicine,
    variant: 'edit',
    arrange: app => [
      buildMedicineDraft({ ...SHORT_COURSE, id: getMedicineId(app), times: ['09:00'] }),
    ],
  },
  ...[true, false].map(keepsHistory => ({
    command: deleteMedicine,
    variant: `keepsHistory ${keepsHistory}`,
    arrange: app => [getMedicineId(app), { keepsHistory }],
  })),
  {
    command: submitMedicine,
    arrange: () => [buildMedicineDraft({ ...SHORT_COURSE, name: 'Aspirin' })],
  },
  {
    command: cancelPlannedChange,
    async arrange(app) {
      const id = getMedicineId(app);
      await editMedicine(app, id, { ...SHORT_COURSE, doseAmount: 850 }, startOn('02-03'));
      return [id, getMedicine(app.database, id).versions[1].id];
    },
  },
  { command: savePauses, arrange: app => [buildPauseRequest(app)] },
  {
    command: changePauseEnd,
    async arrange(app) {
      const medicineId = getMedicineId(app);
      await savePauses(app.context, buildPauseRequest(app));
      const pauseId = getMedicine(app.database, medicineId).pauses[0].id;
      return [{ medicineId, pauseId, resumeDate: '2027-02-03', resumeOptionIndex: null }];
    },
  },
  {
    command: confirmClock,
    async arrange(app) {
      app.setClock('02-03 07:00');
      await editMedicine(app, getMedicineId(app), { ...SHORT_COURSE, times: ['09:00'] });
      await app.openAt('02-02 08:30');
    },
  },
  { command: addRefill, arrange: app => [getMedicineId(app), 60] },
  { command: correctSupplyCount, arrange: app => [getMedicineId(app), 12] },

  {
    command: recordDoses,
    arrange: app => [[{ doseEventId: getDueDose(app).id, resolution: 'taken' }]],
  },
  { command: logDose, arrange: app => [{ medicineId: getMedicineId(app), doseAmount: 250 }] },
  { command: deleteDoseEvent, arrange: app => [getDueDose(app).id] },
  {
    command: restoreDoseEvent,
    arrange: async app => [await deleteDoseEvent(app.context, getDueDose(app).id)],
  },
  { command: snoozeDoseUntil, arrange: app => [getDueDose(app).id, '23:00'] },
  { command: deleteDoseEventsBefore, arrange: () => ['2027-02-02'] },
  { command: refreshDoseEvents, arrange: changeTimeZone },
  { command: handleClockTick, arrange: changeTimeZone },
  { command: handleAppOpen, arrange: changeTimeZone },
  { command: dismissTravelNotices, arrange: changeTimeZone },
  {
    command: handleNotificationAction,
    variant: 'open',
    arrange: app => [{ type: 'open', doseEventIds: [getDueDose(app).id] }],
  },

  { command: saveReading, arrange: () => [buildReading({ kindId: 'weight' })] },
  { command: setKindEnabled, arrange: () => ['temperature', true] },
  { command: saveUserKind, arrange: () => [SYMPTOM] },
  {
    command: deleteUserKind,
    async arrange(app) {
      await saveUserKind(app.context, SYMPTOM);
      return [SYMPTOM.id];
    },
  },
  {
    command: saveTargetRanges,
    arrange: () => ['inr', [{ valueColumn: 'value1', context: null, minValue: 2, maxValue: 3 }]],
  },
  { command: saveReadingReminder, arrange: () => [buildReadingReminder()] },
  {
    command: deleteReadingReminder,
    async arrange(app) {
      await saveReadingReminder(app.context, buildReadingReminder({ id: 'a' }));
      return ['a'];
    },
  },
  { command: deleteReading, arrange: () => [STORED_READING.id] },
  { command: undoDeleteReading, arrange: () => [buildReading({ kindId: 'sleep' })] },

  { command: saveProfile, arrange: () => [NEW_PROFILE] },
  { command: pickPhoto, arrange: () => ['library'] },
  { command: saveSettings, arrange: () => [{ hidesMedicineNames: true }] },
  { command: openSystemSettings, arrange: () => ['notifications'] },
  { command: sendTestReminder, arrange: () => ['standard'] },
  {
    command: requestNotificationPermission,
    arrange: app => app.services.reminderPermissions.setPromptAnswer('granted'),
  },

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
  { command: eraseAllData },
  { command: reopenDatabase },

  {
    command: createBackup,
    optionalPaths: ['rows.settings[0].lastBackupAt'],
    arrange: () => [TEST_PASSPHRASE, noop],
  },
  {
    command: pickImportFile,
    arrange(app) {
      app.services.fileDialogs.setNextFile(buildFile(IMPORT_LINES));
      return [noop];
    },
  },
  { command: importReadings, arrange: async app => [await planFile(app, IMPORT_LINES), noop] },
  { command: undoImport, arrange: async app => [(await importFile(app, IMPORT_LINES)).id] },
  {
    command: pickBackupFile,
    arrange: async app => app.services.fileDialogs.setNextFile(await saveBackupFile(app)),
  },
  {
    command: decryptBackup,
    arrange: async app => [await saveBackupFile(app), TEST_PASSPHRASE, noop],
  },
  {
    command: restoreBackup,
    variant: 'first launch',
    optionalPaths: ['flags'],
    async arrange(app) {
      const backup = await decryptFile(app, await saveBackupFile(app));
      await eraseAllData(app.context);
      return [backup, noop];
    },
  },
  {
    command: restoreBackup,
    variant: 'over other data',
    async arrange(app) {
      const backup = await decryptFile(app, await saveBackupFile(app));
      await saveProfile(app.context, NEW_PROFILE);
      await deleteMedicine(app.context, getMedicineId(app), { keepsHistory: true });
      return [backup, noop];
    },
  },
  ...['doses', 'readings'].map(kind => ({
    command: exportCsv,
    variant: kind,
    arrange: () => [kind, noop],
  })),
  { command: saveMedicineList },
  {
    command: saveReport,
    arrange: () => [{ range: REPORT_RANGE, includesReadingsTable: true }, 'A4'],
  },
];
