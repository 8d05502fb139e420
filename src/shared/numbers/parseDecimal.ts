import type { Localization } from '../i18n/localization';
import { normalizeDigits } from './normalizeDigits';

type DecimalError =
  | { status: 'empty' | 'malformed' | 'negative' }
  | { status: 'ambiguous'; asThousands: number; asDecimal: number };

export type DecimalResult = { status: 'valid'; value: number } | DecimalError;

// The digit limits keep every accepted number exact as a double.
const DECIMAL_PATTERN = /^(\d{0,9})(?:([.,])(\d{0,6}))?$/;
const THOUSANDS_GROUP_LENGTH = 3;

/**
 * Parses a non-negative number typed with a comma or a point, in the digits of any script. Three
 * digits after a non-zero whole part could be a thousands group, so they count as decimals only
 * after the locale's own `decimalSeparator` and only if the last of them is not 0.
 */
export function parseDecimal(text: string, decimalSeparator: string): DecimalResult {
  const normalizedText = normalizeDigits(text, decimalSeparator).trim();
  if (normalizedText === '') {
    return { status: 'empty' };
  }
  if (/^[-−]/.test(normalizedText)) {
    return { status: 'negative' };
  }
  const [, whole = '', separator, fraction = ''] = DECIMAL_PATTERN.exec(normalizedText) ?? [];
  if (whole === '' && fraction === '') {
    return { status: 'malformed' };
  }
  const value = Number(`0${whole}.${fraction}`);
  const couldBeThousands = Number(whole) > 0 && fraction.length === THOUSANDS_GROUP_LENGTH;
  if (couldBeThousands && (separator !== decimalSeparator || fraction.endsWith('0'))) {
    return { status: 'ambiguous', asThousands: Number(whole + fraction), asDecimal: value };
  }
  return { status: 'valid', value };
}

export function describeDecimalError(error: DecimalError, { t, formatter }: Localization): string {
  if (error.status === 'ambiguous') {
    return t('units:decimalError.ambiguous', {
      asThousands: formatter.formatNumber(error.asThousands),
      asDecimal: formatter.formatNumber(error.asDecimal),
    });
  }
  return t(`units:decimalError.${error.status}`, { example: formatter.formatNumber(2.5) });
}
