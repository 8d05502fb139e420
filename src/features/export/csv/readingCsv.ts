import memoize from 'lodash/memoize';

import type { Localization } from '../../../shared/i18n/localization';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import { formatKindUnit } from '../../readings/formatReading';
import { listReadingKinds } from '../../readings/kinds/kindRepository';
import { formatLabel } from '../../readings/kinds/label';
import {
  DEFAULT_KIND_IDS,
  getKind,
  listFields,
  type ReadingField,
  type ReadingKind,
} from '../../readings/kinds/readingKind';
import { roundToDisplayValue } from '../../readings/kinds/readingUnits';
import type { ListedReading, Reading, ReadingContext } from '../../readings/reading';
import { getReadingFlag, type ReadingFlag } from '../../readings/readingFlag';
import { hasReadingOfKind, listReadings } from '../../readings/readingRepository';
import { findSleepStart } from '../../readings/sleep';
import { formatIsoDateTime } from './formatIsoDateTime';
import type { CsvSource } from './writeCsv';

/** The column of one field of a default kind. */
interface FieldColumn {
  kindId: string;
  field: ReadingField;
}

/** The field of `kind` that fills the column. A pulse of its own shares that of blood pressure. */
function findColumnField(kind: ReadingKind, { kindId, field }: FieldColumn): ReadingField | null {
  if (kind.id === 'pulse' && kindId === 'bp' && field.column === 'value3') {
    return kind.fields[0];
  }
  return kind.id === kindId ? field : null;
}

function getDisplayValue(reading: Reading, field: ReadingField | null): number | null {
  const storedValue = field && reading[field.column];
  return field && storedValue !== null ? roundToDisplayValue(storedValue, field.unit) : null;
}

/**
 * One column for each field of the default kinds, with the number that the app shows. If any other
 * kind has readings, two more columns at the end hold their value and unit.
 */
export function createReadingCsvSource(database: Database, localization: Localization): CsvSource {
  const { t } = localization;
  const kinds = listReadingKinds(database);
  const fieldColumns = DEFAULT_KIND_IDS.flatMap(kindId =>
    listFields(getKind(kinds, kindId)).map(field => ({ kindId, field })),
  );
  const getLayout = memoize((kindId: string) => {
    const kind = getKind(kinds, kindId);
    const fields = fieldColumns.map(column => findColumnField(kind, column));
    return {
      kind,
      fields,
      name: formatLabel(kind.name, localization),
      unit: formatKindUnit(kind, localization),
      hasFieldColumn: fields.some(field => field !== null),
    };
  });
  const hasValueColumns = kinds.some(
    ({ id }) => !getLayout(id).hasFieldColumn && hasReadingOfKind(database, id),
  );
  const getContextLabel = memoize((context: ReadingContext) => t(`readings:context.${context}`));
  const getFlagLabel = memoize((flag: ReadingFlag) => t(`readings:flag.${flag}`));

  function createRow(reading: ListedReading): SqlValue[] {
    const { kind, fields, name, unit, hasFieldColumn } = getLayout(reading.kindId);
    const sleepStart = findSleepStart(reading);
    const flag = getReadingFlag(kind, reading);
    const valueCells = hasFieldColumn
      ? [null, null]
      : [getDisplayValue(reading, kind.fields[0]), unit];
    return [
      reading.localDate,
      formatIsoDateTime(reading, reading.measuredAt),
      name,
      ...fields.map(field => getDisplayValue(reading, field)),
      sleepStart && formatIsoDateTime(sleepStart, sleepStart.measuredAt),
      reading.context && getContextLabel(reading.context),
      flag && getFlagLabel(flag),
      reading.note,
      ...(hasValueColumns ? valueCells : []),
    ];
  }

  return {
    table: 'readings',
    headers: [
      t('backup:csv.header.date'),
      t('backup:csv.header.measuredAt'),
      t('readings:categoryLabel'),
      ...fieldColumns.map(({ field }) =>
        t('backup:csv.header.fieldWithUnit', {
          field: formatLabel(field.name, localization),
          unit: formatLabel(field.unit.label, localization),
        }),
      ),
      t('backup:csv.header.sleepStart'),
      t('backup:csv.header.sugarContext'),
      t('backup:csv.header.flag'),
      t('backup:csv.header.note'),
      ...(hasValueColumns ? [t('readings:csv.value'), t('readings:csv.unit')] : []),
    ],
    listRows: range => listReadings(database, range).map(createRow),
  };
}
