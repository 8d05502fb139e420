import { hasVisibleText, joinNumberRanges } from './invisibleCharacters';

it.each([
  ['an empty string', ''],
  ['whitespace', ' \t\u00A0\u3000'],
  ['zero-width characters', '\u200B\u200D\u2060\uFEFF'],
  ['direction marks', '\u200E\u202E'],
  ['a soft hyphen', '\u00AD'],
  ['Hangul fillers', '\u3164\u115F\uFFA0'],
  ['a blank Braille pattern', '\u2800'],
  ['a variation selector', '\uFE0F'],
  ['a tag character', '\u{E0041}'],
  ['a control character', '\u0007'],
])('is false for %s', (_description, text) => {
  expect(hasVisibleText(text)).toBe(false);
});

it.each(['A', '5', 'Ёж', '李', '💊', '\u200BZoë'])('is true for "%s"', text => {
  expect(hasVisibleText(text)).toBe(true);
});

it('joins the two ends of a range', () => {
  expect(joinNumberRanges('10–40 mg – daily')).toBe('10–\u206040 mg – daily');
});
