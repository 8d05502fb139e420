import chunk from 'lodash/chunk';

import { createPlaceholders } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type LocalDate, MAX_DATE } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { storeMedicine } from '../../medicines/medicineRepository';
import type { DoseKey } from '../../medicines/schedule/doseDays';
import type { ScheduledEvent } from '../doseEvent';
import { deleteDoseEventRows, findLastTakenEvent, updateDoseEvent } from '../doseEventRepository';
import { getFirstChangeableDate } from '../doseStatus';
import { getDoseState } from './doseState';
import {
  DOSE_IDENTITY_SQL,
  type DosePlan,
  planDoseEvents,
  type StoredDoses,
} from './planDoseEvents';

/** Keeps a statement within SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SERIES_COUNT = 1000;

/** A new event takes its name, strength and unit from its stored medicine and version. */
const SERIES_COLUMNS = ['versionId', 'doseTimeId', 'localTime', 'doseAmount', 'isEarlier'] as const;

/** New events with the same `SERIES_COLUMNS`. */
interface EventSeries {
  firstEvent: ScheduledEvent;
  instantsByDate: Record<LocalDate, number>;
}

/** Both dates are inclusive. */
export function readStoredDoses(
  database: Database,
  medicineId: string,
  startDate: LocalDate,
  endDate = MAX_DATE,
): StoredDoses {
  const condition = 'medicineId = ? AND localDate BETWEEN ? AND ?';
  const parameters = [medicineId, startDate, endDate];
  return {
    events: database.execute<ScheduledEvent>(
      `SELECT * FROM dose_events WHERE ${condition} AND doseTimeId IS NOT NULL`,
      parameters,
    ),
    deletedKeys: database.execute<DoseKey>(
      `SELECT localDate, localTime, doseTimeId FROM deleted_dose_keys WHERE ${condition}`,
      parameters,
    ),
    deletedBeforeDate: getDoseState(database).deletedBeforeDate,
    lastTakenEvent: findLastTakenEvent(database, medicineId),
  };
}

/** The medicines that have an event or a deleted key on or after `startDate`. */
export function listMedicineIdsWithStoredDoses(database: Database, startDate: LocalDate): string[] {
  const condition = 'medicineId = medicines.id AND localDate >= ?';
  const rows = database.execute<{ id: string }>(
    `SELECT id FROM medicines
     WHERE EXISTS (SELECT 1 FROM dose_events WHERE ${condition})
       OR EXISTS (SELECT 1 FROM deleted_dose_keys WHERE ${condition})`,
    [startDate, startDate],
  );
  return rows.map(row => row.id);
}

export function mergeDosePlans(plans: DosePlan[]): DosePlan {
  return {
    inserts: plans.flatMap(plan => plan.inserts),
    updates: plans.flatMap(plan => plan.updates),
    deletions: plans.flatMap(plan => plan.deletions),
  };
}

function groupIntoSeries(events: ScheduledEvent[]): EventSeries[] {
  const seriesByKey = new Map<string, EventSeries>();
  for (const event of events) {
    // `versionId` and `doseTimeId` determine `localTime`.
    const key = `${event.versionId} ${event.doseTimeId} ${event.doseAmount} ${event.isEarlier}`;
    const series = seriesByKey.get(key) ?? { firstEvent: event, instantsByDate: {} };
    series.instantsByDate[event.localDate] = event.scheduledAt;
    seriesByKey.set(key, series);
  }
  return [...seriesByKey.values()];
}

/**
 * Binds each series once, since binding every column of a year's events takes several times as
 * long as inserting them. With LEFT JOIN, an unknown `versionId` fails instead of losing events.
 */
function insertPlannedEvents(database: Database, events: ScheduledEvent[]): void {
  const columnsSql = SERIES_COLUMNS.join();
  const rowSql = `(${createPlaceholders(SERIES_COLUMNS.length + 1)})`;
  for (const batch of chunk(groupIntoSeries(events), INSERT_BATCH_SERIES_COUNT)) {
    database.execute(
      `WITH series (${columnsSql}, instantsByDate) AS (VALUES ${batch.map(() => rowSql).join()}),
         planned AS (
           SELECT ${columnsSql}, key AS localDate, value AS scheduledAt
           FROM series, json_each(instantsByDate))
       INSERT INTO dose_events (${columnsSql}, localDate, scheduledAt,
         id, kind, supplyUnitsUsed, medicineId, medicineName, strength, doseUnit)
       SELECT planned.*, ${DOSE_IDENTITY_SQL}, 'scheduled', 0, medicineId, name, strength, doseUnit
       FROM planned LEFT JOIN regimen_versions ON regimen_versions.id = versionId
         LEFT JOIN medicines ON medicines.id = medicineId`,
      batch.flatMap(({ firstEvent, instantsByDate }) => [
        ...SERIES_COLUMNS.map(column => firstEvent[column]),
        JSON.stringify(instantsByDate),
      ]),
    );
  }
}

export function applyDosePlan(database: Database, plan: DosePlan): void {
  deleteDoseEventRows(database, plan.deletions);
  plan.updates.forEach(event => updateDoseEvent(database, event));
  insertPlannedEvents(database, plan.inserts);
}

/** A change determines which doses of `today` exist, so later refreshes start on the next date. */
export function getFillFromDateAfterChange(today: LocalDate): LocalDate {
  return addDays(today, 1);
}

/** Stores a change that starts now and needs no question, and updates the medicine's events. */
export function applyMedicineChange(
  database: Database,
  previous: Medicine,
  changes: Partial<Medicine>,
  time: CurrentTime,
  { isNewMedicine = false } = {},
): void {
  const medicine = {
    ...previous,
    ...changes,
    fillFromDate: getFillFromDateAfterChange(time.today),
  };
  const startDate = isNewMedicine ? time.today : getFirstChangeableDate(time.today);
  const stored = readStoredDoses(database, medicine.id, startDate);
  storeMedicine(database, previous, medicine);
  applyDosePlan(database, planDoseEvents(medicine, stored, { startDate, isNewMedicine }, time));
}
