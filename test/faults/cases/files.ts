import noop from 'lodash/noop';

import { TEST_PASSPHRASE } from '../../../dev/scenarios/testPassword';
import { createBackup } from '../../../src/commands/backup/createBackup';
import { decryptBackup } from '../../../src/commands/backup/decryptBackup';
import { pickBackupFile } from '../../../src/commands/backup/pickBackupFile';
import { restoreBackup } from '../../../src/commands/backup/restoreBackup';
import { reopenDatabase } from '../../../src/commands/database/openDatabase';
import { eraseAllData } from '../../../src/commands/erase/eraseAllData';
import { exportCsv } from '../../../src/commands/export/exportCsv';
import { saveMedicineList } from '../../../src/commands/export/saveMedicineList';
import { saveReport } from '../../../src/commands/export/saveReport';
import {
  importReadings,
  pickImportFile,
  undoImport,
} from '../../../src/commands/import/importReadings';
import { deleteMedicine } from '../../../src/commands/medicines/deleteMedicine';
import { saveProfile } from '../../../src/commands/profile/saveProfile';
import { decryptFile, saveBackupFile } from '../../support/backup';
import { buildFile, importFile, planFile } from '../../support/import';
import { getMedicineId, NEW_PROFILE } from '../fixture';
import type { CommandCase } from '../runCase';

const IMPORT_LINES = ['Date,BP,Pulse', '2027-01-20,120/80,60', '2027-01-21,,64'];
const REPORT_RANGE = { startDate: '2027-02-01', endDate: '2027-02-02' };

export const FILE_CASES: CommandCase[] = [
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
