import deburr from 'lodash/deburr';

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
