import compact from 'lodash/compact';

import type { Localization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import {
  formatChange,
  formatFieldNumber,
  formatFieldNumbers,
  formatKindUnit,
} from './formatReading';
import { formatLabel } from './kinds/label';
import type { ReadingKind } from './kinds/readingKind';
import type { ListedReading, Reading, ReadingValues } from './reading';
import { getFieldFlag, getReadingFlag, type ReadingFlag } from './readingFlag';

export interface FlagDescription {
  flag: ReadingFlag;
  label: string;
}

/** The two parts of `formatReading`, for a large number beside a small unit. */
export function splitValueAndUnit(
  kind: ReadingKind,
  values: ReadingValues,
  localization: Localization,
): { value: string; unit: string } {
  if (kind.type !== 'sleep') {
    return {
      value: formatFieldNumbers(kind.fields, values, localization),
      unit: formatKindUnit(kind, localization),
    };
  }
  const duration = localization.formatter.formatDuration(values.value1 ?? 0);
  const unitIndex = duration.search(/\D*$/);
  return { value: duration.slice(0, unitIndex), unit: duration.slice(unitIndex).trim() };
}

/** What a row shows after the value: "Pulse 74", "Fasting", "−0.3" or "8 h in total". */
export function listReadingDetails(
  kind: ReadingKind,
  reading: ListedReading,
  localization: Localization,
): string[] {
  const { t, formatter } = localization;
  const { context, value1, previousValue, dayTotal } = reading;
  const optionalValues = kind.optionalFields.map(field => {
    const value = reading[field.column];
    return (
      value !== null &&
      preventLineBreaks(
        t('readings:fieldDetail.normal', {
          field: formatLabel(field.name, localization),
          value: formatFieldNumber(field, value, localization),
        }),
      )
    );
  });
  return compact([
    ...optionalValues,
    context && t(`readings:context.${context}`),
    value1 !== null &&
      previousValue !== null &&
      formatChange(kind.fields[0], previousValue, value1, localization),
    dayTotal !== null &&
      dayTotal !== value1 &&
      t('readings:dayTotal', { duration: formatter.formatDuration(dayTotal) }),
  ]);
}

function listOptionalFieldFlags(
  kind: ReadingKind,
  reading: Reading,
  localization: Localization,
): FlagDescription[] {
  return kind.optionalFields.flatMap(field => {
    const flag = getFieldFlag(kind, field, reading);
    if (flag === null || flag === 'normal') {
      return [];
    }
    const fieldName = formatLabel(field.name, localization);
    return { flag, label: localization.t(`readings:fieldFlag.${flag}`, { field: fieldName }) };
  });
}

/** The reading's flag, then "Pulse high" or the like. "Normal" never stands beside another flag. */
export function describeFlags(
  kind: ReadingKind,
  reading: ListedReading,
  localization: Localization,
): FlagDescription[] {
  const flag = getReadingFlag(kind, reading);
  const fieldFlags = listOptionalFieldFlags(kind, reading, localization);
  if (flag === null || (flag === 'normal' && fieldFlags.length > 0)) {
    return fieldFlags;
  }
  return [{ flag, label: localization.t(`readings:flag.${flag}`) }, ...fieldFlags];
}
