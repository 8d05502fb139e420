import escapeRegExp from 'lodash/escapeRegExp';

import type { Localization } from '../../../shared/i18n/localization';
import { describeDecimalError, parseDecimal } from '../../../shared/numbers/parseDecimal';
import { formatUpperBound } from '../formatReading';
import { formatLabel } from '../kinds/label';
import type { ReadingField } from '../kinds/readingKind';
import { isTypedAsInteger, validateFieldValue } from '../readingSchema';

export interface FieldResult {
  /** In the stored unit. `null` for an error or an empty optional field. */
  value: number | null;
  error?: string;
}

/** Another unit stays in `text`, so that "80 kg" is refused in a field of pounds. */
function removeOwnUnit({ unit }: ReadingField, text: string, localization: Localization): string {
  const unitPattern = escapeRegExp(formatLabel(unit.label, localization));
  // The lookahead protects the last digits from a custom unit such as "10".
  return text.replace(new RegExp(`(?![\\d.,])${unitPattern}\\s*$`, 'i'), '');
}

/** Validates `text` in the unit shown, against the limits as they are shown in that unit. */
export function parseFieldText(
  field: ReadingField,
  text: string,
  localization: Localization,
): FieldResult {
  const { t, formatter } = localization;
  const decimal = parseDecimal(
    removeOwnUnit(field, text, localization),
    formatter.decimalSeparator,
  );
  if (isTypedAsInteger(field) && decimal.status === 'malformed') {
    return { value: null, error: t('readings:error.notInteger') };
  }
  if (decimal.status !== 'valid') {
    return { value: null, error: describeDecimalError(decimal, localization) };
  }

  const result = validateFieldValue(field, decimal.value);
  switch (result.status) {
    case 'valid':
      return { value: result.storedValue };
    case 'notInteger':
      return { value: null, error: t('readings:error.notInteger') };
    case 'outOfRange':
      return {
        value: null,
        error: t('readings:error.outOfRange', {
          min: formatter.formatNumber(result.min),
          max: formatUpperBound(formatter.formatNumber(result.max), field.unit, localization),
        }),
      };
  }
}
