import { formatCategoryUnit, formatFieldNumber, type ReadingLocalization } from './formatReading';
import type { Reading } from './reading';
import { listThresholds } from './readingFlag';

/** One line for each field of the reading, such as "Systolic: 140 mmHg or more". */
export function describeThresholds(
  reading: Reading,
  flag: 'low' | 'high',
  localization: ReadingLocalization,
): string[] {
  const { t } = localization;
  const boundNames =
    flag === 'low' ? (['lowBelow'] as const) : (['highAbove', 'highFrom'] as const);
  return listThresholds(reading).flatMap(({ field, sugarContext, ...bounds }) =>
    boundNames.flatMap(boundName => {
      const bound = bounds[boundName];
      if (bound === undefined) {
        return [];
      }
      return t(`readings:thresholds.${boundName}`, {
        label: sugarContext
          ? t(`readings:sugarContext.${sugarContext}`)
          : t(`readings:field.${field}`),
        value: formatFieldNumber(field, bound, localization),
        unit: formatCategoryUnit(reading.category, localization),
      });
    }),
  );
}
