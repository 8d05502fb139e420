import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { LANGUAGES } from '../../../shared/i18n/languages';
import { addDays, getRangeEndingOn } from '../../../shared/time/localDate';
import { createAdherenceGeometry } from './adherenceGeometry';
import { createChangeMarkers } from './changeMarkers';
import { estimateLabelWidth } from './chartFrame';
import { createTimeLabels } from './timeAxis';

const { formatter } = buildLocalization();

function buildAxis(dayCount, endX = 334, endDate = '2027-03-15') {
  return { range: getRangeEndingOn(endDate, dayCount), startX: 34, endX, y: 160, fontSize: 13 };
}

describe('createTimeLabels', () => {
  it('names each day of a week', () => {
    const labels = createTimeLabels(buildAxis(7), formatter);

    expect(labels.map(label => label.text).join(' ')).toBe('Tue Wed Thu Fri Sat Sun Mon');
  });

  it('names the months of a year', () => {
    const labels = createTimeLabels(buildAxis(365), formatter);

    expect(labels.map(label => label.text).join(' ')).toBe('Apr Jun Aug Oct Dec Feb');
  });

  it.each(LANGUAGES)('keeps the labels apart inside any chart in %s', language => {
    const localization = buildLocalization({ language });
    const property = fc.property(
      fc.oneof(fc.constantFrom(7, 30, 90, 365), fc.integer({ min: 1, max: 800 })),
      fc.integer({ min: 250, max: 700 }),
      fc.nat(365),
      fc.integer({ min: 11, max: 18 }),
      (dayCount, width, dayOffset, fontSize) => {
        const axis = { ...buildAxis(dayCount, width, addDays('2027-01-01', dayOffset)), fontSize };

        const labels = createTimeLabels(axis, localization.formatter);

        const edges = labels.flatMap(({ x, text }) => [
          x - estimateLabelWidth(text, fontSize) / 2,
          x + estimateLabelWidth(text, fontSize) / 2,
        ]);
        expect(edges).not.toEqual([]);
        expect(sortBy([0, ...edges, width])).toEqual([0, ...edges, width]);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('createChangeMarkers', () => {
  function createMarkers(dates, name = 'Aspirin') {
    const version = { schedule: null, minDoseAmount: 1, maxDoseAmount: 1, doseUnit: 'mg' };
    const changes = [{ kind: 'paused', medicine: { name }, version, previousVersion: null }];
    const days = dates.map((localDate, index) => ({ ordinal: index + 1, localDate, changes }));
    return createChangeMarkers(days, buildAxis(90), buildLocalization());
  }

  it.each([
    ['Aspirin', 'Aspirin paused'],
    ['Acetylsalicylic acid with delayed release', 'Mar 14'],
  ])('labels the only change, of %s, as %s', (name, expectedText) => {
    expect(createMarkers(['2027-03-14'], name)).toMatchObject([{ label: { text: expectedText } }]);
  });

  it('gives one marker to changes whose badges would overlap', () => {
    const markers = createMarkers(['2027-01-05', '2027-03-14', '2027-03-15']);

    expect(markers.map(marker => marker.label.text)).toEqual(['1', '2–3']);
  });

  it('keeps the badges of any dates apart inside the chart', () => {
    const property = fc.property(fc.uniqueArray(fc.nat(89), { maxLength: 60 }), dayOffsets => {
      const markers = createMarkers(
        sortBy(dayOffsets.map(offset => addDays('2027-03-15', -offset))),
      );

      const edges = [0, ...markers.flatMap(({ badge }) => [badge.x, badge.x + badge.width]), 335];
      expect(sortBy(edges)).toEqual(edges);
    });

    fc.assert(property, { seed: 1 });
  });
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
      { width: 334, height: 126, fontSize: 13 },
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
