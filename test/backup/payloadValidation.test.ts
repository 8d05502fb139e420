import noop from 'lodash/noop';

import { BACKUP_TABLES } from '../../src/features/backup/backupTables';
import { parsePayload } from '../../src/features/backup/parsePayload';
import { writePayload } from '../../src/features/backup/writePayload';
import { encodeUtf8 } from '../../src/shared/text/encodeUtf8';
import { createFakeServices } from '../fakes/createFakeServices';
import { startAppWithEveryField } from './startAppWithEveryField';

const SCHEDULE = {
  repeat: { kind: 'daily' },
  doseTimes: [{ id: 'a', localTime: '08:00', doseAmount: null }],
  startDate: '2027-02-01',
  endDate: null,
};

let validText;

beforeAll(async () => {
  const { database } = await startAppWithEveryField();
  const payload = await writePayload(database, { createdAt: 0, photoJpegBase64: null }, noop);
  validText = new TextDecoder().decode(payload);
});

function parseText(text) {
  return parsePayload(createFakeServices(), encodeUtf8(text).buffer, noop);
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

  it.each(BACKUP_TABLES)('refuses an object in any column of $name', async ({ name, columns }) => {
    for (const column of Object.keys(columns)) {
      await expect(parseText(setColumn(name, column, {}))).rejects.toThrow(`${name}.${column}`);
    }
  });

  it.each([
    ['settings', 'language', 'xx'],
    ['settings', 'followUpCount', 1e9],
    ['medicines', 'color', 'plaid'],
    ['medicines', 'doseAmount', 0],
    ['medicines', 'schedule', '{'],
    ['supplies', 'id', 'unknown medicine'],
    ['dose_events', 'medicineId', 'unknown medicine'],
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
    ['medicines', 'generatedThrough', '1900-01-01'],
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
    ['readings', 'id', 'a'],
    ['dose_events', 'localDate', '2027-02-01'],
  ])('refuses %s with one %s in every row', async (table, column, value) => {
    await expect(parseText(setColumn(table, column, value))).rejects.toThrow(
      `duplicate in ${table}`,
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
