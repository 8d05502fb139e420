import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildMedicineDraft } from '../../../../test/builders/buildMedicineDraft';
import { describeRegimenChange } from './describeRegimenChange';

it.each([
  [{ doseAmount: 5 }, { doseAmount: 10 }, ['5 → 10 mg']],
  [{ times: ['08:00'] }, {}, ['once → twice a day']],
  [{ times: ['08:00'] }, { times: ['09:00'] }, []],
  [{ strength: '5 mg' }, { strength: '10 mg' }, ['5 → 10 mg']],
  [{}, { strength: '500 mg' }, []],
  [{ doseAmount: 1, doseUnit: 'g' }, {}, ['1 g → 500 mg']],
  [
    { days: { kind: 'weekdays', weekdays: [1] } },
    { days: { kind: 'weekdays', weekdays: [2] } },
    [],
  ],
  [
    { timeAmounts: { '08:00': 18, '12:00': 6, '18:00': 10 } },
    { timeAmounts: { '08:00': 18, '12:00': 6, '18:00': 12 } },
    ['18 / 6 / 10 → 18 / 6 / 12 mg'],
  ],
  [
    { doseUnit: 'tablet', timeAmounts: { '08:00': 0.5, '12:00': 1, '18:00': 0.5 } },
    { doseUnit: 'tablet', timeAmounts: { '08:00': 1, '12:00': 0.5, '18:00': 0.5 } },
    ['½ / 1 / ½ → 1 / ½ / ½ tablet'],
  ],
])('describes the change from %j to %j as %j', (previous, next, expectedTexts) => {
  const texts = describeRegimenChange(
    buildMedicineDraft(previous),
    buildMedicineDraft(next),
    buildLocalization(),
  );

  expect(texts).toEqual(expectedTexts);
});
