import { describeSkippedEntries, planFile, readFileSummaries } from '../support/import';
import { TestApp } from '../support/TestApp';

describe('a pressure', () => {
  it.each([
    ['13/8', '130/80'],
    ['12,5/7,5', '125/75'],
    ['12 por 8', '120/80'],
    ['142 zu 88', '142/88'],
  ])('written %s is %s', async (cell, expectedValues) => {
    expect(await readFileSummaries(['Date;Tension', `14/12/2026;${cell}`])).toEqual([
      `2026-12-14 12:00 bp ${expectedValues}`,
    ]);
  });

  it('in cmHg is stated in the review', async () => {
    const plan = await planFile(await TestApp.start(), ['Date;Tension', '14/12/2026;13/8']);

    expect(plan.assumptions).toContain('cmHg');
  });

  it.each(['kPa', 'mmHg'])('is not taken for cmHg under a header in %s', async unit => {
    expect(await readFileSummaries([`Date;BP (${unit})`, '14/12/2026;16/10'])).toEqual([]);
  });

  it.each(['130/8', '13/80'])('written %s is left out as a typo', async cell => {
    expect(await readFileSummaries(['Date;Tension', `14/12/2026;${cell}`])).toEqual([]);
  });
});

describe('a blood sugar', () => {
  const METER_LINES = [
    'Datum;Ergebnis;Einheit;Vor Mahlzeit;Nach Mahlzeit;Funktionskontrolle',
    '14.12.2026 07:10;104;mg/dl;X;;',
    '14.12.2026 13:10;164;mg/dl;;X;',
    '15.12.2026 13:10;50;mg/dl;;;X',
  ];

  it('takes its context from the column with a check mark', async () => {
    expect(await readFileSummaries(METER_LINES)).toEqual([
      '2026-12-14 07:10 sugar 104 before_meal',
      '2026-12-14 13:10 sugar 164 after_meal',
    ]);
  });

  it('is listed as left out if it is a control test', async () => {
    const app = await TestApp.start();

    expect(describeSkippedEntries(app, await planFile(app, METER_LINES))).toEqual([
      '4: A test of the meter, with control solution',
    ]);
  });

  it.each(['1 hour after lunch', 'Через 2 часа после еды'])('is read under "%s"', async header => {
    expect(await readFileSummaries([`Date;${header}`, '14.12.2026;143'])).toEqual([
      '2026-12-14 12:00 sugar 143 after_meal',
    ]);
  });
});

describe('the time of a reading', () => {
  it.each([
    ['Дата;Время;Пульс', '14.12.2026;8-05;66'],
    ['Datum;Uhrzeit;Puls', '14.12.2026;8,05;66'],
    ['Time;Pulse', '2026-12-14 13:05:00+0000;66'],
    ['Sync time;Test time;Pulse', '2026-12-16 13:00;2026-12-14 08:05;66'],
    ['Created;Pulse', '2026-12-14 08:05;66'],
  ])('is read under "%s" from "%s"', async (header, row) => {
    expect(await readFileSummaries([header, row])).toEqual(['2026-12-14 08:05 pulse 66']);
  });

  it('comes from its own date where two tables are side by side', async () => {
    const lines = ['Date,Weight (kg),,Day,Pulse', '2026-11-14,80,,2026-12-14,66'];

    expect(await readFileSummaries(lines)).toEqual([
      '2026-11-14 12:00 weight 80',
      '2026-12-14 12:00 pulse 66',
    ]);
  });
});

it('reads the kind from a name in camel case', async () => {
  const lines = ['type,unit,startDate,value', 'HKQuantityTypeIdentifierBodyMass,kg,2026-12-14,80'];

  expect(await readFileSummaries(lines)).toEqual(['2026-12-14 12:00 weight 80']);
});
