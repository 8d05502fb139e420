import { normalizeDigits } from '../../../shared/numbers/normalizeDigits';
import { parseDecimal } from '../../../shared/numbers/parseDecimal';
import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { normalizeText, parseLabel } from './parseLabel';
import type { UnitName } from './vocabulary';

interface Quantity {
  value: number;
  /** The other meaning of a text such as `1,250`, whose `value` is 1.25. */
  valueAsThousands?: number;
  /** The unit that the cell itself names. */
  unit: UnitName | null;
}

const POUNDS_PER_STONE = 14;
const BLANK_PATTERN = /^(?:[-–—_/ ]*|null|nil|none|nan|undefined|#?n\/?a)$/i;
const CHECK_MARK_PATTERN = /^(?:[xх✓✔+1]|true|yes|s[ií]|ja|oui|sim|да)$/i;
const EXPONENT_PATTERN = /^\d+(?:[.,]\d+)?e[+-]?\d+$/;
const STONES_PATTERN = /^(\d+) ?st(?:ones?)?(?: ?(\d+(?:\.\d+)?) ?(?:lbs?)?)?$/;
const DURATION_PATTERN =
  /^(\d{1,2}) ?(?::|hr?s?|std\.?|ч) ?([0-5]?\d)(?::\d\d| ?(?:m|mins?|мин)\.?)?$/;

/** True for the ways in which people and devices write "no value". */
export function isBlankCell(cell: string): boolean {
  return BLANK_PATTERN.test(cell);
}

/** True for a cell that says that its column's header applies to the row. */
export function isCheckMark(cell: string): boolean {
  return CHECK_MARK_PATTERN.test(cell);
}

function parseNumber(text: string, unit: UnitName | null): Quantity | null {
  // Devices write more decimals than `parseDecimal` accepts from a keyboard.
  if (/^\d+[.,]\d{4,} ?$/.test(text)) {
    return { value: Number(text.replace(',', '.')), unit };
  }
  // With an empty `decimalSeparator`, three digits after a comma or a point are ambiguous.
  const result = parseDecimal(text, '');
  switch (result.status) {
    case 'valid':
      return { value: result.value, unit };
    case 'ambiguous':
      return { value: result.asDecimal, valueAsThousands: result.asThousands, unit };
    default:
      return null;
  }
}

/** Parses `74,6`, `104 mmHg`, `1.76E+02`, `12 st 4 lb` or `7h 30m`. Never returns a negative value. */
export function parseQuantity(cell: string): Quantity | null {
  if (/^\d+$/.test(cell)) {
    return { value: Number(cell), unit: null };
  }
  const text = normalizeDigits(normalizeText(cell), '.');
  if (EXPONENT_PATTERN.test(text)) {
    return { value: Number(text.replace(',', '.')), unit: null };
  }
  const [, stones, pounds = 0] = STONES_PATTERN.exec(text) ?? [];
  if (stones) {
    return { value: Number(stones) * POUNDS_PER_STONE + Number(pounds), unit: 'lb' };
  }
  const [, hours, minutes] = DURATION_PATTERN.exec(text) ?? [];
  if (hours) {
    return { value: Number(hours) * MINUTES_PER_HOUR + Number(minutes), unit: 'minutes' };
  }
  const unitIndex = text.search(/[a-zа-я%°]|\/(min|мин)/);
  if (unitIndex === -1) {
    return parseNumber(text, null);
  }
  const unitText = text.slice(unitIndex);
  const { unit, isFullyKnown } = parseLabel(unitText);
  const isUnitKnown = unitText === '°' || (unit !== null && isFullyKnown && !/\d/.test(unitText));
  return isUnitKnown ? parseNumber(text.slice(0, unitIndex), unit) : null;
}

/** Splits `120/80`, `120 x 80` or `120/80/66`, whose third part is the pulse. */
export function splitPressure(cell: string): string[] {
  return cell.split(/\s*(?:[/\\／x×-]|over|sobre|zu|sur|por|на)\s*(?=\d)/i);
}
