import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { isolateDirection } from '../../shared/text/invisibleCharacters';

/** The form in which names are compared. Unlike SQLite's NOCASE, it sorts "É" with "e". */
export const normalizeName = memoize((name: string): string =>
  // Decomposing `name` lets deburr remove the accents of letters outside the Latin script too.
  deburr(name.toLowerCase().normalize('NFKD')).replace(/\s+/g, ''),
);

/** Ignores case, accents and spaces. */
export function matchesSearch(name: string, searchText: string): boolean {
  return normalizeName(name).includes(normalizeName(searchText));
}

/** Ignores case, accents and spaces. */
export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeName(firstName) === normalizeName(secondName);
}

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return sortBy(items, item => normalizeName(item.name));
}

export interface NameWithStrength {
  name: string;
  /** Empty if the medicine has none. */
  strength: string;
}

/** "Metformin 500 mg", for plain text such as a notification or an accessibility label. */
export function formatMedicineName({ name, strength }: NameWithStrength): string {
  const isolatedName = isolateDirection(name);
  return strength === '' ? isolatedName : `${isolatedName} ${isolateDirection(strength)}`;
}
