import times from 'lodash/times';

import { saveMedicineList } from '../../src/commands/export/saveMedicineList';
import { readMedicineList } from '../../src/features/export/medicineList/currentMedicines';
import { addMedicine, editMedicine, startOn } from '../support/doses';
import { getPrintedText, listPrintedPages, listPrintedRows } from '../support/printedDocument';
import { startAppWithProfile } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function printList() {
  await saveMedicineList(app.context);
  return app.services.pdfExporter.savedDocuments.at(-1).html;
}

async function printRows(...medicines) {
  for (const overrides of medicines) {
    await addMedicine(app, overrides);
  }
  return listPrintedRows(await printList());
}

it('gives each of up to four times a column', async () => {
  const rows = await printRows(
    { strength: '500 mg', doseAmount: 2, doseUnit: 'tablet', notes: 'With food' },
    { name: 'Aspirin', doseAmount: 81, times: ['13:00'], purpose: 'heart' },
  );

  expect(rows).toEqual([
    'Medicine | 8:00 AM | 1:00 PM | 8:00 PM | Notes',
    'Aspirin Tablet | – | 81 mg | – | For heart',
    'Metformin 500 mg | 2 tablets | – | 2 tablets | With food',
  ]);
});

it('groups more times by part of the day, with the times that differ', async () => {
  const rows = await printRows({ times: ['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'] });

  expect(rows).toEqual([
    'Medicine | Morning | 2:00 PM | 6:00 PM | Night | Notes',
    'Metformin Tablet | 500 mg 6:00 AM 500 mg 10:00 AM | 500 mg | 500 mg | 500 mg 10:00 PM 500 mg 2:00 AM | ',
  ]);
});

it('gives the next seven days of a taper', async () => {
  const [, row] = await printRows({
    steps: [40, 20].map(doseAmount => ({ doseAmount, dayCount: 2 })),
  });

  expect(row.split(' | ').slice(1)).toEqual([
    '2 × 40 mg',
    '2 × 40 mg',
    '2 × 20 mg',
    '2 × 20 mg',
    '–',
    '–',
    '–',
  ]);
});

it('states a strength that changes within the seven days', async () => {
  const medicine = {
    days: { kind: 'weekdays', weekdays: [1, 4] },
    times: ['08:00'],
    doseAmount: 1,
    doseUnit: 'tablet',
  };
  const id = await addMedicine(app, { ...medicine, strength: '5 mg' });
  await editMedicine(app, id, { ...medicine, strength: '2 mg' }, startOn('02-03'));

  const [, row] = await printRows();

  expect(row.split(' | ').slice(1, 5)).toEqual(['1 tablet', '–', '–', '1 tablet of 2 mg']);
});

it('names the next dose if the seven days have none', async () => {
  await addMedicine(app, { days: { kind: 'weekly', intervalWeeks: 12 }, times: ['08:00'] });
  await app.openAt('02-02 07:00');

  expect(getPrintedText(await printList())).toContain('Next dose: Apr 26 (500 mg)');
});

it.each([
  [{ doseAmount: 850 }, startOn('02-20'), 'From Feb 20: 850 mg · Every day at 8:00 AM and 8:00 PM'],
  [{ endDate: '2027-02-04' }, {}, 'Last day: Feb 4'],
  [{ isActive: false }, startOn('02-05'), 'Pauses on Feb 5'],
  [{ isActive: false }, { resumeDate: '2027-02-08' }, 'Paused since Feb 1 · Resumes on Feb 8'],
])('after the edit %j with %j says "%s"', async (overrides, choices, expectedRemark) => {
  await editMedicine(app, await addMedicine(app), overrides, choices);

  const [, row] = await printRows();

  expect(row.split(' | ').at(-1)).toBe(expectedRemark);
});

it.each([
  [{ days: { kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: 4 } }, ['asNeeded']],
  [{ days: { kind: 'cycle', onDayCount: 21, offDayCount: 7 } }, ['varying']],
  [{ days: { kind: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6, 7] } }, ['daily']],
  [{ startDate: '2027-02-03' }, ['upcoming']],
  [{ isActive: false }, ['paused']],
  [{ startDate: '2027-01-01', endDate: '2027-01-31' }, []],
])('puts %j in %j', async (overrides, expectedKinds) => {
  await addMedicine(app, overrides);

  const { medicines } = readMedicineList(app.database, app.time);

  expect(medicines.map(entry => entry.sectionKind)).toEqual(expectedKinds);
});

it.each([
  [22, 1],
  [30, 2],
])('prints %i medicines on %i page(s)', async (medicineCount, expectedPageCount) => {
  await printRows(
    ...times(medicineCount, index => ({
      name: `Medicine ${index}`,
      times: ['08:00'],
      reminderStyle: 'none',
    })),
  );

  expect(listPrintedPages(await printList())).toHaveLength(expectedPageCount);
});

it('prints a name as text', async () => {
  await addMedicine(app, { name: '<b>Iron</b>' });

  expect(await printList()).toContain('&lt;b&gt;Iron&lt;/b&gt;');
});
