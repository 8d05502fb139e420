import sortBy from 'lodash/sortBy';

import { findFirst } from '../../../shared/collections/iterables';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import {
  addDays,
  type DateRange,
  getLaterDate,
  isDateInRange,
  type LocalDate,
  MAX_DATE,
} from '../../../shared/time/localDate';
import type { Medicine } from '../medicine';
import { listMedicinesBetween } from '../medicineRepository';
import { getLastDate } from '../schedule/courseEnd';
import { listStepChangeDates } from '../schedule/scheduledDoses';
import { type AmountOnlyVersion, listChangedAspects } from './describeRegimenChange';
import { getResumeDate } from './historyEdits';
import type { Pause, RegimenHistory, RegimenVersion } from './regimen';
import { iterateDoses } from './regimenHistory';

/** `stepped` is a taper's move to its next step. */
type MedicineChangeKind = 'started' | 'changed' | 'stepped' | 'paused' | 'resumed' | 'stopped';

export type AnyVersion = RegimenVersion | AmountOnlyVersion;

export interface MedicineChange {
  medicine: Medicine;
  kind: MedicineChangeKind;
  /** For `stopped`, the last date of the course. */
  localDate: LocalDate;
  /** The version in force after the change; for `paused` and `stopped`, until it. */
  version: AnyVersion;
  /** The version under which the medicine was last in use before, if the range knows of one. */
  previousVersion: AnyVersion | null;
}

/** In the order in which they apply within one date. */
const CHANGE_POINT_KINDS = ['version', 'resume', 'pause', 'step', 'end'] as const;

interface ChangePoint {
  kind: (typeof CHANGE_POINT_KINDS)[number];
  localDate: LocalDate;
  /**
   * For the kind `version`: the version that begins, or `null` if none runs from then on. For the
   * kind `step`: the taper, which may have ended or been replaced by `localDate`.
   */
  version?: AnyVersion | null;
}

function listVersionChangePoints(version: AnyVersion, nextVersion?: AnyVersion): ChangePoint[] {
  const { effectiveDate, schedule } = version;
  const startDate = getLaterDate(effectiveDate, schedule?.startDate ?? effectiveDate);
  const lastDate = schedule === null ? version.endDate : getLastDate(schedule);
  const nextDate = nextVersion?.effectiveDate;
  const changePoints: ChangePoint[] = [];
  if (startDate > effectiveDate) {
    changePoints.push({ kind: 'version', localDate: effectiveDate, version: null });
  }
  if (startDate <= (lastDate ?? startDate) && startDate <= (nextDate ?? startDate)) {
    changePoints.push({ kind: 'version', localDate: startDate, version });
  }
  if (lastDate !== null && nextDate === undefined) {
    changePoints.push({ kind: 'end', localDate: lastDate });
  } else if (lastDate !== null && (schedule === null || addDays(lastDate, 1) < (nextDate ?? ''))) {
    changePoints.push({ kind: 'version', localDate: lastDate, version: null });
  }
  return changePoints;
}

function listStepChangePoints(version: RegimenVersion): ChangePoint[] {
  return listStepChangeDates(version.schedule).map(localDate => ({
    kind: 'step',
    localDate,
    version,
  }));
}

/** A pause between two doses, as of a monthly injection, changes nothing that a doctor would see. */
function coversDose({ versions }: RegimenHistory, { startDate, endDate }: Pause): boolean {
  if (endDate === null || startDate < versions[0].effectiveDate) {
    return true;
  }
  const nextDose = findFirst(iterateDoses({ versions, pauses: [] }, startDate));
  return nextDose === null || nextDose.localDate <= endDate;
}

function listPauseChangePoints(pause: Pause): ChangePoint[] {
  const start: ChangePoint = { kind: 'pause', localDate: pause.startDate };
  const resumeDate = getResumeDate(pause);
  return resumeDate === null ? [start] : [start, { kind: 'resume', localDate: resumeDate }];
}

