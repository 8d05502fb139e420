import times from 'lodash/times';

import { saveSettings } from '../../src/commands/settings/saveSettings';
import { findProfile, replaceProfile } from '../../src/features/profile/profileRepository';
import { upsertUserKind } from '../../src/features/readings/kinds/kindRepository';
import { addDays } from '../../src/shared/time/localDate';
import { addMedicine, editMedicine } from '../support/doses';
import {
  getPrintedText,
  listPrintedPages,
  listPrintedRows,
  printReport,
} from '../support/printedDocument';
import { insertReadings } from '../support/readings';
import { startAppWithProfile } from '../support/TestApp';

const WITH_TABLE = { includesReadingsTable: true };

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

function updateProfile(changes) {
  replaceProfile(app.database, { ...findProfile(app.database), ...changes });
}

describe('the readings', () => {
  it('give blood pressure separately for each part of the day', async () => {
    const systolicByTime = { '04:00': 140, '11:59': 150, '12:00': 200, '17:00': 120, '00:30': 110 };
    insertReadings(
      app,
      ...Object.entries(systolicByTime).map(([localTime, value1]) => ({ localTime, value1 })),
    );

    expect(listPrintedRows(await printReport(app))).toEqual([
      'Category | Count | Average | Min | Max',
      'Blood pressure, mmHg 2 normal · 3 high | 5 | 144/80 | 110/80 | 200/80',
      'Mornings (4:00 AM – 12:00 PM) | 2 | 145/80 | 140/80 | 150/80',
      'Afternoons (12:00 PM – 5:00 PM) | 1 | 200/80 | 200/80 | 200/80',
      'Evenings (5:00 PM – 4:00 AM) | 2 | 115/80 | 110/80 | 120/80',
    ]);
  });

  it('count a pulse only where one was entered', async () => {
    insertReadings(app, { value3: 68 }, {});

    expect(listPrintedRows(await printReport(app))).toContain('Pulse, bpm | 1 | 68 | 68 | 68');
  });

  it("give sleep as each day's total", async () => {
    insertReadings(
      app,
      ...['03:00', '07:30'].map(localTime => ({ kindId: 'sleep', value1: 240, localTime })),
    );

    expect(listPrintedRows(await printReport(app))).toContain(
      'Sleep, h Daily totals · 1 normal | 1 | 8.0 | 8.0 | 8.0',
    );
  });

  it("include a kind of the user's own", async () => {
    upsertUserKind(app.database, { id: 'waist', type: 'custom', name: 'Waist', unit: 'cm' });
    insertReadings(app, { kindId: 'waist', value1: 90 }, { kindId: 'waist', value1: 91 });

    expect(listPrintedRows(await printReport(app))).toContain('Waist, cm | 2 | 90.5 | 90 | 91');
  });

  it('use the chosen unit', async () => {
    insertReadings(app, { kindId: 'sugar', value1: 108 });
    await saveSettings(app.context, { glucoseUnit: 'mmol_l' });

    expect(listPrintedRows(await printReport(app))).toContain(
      'Blood sugar, mmol/L 1 normal | 1 | 6.0 | 6.0 | 6.0',
    );
  });

  it('are listed one by one on request', async () => {
    insertReadings(app, { value3: 68, note: 'Tired' });

    expect(listPrintedRows(await printReport(app, WITH_TABLE))).toContain(
      'Feb 1, 2027 | 6:30 AM | Blood pressure | 120/80 mmHg | Normal | Pulse 68 · Tired',
    );
  });

  it('flag a normal pressure by its high pulse', async () => {
    insertReadings(app, { value3: 190 });

    expect(listPrintedRows(await printReport(app, WITH_TABLE)).at(-1)).toContain(
      '120/80 mmHg | Pulse high',
    );
  });

  it('keep their notes out of the file by default', async () => {
    insertReadings(app, { note: 'Tired' }, { note: 'Tired' });

    expect(await printReport(app)).not.toContain('Tired');
  });
});

describe('after a change of dose', () => {
  beforeEach(async () => {
    const medicineId = await addMedicine(app);
    await app.openAt('02-04 07:00');
    await editMedicine(app, medicineId, { doseAmount: 1000 });
    await app.openAt('02-07 07:00');
    [150, 140, 130, 180, 130, 120, 110].forEach((value1, index) =>
      insertReadings(app, { value1, localDate: addDays('2027-02-01', index) }),
    );
  });

  it("explains the charts' marker", async () => {
    expect(listPrintedRows(await printReport(app))).toContain(
      '2 | Feb 4, 2027 | Metformin 500 → 1000 mg',
    );
  });

  it('prints the averages on both sides of it', async () => {
    expect(listPrintedRows(await printReport(app))).toContain(
      'Feb 4, 2027: Metformin 500 → 1000 mg | 140/80 (3 readings) | 120/80 (3 readings, 3 days after)',
    );
  });
});

describe('with a list of 100 readings', () => {
  let pages;

  beforeEach(async () => {
    updateProfile({ name: 'Maria Okafor' });
    insertReadings(app, ...times(100, () => ({})));
    pages = listPrintedPages(await printReport(app, WITH_TABLE));
  });

  it('has the name on every page', () => {
    expect(pages).toEqual(times(4, () => expect.stringContaining('Maria Okafor')));
  });

  it('numbers its pages', () => {
    expect(pages[2]).toContain('Page 3 of 4');
  });

  it("repeats the list's column headers on its last page", () => {
    expect(pages[3]).toContain('Date Time Category Value Flag Notes');
  });

  it('loses no row at a page break', () => {
    expect(pages.join().match(/120\/80 mmHg Normal/g)).toHaveLength(100);
  });
});

it.each([
  [{ birthDate: '1951-03-04' }, 'Born Mar 4, 1951'],
  [{ allergies: 'Penicillin' }, 'Allergies: Penicillin'],
])('prints the profile field %j', async (changes, expectedText) => {
  updateProfile(changes);

  expect(await printReport(app)).toContain(expectedText);
});

it('says nothing about allergies that were not entered', async () => {
  updateProfile({ allergies: '' });

  expect(await printReport(app)).not.toContain('Allergies');
});

it('formats its period in the chosen language', async () => {
  await saveSettings(app.context, { language: 'ru' });

  expect(getPrintedText(await printReport(app))).toContain('26 янв. 2027 г.');
});

it.each([
  ["the profile's name", text => updateProfile({ name: text })],
  ['the allergies', text => updateProfile({ allergies: text })],
  ["a medicine's name", text => addMedicine(app, { name: text })],
  ['a strength', text => addMedicine(app, { strength: text })],
  ['a purpose', text => addMedicine(app, { purpose: text })],
  ["a medicine's notes", text => addMedicine(app, { notes: text })],
  ["a reading's note", text => insertReadings(app, { note: text })],
  [
    "a kind's name",
    text => upsertUserKind(app.database, { id: 'own', type: 'custom', name: text, unit: text }),
  ],
])('escapes markup in %s', async (_, storeText) => {
  upsertUserKind(app.database, { id: 'own', type: 'custom', name: 'Waist', unit: 'cm' });
  insertReadings(app, { kindId: 'own', value1: 1 }, { kindId: 'own', value1: 2 });
  await storeText('<script>"$&');

  const reportHtml = await printReport(app, WITH_TABLE);

  expect(new Set(reportHtml.match(/(<|&lt;)script[^,.:<\s]*/g))).toEqual(
    new Set(['&lt;script&gt;&quot;$&amp;']),
  );
});
