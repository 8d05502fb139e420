import { buildLocalization } from '../../../test/builders/buildLocalization';
import { buildReading, buildReadingKind } from '../../../test/builders/buildReading';
import { formatReading, formatReadingDetail } from './formatReading';

const localization = buildLocalization();

it.each([
  ['inr', 2, '2.0'],
  ['symptom', 0, '0 out of 10'],
  ['symptom', 13 / 3, '4.3 out of 10'],
  ['custom', 0, '0 cm'],
  ['custom', 1.025, '1.025 cm'],
])('formats the %s value %d as "%s"', (kindType, value1, expectedText) => {
  const text = formatReading(buildReadingKind(kindType, { unit: 'cm' }), { value1 }, localization);

  expect(text).toBe(expectedText);
});

it('names a high pulse in plain text', () => {
  const text = formatReadingDetail(
    buildReadingKind('bp'),
    buildReading({ value3: 190 }),
    localization,
  );

  expect(text).toBe('Pulse 190 (high)');
});
