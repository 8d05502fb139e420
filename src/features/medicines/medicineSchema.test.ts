import { buildMedicineDraft } from '../../../test/builders/buildMedicineDraft';
import { parseMedicineDraft } from './medicineSchema';

const steps = [20, 10].map(doseAmount => ({ doseAmount, dayCount: 3 }));

it.each([
  [{ name: '  ' }, 'name (string.empty)'],
  [{ name: 'x'.repeat(61) }, 'name (string.max)'],
  [{ notes: 'x'.repeat(201) }, 'notes (string.max)'],
  [{ doseAmount: 0 }, 'schedule.amounts.doseAmount (number.positive)'],
  [{ times: [] }, 'schedule.doseTimes (array.min)'],
  [{ times: ['08:00', '08:00'] }, 'schedule.doseTimes.1 (array.unique)'],
  [{ startDate: '2027-02-30' }, 'schedule.startDate (any.invalid)'],
  [{ days: { kind: 'weekdays', weekdays: [] } }, 'schedule.days.weekdays (array.min)'],
  [{ days: { kind: 'interval', intervalDays: 1 } }, 'schedule.days.intervalDays (number.min)'],
  [{ days: { kind: 'interval', intervalDays: 31 } }, 'schedule.days.intervalDays (number.max)'],
  [{ days: { kind: 'hourly' } }, 'schedule.days (alternatives.any)'],
  [{ steps, timeAmounts: { '08:00': 5 } }, 'schedule.doseTimes.0.doseAmount (any.only)'],
])('rejects %j', (overrides, expectedViolation) => {
  const draft = buildMedicineDraft(overrides);

  expect(() => parseMedicineDraft(draft)).toThrow(`draft has invalid fields: ${expectedViolation}`);
});

it('trims the name', () => {
  const draft = buildMedicineDraft({ name: ' Metformin ' });

  expect(parseMedicineDraft(draft).name).toBe('Metformin');
});
