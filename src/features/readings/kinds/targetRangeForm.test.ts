import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildReadingKind } from '../../../../test/builders/buildReading';
import { createRangeInputs, describeTargetRange, parseRangeInput } from './targetRangeForm';

const localization = buildLocalization();

function parseFirstRange(kind, changedTexts) {
  const [input] = createRangeInputs(kind, kind.thresholds, localization);
  return parseRangeInput(
    kind,
    { ...input, texts: { ...input.texts, ...changedTexts } },
    localization,
  );
}

it('starts with the highest values that are normal by default', () => {
  const kind = buildReadingKind('sugar', { glucoseUnit: 'mmol_l' });

  const inputs = createRangeInputs(kind, kind.thresholds, localization);

  expect(inputs.map(input => input.texts.maxValue)).toEqual(['6.9', '7.2', '9.9', '11.0']);
});

it('stores no range for the default', () => {
  expect(parseFirstRange(buildReadingKind('bp'), {})).toEqual({ range: null });
});

it('keeps an unedited bound at 70 mg/dL while it is shown in mmol/L', () => {
  const kind = buildReadingKind('sugar', { glucoseUnit: 'mmol_l' });

  expect(parseFirstRange(kind, { maxValue: '7,5' }).range.minValue).toBe(70);
});

it('leaves an emptied bound open', () => {
  expect(parseFirstRange(buildReadingKind('bp'), { minValue: ' ' }).range).toMatchObject({
    minValue: null,
    maxValue: 139,
  });
});

it('stores hours of sleep as minutes', () => {
  expect(parseFirstRange(buildReadingKind('sleep'), { minValue: '7.5' }).range.minValue).toBe(450);
});

it.each([
  [{ minValue: '3', maxValue: '2' }, '“From” can’t be higher than “To”'],
  [{ maxValue: '30' }, 'Values from 0.5 to 15 can be recorded'],
])('refuses the INR range %j with the cause', (texts, error) => {
  expect(parseFirstRange(buildReadingKind('inr'), texts)).toEqual({ range: null, error });
});

it.each([
  ['bp', '90–139 / 60–89 mmHg'],
  ['sugar', 'Fasting: 70–125 mg/dL'],
  ['oxygen', 'from 92 %'],
  ['weight', null],
])('describes the default range of %s as %j', (kindType, expectedText) => {
  expect(describeTargetRange(buildReadingKind(kindType), localization)).toBe(expectedText);
});
