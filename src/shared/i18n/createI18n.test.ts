import mapValues from 'lodash/mapValues';

import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(one|other)$/;
const PLACEHOLDER = /{{.*?}}/g;

function listEntries(node, path) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => listEntries(child, [...path, key]));
}

/** Every text of a language, by its full key, such as `today.toast.groupTaken_one`. */
function getTexts(language) {
  return Object.fromEntries(listEntries(createI18n(language).getDataByLanguage(language), []));
}

/** The English texts, with each plural repeated for the plural categories of `language`. */
function getSourceTexts(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = Object.entries(getTexts('en')).flatMap(([key, text]) =>
    pluralCategories.map(category => [key.replace(PLURAL_SUFFIX, `_${category}`), text]),
  );
  return Object.fromEntries(entries);
}

function listPlaceholders(text) {
  return (text.match(PLACEHOLDER) ?? []).sort();
}

describe.each(LANGUAGES)('the %s catalog', language => {
  it('has exactly the English keys, in each plural form of the language', () => {
    const expectedKeys = Object.keys(getSourceTexts(language)).sort();

    expect(Object.keys(getTexts(language)).sort()).toEqual(expectedKeys);
  });

  it('has the English placeholders in every text', () => {
    const expectedPlaceholders = mapValues(getSourceTexts(language), listPlaceholders);

    expect(mapValues(getTexts(language), listPlaceholders)).toEqual(expectedPlaceholders);
  });

  it('has no empty text', () => {
    expect(Object.values(getTexts(language))).not.toContain('');
  });

  it('distinguishes a skipped dose from a missed one', () => {
    const { t } = createI18n(language);

    expect(t('doses:status.skipped')).not.toBe(t('doses:status.missed'));
  });
});

it('has no breaking space next to French punctuation', () => {
  const texts = Object.values(getTexts('fr'));

  expect(texts.filter(text => / [:;?!»]|« /.test(text))).toEqual([]);
});

it.each([
  ['es', 0.5, '0,5 gotas'],
  ['fr', 1.5, '1,5 goutte'],
  ['ru', 0.5, '0,5 капли'],
  ['ru', 2, '2 капли'],
  ['ru', 5, '5 капель'],
  ['ru', 21, '21 капля'],
])('selects the %s plural form for %d', (language, count, expectedText) => {
  const { t } = createI18n(language);

  const text = t('units:dose.drop', { count, amount: count.toLocaleString(language) });

  expect(text).toBe(expectedText);
});

it.each([
  ['أملوديبين', '\u200e\u2068أملوديبين\u2069, 5 mg logged'],
  ['<b>A & B</b>', '<b>A & B</b>, 5 mg logged'],
])('interpolates %s without changing the order of its neighbors', (name, expectedText) => {
  const { t } = createI18n('en');

  expect(t('doses:logged', { name, dose: '5 mg' })).toBe(expectedText);
});
