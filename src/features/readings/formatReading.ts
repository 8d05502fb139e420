import round from 'lodash/round';

import type { Localization } from '../../shared/i18n/localization';
import { formatLabel, type Label } from './kinds/label';
import type { ReadingField, ReadingKind } from './kinds/readingKind';
import { type ReadingUnit, roundToDisplayValue } from './kinds/readingUnits';
import type { Reading, ReadingValues } from './reading';
import { getFieldFlag } from './readingFlag';
import { findSleepStart } from './sleep';

function formatDisplayValue(
  displayValue: number,
  { hasTrailingZeros, fractionDigits }: ReadingUnit,
  { formatter }: Localization,
): string {
  return formatter.formatNumber(displayValue, hasTrailingZeros ? fractionDigits : undefined);
}

/** "6.0", without the unit. */
export function formatFieldNumber(
  { unit }: ReadingField,
  storedValue: number,
  localization: Localization,
): string {
  return formatDisplayValue(roundToDisplayValue(storedValue, unit), unit, localization);
}

/** "−0.3", "+1.0" or "±0.0": the difference between the two numbers as they are shown. */
export function formatChange(
  { unit }: ReadingField,
  previousStoredValue: number,
  storedValue: number,
  localization: Localization,
): string {
  const difference = round(
    roundToDisplayValue(storedValue, unit) - roundToDisplayValue(previousStoredValue, unit),
    unit.fractionDigits,
  );
  const magnitude = formatDisplayValue(Math.abs(difference), unit, localization);
  if (difference === 0) {
    return `±${magnitude}`;
  }
  return difference < 0 ? `−${magnitude}` : `+${magnitude}`;
}

/** "126/81" or "7.5", without the unit. */
export function formatFieldNumbers(
  fields: ReadingField[],
  values: ReadingValues,
  localization: Localization,
): string {
  return fields
    .flatMap(field => {
      const value = values[field.column];
      return value === null ? [] : formatFieldNumber(field, value, localization);
    })
    .join('/');
}

/** Empty for INR, and for a custom kind without a unit. */
export function formatKindUnit(kind: ReadingKind, localization: Localization): string {
  return formatLabel(kind.fields[0].unit.label, localization);
}

/** "126/81 mmHg", or `text` alone if the unit has no label. */
export function appendUnit(text: string, unit: ReadingUnit, localization: Localization): string {
  const unitText = formatLabel(unit.label, localization);
  return unitText === ''
    ? text
    : localization.t('readings:valueWithUnit', { value: text, unit: unitText });
}

/** The end of a range, with the unit. A score has none there: "from 0 to 10 out of 10" misreads. */
export function formatUpperBound(
  text: string,
  unit: ReadingUnit,
  localization: Localization,
): string {
  return unit.id === 'score' ? text : appendUnit(text, unit, localization);
}

/** "Weight, kg", or the name alone if the unit has no label. */
export function formatNameWithUnit(
  name: Label,
  unit: ReadingUnit,
  localization: Localization,
): string {
  const nameText = formatLabel(name, localization);
  const unitText = formatLabel(unit.label, localization);
  return unitText === ''
    ? nameText
    : localization.t('readings:nameWithUnit', { name: nameText, unit: unitText });
}

/** "126/81 mmHg" or "7.5 h". */
export function formatKindValues(
  { fields }: ReadingKind,
  values: ReadingValues,
  localization: Localization,
): string {
  return appendUnit(formatFieldNumbers(fields, values, localization), fields[0].unit, localization);
}

/** Like `formatKindValues`, but sleep is exact to the minute: "5 h 40 min". */
export function formatReading(
  kind: ReadingKind,
  values: ReadingValues,
  localization: Localization,
): string {
  return kind.type === 'sleep' && values.value1 !== null
    ? localization.formatter.formatDuration(values.value1)
    : formatKindValues(kind, values, localization);
}

/** "8:12 AM", or the start and end of sleep. */
export function formatReadingTime(reading: Reading, { t, formatter }: Localization): string {
  const sleepStart = findSleepStart(reading);
  const end = formatter.formatTime(reading.localTime);
  return sleepStart === null
    ? end
    : t('readings:range', { start: formatter.formatTime(sleepStart.localTime), end });
}

/** "Pulse 68", "Pulse 190 (high)" or "Fasting"; `null` for a reading that has none of them. */
export function formatReadingDetail(
  kind: ReadingKind,
  reading: Reading,
  localization: Localization,
): string | null {
  const { t } = localization;
  const field = kind.optionalFields.find(({ column }) => reading[column] !== null);
  if (field) {
    return t(`readings:fieldDetail.${getFieldFlag(kind, field, reading) ?? 'normal'}`, {
      field: formatLabel(field.name, localization),
      value: formatFieldNumbers([field], reading, localization),
    });
  }
  return reading.context && t(`readings:context.${reading.context}`);
}
