import type { UseQueryResult } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DateRange, LocalDate } from '../../shared/time/localDate';
import { formatDoseRange } from '../medicines/formatDose';
import {
  describeRegimenChange,
  getRegimenDoseRange,
} from '../medicines/regimen/describeRegimenChange';
import { listMedicineChanges, type MedicineChange } from '../medicines/regimen/medicineChanges';

/** The medicine changes of one date. */
export interface ChangeDay {
  /** From 1, in chronological order. It links a chart's marker to the text of the changes. */
  ordinal: number;
  localDate: LocalDate;
  changes: MedicineChange[];
}

export function listChangeDays(database: Database, range: DateRange): ChangeDay[] {
  const changesByDate = groupBy(listMedicineChanges(database, range), change => change.localDate);
  return Object.entries(changesByDate).map(([localDate, changes], index) => ({
    ordinal: index + 1,
    localDate,
    changes,
  }));
}

export function useChangeDays(range: DateRange): UseQueryResult<ChangeDay[]> {
  return useDatabaseQuery(['doses', 'changeDays', range], database =>
    listChangeDays(database, range),
  );
}

/** "Lisinopril 5 → 10 mg", "Lisinopril started, 5 mg" or "Lisinopril paused". */
export function describeMedicineChange(
  { medicine, kind, version, previousVersion }: MedicineChange,
  localization: Localization,
): string {
  const { t } = localization;
  const { name } = medicine;
  const transitions =
    previousVersion && kind !== 'started'
      ? describeRegimenChange(previousVersion, version, localization).join(', ')
      : '';
  if (kind === 'changed') {
    // `transitions` is empty if a version without a schedule has the amounts of the other one.
    return transitions === ''
      ? t('insights:change.rescheduled', { name })
      : `${name} ${transitions}`;
  }
  const dose = transitions || formatDoseRange(getRegimenDoseRange(version), localization);
  return t(`insights:change.${kind}`, { name, dose });
}

export function describeChangeDay({ changes }: ChangeDay, localization: Localization): string {
  return changes.map(change => describeMedicineChange(change, localization)).join('; ');
}
