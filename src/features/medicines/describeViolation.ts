import type { ValidationErrorItem } from 'joi';

import type { Localization } from '../../shared/i18n/localization';

/** Returns the message for a violation of `medicineDraftSchema` or of one of its parts. */
export function describeViolation(
  { type, context }: ValidationErrorItem,
  { t, formatter }: Localization,
): string {
  const limit = Number(context?.limit);
  const formatLimit =
    context?.key === 'minGapMinutes' ? formatter.formatDuration : formatter.formatNumber;

  switch (type) {
    case 'string.empty':
      return t('medicineEditor:error.emptyName');
    case 'string.max':
      return t('medicineEditor:error.tooLong', { count: limit });
    case 'number.positive':
      return t('medicineEditor:error.notPositive');
    case 'number.integer':
      return t('medicineEditor:error.notInteger');
    case 'number.min':
      return t('medicineEditor:error.belowMinimum', { limit: formatLimit(limit) });
    case 'number.max':
      return t('medicineEditor:error.aboveMaximum', { limit: formatLimit(limit) });
    case 'array.min':
      return t('medicineEditor:error.noWeekday');
    case 'array.unique':
      return t('medicineEditor:error.duplicateTime');
    default:
      return t('medicineEditor:error.invalid');
  }
}