function isRegimenChange(previous: AnyVersion, next: AnyVersion): boolean {
  // Schema 1 logged a change without saying what it was.
  const isUnknown = previous.schedule === null || next.schedule === null;
  return previous !== next && (isUnknown || listChangedAspects(previous, next).length > 0);
}

/** `before` and `after` are the versions in use around `changePoint`. */
function findChangeKind(
  changePoint: ChangePoint,
  before: AnyVersion | null,
  after: AnyVersion | null,
): MedicineChangeKind | null {
  if (changePoint.kind === 'step') {
    return before === changePoint.version ? 'stepped' : null;
  }
  if (before && after) {
    return isRegimenChange(before, after) ? 'changed' : null;
  }
  if (after) {
    return changePoint.kind === 'resume' ? 'resumed' : 'started';
  }
  return before && (changePoint.kind === 'pause' ? 'paused' : 'stopped');
}

function listChangesOfMedicine(
  medicine: Medicine,
  amountOnlyVersions: AmountOnlyVersion[],
): MedicineChange[] {
  const versions = [...amountOnlyVersions, ...medicine.versions];
  const changePoints = [
    ...versions.flatMap((version, index) => listVersionChangePoints(version, versions[index + 1])),
    ...medicine.versions.flatMap(listStepChangePoints),
    ...medicine.pauses.filter(pause => coversDose(medicine, pause)).flatMap(listPauseChangePoints),
  ];
  const getRank = (changePoint: ChangePoint): number =>
    CHANGE_POINT_KINDS.indexOf(changePoint.kind);

  const changes: MedicineChange[] = [];
  let runningVersion: AnyVersion | null = null;
  let previousVersion: AnyVersion | null = null;
  let isPaused = false;
  for (const changePoint of sortBy(changePoints, ['localDate', getRank])) {
    const before = isPaused ? null : runningVersion;
    if (changePoint.kind === 'pause' || changePoint.kind === 'resume') {
      isPaused = changePoint.kind === 'pause';
    } else if (changePoint.kind !== 'step') {
      runningVersion = changePoint.version ?? null;
    }
    const after = isPaused ? null : runningVersion;
    const kind = findChangeKind(changePoint, before, after);
    const version = after ?? before;
    if (kind !== null && version !== null) {
      changes.push({ medicine, kind, localDate: changePoint.localDate, version, previousVersion });
    }
    previousVersion = version ?? previousVersion;
  }
  return changes;
}

/** The amount-only versions that concern the day before `fromDate` and later dates. */
export function listAmountOnlyVersions(
  database: Database,
  medicine: Medicine,
  fromDate: LocalDate,
): AmountOnlyVersion[] {
  if (medicine.versions[0].effectiveDate < fromDate) {
    return [];
  }
  return database.execute<AmountOnlyVersion>(
    `SELECT id, effectiveDate, endDate, minDoseAmount, maxDoseAmount, doseUnit, NULL AS schedule
     FROM amount_only_versions WHERE medicineId = ? AND effectiveDate >= coalesce(
       (SELECT max(effectiveDate) FROM amount_only_versions
        WHERE medicineId = ? AND effectiveDate < ?), '')
     ORDER BY position`,
    [medicine.id, medicine.id, fromDate],
  );
}

/** The changes of all medicines, deleted ones too, in chronological order. */
export function listMedicineChanges(database: Database, range: DateRange): MedicineChange[] {
  // A version that starts the day after `range` continues a course whose last date is in it.
  const toDate = range.endDate === MAX_DATE ? MAX_DATE : addDays(range.endDate, 1);
  const medicines = listMedicinesBetween(database, range.startDate, toDate);
  const changes = medicines.flatMap(medicine =>
    listChangesOfMedicine(medicine, listAmountOnlyVersions(database, medicine, range.startDate)),
  );
  return sortBy(changes, 'localDate').filter(change => isDateInRange(change.localDate, range));
}
