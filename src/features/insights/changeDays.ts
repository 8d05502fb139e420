import type { UseQueryResult } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Localization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/i18n/preventLineBreaks';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { formatMedicineName } from '../../shared/text/formatMedicineName';
import type { DateRange, LocalDate } from '../../shared/time/localDate';
import { formatDoseRange } from '../medicines/formatDose';
import {
  describeRegimenChange,
  getRegimenDoseRange,
} from '../medicines/regimen/describeRegimenChange';
import {
  type AnyVersion,
  listMedicineChanges,
  type MedicineChange,
} from '../medicines/regimen/medicineChanges';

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

export function useChangeDays(
  range: DateRange,
  isSubscribed: boolean,
): UseQueryResult<ChangeDay[]> {
  return useDatabaseQuery(
    ['doses', 'changeDays', range],
    database => listChangeDays(database, range),
    isSubscribed,
  );
}

export function getVersionStrength(version: AnyVersion): string {
  return version.schedule === null ? '' : version.strength;
}

/** "Lisinopril 5 → 10 mg", "Lisinopril started, 5 mg" or "Lisinopril paused". */
export function describeMedicineChange(
  { medicine, kind, version, previousVersion }: MedicineChange,
  localization: Localization,
): string {
  const { t } = localization;
  const comparedVersion = kind === 'started' ? null : previousVersion;
  const strength = getVersionStrength(version);
  // `transitions` states a strength that has changed.
  const previousStrength = comparedVersion ? getVersionStrength(comparedVersion) : '';
  const isNewStrength = previousStrength !== '' && previousStrength !== strength;
  const name = formatMedicineName({ name: medicine.name, strength: isNewStrength ? '' : strength });
  const transitions = comparedVersion
    ? describeRegimenChange(comparedVersion, version, localization).join(', ')
    : '';
  if (kind === 'changed') {
    // A `name` such as "Metformin 500 mg" would run into the first amount.
    const separator = /\d/.test(name) ? ': ' : ' ';
    // `transitions` is empty if a version without a schedule has the amounts of the other one.
    return transitions === ''
      ? t('insights:change.rescheduled', { name })
      : `${name}${separator}${transitions}`;
  }
  const dose =
    transitions || preventLineBreaks(formatDoseRange(getRegimenDoseRange(version), localization));
  return t(`insights:change.${kind}`, { name, dose });
}

export function describeChangeDay({ changes }: ChangeDay, localization: Localization): string {
  return changes.map(change => describeMedicineChange(change, localization)).join('; ');
}
