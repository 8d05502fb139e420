import { buildLocalization } from '../../../test/builders/buildLocalization';
import { formatDose, formatDoseRange } from './formatDose';

const RUSSIAN = { language: 'ru', region: 'RU' };

it.each([
  [1.5, 'tablet', '1½ tablets'],
  [0.5, 'tablet', '½ tablet'],
  [1, 'capsule', '1 capsule'],
  [0.4, 'tablet', '0.4 tablets'],
  [2.5, 'mg', '2.5 mg'],
  [1 / 3, 'ml', '⅓ ml'],
])('formats %d %s as "%s"', (doseAmount, doseUnit, expectedText) => {
  expect(formatDose({ doseAmount, doseUnit }, buildLocalization())).toBe(expectedText);
});

it('declines half a tablet in Russian', () => {
  const dose = { doseAmount: 0.5, doseUnit: 'tablet' };

  expect(formatDose(dose, buildLocalization(RUSSIAN))).toBe('½ таблетки');
});

it('uses fractions at both ends of a range', () => {
  const range = { minDoseAmount: 0.5, maxDoseAmount: 1.5, doseUnit: 'tablet' };

  expect(formatDoseRange(range, buildLocalization())).toBe('½–1½ tablets');
});
