import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { LANGUAGES } from '../../../shared/i18n/languages';
import { addDays, getRangeEndingOn } from '../../../shared/time/localDate';
import { createAdherenceGeometry } from './adherenceGeometry';
import { createChangeMarkers } from './changeMarkers';
import { createDayLabels, estimateLabelWidth, TIME_AXIS_HEIGHT } from './timeAxis';

const { formatter } = buildLocalization();

function buildAxis(dayCount, endX = 334, endDate = '2027-03-15') {
  return { range: getRangeEndingOn(endDate, dayCount), startX: 34, endX, y: 160 };
}

describe('createDayLabels', () => {
  it('names each day of a week', () => {
    const labels = createDayLabels(buildAxis(7), formatter);

    expect(labels.map(label => label.text).join(' ')).toBe('Tue Wed Thu Fri Sat Sun Mon');
  });

  it.each(LANGUAGES)('keeps the labels apart inside any chart in %s', language => {
    const localization = buildLocalization({ language });
    const property = fc.property(
      fc.oneof(fc.constantFrom(7, 30, 90), fc.integer({ min: 1, max: 800 })),
      fc.integer({ min: 250, max: 700 }),
      fc.nat(365),
      (dayCount, width, dayOffset) => {
        const axis = buildAxis(dayCount, width, addDays('2027-01-01', dayOffset));

        const labels = createDayLabels(axis, localization.formatter);

        const edges = labels.flatMap(({ x, text }) => [
          x - estimateLabelWidth(text) / 2,
          x + estimateLabelWidth(text) / 2,
        ]);
        expect(edges).not.toEqual([]);
        expect(sortBy([0, ...edges, width])).toEqual([0, ...edges, width]);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

it('gives one marker to medicine changes whose badges would overlap', () => {
  const changes = ['2027-01-05', '2027-03-14', '2027-03-15'].map(localDate => ({ localDate }));

  const markers = createChangeMarkers(changes, buildAxis(90));

  expect(markers.map(marker => marker.changes.length)).toEqual([1, 2]);
});

describe('createAdherenceGeometry', () => {
  function listFilledHeights(dayCount) {
    const days = [
      { localDate: '2027-03-14', taken: 0, skipped: 0, missed: 3, pending: 0 },
      { localDate: '2027-03-15', taken: 1, skipped: 0, missed: 0, pending: 2 },
    ];
    const adherence = { range: buildAxis(dayCount).range, days };
    const { bars } = createAdherenceGeometry(
      adherence,
      { width: 334, height: 100 + TIME_AXIS_HEIGHT },
      formatter,
    );
    return bars.map(bar => bar.filledHeight);
  }

  it('distinguishes a day without doses from a day without a taken dose', () => {
    expect(listFilledHeights(7)).toEqual([null, null, null, null, null, 0, 100]);
  });

  it('sums 90 days into 13 weekly bars', () => {
    expect(listFilledHeights(90)).toEqual([...Array(12).fill(null), 25]);
  });
});
