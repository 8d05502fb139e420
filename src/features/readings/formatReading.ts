import type { Localization } from '../../shared/i18n/localization';
import { CATEGORY_DEFINITIONS, FIELD_DEFINITIONS, getCategoryUnit } from './categories';
import { DISPLAY_UNITS, roundToDisplayValue, type UnitSettings } from './displayUnits';
import type { Reading, ReadingCategory, ReadingField, ReadingValues } from './reading';
import { findSleepStart } from './sleep';

export interface ReadingLocalization extends Localization {
  units: UnitSettings;
}

/** "6.0", without the unit. */
export function formatFieldNumber(
  field: ReadingField,
  storedValue: number,
  { units, formatter }: ReadingLocalization,
): string {
  const unit = FIELD_DEFINITIONS[field].getUnit(units);
  return formatter.formatNumber(
    roundToDisplayValue(storedValue, unit),
    DISPLAY_UNITS[unit].fractionDigits,
  );
}

/** "126/81" or "7.5", without the unit. */
export function formatFieldNumbers(
  fields: ReadingField[],
  values: ReadingValues,
  localization: ReadingLocalization,
): string {
  return fields
    .flatMap(field => {
      const value = values[field];
      return value === null ? [] : formatFieldNumber(field, value, localization);
    })
    .join('/');
}

export function formatCategoryNumbers(
  category: ReadingCategory,
  values: ReadingValues,
  localization: ReadingLocalization,
): string {
  return formatFieldNumbers(CATEGORY_DEFINITIONS[category].fields, values, localization);
}

export function formatCategoryUnit(
  category: ReadingCategory,
  { t, units }: ReadingLocalization,
): string {
  return t(`readings:unit.${getCategoryUnit(category, units)}`);
}

/** "126/81 mmHg" or "7.5 h". */
export function formatCategoryValues(
  category: ReadingCategory,
  values: ReadingValues,
  localization: ReadingLocalization,
): string {
  return localization.t('readings:valueWithUnit', {
    value: formatCategoryNumbers(category, values, localization),
    unit: formatCategoryUnit(category, localization),
  });
}

/** "126/81 mmHg". One night's sleep is exact to the minute: "5 h 40 min". */
export function formatReading(reading: Reading, localization: ReadingLocalization): string {
  return reading.sleepMinutes === null
    ? formatCategoryValues(reading.category, reading, localization)
    : localization.formatter.formatDuration(reading.sleepMinutes);
}

/** "8:12 AM", or the start and end of sleep. */
export function formatReadingTime(reading: Reading, { t, formatter }: Localization): string {
  const sleepStart = findSleepStart(reading);
  const end = formatter.formatTime(reading.localTime);
  return sleepStart === null
    ? end
    : t('readings:range', { start: formatter.formatTime(sleepStart.localTime), end });
}

/** "Pulse 68" or "Fasting"; `null` for a reading that has neither. */
export function formatReadingDetail(
  { pulse, sugarContext }: Reading,
  { t }: Localization,
): string | null {
  if (pulse !== null) {
    return t('readings:pulseDetail', { pulse });
  }
  return sugarContext === null ? null : t(`readings:sugarContext.${sugarContext}`);
}
