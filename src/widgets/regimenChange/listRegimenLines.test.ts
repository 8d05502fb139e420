import { buildLocalization } from '../../../test/builders/buildLocalization';
import { buildMedicineDraft } from '../../../test/builders/buildMedicineDraft';
import { listRegimenLines } from './listRegimenLines';

const TABLET = { doseAmount: 1, doseUnit: 'tablet', strength: '10 mg' };

function buildWeekdayAmounts(...doseAmounts) {
  return doseAmounts.map((doseAmount, index) => ({ weekday: index + 1, doseAmount }));
}

it.each([
  ['a new amount', {}, { doseAmount: 850 }, ['850 mg', 'Twice a day']],
  [
    'a new time',
    {},
    { times: ['09:00', '20:00'] },
    ['500 mg', 'Twice a day', '9:00 AM and 8:00 PM'],
  ],
  ['a new strength', TABLET, { ...TABLET, strength: '20 mg' }, ['20 mg', '1 tablet, twice a day']],
  [
    'a new strength with a new amount',
    TABLET,
    { ...TABLET, strength: '5 mg', doseAmount: 3 },
    ['3 tablets of 5 mg', 'Twice a day'],
  ],
  [
    'amounts by time',
    {},
    { timeAmounts: { '08:00': 18, '19:00': 6 } },
    ['6–18 mg', '18 mg at 8:00 AM', '6 mg at 7:00 PM'],
  ],
  [
    'amounts by weekday',
    { ...TABLET, weekdayAmounts: buildWeekdayAmounts(1, 1, 0.5) },
    { ...TABLET, weekdayAmounts: buildWeekdayAmounts(1, 0.5, 1) },
    ['½–1 tablet', 'Mon, Wed: 1 tablet', 'Tue: ½ tablet'],
  ],
  [
    'steps',
    {},
    { steps: [40, 20].map(doseAmount => ({ doseAmount, dayCount: 3 })) },
    ['20–40 mg', '40 mg for 3 days', '20 mg for 3 days'],
  ],
])('describes %s', (_, previous, next, expectedLines) => {
  const lines = listRegimenLines(
    buildMedicineDraft(next),
    buildMedicineDraft(previous),
    buildLocalization(),
  );

  expect(lines.map(line => line.replace(/\s/g, ' '))).toEqual(expectedLines);
});
