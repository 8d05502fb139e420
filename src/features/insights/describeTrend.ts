import groupBy from 'lodash/groupBy';

import type { Localization } from '../../shared/i18n/localization';
import { formatDoseRange } from '../medicines/formatDose';
import { getRegimenDoseRange } from '../medicines/regimen/describeRegimenChange';
import type { MedicineChange } from '../medicines/regimen/medicineChanges';
import { formatKindValues } from '../readings/formatReading';
import { formatLabel } from '../readings/kinds/label';
import { getAxisDateStyle, type TimeAxis } from './charts/timeAxis';
import type { Trend } from './trend';

/** The text alternative of a chart. */
export function describeTrend(
  { kind, readings, statistics }: Trend,
  localization: Localization,
): string {
  const { t } = localization;
  return t('insights:trend.summary', {
    category: formatLabel(kind.name, localization),
    count: readings.length,
    average: formatKindValues(kind, statistics.average, localization),
    min: formatKindValues(kind, statistics.min, localization),
    max: formatKindValues(kind, statistics.max, localization),
  });
}

/** One line for each date: "Jan 12: Lisinopril changed (10 mg)". */
export function describeMedicineChanges(
  changes: MedicineChange[],
  axis: TimeAxis,
  localization: Localization,
): string[] {
  const { t, formatter } = localization;
  const describeChange = (change: MedicineChange): string =>
    t(`insights:change.${change.kind}`, {
      name: change.medicine.name,
      dose: formatDoseRange(getRegimenDoseRange(change.version), localization),
    });

  return Object.entries(groupBy(changes, 'localDate')).map(([localDate, changesOfDay]) =>
    t('insights:change.onDate', {
      date: formatter.formatDate(localDate, getAxisDateStyle(axis)),
      changes: changesOfDay.map(describeChange).join('; '),
    }),
  );
}
