import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { addMedicine, previewEdit, takeDoseOnTime } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { describeSavePlan, formatPlanDate } from './describeSavePlan';

const TABLET = { doseAmount: 1, doseUnit: 'tablet', strength: '10 mg', times: ['08:00'] };
const WEEKLY_STEPS = {
  times: ['08:00'],
  days: { kind: 'weekly', intervalWeeks: 1 },
  steps: [
    { doseAmount: 0.25, dayCount: 7 },
    { doseAmount: 0.5, dayCount: null },
  ],
};

function describePlan(plan) {
  return describeSavePlan(plan, buildLocalization()).map(text => text.replace(/\s/g, ' '));
}

async function describeEdit(overrides, changes) {
  const app = await TestApp.start();
  const medicineId = await addMedicine(app, overrides);
  await takeDoseOnTime(app, '02-08 08:00');
  return describePlan(previewEdit(app, medicineId, { ...overrides, ...changes }));
}

it('tells two strengths apart', async () => {
  expect(await describeEdit(TABLET, { strength: '20 mg' })).toEqual([
    'Last taken: today, 8:00 AM (1 tablet of 10 mg).',
    'First new dose: tomorrow, 8:00 AM (1 tablet of 20 mg).',
  ]);
});

it('omits a strength that stays', async () => {
  expect(await describeEdit(TABLET, { doseAmount: 2 })).toContain(
    'First new dose: tomorrow, 8:00 AM (2 tablets).',
  );
});

it.each([
  ['America/Los_Angeles', 'Last taken: today, 8:00 AM New York time (500 mg).'],
  ['America/Toronto', 'Last taken: today, 8:00 AM (500 mg).'],
])('describes a dose from New York in %s as "%s"', async (timeZone, expectedText) => {
  const app = await TestApp.start();
  const medicineId = await addMedicine(app);
  await takeDoseOnTime(app, '02-01 08:00');
  app.services.clock.setTimeZone(timeZone);

  const [sentence] = describePlan(previewEdit(app, medicineId, { doseAmount: 250 }));

  expect(sentence).toBe(expectedText);
});

it.each([
  [{ startDate: '2027-02-23' }, true],
  [{ startDate: '2027-02-07' }, true],
  [{ startDate: '2027-02-16' }, false],
  [{ times: ['09:00'] }, false],
])('after the change %j, says that the steps restart: %p', async (changes, expected) => {
  const sentences = await describeEdit(WEEKLY_STEPS, changes);

  expect(sentences.includes('The steps start again from the first one.')).toBe(expected);
});

it.each([
  ['en', '2027-02-08', 'Pause until Mon, Feb 8?'],
  ['es', '2027-02-02', '¿Pausar hasta mañana?'],
  ['es', '2027-02-08', '¿Pausar hasta el lun. 8 feb.?'],
  ['fr', '2028-01-03', 'Faire une pause jusqu’à lun. 3 janv. 2028\u00a0?'],
  ['ru', '2027-02-08', 'Сделать паузу и возобновить 8 февр. (пн)?'],
])('words a date in %s so that %s fits its sentence', (language, localDate, expectedText) => {
  const localization = buildLocalization({ language });

  const date = formatPlanDate(localDate, '2027-02-01', localization);

  expect(localization.t('regimenChange:title.pauseUntil', { date })).toBe(expectedText);
});
