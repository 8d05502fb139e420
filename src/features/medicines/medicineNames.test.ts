import { isSameName, matchesSearch, sortByName } from './medicineNames';

it.each([
  ['Lévothyroxine', 'LEVO', true],
  ['Levothyroxine', 'lévo', true],
  ['Vitamin D3', ' vitamin  d ', true],
  ['Тёплый сбор', 'тепл', true],
  ['Metformin', '.*', false],
])('matches %j against the search %j: %s', (name, searchText, expected) => {
  expect(matchesSearch(name, searchText)).toBe(expected);
});

it.each([
  [' metformín ', true],
  ['Metformin XR', false],
])('compares %j with Metformin: %s', (name, expected) => {
  expect(isSameName(name, 'Metformin')).toBe(expected);
});

it('sorts an accented letter with its base letter', () => {
  const items = ['Zinc', 'Ácido fólico', 'biotin'].map(name => ({ name }));

  expect(sortByName(items).map(item => item.name)).toEqual(['Ácido fólico', 'biotin', 'Zinc']);
});
