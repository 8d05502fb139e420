import type { UseQueryResult } from '@tanstack/react-query';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import partition from 'lodash/partition';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import {
  hasAnyMedicine,
  listMedicines,
  listMedicinesByIds,
} from '../../medicines/medicineRepository';
import type { DoseEvent } from '../doseEvent';
import type { DoseListItem } from '../doseListItems';
import { type DoseProgress, getDoseProgress } from '../doseProgress';
import { getFirstChangeableDate, isCounted } from '../doseStatus';
import { type AsNeededUsage, findAsNeededUsage } from '../recording/asNeededUsage';
import { type DoseGroup, groupDoses } from './doseGroups';
import { findNextDose, type NextDose } from './nextDose';
import { listNotDueMedicines, type NotDueMedicine } from './notDueMedicines';
import { createTodayDoses, listTodayEvents, type TodayDose } from './todayDoses';
import { listTravelNotices, type TravelNotice } from './travelNotices';

export type DayOutcome =
  { kind: 'allTaken' | 'someSkipped' } | { kind: 'missed'; missedCount: number };

export interface TodayOverview {
  /** In chronological order, so yesterday's comes first. */
  groups: DoseGroup[];
  loggedDoses: TodayDose[];
  /** Counts only the doses dated today. */
  progress: DoseProgress;
  /** `null` while a listed dose is pending, and on a day without doses. */
  outcome: DayOutcome | null;
  nextDose: NextDose | null;
  asNeededUsage: AsNeededUsage[];
  notDueMedicines: NotDueMedicine[];
  travelNotices: TravelNotice[];
  hasMedicines: boolean;
}

function findDayOutcome(doses: DoseListItem[], today: LocalDate): DayOutcome | null {
  const todayDoses = doses.filter(dose => dose.localDate === today);
  if (doses.some(dose => dose.status === 'pending') || !todayDoses.some(isCounted)) {
    return null;
  }

  const missedCount = todayDoses.filter(dose => dose.status === 'missed').length;
  if (missedCount > 0) {
    return { kind: 'missed', missedCount };
  }
  return { kind: todayDoses.some(dose => dose.status === 'skipped') ? 'someSkipped' : 'allTaken' };
}

/** Keeps the order of `events`. Those of a deleted medicine are not among `medicines`. */
function listTodayDoses(
  database: Database,
  medicines: Medicine[],
  events: DoseEvent[],
  time: CurrentTime,
): TodayDose[] {
  const eventsByMedicineId = groupBy(events, 'medicineId');
  const deletedIds = difference(Object.keys(eventsByMedicineId), map(medicines, 'id'));
  const deletedMedicines =
    deletedIds.length === 0
      ? []
      : listMedicinesByIds(database, deletedIds, getFirstChangeableDate(time.today));

  const doses = [...medicines, ...deletedMedicines].flatMap(medicine =>
    createTodayDoses(database, medicine, eventsByMedicineId[medicine.id] ?? [], time),
  );
  const dosesById = keyBy(doses, 'id');
  return events.flatMap(event => dosesById[event.id] ?? []);
}

/** Everything that Today shows of medicines. `includedIds` can name resolved doses of yesterday. */
export function readTodayOverview(
  database: Database,
  time: CurrentTime,
  includedIds: string[] = [],
): TodayOverview {
  const { today } = time;
  const medicines = listMedicines(database, getFirstChangeableDate(today));
  const events = listTodayEvents(database, time, includedIds);
  const doses = listTodayDoses(database, medicines, events, time);
  const [scheduledDoses, loggedDoses] = partition(doses, dose => dose.kind === 'scheduled');

  return {
    groups: groupDoses(scheduledDoses, today),
    loggedDoses,
    progress: getDoseProgress(doses.filter(dose => dose.localDate === today)),
    outcome: findDayOutcome(scheduledDoses, today),
    nextDose: findNextDose(database, scheduledDoses, time),
    asNeededUsage: medicines.flatMap(medicine => findAsNeededUsage(database, medicine, time) ?? []),
    notDueMedicines: listNotDueMedicines(medicines, events, today),
    travelNotices: listTravelNotices(database, medicines, time),
    hasMedicines: medicines.length > 0 || hasAnyMedicine(database),
  };
}

export function useTodayOverview(includedIds: string[]): UseQueryResult<TodayOverview> {
  return useDatabaseQuery(['doses', 'today', includedIds], (database, time) =>
    readTodayOverview(database, time, includedIds),
  );
}

export function isOverviewEmpty(overview: TodayOverview): boolean {
  const { groups, loggedDoses, asNeededUsage, notDueMedicines } = overview;
  return [groups, loggedDoses, asNeededUsage, notDueMedicines].every(list => list.length === 0);
}
