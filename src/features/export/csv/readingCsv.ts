import memoize from 'lodash/memoize';

import type { Localization } from '../../../shared/i18n/localization';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import { FIELD_DEFINITIONS } from '../../readings/categories';
import { roundToDisplayValue, type UnitSettings } from '../../readings/displayUnits';
import {
  type Reading,
  READING_FIELDS,
  type ReadingCategory,
  type SugarContext,
} from '../../readings/reading';
import { getReadingFlag, type ReadingFlag } from '../../readings/readingFlag';
import { listReadings } from '../../readings/readingRepository';
import { findSleepStart } from '../../readings/sleep';
import { formatIsoDateTime } from './formatIsoDateTime';
import type { CsvSource } from './writeCsv';

/** One column for each field, with the number that the app shows in the user's unit. */
export function createReadingCsvSource(
  database: Database,
  units: UnitSettings,
  { t }: Localization,
): CsvSource {
  const valueColumns = READING_FIELDS.map(field => ({
    field,
    unit: FIELD_DEFINITIONS[field].getUnit(units),
  }));
  const getCategoryLabel = memoize((category: ReadingCategory) =>
    t(`readings:category.${category}`),
  );
  const getContextLabel = memoize((context: SugarContext) => t(`readings:sugarContext.${context}`));
  const getFlagLabel = memoize((flag: ReadingFlag) => t(`readings:flag.${flag}`));

  function createRow(reading: Reading): SqlValue[] {
    const sleepStart = findSleepStart(reading);
    return [
      reading.localDate,
      formatIsoDateTime(reading, reading.measuredAt),
      getCategoryLabel(reading.category),
      ...valueColumns.map(({ field, unit }) => {
        const value = reading[field];
        return value === null ? null : roundToDisplayValue(value, unit);
      }),
      sleepStart && formatIsoDateTime(sleepStart, sleepStart.measuredAt),
      reading.sugarContext && getContextLabel(reading.sugarContext),
      getFlagLabel(getReadingFlag(reading)),
      reading.note,
    ];
  }

  return {
    table: 'readings',
    headers: [
      t('backup:csv.header.date'),
      t('backup:csv.header.measuredAt'),
      t('readings:categoryLabel'),
      ...valueColumns.map(({ field, unit }) =>
        t('backup:csv.header.fieldWithUnit', {
          field: t(`readings:field.${field}`),
          unit: t(`readings:unit.${unit}`),
        }),
      ),
      t('backup:csv.header.sleepStart'),
      t('backup:csv.header.sugarContext'),
      t('backup:csv.header.flag'),
      t('backup:csv.header.note'),
    ],
    listRows: range => listReadings(database, range).map(createRow),
  };
}
