import type { UseQueryResult } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import type { Medicine } from '../medicine';
import { getMedicine } from '../medicineRepository';
import type { AmountOnlyVersion } from './describeRegimenChange';
import { toRegimenVersions } from './historyEdits';
import { type AnyVersion, listAmountOnlyVersions } from './medicineChanges';
import type { Pause, RegimenVersion, RegimenVersions } from './regimen';
import {
  findActualResumeDate,
  findPauseOnDate,
  getLastDateWithPauses,
  getVersionOnDate,
  isInUseOnDate,
  listPlannedVersions,
} from './regimenHistory';
import { WHOLE_HISTORY } from './regimenRepository';

interface BaseEntry {
  id: string;
  localDate: LocalDate;
  phase: 'planned' | 'current' | 'past';
}

interface VersionEntry extends BaseEntry {
  kind: 'version';
  version: AnyVersion;
  /** Whether the medicine was added with this version, on `localDate`. */
  isCreation: boolean;
  /** Whether it can be edited and cancelled. One that belongs to a pause changes with that pause. */
  isEditable: boolean;
}

interface PauseEntry extends BaseEntry {
  kind: 'pause';
  pause: Pause;
  /** `null` if `pause` has no end, or the medicine ends during it. */
  resumeDate: LocalDate | null;
}

/** The `localDate` of an `end` is the last date of the course. */
export type TimelineEntry = VersionEntry | PauseEntry | (BaseEntry & { kind: 'end' });

interface Timeline {
  /** Latest first. */
  entries: TimelineEntry[];
  hasEarlierEntries: boolean;
}

/** The latest dates up to `today` on which a version or a pause started, latest first. */
function listEntryDates(
  database: Database,
  medicineId: string,
  today: LocalDate,
  maxCount: number,
): LocalDate[] {
  const rows = database.execute<{ startDate: LocalDate }>(
    `SELECT startDate FROM medicine_pauses WHERE medicineId = ? AND startDate <= ?
     UNION SELECT effectiveDate FROM regimen_versions WHERE medicineId = ? AND effectiveDate <= ?
     UNION SELECT effectiveDate FROM amount_only_versions WHERE medicineId = ?
     ORDER BY 1 DESC LIMIT ?`,
    [medicineId, today, medicineId, today, medicineId, maxCount],
  );
  return rows.map(row => row.startDate);
}

/** Schema 1 also logged a moved reminder, which leaves a version that shows nothing new. */
function omitRepeatedAmounts(versions: AmountOnlyVersion[]): AmountOnlyVersion[] {
  const getValues = (version?: AmountOnlyVersion): unknown => omit(version, 'id', 'effectiveDate');
  return versions.filter(
    (version, index) => !isEqual(getValues(version), getValues(versions[index - 1])),
  );
}

/** A counted course continues after a pause in a version that differs only in its `countStart`. */
function omitResumedCounts(versions: RegimenVersions): RegimenVersions {
  const getValues = (version?: RegimenVersion): unknown =>
    version && [version.strength, version.doseUnit, omit(version.schedule, 'countStart')];
  return toRegimenVersions(
    versions.filter(
      (version, index) =>
        version.pauseId === null || !isEqual(getValues(version), getValues(versions[index - 1])),
    ),
  );
}

function getPhase(localDate: LocalDate, isCurrent: boolean, today: LocalDate): BaseEntry['phase'] {
  if (localDate > today) {
    return 'planned';
  }
  return isCurrent ? 'current' : 'past';
}

function listVersionEntries(
  medicine: Medicine,
  amountOnlyVersions: AmountOnlyVersion[],
  { today, timeZone }: CurrentTime,
): VersionEntry[] {
  const versions = omitResumedCounts(medicine.versions);
  const currentVersion = isInUseOnDate(medicine, today)
    ? getVersionOnDate({ ...medicine, versions }, today)
    : null;
  const editableVersions = listPlannedVersions(medicine, today).filter(
    ({ pauseId }) => pauseId === null,
  );
  const creationDate = toLocalDateTime(medicine.createdAt, timeZone).localDate;

  return [...amountOnlyVersions, ...versions].map((version, index) => {
    const { id, effectiveDate, schedule } = version;
    const localDate = getLaterDate(effectiveDate, schedule?.startDate ?? effectiveDate);
    return {
      kind: 'version',
      id,
      localDate,
      phase: getPhase(localDate, version === currentVersion, today),
      version,
      isCreation: index === 0 && localDate === creationDate,
      isEditable: editableVersions.some(editableVersion => editableVersion.id === id),
    };
  });
}

function listPauseEntries(medicine: Medicine, today: LocalDate): PauseEntry[] {
  return medicine.pauses.map(pause => ({
    kind: 'pause',
    id: pause.id,
    localDate: pause.startDate,
    phase: getPhase(pause.startDate, pause === findPauseOnDate(medicine, today), today),
    pause,
    resumeDate: findActualResumeDate(medicine, pause),
  }));
}

/** The end of the last version, and of each earlier one that the next doesn't follow at once. */
function listEndEntries(
  medicine: Medicine,
  versions: AnyVersion[],
  today: LocalDate,
): TimelineEntry[] {
  return versions.flatMap((version, index) => {
    const localDate =
      version.schedule === null
        ? version.endDate
        : getLastDateWithPauses(medicine, version.schedule);
    const nextDate = versions[index + 1]?.effectiveDate;
    if (localDate === null || (nextDate !== undefined && nextDate <= addDays(localDate, 1))) {
      return [];
    }
    return {
      kind: 'end',
      id: `${version.id}:end`,
      localDate,
      phase: getPhase(localDate, false, today),
    };
  });
}

/** Reads everything that is planned, and the entries of the latest `dateCount` dates up to today. */
export function readTimeline(
  database: Database,
  time: CurrentTime,
  medicineId: string,
  dateCount: number,
): Timeline {
  const dates = listEntryDates(database, medicineId, time.today, dateCount + 1);
  const omittedDate = dates[dateCount];
  const fromDate = omittedDate === undefined ? WHOLE_HISTORY : addDays(omittedDate, 1);
  const medicine = getMedicine(database, medicineId, fromDate);
  const amountOnlyVersions = omitRepeatedAmounts(
    listAmountOnlyVersions(database, medicine, fromDate),
  );
  const entries = [
    ...listVersionEntries(medicine, amountOnlyVersions, time),
    ...listPauseEntries(medicine, time.today),
    ...listEndEntries(medicine, [...amountOnlyVersions, ...medicine.versions], time.today),
  ].filter(entry => entry.localDate >= fromDate || entry.phase === 'current');

  return {
    entries: sortBy(entries, 'localDate').reverse(),
    hasEarlierEntries: omittedDate !== undefined,
  };
}

export function useTimeline(medicineId: string, dateCount: number): UseQueryResult<Timeline> {
  return useDatabaseQuery(['doses', 'timeline', medicineId, dateCount], (database, time) =>
    readTimeline(database, time, medicineId, dateCount),
  );
}
