import type { ValidationErrorItem } from 'joi';

import type { Localization } from '../../shared/i18n/localization';

/** The message for a violation of a part of `medicineDraftSchema`, labeled with its editor field. */
export function describeViolation(
  { type, context }: ValidationErrorItem,
  { t, formatter }: Localization,
): string {
  const limit = Number(context?.limit);
  const formatLimit =
    context?.label === 'minGapHours' ? formatter.formatDuration : formatter.formatNumber;

  if (context?.label === 'intervalDays' && type === 'number.max') {
    return t('medicineEditor:error.intervalTooLong', { limit });
  }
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
