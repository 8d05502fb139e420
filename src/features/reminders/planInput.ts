import type { Database } from '../../shared/platform/DatabaseDriver';
import type { ReminderPermissionStatus } from '../../shared/platform/permissions';
import type { CurrentTime } from '../../shared/time/currentTime';
import { getLastTakenInstants } from '../doses/doseEventRepository';
import { findTooCloseGap, findUsualGapMs } from '../doses/doseGap';
import { findChangedDose } from '../doses/doseListItems';
import { getMissedCutoffMs } from '../doses/doseStatus';
import type { Medicine } from '../medicines/medicine';
import { findPauseOnDate } from '../medicines/regimen/regimenHistory';
import { listSuppliesWithNotification, type Supply } from '../medicines/supply/supplyRepository';
import type { ScheduleSnapshot } from './scheduleSnapshot';
import { type DoseGroup, groupByInstant, type UnresolvedDose } from './unresolvedDoses';

interface ShortGap {
  dose: UnresolvedDose;
  lastTakenAt: number;
  usualGapMs: number | null;
}

/** Everything that notifications depend on. */
export interface PlanInput extends ScheduleSnapshot {
  /** The doses that a notification may name, in chronological order. */
  doseGroups: DoseGroup[];
  /** The doses of `doseGroups` whose `scheduledAt` has passed. */
  dueDoses: UnresolvedDose[];
  /** One for each dose that is too close to the last one taken. */
  shortGaps: Map<UnresolvedDose, ShortGap>;
  supplies: Supply[];
  permissions: ReminderPermissionStatus;
  time: CurrentTime;
}

/** A missed dose keeps its event through a pause or a change of amount, but not its notification. */
function isSuperseded(
  dose: UnresolvedDose,
  medicine: Medicine | undefined,
  nowMs: number,
): boolean {
  const isMissed = (dose.snoozedUntil ?? dose.scheduledAt) <= getMissedCutoffMs(nowMs);
  return (
    medicine === undefined ||
    findPauseOnDate(medicine, dose.localDate) !== null ||
    (isMissed && findChangedDose(dose, medicine) !== null)
  );
}

function listShortGaps(
  medicine: Medicine,
  lastTakenAt: number,
  doseGroups: DoseGroup[],
  { nowMs, timeZone }: CurrentTime,
): ShortGap[] {
  const shortGaps: ShortGap[] = [];
  for (const group of doseGroups) {
    const dose = group.find(({ medicineId }) => medicineId === medicine.id);
    if (dose === undefined) {
      continue;
    }
    const usualGapMs = findUsualGapMs(medicine, dose, timeZone);
    if (findTooCloseGap(lastTakenAt, Math.max(nowMs, dose.scheduledAt), usualGapMs)) {
      shortGaps.push({ dose, lastTakenAt, usualGapMs });
    } else if (dose.scheduledAt > nowMs) {
      break;
    }
  }
  return shortGaps;
}

export function readPlanInput(
  database: Database,
  snapshot: ScheduleSnapshot,
  permissions: ReminderPermissionStatus,
  time: CurrentTime,
): PlanInput {
  const { laterDoseGroups, medicinesById, recentDoses } = snapshot;
  const recentDoseGroups = groupByInstant(
    recentDoses.filter(dose => !isSuperseded(dose, medicinesById[dose.medicineId], time.nowMs)),
  );
  const doseGroups = [...recentDoseGroups, ...laterDoseGroups];
  const lastTakenInstants = getLastTakenInstants(database, Object.keys(medicinesById));
  const shortGaps = Object.values(medicinesById).flatMap(medicine => {
    const lastTakenAt = lastTakenInstants.get(medicine.id) ?? null;
    return lastTakenAt === null ? [] : listShortGaps(medicine, lastTakenAt, doseGroups, time);
  });
  return {
    ...snapshot,
    doseGroups,
    dueDoses: recentDoseGroups.flat().filter(dose => dose.scheduledAt <= time.nowMs),
    shortGaps: new Map(shortGaps.map(gap => [gap.dose, gap])),
    permissions,
    supplies: listSuppliesWithNotification(database),
    time,
  };
}
