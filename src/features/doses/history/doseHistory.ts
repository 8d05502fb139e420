import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { listMedicinesWithEvents } from '../../medicines/medicineRepository';
import type { CountedStatus, DoseEvent } from '../doseEvent';
import { sortDoseEvents } from '../doseEventRepository';
import { createDoseListItems, type DoseListItem } from '../doseListItems';
import {
  getFirstChangeableDate,
  getMissedCutoffMs,
  IN_HISTORY_SQL,
  STATUS_SQL,
} from '../doseStatus';

const MIN_PAGE_EVENT_COUNT = 50;

/** A `null` field matches everything. */
export interface HistoryFilter {
  medicineId: string | null;
  status: CountedStatus | null;
}

export interface HistoryPage {
  /** Whole days, newest event first. */
  doses: DoseListItem[];
  /** The `beforeDate` of the next page, or `null` on the last page. */
  nextBeforeDate: LocalDate | null;
}

type Condition = [sql: string, ...parameters: SqlValue[]];

function createStatusCondition(status: CountedStatus | null, nowMs: number): Condition {
  const missedCutoffMs = getMissedCutoffMs(nowMs);
  switch (status) {
    case null:
      return [IN_HISTORY_SQL, nowMs];
    case 'missed':
      return [STATUS_SQL.missed, missedCutoffMs];
    case 'pending':
      return [`${STATUS_SQL.pending} AND ${IN_HISTORY_SQL}`, missedCutoffMs, nowMs];
    default:
      return ['resolution = ?', status];
  }
}

function createConditions(
  { medicineId, status }: HistoryFilter,
  beforeDate: LocalDate | null,
  time: CurrentTime,
): Condition[] {
  const conditions = [createStatusCondition(status, time.nowMs)];
  if (status === 'pending') {
    // Keeps the index scan from reading years of missed events.
    conditions.push(['localDate >= ?', getFirstChangeableDate(time.today)]);
  }
  if (medicineId !== null) {
    conditions.push(['medicineId = ?', medicineId]);
  }
  if (beforeDate !== null) {
    conditions.push(['localDate < ?', beforeDate]);
  }
  return conditions;
}

function selectEvents(database: Database, conditions: Condition[], orderSql = ''): DoseEvent[] {
  return database.execute<DoseEvent>(
    `SELECT * FROM dose_events WHERE ${conditions.map(([sql]) => sql).join(' AND ')} ${orderSql}`,
    conditions.flatMap(([, ...parameters]) => parameters),
  );
}

/** Lists the events that are due or resolved. `beforeDate` is exclusive; `null` starts at the newest. */
export function listHistoryPage(
  database: Database,
  filter: HistoryFilter,
  beforeDate: LocalDate | null,
  time: CurrentTime,
): HistoryPage {
  const conditions = createConditions(filter, beforeDate, time);
  const [lastRequiredEvent] = selectEvents(
    database,
    conditions,
    `ORDER BY localDate DESC LIMIT 1 OFFSET ${MIN_PAGE_EVENT_COUNT - 1}`,
  );
  const firstDate = lastRequiredEvent?.localDate ?? null;
  const events = selectEvents(
    database,
    firstDate === null ? conditions : [...conditions, ['localDate >= ?', firstDate]],
  );
  const doses = createDoseListItems(database, sortDoseEvents(events, 'desc'), time);
  return { doses, nextBeforeDate: firstDate };
}

/** The result has every past course, so it is read only while `isEnabled`. */
export function useHistoryMedicines(today: LocalDate, isEnabled: boolean): Medicine[] {
  return useDatabaseValue(['doses', 'historyMedicines', today, isEnabled], database =>
    isEnabled ? listMedicinesWithEvents(database, today) : [],
  );
}
