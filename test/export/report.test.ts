import unescape from 'lodash/unescape';

import { logDose } from '../../src/commands/doses/logDose';
import { saveReport } from '../../src/commands/export/saveReport';
import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { saveSettings } from '../../src/commands/settings/saveSettings';
import { findProfile, replaceProfile } from '../../src/features/profile/profileRepository';
import { getRangeEndingOn } from '../../src/shared/time/localDate';
import { addMedicine, editMedicine, takeDose } from '../support/doses';
import { insertReadings } from '../support/readings';
import { startAppWithProfile } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function createReportHtml(includesReadingsTable = false) {
  const range = getRangeEndingOn(app.time.today, 7);
  await saveReport(app.context, { range, includesReadingsTable }, 'A4');
  return app.services.pdfExporter.savedDocuments.at(-1).html;
}

/** One text for each table row, with `|` between its cells. */
async function listReportRows(includesReadingsTable = false) {
  const rows = (await createReportHtml(includesReadingsTable)).match(/<tr.*?<\/tr>/gs) ?? [];
  return rows.map(row =>
    row
      .match(/<t[dh].*?<\/t[dh]>/gs)
      .map(cell =>
        unescape(
          cell
            .replace(/(<.*?>|\s)+/gs, ' ')
            .trim()
            .replace(' ,', ','),
        ),
      )
      .join(' | '),
  );
}

describe('the medicines', () => {
  const SCHEDULE = 'Every day: 500 mg at 8:00 AM and 8:00 PM';

  it('show their adherence', async () => {
    await addMedicine(app, { startDate: '2027-01-01' });
    await takeDose(app, '02-01 08:00');
    await app.openAt('02-01 23:00');

    expect(await listReportRows()).toContain(
      `Metformin | ${SCHEDULE} | 50% · 1 of 2 taken 1 missed`,
    );
  });

  it('show their as-needed use', async () => {
    const days = { kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: null };
    const medicineId = await addMedicine(app, { days });
    await logDose(app.context, { medicineId, doseAmount: 0.1 });
    await logDose(app.context, { medicineId, doseAmount: 0.2 });

    expect((await listReportRows())[1]).toMatch('2 doses as needed 0.3 mg in all, on 1 day');
  });

  it('mark one that was deleted during the period', async () => {
    const medicineId = await addMedicine(app);
    await app.openAt('02-01 12:00');
    await deleteMedicine(app.context, medicineId, { keepsHistory: true });

    expect((await listReportRows())[1]).toMatch(
      `Metformin No longer taken | ${SCHEDULE} Stopped Feb 1, 2027`,
    );
  });

  it('show a course as current on its last day', async () => {
    await addMedicine(app, { endDate: '2027-02-01' });

    expect((await listReportRows())[1]).toMatch(`Metformin | ${SCHEDULE} Ends Feb 1, 2027`);
  });

  it('omit a course that ended before the period', async () => {
    await addMedicine(app, { endDate: '2027-02-02' });
    await app.openAt('02-20 12:00');

    expect(await createReportHtml()).toContain('No medicines in this period.');
  });
});

describe('the readings', () => {
  it('give blood pressure separately for each part of the day', async () => {
    const systolicByTime = { '04:00': 140, '11:59': 150, '12:00': 200, '17:00': 120, '00:30': 110 };
    insertReadings(
      app,
      ...Object.entries(systolicByTime).map(([localTime, value1]) => ({ localTime, value1 })),
    );

    expect(await listReportRows()).toEqual([
      'Category | Count | Average | Min | Max',
      'Blood pressure, mmHg | 5 | 144/80 | 110/80 | 200/80',
      'Mornings (4:00 AM – 12:00 PM) | 2 | 145/80 | 140/80 | 150/80',
      'Evenings (5:00 PM – 4:00 AM) | 2 | 115/80 | 110/80 | 120/80',
    ]);
  });

  it('use the chosen unit', async () => {
    insertReadings(app, { kindId: 'sugar', value1: 108 });
    await saveSettings(app.context, { glucoseUnit: 'mmol_l' });

    expect(await listReportRows()).toContain('Blood sugar, mmol/L | 1 | 6.0 | 6.0 | 6.0');
  });

  it('are listed one by one on request', async () => {
    insertReadings(app, { value3: 68, note: 'Tired' });

    expect(await listReportRows(true)).toContain(
      'Feb 1, 2027 | 6:30 AM | Blood pressure | 120/80 mmHg | Normal | Pulse 68 · Tired',
    );
  });

  it('keep their notes out of the file by default', async () => {
    insertReadings(app, { note: 'Tired' }, { note: 'Tired' });

    expect(await createReportHtml()).not.toContain('Tired');
  });
});

it('formats its period in the chosen language', async () => {
  await saveSettings(app.context, { language: 'ru' });

  expect(await createReportHtml()).toContain('26 янв. 2027 г.');
});

it('marks a dose change on the charts', async () => {
  const medicineId = await addMedicine(app);
  await app.openAt('02-03 07:00');
  await editMedicine(app, medicineId, { doseAmount: 1000 });
  insertReadings(app, {}, { localDate: '2027-02-03' });

  expect(await createReportHtml()).toContain('Feb 3: Metformin changed, now 1000 mg');
});

it('escapes markup in every text that the user typed', async () => {
  const text = '<script>"$&';
  replaceProfile(app.database, { ...findProfile(app.database), name: text });
  await addMedicine(app, { name: text });
  insertReadings(app, { note: text }, {});

  const reportHtml = await createReportHtml(true);

  expect(reportHtml.match(/(<|&lt;)script[^,<\s]*/g)).toEqual(
    Array(4).fill('&lt;script&gt;&quot;$&amp;'),
  );
});
