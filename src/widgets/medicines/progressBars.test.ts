import { buildSavedMedicine } from '../../../test/builders/buildEditorValues';
import { buildLocalization } from '../../../test/builders/buildLocalization';
import { getSupplyBar, listProgressBars } from './progressBars';

const localization = buildLocalization();
const cycle = { days: { kind: 'cycle', onDayCount: 20, offDayCount: 8 } };

it.each([
  [{}, '2027-02-05', []],
  [{ endDate: '2027-02-10' }, '2027-01-31', []],
  [
    { endDate: '2027-02-10' },
    '2027-02-06',
    [{ label: 'Course', value: '5 days left', progress: 0.5 }],
  ],
  [cycle, '2027-02-05', [{ label: 'Cycle', value: 'Day 5 of 20', progress: 0.25 }]],
  [cycle, '2027-02-22', [{ label: 'Break', value: 'Day 2 of 8', progress: 0.25 }]],
])('for %j on %s lists %j', (overrides, today, expectedBars) => {
  const overview = { medicine: buildSavedMedicine(overrides), status: 'active', supply: null };

  expect(listProgressBars(overview, today, localization)).toEqual(expectedBars);
});

it('shows an empty bar for a supply that started at 0', () => {
  const supply = { remainingUnits: 0, fullUnits: 0, runOutDate: '2027-02-01', isRefillDue: true };

  expect(getSupplyBar(supply, '2027-02-01', localization)).toEqual({
    label: 'Refill soon',
    value: '0 left',
    progress: 0,
    tone: 'warning',
  });
});
