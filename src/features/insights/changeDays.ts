import type { UseQueryResult } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import { addDays, type DateRange, type LocalDate } from '../../shared/time/localDate';
import { formatDose, formatDoseRange } from '../medicines/formatDose';
import { formatMedicineName } from '../medicines/medicineNames';
import {
  describeRegimenChange,
  formatTransition,
  getRegimenDoseRange,
} from '../medicines/regimen/describeRegimenChange';
import {
  type AnyVersion,
  listMedicineChanges,
  type MedicineChange,
} from '../medicines/regimen/medicineChanges';
import { findStepAmount } from '../medicines/schedule/scheduledDoses';

/** The medicine changes of one date. */
export interface ChangeDay {
  /** From 1, in chronological order. It links a chart's marker to the text of the changes. */
  ordinal: number;
  localDate: LocalDate;
  changes: MedicineChange[];
}

/** Schema 1 logged every edit, so one date can have several of one medicine. */
function mergeRepeatedEdits(changesOfDate: MedicineChange[]): MedicineChange[] {
  const mergedChanges: MedicineChange[] = [];
  for (const change of changesOfDate) {
    const previous = mergedChanges.at(-1);
    const isSameMedicine = previous?.medicine.id === change.medicine.id;
    if (isSameMedicine && previous.kind === 'changed' && change.kind === 'changed') {
      previous.version = change.version;
    } else {
      mergedChanges.push({ ...change });
    }
  }
  return mergedChanges;
}

export function listChangeDays(database: Database, range: DateRange): ChangeDay[] {
  const changesByDate = groupBy(listMedicineChanges(database, range), change => change.localDate);
  return Object.entries(changesByDate).map(([localDate, changes], index) => ({
    ordinal: index + 1,
    localDate,
    changes: mergeRepeatedEdits(changes),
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

/** A taper's step on `localDate`, or the range of any other version's amounts. */
function formatDoseOnDate(
  version: AnyVersion,
  localDate: LocalDate,
  localization: Localization,
): string {
  const doseAmount = version.schedule && findStepAmount(version.schedule, localDate);
  return doseAmount === null
    ? formatDoseRange(getRegimenDoseRange(version), localization)
    : formatDose({ doseAmount, doseUnit: version.doseUnit }, localization);
}

/** "5 → 10 mg", or an empty text if there are no two values to compare. */
function describeTransitions(
  { kind, localDate, version, previousVersion }: MedicineChange,
  localization: Localization,
): string {
  if (kind === 'stepped') {
    return formatTransition(
      formatDoseOnDate(version, addDays(localDate, -1), localization),
      formatDoseOnDate(version, localDate, localization),
    );
  }
  return kind === 'started' || previousVersion === null
    ? ''
    : describeRegimenChange(previousVersion, version, localization).join(', ');
}

/** "Lisinopril 5 → 10 mg", "Lisinopril started, 5 mg" or "Lisinopril paused". */
export function describeMedicineChange(change: MedicineChange, localization: Localization): string {
  const { medicine, kind, localDate, version, previousVersion } = change;
  const { t } = localization;
  const comparedVersion = kind === 'started' ? null : previousVersion;
  const strength = getVersionStrength(version);
  // `transitions` states a strength that has changed.
  const previousStrength = comparedVersion ? getVersionStrength(comparedVersion) : '';
  const isNewStrength = previousStrength !== '' && previousStrength !== strength;
  const name = formatMedicineName({ name: medicine.name, strength: isNewStrength ? '' : strength });
  const transitions = describeTransitions(change, localization);
  if (kind === 'changed' || kind === 'stepped') {
    // A `name` such as "Metformin 500 mg" would run into the first amount.
    const separator = /\d/.test(name) ? ': ' : ' ';
    // `transitions` is empty if a version without a schedule has the amounts of the other one.
    return transitions === ''
      ? t('insights:change.rescheduled', { name })
      : `${name}${separator}${transitions}`;
  }
  const dose = transitions || preventLineBreaks(formatDoseOnDate(version, localDate, localization));
  return t(`insights:change.${kind}`, { name, dose });
}

export function describeChangeDay({ changes }: ChangeDay, localization: Localization): string {
  return changes.map(change => describeMedicineChange(change, localization)).join('; ');
}
