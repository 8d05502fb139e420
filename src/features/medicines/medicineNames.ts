import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

// Decomposing first lets deburr remove the accents of letters outside the Latin script too.
function normalizeName(name: string): string {
  return deburr(name.toLowerCase().normalize('NFKD')).replace(/\s+/g, '');
}

/** Ignores case, accents and spaces. */
export function matchesSearch(name: string, searchText: string): boolean {
  return normalizeName(name).includes(normalizeName(searchText));
}

/** Ignores case, accents and spaces. */
export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeName(firstName) === normalizeName(secondName);
}

/** Unlike SQLite's NOCASE, which folds only ASCII, it sorts "É" with "e". */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return sortBy(items, item => normalizeName(item.name));
}
