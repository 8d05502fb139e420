import { de } from '../../i18n/locales/de';
import { insertSoftHyphens } from './insertSoftHyphens';

it.each([
  ['Sicherung wiederherstellen', 'Sicherung wieder-herstellen'],
  ['Blutzuckermessung', 'Blutzucker-messung'],
  ['Blutzucker', 'Blutzucker'],
  ['Hydrochlorothiazide', 'Hydrochlorothiazide'],
])('breaks "%s" as "%s"', (text, expected) => {
  expect(insertSoftHyphens(text).replaceAll('\u00AD', '-')).toBe(expected);
});

// 15 letters of body text fill a card at 200% on a screen that is 320 points wide.
it('leaves no more than 15 consecutive letters in the German catalog', () => {
  const texts = JSON.stringify(de).replace(/"\w+":|{{.*?}}/g, '');

  expect(insertSoftHyphens(texts).match(/\p{L}{16,}/gu)).toBeNull();
});
