import { buildMedicineDraft } from '../../../test/builders/buildMedicineDraft';
import { parseMedicineDraft } from './medicineSchema';

const taper = { kind: 'taper', steps: [20, 10].map(doseAmount => ({ doseAmount, dayCount: 3 })) };

it.each([
  [{ name: '  ' }, 'name (string.empty)'],
  [{ name: 'x'.repeat(61) }, 'name (string.max)'],
  [{ notes: 'x'.repeat(201) }, 'notes (string.max)'],
  [{ doseAmount: 0 }, 'doseAmount (number.positive)'],
  [{ times: [] }, 'schedule.doseTimes (array.min)'],
  [{ times: ['08:00', '08:00'] }, 'schedule.doseTimes.1 (array.unique)'],
  [{ startDate: '2027-02-30' }, 'schedule.startDate (any.invalid)'],
  [{ endDate: '2027-01-31' }, 'schedule.endDate (any.invalid)'],
  [{ repeat: { kind: 'weekdays', weekdays: [] } }, 'schedule.repeat.weekdays (array.min)'],
  [{ repeat: { kind: 'interval', intervalDays: 1 } }, 'schedule.repeat.intervalDays (number.min)'],
  [{ repeat: { kind: 'interval', intervalDays: 31 } }, 'schedule.repeat.intervalDays (number.max)'],
  [{ repeat: { kind: 'hourly' } }, 'schedule.repeat (alternatives.any)'],
  [{ repeat: taper, endDate: '2027-03-01' }, 'schedule.endDate (any.only)'],
  [
    { repeat: taper, doseTimes: [{ localTime: '08:00', doseAmount: 5 }] },
    'schedule.doseTimes.0.doseAmount (any.only)',
  ],
])('rejects %j', (overrides, expectedViolation) => {
  const draft = buildMedicineDraft(overrides);

  expect(() => parseMedicineDraft(draft)).toThrow(`draft has invalid fields: ${expectedViolation}`);
});

it('trims the name', () => {
  const draft = buildMedicineDraft({ name: ' Metformin ' });

  expect(parseMedicineDraft(draft).name).toBe('Metformin');
});
