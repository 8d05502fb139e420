const SOFT_HYPHEN = '\u00AD';

/** The beginnings of the long words in the German catalog, each up to a correct break. */
const GERMAN_WORD_PARTS =
  'abge|aktuali|anführungs|ausge|balken|benach|berechti|blutdruck|blutzucker|dezimal|diasto|' +
  'einge|einnahme|einschließ|einstel|erinne|finger|funktio|gesichts|gespei|gesundheits|kopf|' +
  'linien|medika|mindest|nachdrück|neben|packungs|sauerstoff|schief|über|verschie|verschlüs|' +
  'wieder|zwischen';

const BREAKABLE_WORD_START = new RegExp(`(${GERMAN_WORD_PARTS})(?=[a-zäöüß]{4})`, 'gi');

/** React Native cannot hyphenate on iOS, which cuts a word that is wider than its line anywhere. */
export function insertSoftHyphens(text: string): string {
  return text.replace(BREAKABLE_WORD_START, `$1${SOFT_HYPHEN}`);
}
