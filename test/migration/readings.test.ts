import noop from 'lodash/noop';
import range from 'lodash/range';

import {
  createSchema,
  migrateDatabase,
} from '../../src/shared/database/migrations/migrateDatabase';
import { insertRows } from '../../src/shared/database/rows';
import { createFakeDatabaseDriver } from '../fakes/DatabaseDriver';

const TIME = { nowMs: Date.parse('2027-02-01T12:00:00Z'), timeZone: 'UTC', today: '2027-02-01' };
const COMMON_COLUMNS = {
  id: 'a',
  measuredAt: Date.parse('2027-02-01T06:30:42Z'),
  timeZone: 'UTC',
  localDate: '2027-02-01',
  localTime: '06:30',
  note: 'Tired',
};
const NULL_COLUMNS = { value2: null, value3: null, context: null, importId: null };

async function migrateReadingRows(rows) {
  const database = await createFakeDatabaseDriver().open(0);
  createSchema(database, TIME, 1);
  insertRows(
    database,
    'readings',
    rows.map(row => ({ ...COMMON_COLUMNS, ...row })),
  );
  await migrateDatabase(database, TIME, noop);
  return database.execute('SELECT * FROM readings ORDER BY rowid');
}

it.each([
  ['bp', { systolic: 126, diastolic: 81, pulse: 74 }, { value1: 126, value2: 81, value3: 74 }],
  [
    'sugar',
    { sugarMgDl: 230.6048, sugarContext: 'random' },
    { value1: 230.6048, context: 'random' },
  ],
  ['oxygen', { spo2: 97 }, { value1: 97 }],
  ['weight', { weightKg: 173 / 2.20462 }, { value1: 173 / 2.20462 }],
  ['sleep', { sleepMinutes: 450 }, { value1: 450 }],
])('keeps a %s reading exactly', async (category, oldColumns, expectedColumns) => {
  const readings = await migrateReadingRows([{ category, ...oldColumns }]);

  expect(readings).toEqual([
    { ...COMMON_COLUMNS, ...NULL_COLUMNS, kindId: category, ...expectedColumns },
  ]);
});

it('copies each reading once across batches', async () => {
  const ids = range(2001).map(String);

  const readings = await migrateReadingRows(ids.map(id => ({ id, category: 'oxygen', spo2: 97 })));

  expect(readings.map(({ id }) => id)).toEqual(ids);
});
