import type { Localization } from '../../../shared/i18n/localization';
import { hasVisibleText } from '../../../shared/text/invisibleCharacters';
import type { UserKind } from './kindRepository';
import { formatLabel } from './label';
import type { ReadingKind } from './readingKind';

export const MAX_KIND_NAME_LENGTH = 30;
export const MAX_KIND_UNIT_LENGTH = 15;

export function isValidKindName(name: string): boolean {
  return name.trim().length <= MAX_KIND_NAME_LENGTH && hasVisibleText(name);
}

function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Two kinds of one name could not be told apart in a list or a CSV file. */
export function findKindNameError(
  { id, name }: UserKind,
  kinds: ReadingKind[],
  localization: Localization,
): string | undefined {
  if (!isValidKindName(name)) {
    return localization.t('readings:userKind.nameMissing');
  }
  const existingName = kinds
    .filter(kind => kind.id !== id)
    .map(kind => formatLabel(kind.name, localization))
    .find(otherName => normalizeName(otherName) === normalizeName(name));
  return existingName && localization.t('readings:userKind.nameTaken', { name: existingName });
}
