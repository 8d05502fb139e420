import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import { toInstant } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import { getMedicine } from '../../medicines/medicineRepository';
import type { DoseTime } from '../../medicines/schedule/schedule';
import { listDosesOnDate, type ScheduledDose } from '../../medicines/schedule/scheduledDoses';
import type { DoseEvent } from '../doseEvent';
import { deleteDoseEventRow, insertDoseEvents, updateDoseEvent } from '../doseEventRepository';
import { getFirstChangeableDate } from '../doseStatus';
import { createMissingEvents, createScheduledEvent } from './doseGeneration';
import { findDoseTimeIdAt } from './doseKeys';

/** After a change of zone or clock, an event of yesterday can have a future instant. */
function listUpcomingEvents(
  database: Database,
  medicineId: string,
  time: CurrentTime,
): DoseEvent[] {
  return database.execute<DoseEvent>(
    `SELECT * FROM dose_events
     WHERE medicineId = ? AND resolution IS NULL AND localDate >= ? AND scheduledAt > ?`,
    [medicineId, getFirstChangeableDate(time.today), time.nowMs],
  );
}

function listActiveDoses(medicine: Medicine, date: LocalDate): ScheduledDose<DoseTime>[] {
  return medicine.isActive ? listDosesOnDate(medicine, date) : [];
}

function updateSnapshot(
  database: Database,
  medicine: Medicine,
  event: DoseEvent,
  dose: ScheduledDose<DoseTime>,
): void {
  updateDoseEvent(database, {
    id: event.id,
    doseTimeId: dose.doseTime.id,
    medicineName: medicine.name,
    doseAmount: dose.doseAmount,
    doseUnit: medicine.doseUnit,
  });
}

/** A dose that was still to come survives a change of its time, even into the past. */
function moveOrDeleteEvent(
  database: Database,
  medicine: Medicine,
  event: DoseEvent,
  timeZone: string,
): void {
  const dose = listActiveDoses(medicine, event.localDate).find(
    ({ doseTime }) => doseTime.id === event.doseTimeId,
  );
  if (dose === undefined) {
    deleteDoseEventRow(database, event.id);
    return;
  }
  const doseTimeIdAtNewTime = findDoseTimeIdAt(database, medicine.id, dose);
  if (doseTimeIdAtNewTime === null) {
    deleteDoseEventRow(database, event.id);
    insertDoseEvents(database, [createScheduledEvent(medicine, dose, timeZone)]);
  } else if (doseTimeIdAtNewTime === event.doseTimeId) {
    deleteDoseEventRow(database, event.id);
  } else {
    // Another dose of that date has the new time, so this one keeps its old time.
    updateSnapshot(database, medicine, event, dose);
  }
}

function reconcileUpcomingEvents(
  database: Database,
  medicine: Medicine,
  events: DoseEvent[],
  timeZone: string,
): void {
  const unmatchedEvents: DoseEvent[] = [];
  for (const event of events) {
    const dose = listActiveDoses(medicine, event.localDate).find(
      ({ localTime }) => localTime === event.localTime,
    );
    if (dose === undefined) {
      unmatchedEvents.push(event);
    } else {
      updateSnapshot(database, medicine, event, dose);
    }
  }
  unmatchedEvents.forEach(event => moveOrDeleteEvent(database, medicine, event, timeZone));
}

/**
 * Makes the future events match a medicine that was edited, paused, resumed or deleted. Events
 * that are resolved or already due stay as they are.
 */
export function reconcileDoseEvents(
  database: Database,
  medicine: Medicine,
  time: CurrentTime,
): void {
  const upcomingEvents = listUpcomingEvents(database, medicine.id, time);
  reconcileUpcomingEvents(database, medicine, upcomingEvents, time.timeZone);
  if (!medicine.isActive) {
    return;
  }
  const range = { startDate: time.today, endDate: medicine.generatedThrough };
  const newEvents = createMissingEvents(database, medicine, range, time.timeZone).filter(
    event => event.scheduledAt > time.nowMs,
  );
  insertDoseEvents(database, newEvents);
}

/** Applies the zone changes and edits that ignored `event` while it was taken or skipped. */
export function reconcileUndoneEvent(
  database: Database,
  event: DoseEvent,
  time: CurrentTime,
): void {
  if (event.localDate < time.today && event.scheduledAt <= time.nowMs) {
    return;
  }
  const scheduledAt = toInstant(event, time.timeZone);
  updateDoseEvent(database, { id: event.id, scheduledAt });
  if (scheduledAt > time.nowMs) {
    const medicine = getMedicine(database, event.medicineId);
    reconcileUpcomingEvents(database, medicine, [event], time.timeZone);
  }
}
