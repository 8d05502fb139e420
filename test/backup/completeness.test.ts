import difference from 'lodash/difference';

import { seedScenario } from '../../dev/scenarios/seedScenario';
import { eraseAllData } from '../../src/commands/erase/eraseAllData';
import { getBackupTables } from '../../src/features/backup/formats/backupFormats';
import { updateSettings } from '../../src/features/settings/settingsRepository';
import { SCHEMA_VERSION } from '../../src/shared/database/migrations/migrateDatabase';
import {
  listSchemaColumns,
  readAllData,
  readFormat1File,
  restoreFile,
  saveBackupFile,
} from '../support/backup';
import { TestApp } from '../support/TestApp';
import { startAppWithEveryField } from './startAppWithEveryField';

describe('backup completeness', () => {
  it('omits only the columns that a restore derives or keeps', async () => {
    const schemaColumns = listSchemaColumns(await TestApp.start())
      .filter(({ table }) => table !== 'lock_state')
      .map(({ table, column }) => `${table}.${column}`);

    const backupColumns = getBackupTables(SCHEMA_VERSION).flatMap(({ name, columns }) =>
      Object.keys(columns).map(column => `${name}.${column}`),
    );

    expect(difference(schemaColumns, backupColumns)).toEqual([
      'profile.photoFileName',
      'settings.lastBackupAt',
    ]);
  });

  it('is tested with a non-default value in every column', async () => {
    const app = await startAppWithEveryField();

    const defaultOnlyColumns = listSchemaColumns(app).filter(
      ({ table, column, defaultSql }) =>
        table !== 'lock_state' &&
        app.database.execute(
          `SELECT 1 FROM ${table} WHERE ${column} NOT IN (${defaultSql ?? 0}, '')`,
        ).length === 0,
    );

    expect(defaultOnlyColumns).toEqual([]);
  });

  it('restores equal data after an erase', async () => {
    const app = await startAppWithEveryField();
    const file = await saveBackupFile(app);
    const expectedData = await readAllData(app);
    await eraseAllData(app.context);

    await restoreFile(app, file);

    expect(await readAllData(app)).toEqual(expectedData);
  });

  it.each(['demo', 'polypharmacy'])('replaces other data with the scenario %s', async scenario => {
    const sourceApp = await TestApp.start();
    await seedScenario(sourceApp.context, scenario);
    const targetApp = await startAppWithEveryField();
    targetApp.setClock('02-01 07:00');
    // A restore keeps this setting if it is on.
    updateSettings(targetApp.database, { hidesMedicineNames: false });

    await restoreFile(targetApp, await saveBackupFile(sourceApp));

    expect(await readAllData(targetApp)).toEqual(await readAllData(sourceApp));
  });

  it('restores the committed format-1 file', async () => {
    const app = await TestApp.start({ now: '2027-02-01T09:05:00-05:00' });

    await restoreFile(app, readFormat1File());

    expect(await readAllData(app)).toMatchObject({
      photo: '/9j/2Q==',
      rows: {
        profile: [{ name: 'Zoë O’Neil' }],
        settings: [{ theme: 'dark', weightUnit: 'lb', lastBackupAt: app.parseTime('02-01 09:05') }],
        medicines: [
          { name: 'Metformin', notes: 'With food\n"Не натощак" 💊' },
          { name: 'Lisinopril' },
          { name: 'Ibuprofen', deletedAt: expect.any(Number) },
        ],
        supplies: [{ remainingUnits: 29 }],
        dose_events: expect.objectContaining({ length: 45 }),
        deleted_dose_keys: [{ localDate: '2027-02-01', localTime: '20:00' }],
        readings: [
          { value3: 68 },
          { value1: 230.6048 },
          { value1: 97 },
          { value1: 173 / 2.20462 },
          { value1: 450 },
        ],
      },
    });
  });
});
