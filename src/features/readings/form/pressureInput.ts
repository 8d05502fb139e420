import { normalizeDigits } from '../../../shared/numbers/normalizeDigits';
import type { ReadingField } from '../kinds/readingKind';
import type { ValueColumn } from '../reading';

const PRESSURES_PATTERN = /^\s*(\d+)\s*\/\s*(\d+)(?:[\s/]+(\d+))?\s*$/;

/**
 * Returns the field texts that `text`, typed or pasted into a field of a blood pressure, stands
 * for. "120/80" in the first fills both pressures, and "120/80/65" the pulse too.
 */
export function splitPressureText(
  column: ValueColumn,
  text: string,
): Partial<Record<ValueColumn, string>> {
  if (column !== 'value1') {
    // The focus advances after a complete number, so `text` can start with its separator.
    return { [column]: text.replace(/^[\s/]+/, '') };
  }
  const [, systolic, diastolic, pulse] = PRESSURES_PATTERN.exec(normalizeDigits(text)) ?? [];
  return systolic && diastolic
    ? { value1: systolic, value2: diastolic, ...(pulse && { value3: pulse }) }
    : { value1: text };
}

/**
 * True if digits appended to `previousText` gave a number within the limits, which any further
 * digit would exceed. A deletion never counts: "65" may be "165" in the middle of a correction.
 */
export function hasCompletedNumber(
  { min, max }: ReadingField,
  previousText: string,
  text: string,
): boolean {
  const digits = normalizeDigits(text);
  const value = Number(digits);
  const isAppended = text.length > previousText.length && text.startsWith(previousText);
  return isAppended && /^\d+$/.test(digits) && value >= min && value <= max && value * 10 > max;
}
