import noop from 'lodash/noop';

import { importReadings, undoImport } from '../../src/commands/import/importReadings';
import { saveProfile } from '../../src/commands/profile/saveProfile';
import { deleteUserKind } from '../../src/commands/readings/changeReadingKinds';
import { deleteReading, undoDeleteReading } from '../../src/commands/readings/deleteReading';
import { saveReading } from '../../src/commands/readings/saveReading';
import { readPastImports } from '../../src/features/import/importRepository';
import { listReadingKinds } from '../../src/features/readings/kinds/kindRepository';
import { getKind } from '../../src/features/readings/kinds/readingKind';
import { createReadingTime } from '../../src/features/readings/reading';
import { insertReading } from '../../src/features/readings/readingRepository';
import { buildReading } from '../builders/buildReading';
import {
  describeSkippedEntries,
  importFile,
  listStoredSummaries,
  planFile,
} from '../support/import';
import { TestApp } from '../support/TestApp';

const HEADER = 'Date,BP,Pulse';
const ROW = '2027-01-20 07:00,120/80,60';
const LONG_FILE = [HEADER, ...Array(2500).fill(ROW)];

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

describe('duplicates', () => {
  it('keeps equal rows of one file', async () => {
    await importFile(app, [HEADER, ROW, ROW]);

    expect(listStoredSummaries(app)).toHaveLength(2);
  });

  it('adds nothing from the same file', async () => {
    await importFile(app, [HEADER, ROW, ROW]);

    expect((await planFile(app, [HEADER, ROW, ROW])).readings).toEqual([]);
  });

  it('adds only what is new in an overlapping file', async () => {
    await importFile(app, [HEADER, ROW]);

    await importFile(app, [HEADER, ROW, ROW, '2027-01-21 07:00,120/80,60']);

    expect(listStoredSummaries(app)).toEqual([
      '2027-01-20 07:00 bp 120/80/60',
      '2027-01-20 07:00 bp 120/80/60',
      '2027-01-21 07:00 bp 120/80/60',
    ]);
  });

  it.each(['2027-01-20 23:00', '1800504000'])('recognizes the time %s after travel', async time => {
    await importFile(app, [HEADER, `${time},120/80,60`]);
    app.services.clock.setTimeZone('Asia/Tokyo');

    expect((await planFile(app, [HEADER, `${time},120/80,60`])).readings).toEqual([]);
  });

  it.each([
    ['rounded', 'Date,Weight (kg)', '2027-02-01 06:30,78.4'],
    ['in another unit', 'Date,Weight (lb)', '2027-02-01 06:30,172.9'],
    ['without its time', 'Date,Weight (kg)', '2027-02-01,78.43'],
  ])('recognizes a typed reading that the file has %s', async (_, header, row) => {
    insertReading(app.database, buildReading({ kindId: 'weight', value1: 78.43 }));

    expect((await planFile(app, [header, row])).readings).toEqual([]);
  });

  it.each([
    ['value', { value1: 130 }],
    ['time', createReadingTime(Date.parse('2027-01-10T15:00:00Z'), 'America/New_York')],
  ])('recognizes an imported reading whose %s was edited', async (_, changes) => {
    await importFile(app, [HEADER, ROW]);
    const [reading] = app.database.execute('SELECT * FROM readings');

    await saveReading(app.context, { ...reading, ...changes });

    expect((await planFile(app, [HEADER, ROW])).readings).toEqual([]);
  });

  it('adds an edited reading again after its import is undone', async () => {
    const { id } = await importFile(app, [HEADER, ROW]);
    const [reading] = app.database.execute('SELECT * FROM readings');
    await saveReading(app.context, { ...reading, value1: 130 });

    await undoImport(app.context, id);

    expect((await planFile(app, [HEADER, ROW])).readings).toHaveLength(1);
  });

  it('keeps a similar reading beside an exact copy', async () => {
    await importFile(app, [HEADER, ROW]);

    const plan = await planFile(app, [HEADER, '2027-01-20,120/80,60', ROW]);

    expect(plan.readings).toMatchObject([{ localTime: '12:00' }]);
  });

  it('keeps a reading whose value differs in the unit of the file', async () => {
    insertReading(app.database, buildReading({ kindId: 'sugar', value1: 104 }));

    expect((await planFile(app, ['Date,Glucose', '2027-02-01,105'])).readings).toHaveLength(1);
  });

  it("keeps an evening reading that equals the morning's", async () => {
    await importFile(app, [HEADER, '2027-01-20 morning,120/80,60']);

    expect((await planFile(app, [HEADER, '2027-01-20 evening,120/80,60'])).readings).toHaveLength(
      1,
    );
  });

  it('leaves out a sleep that overlaps a stored one', async () => {
    insertReading(app.database, buildReading({ kindId: 'sleep' }));

    const plan = await planFile(app, ['Date,Bedtime,Woke up', '2027-02-01,23:30,06:45']);

    expect(describeSkippedEntries(app, plan)).toEqual(['2: It overlaps another sleep']);
  });
});

