import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import { listMedicineRecords } from '../../medicines/medicineRepository';
import type { DoseListItem } from '../doseListItems';
import { type DoseProgress, getDoseProgress } from '../doseProgress';
import { isCounted } from '../doseStatus';
import { type AsNeededUsage, listAsNeededUsage } from '../recording/asNeededUsage';
import { findNextDose, type NextDose } from './nextDose';
import { listTodayDoses } from './todayDoses';
import { listTravelNotices, type TravelNotice } from './travelNotices';

/** The scheduled doses of one date and time. */
export interface DoseGroup extends LocalDateTime {
  key: string;
  doses: DoseListItem[];
}

export type DayOutcome =
  { kind: 'allTaken' | 'someSkipped' } | { kind: 'missed'; missedCount: number };

export interface TodayOverview {
  /** In chronological order, so yesterday's come first. */
  groups: DoseGroup[];
  loggedDoses: DoseListItem[];
  /** Leaves out yesterday's doses, which count for yesterday. */
  progress: DoseProgress;
  /** `null` while a listed dose is pending, and on a day without doses. */
  outcome: DayOutcome | null;
  nextDose: NextDose | null;
  asNeededUsage: AsNeededUsage[];
  travelNotices: TravelNotice[];
  hasMedicines: boolean;
}

function groupByDueTime(doses: DoseListItem[]): DoseGroup[] {
  const dosesByKey = groupBy(doses, dose => `${dose.localDate} ${dose.localTime}`);
  return Object.entries(dosesByKey).map(([key, groupDoses]) => {
    const [{ localDate, localTime }] = groupDoses as [DoseListItem];
    return { key, localDate, localTime, doses: groupDoses };
  });
}

function findDayOutcome(doses: DoseListItem[], today: LocalDate): DayOutcome | null {
  if (doses.some(dose => dose.status === 'pending')) {
    return null;
  }
  const missedCount = doses.filter(dose => dose.status === 'missed').length;
  if (missedCount > 0) {
    return { kind: 'missed', missedCount };
  }
  const todayDoses = doses.filter(dose => dose.localDate === today && isCounted(dose));
  if (todayDoses.length === 0) {
    return null;
  }
  return { kind: todayDoses.every(dose => dose.status === 'taken') ? 'allTaken' : 'someSkipped' };
}

/** Everything that Today shows, from one reading of the clock. */
export function readTodayOverview(
  database: Database,
  time: CurrentTime,
  highlightedIds: string[] = [],
): TodayOverview {
  const doses = listTodayDoses(database, time, highlightedIds);
  const [scheduledDoses, loggedDoses] = partition(doses, dose => dose.kind === 'scheduled');
  return {
    groups: groupByDueTime(scheduledDoses),
    loggedDoses,
    progress: getDoseProgress(doses.filter(dose => dose.localDate === time.today)),
    outcome: findDayOutcome(scheduledDoses, time.today),
    nextDose: findNextDose(database, time),
    asNeededUsage: listAsNeededUsage(database, time),
    travelNotices: listTravelNotices(database, time),
    hasMedicines: listMedicineRecords(database).length > 0,
  };
}
