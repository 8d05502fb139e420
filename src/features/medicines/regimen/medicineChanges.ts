import sortBy from 'lodash/sortBy';

import { findFirst } from '../../../shared/collections/iterables';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import {
  addDays,
  type DateRange,
  getLaterDate,
  isDateInRange,
  type LocalDate,
} from '../../../shared/time/localDate';
import type { Medicine } from '../medicine';
import { listAllMedicines } from '../medicineRepository';
import { getLastDate } from '../schedule/courseEnd';
import { listStepChangeDates } from '../schedule/scheduledDoses';
import { type AmountOnlyVersion, listChangedAspects } from './describeRegimenChange';
import { getResumeDate } from './historyEdits';
import type { Pause, RegimenHistory, RegimenVersion } from './regimen';
import { iterateDoses } from './regimenHistory';

/** `stepped` is a taper's move to its next step. */
export type MedicineChangeKind =
  'started' | 'changed' | 'stepped' | 'paused' | 'resumed' | 'stopped';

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
const MILESTONE_KINDS = ['version', 'resume', 'pause', 'step', 'end'] as const;

interface Milestone {
  kind: (typeof MILESTONE_KINDS)[number];
  localDate: LocalDate;
  /**
   * For the kind `version`: the version that begins, or `null` if none runs from then on. For the
   * kind `step`: the taper, which may have ended or been replaced by `localDate`.
   */
  version?: AnyVersion | null;
}

function listVersionMilestones(version: AnyVersion, nextVersion?: AnyVersion): Milestone[] {
  const { effectiveDate, schedule } = version;
  const startDate = getLaterDate(effectiveDate, schedule?.startDate ?? effectiveDate);
  const lastDate = schedule === null ? version.endDate : getLastDate(schedule);
  const nextDate = nextVersion?.effectiveDate;
  const milestones: Milestone[] = [];
  if (startDate > effectiveDate) {
    milestones.push({ kind: 'version', localDate: effectiveDate, version: null });
  }
  if (startDate <= (lastDate ?? startDate) && startDate <= (nextDate ?? startDate)) {
    milestones.push({ kind: 'version', localDate: startDate, version });
  }
  if (lastDate !== null && nextDate === undefined) {
    milestones.push({ kind: 'end', localDate: lastDate });
  } else if (lastDate !== null && (schedule === null || addDays(lastDate, 1) < (nextDate ?? ''))) {
    milestones.push({ kind: 'version', localDate: lastDate, version: null });
  }
  return milestones;
}

function listStepMilestones(version: RegimenVersion): Milestone[] {
  return listStepChangeDates(version.schedule).map(localDate => ({
    kind: 'step',
    localDate,
    version,
  }));
}

/** A pause between two doses, as of a monthly injection, changes nothing that a doctor would see. */
function leavesOutDose({ versions }: RegimenHistory, { startDate, endDate }: Pause): boolean {
  if (endDate === null || startDate < versions[0].effectiveDate) {
    return true;
  }
  const nextDose = findFirst(iterateDoses({ versions, pauses: [] }, startDate));
  return nextDose === null || nextDose.localDate <= endDate;
}

function listPauseMilestones(pause: Pause): Milestone[] {
  const start: Milestone = { kind: 'pause', localDate: pause.startDate };
  const resumeDate = getResumeDate(pause);
  return resumeDate === null ? [start] : [start, { kind: 'resume', localDate: resumeDate }];
}

function isRegimenChange(previous: AnyVersion, next: AnyVersion): boolean {
  // Schema 1 logged a change without saying what it was.
  const isUnknown = previous.schedule === null || next.schedule === null;
  return previous !== next && (isUnknown || listChangedAspects(previous, next).length > 0);
}

/** `before` and `after` are the versions in use around `milestone`. */
function findChangeKind(
  milestone: Milestone,
  before: AnyVersion | null,
  after: AnyVersion | null,
): MedicineChangeKind | null {
  if (milestone.kind === 'step') {
    return before === milestone.version ? 'stepped' : null;
  }
  if (before && after) {
    return isRegimenChange(before, after) ? 'changed' : null;
  }
  if (after) {
    return milestone.kind === 'resume' ? 'resumed' : 'started';
  }
  return before && (milestone.kind === 'pause' ? 'paused' : 'stopped');
}

function listChangesOfMedicine(
  medicine: Medicine,
  amountOnlyVersions: AmountOnlyVersion[],
): MedicineChange[] {
  const versions = [...amountOnlyVersions, ...medicine.versions];
  const milestones = [
    ...versions.flatMap((version, index) => listVersionMilestones(version, versions[index + 1])),
    ...medicine.versions.flatMap(listStepMilestones),
    ...medicine.pauses.filter(pause => leavesOutDose(medicine, pause)).flatMap(listPauseMilestones),
  ];
  const getRank = (milestone: Milestone): number => MILESTONE_KINDS.indexOf(milestone.kind);

  const changes: MedicineChange[] = [];
  let runningVersion: AnyVersion | null = null;
  let previousVersion: AnyVersion | null = null;
  let isPaused = false;
  for (const milestone of sortBy(milestones, ['localDate', getRank])) {
    const before = isPaused ? null : runningVersion;
    if (milestone.kind === 'pause' || milestone.kind === 'resume') {
      isPaused = milestone.kind === 'pause';
    } else if (milestone.kind !== 'step') {
      runningVersion = milestone.version ?? null;
    }
    const after = isPaused ? null : runningVersion;
    const kind = findChangeKind(milestone, before, after);
    const version = after ?? before;
    if (kind !== null && version !== null) {
      changes.push({ medicine, kind, localDate: milestone.localDate, version, previousVersion });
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
  const changes = listAllMedicines(database, range.startDate).flatMap(medicine =>
    listChangesOfMedicine(medicine, listAmountOnlyVersions(database, medicine, range.startDate)),
  );
  return sortBy(changes, 'localDate').filter(change => isDateInRange(change.localDate, range));
}
