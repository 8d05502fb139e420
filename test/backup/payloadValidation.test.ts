import noop from 'lodash/noop';

import { TEST_PASSPHRASE } from '../../dev/scenarios/testPassword';
import { restoreBackup } from '../../src/commands/backup/restoreBackup';
import { decryptPayload } from '../../src/features/backup/backupFile';
import { getBackupTables } from '../../src/features/backup/formats/backupFormats';
import { parsePayload } from '../../src/features/backup/parsePayload';
import { encodeUtf8 } from '../../src/shared/text/bytes';
import { createFakeServices } from '../fakes/createFakeServices';
import { readFormat1File } from '../support/backup';
import { TestApp } from '../support/TestApp';

const SCHEDULE = {
  repeat: { kind: 'daily' },
  doseTimes: [{ id: 'a', localTime: '08:00', doseAmount: null }],
  startDate: '2027-02-01',
  endDate: null,
};

let validText;

beforeAll(async () => {
  const payload = await decryptPayload(crypto, readFormat1File().bytes, TEST_PASSPHRASE);
  validText = new TextDecoder().decode(payload);
});

function parseText(text) {
  return parsePayload(createFakeServices(), encodeUtf8(text).buffer, 1, noop);
}

function editBatch(table, getChanges) {
  return validText.replace(new RegExp(`^{"table":"${table}".*`, 'm'), line => {
    const batch = JSON.parse(line);
    return JSON.stringify({ ...batch, ...getChanges(batch) });
  });
}

/** Sets the column in every row of the table. */
function setColumn(table, column, value) {
  return editBatch(table, ({ columns, rows }) => ({
    rows: rows.map(row =>
      row.map((current, index) => (columns[index] === column ? value : current)),
    ),
  }));
}

describe('parsePayload', () => {
  it('summarizes a valid payload', async () => {
    const { summary } = await parseText(validText);

    expect(summary).toEqual({
      profileName: 'Zoë O’Neil',
      medicineCount: 2,
      resolvedDoseCount: 2,
      readingCount: 5,
    });
  });

  it.each(getBackupTables(1))(
    'refuses an object in any column of $name',
    async ({ name, columns }) => {
      for (const column of Object.keys(columns)) {
        await expect(parseText(setColumn(name, column, {}))).rejects.toThrow(`${name}.${column}`);
      }
    },
  );

  it.each([
    ['settings', 'language', 'xx'],
    ['settings', 'followUpCount', 1e9],
    ['medicines', 'color', 'plaid'],
    ['medicines', 'doseAmount', 0],
    ['medicines', 'schedule', '{'],
    ['dose_events', 'localDate', '2027-02-30'],
    ['dose_events', 'localDate', '2027-13-01'],
    ['dose_events', 'localTime', '24:00'],
    ['dose_events', 'scheduledAt', 9e15],
    ['readings', 'systolic', 120.5],
    ['readings', 'timeZone', ''],
  ])('refuses %s.%s with the value %p', async (table, column, value) => {
    await expect(parseText(setColumn(table, column, value))).rejects.toThrow(`${table}.${column}`);
  });

  it.each([
    ['no weekday', { repeat: { kind: 'weekdays', weekdays: [] } }],
    ['an interval as text', { repeat: { kind: 'interval', intervalDays: '3' } }],
    ['no dose time', { doseTimes: [] }],
    ['a dose time without an id', { doseTimes: [{ localTime: '08:00', doseAmount: null }] }],
  ])('refuses a schedule with %s', async (_, changes) => {
    const text = setColumn('medicines', 'schedule', JSON.stringify({ ...SCHEDULE, ...changes }));

    await expect(parseText(text)).rejects.toThrow('medicines.schedule');
  });

  it.each([
    ['medicines', 'deletedAt', 1],
    ['dose_events', 'actedAt', null],
    ['dose_events', 'doseTimeId', null],
    ['readings', 'diastolic', null],
    ['readings', 'sugarContext', null],
    ['readings', 'sleepMinutes', 450],
  ])('refuses %s.%s with the value %p, which contradicts its row', async (table, column, value) => {
    await expect(parseText(setColumn(table, column, value))).rejects.toThrow(
      `combination of values in ${table}`,
    );
  });

  it.each([
    { table: 'lock_state' },
    { table: 'profile; DROP TABLE readings' },
    { columns: ['id', 'name', 'photoFileName'] },
  ])('refuses the unknown name in %j', async changes => {
    await expect(parseText(editBatch('profile', () => changes))).rejects.toThrow(
      'table or column name',
    );
  });

  it.each(['profile', 'settings', 'dose_refresh_state'])(
    'refuses a payload without %s',
    async table => {
      const text = validText.replace(new RegExp(`{"table":"${table}".*\n`), '');

      await expect(parseText(text)).rejects.toThrow(`row count in ${table}`);
    },
  );

  it.each(['', 'Metformin\n', '{"createdAt":0,"photoJpegBase64":"Metformin!"}\n'])(
    'refuses the manifest %j without quoting it',
    async text => {
      await expect(parseText(text)).rejects.toThrow(/^The backup payload has an invalid line$/);
    },
  );
});

describe('restoreBackup', () => {
  it.each([
    ['supplies', 'id', 'unknown medicine', 'references no row of medicines'],
    ['medicine_changes', 'medicineId', 'unknown medicine', 'references no row of medicines'],
    ['readings', 'id', 'a', 'UNIQUE constraint failed'],
    ['dose_events', 'localDate', '2027-02-01', 'UNIQUE constraint failed'],
  ])(
    'refuses %s.%s with the value %p in every row',
    async (table, column, value, expectedError) => {
      const app = await TestApp.start();
      const backup = await parseText(setColumn(table, column, value));

      await expect(restoreBackup(app.context, backup, noop)).rejects.toThrow(expectedError);
    },
  );
});