describe('a deleted reading', () => {
  /** Returns the deleted reading, which is the first one of `lines`. */
  async function importThenDelete(lines, choices) {
    await importFile(app, lines, choices);
    const [{ id }] = app.database.execute('SELECT id FROM readings');
    return deleteReading(app.context, id);
  }

  it('stays deleted when its file has grown', async () => {
    await importThenDelete([HEADER, ROW]);

    await importFile(app, [HEADER, ROW, '2027-01-21 07:00,130/85,']);

    expect(listStoredSummaries(app)).toEqual(['2027-01-21 07:00 bp 130/85']);
  });

  it('is listed as left out', async () => {
    await importThenDelete([HEADER, ROW]);

    const { skippedEntries } = await planFile(app, [HEADER, ROW]);

    expect(skippedEntries).toEqual([{ reason: 'deleted', rowNumber: 2 }]);
  });

  it.each([
    [HEADER, ROW, '2027-01-20 07:00,128/80,60'],
    ['Date,Bedtime,Woke up', '2027-01-20,21:30,06:45', '2027-01-20,23:30,06:45'],
  ])('under "%s" gives way to a corrected row', async (header, row, correctedRow) => {
    await importThenDelete([header, row]);

    expect((await planFile(app, [header, correctedRow])).readings).toHaveLength(1);
  });

  it('accounts for one row after its deletion is undone', async () => {
    await saveProfile(app.context, { name: 'Alex', birthDate: null, allergies: '', photo: null });
    await undoDeleteReading(app.context, await importThenDelete([HEADER, ROW]));

    const { skippedEntries } = await planFile(app, [HEADER, ROW, ROW]);

    expect(skippedEntries).toEqual([{ reason: 'duplicate', rowNumber: 2 }]);
  });

  it('is new again after its import is undone', async () => {
    await importThenDelete([HEADER, ROW]);
    const [{ id }] = readPastImports(app.database, app.time).pastImports;

    await undoImport(app.context, id);

    expect((await planFile(app, [HEADER, ROW])).readings).toHaveLength(1);
  });

  it('leaves no original once its kind is deleted', async () => {
    const { kindId } = await importThenDelete(['Date,Waist', '2027-01-20,91'], {
      roles: { '2:1': 'newKind' },
    });

    await deleteUserKind(app.context, kindId);

    expect(app.database.execute('SELECT * FROM imported_originals')).toEqual([]);
  });
});

describe('importReadings', () => {
  it('keeps the order of the rows within one minute', async () => {
    await importFile(app, [HEADER, '2027-01-21 07:00,140/90,', '2027-01-21 07:00,130/85,', ROW]);

    expect(listStoredSummaries(app)).toEqual([
      '2027-01-20 07:00 bp 120/80/60',
      '2027-01-21 07:00 bp 140/90',
      '2027-01-21 07:00 bp 130/85',
    ]);
  });

  it('stores nothing before the last batch is staged', async () => {
    const storedCounts = [];
    const plan = await planFile(app, LONG_FILE);

    await importReadings(app.context, plan, () =>
      storedCounts.push(listStoredSummaries(app).length),
    );

    expect(storedCounts).toEqual([0, 0, 0]);
  });

  it('stores a plan once', async () => {
    const plan = await importFile(app, LONG_FILE);

    await importReadings(app.context, plan, noop);

    expect(listStoredSummaries(app)).toHaveLength(2500);
  });

  it('enables the kinds that it imports', async () => {
    await importFile(app, ['Date,INR', '2027-01-20,2.5']);

    expect(getKind(listReadingKinds(app.database), 'inr').isEnabled).toBe(true);
  });

  it('creates a kind that a later file is matched to', async () => {
    const { newKinds } = await importFile(app, ['Date,Waist (cm)', '2027-01-20,91'], {
      roles: { '2:1': 'newKind' },
    });

    const plan = await planFile(app, ['Date,WAIST', '2027-01-27,90']);

    expect(plan.readings).toMatchObject([{ kindId: newKinds[0].id, value1: 90 }]);
  });
});

describe('undoImport', () => {
  it('deletes the readings of that import alone', async () => {
    insertReading(app.database, buildReading());
    const { id } = await importFile(app, [HEADER, ROW]);
    await importFile(app, [HEADER, '2027-01-21 07:00,130/85,']);

    await undoImport(app.context, id);

    expect(listStoredSummaries(app)).toEqual([
      '2027-01-21 07:00 bp 130/85',
      '2027-02-01 06:30 bp 120/80',
    ]);
  });

  it('is still offered after a restart', async () => {
    await importFile(app, [HEADER, ROW]);

    await app.restartProcess();

    expect(readPastImports(app.database, app.time).pastImports).toMatchObject([
      { fileName: 'export.csv', localDate: '2027-02-01', readingCount: 1 },
    ]);
  });
});
