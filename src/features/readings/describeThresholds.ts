import compact from 'lodash/compact';

import type { Localization } from '../../shared/i18n/localization';
import { appendUnit, formatFieldNumber, formatFieldNumbers, formatReading } from './formatReading';
import { formatLabel } from './kinds/label';
import { listFields, type ReadingField, type ReadingKind } from './kinds/readingKind';
import type { ListedReading, Reading, ReadingContext } from './reading';
import { findThresholds, getFieldFlag, getReadingFlag } from './readingFlag';

/** "Systolic" or "Fasting": what tells one of a kind's thresholds from the others. */
export function formatThresholdsName(
  field: ReadingField,
  context: ReadingContext | null,
  localization: Localization,
): string {
  return context === null
    ? formatLabel(field.name, localization)
    : localization.t(`readings:context.${context}`);
}

/** One line for each value of the reading, such as "Systolic: 140 mmHg or more". */
export function describeThresholds(
  kind: ReadingKind,
  reading: Reading,
  flag: 'low' | 'high',
  localization: Localization,
): string[] {
  const boundNames =
    flag === 'low' ? (['lowBelow'] as const) : (['highAbove', 'highFrom'] as const);
  return listFields(kind)
    .filter(field => reading[field.column] !== null)
    .flatMap(field =>
      boundNames.flatMap(boundName => {
        const bound = findThresholds(kind, field, reading.context)?.[boundName];
        if (bound === undefined) {
          return [];
        }
        return localization.t(`readings:thresholds.${boundName}`, {
          label: formatThresholdsName(field, reading.context, localization),
          value: appendUnit(
            formatFieldNumber(field, bound, localization),
            field.unit,
            localization,
          ),
        });
      }),
    );
}

/** "Why 150/95 mmHg shows as high". If only the pulse is flagged, the question is about that. */
export function formatFlagQuestion(
  kind: ReadingKind,
  reading: ListedReading,
  localization: Localization,
): string {
  const { t } = localization;
  const flag = getReadingFlag(kind, reading) ?? 'normal';
  for (const field of flag === 'normal' ? kind.optionalFields : []) {
    const fieldFlag = getFieldFlag(kind, field, reading);
    if (fieldFlag === 'low' || fieldFlag === 'high') {
      const value = appendUnit(
        formatFieldNumbers([field], reading, localization),
        field.unit,
        localization,
      );
      return t(`readings:thresholds.title.${fieldFlag}`, { value });
    }
  }
  return t(`readings:thresholds.title.${flag}`, {
    value: formatReading(kind, reading, localization),
  });
}

/** How the thresholds of `kind` apply to `reading`, and whose they are. */
export function explainFlag(
  { type, hasTargetRange }: ReadingKind,
  { dayTotal }: ListedReading,
  { t, formatter }: Localization,
): string {
  return compact([
    (type === 'bp' || type === 'sugar') && t(`readings:thresholds.explanation.${type}`),
    (type === 'oxygen' || type === 'weight') &&
      !hasTargetRange &&
      t(`readings:thresholds.explanation.${type}`),
    dayTotal !== null &&
      t('readings:thresholds.explanation.sleep', { duration: formatter.formatDuration(dayTotal) }),
    t(hasTargetRange ? 'readings:thresholds.isOwn' : 'readings:thresholds.isDefault'),
  ]).join(' ');
}
