import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { Medicine } from '../medicines/medicine';
import { listDosesOnDate } from '../medicines/scheduledDoses';
import type { DoseEvent } from './doseEvent';
import { deleteDoseEventRow, insertDoseEvent, updateDoseEvent } from './doseEventRepository';
import { createMissingEvents } from './doseGeneration';

function listUpcomingEvents(
  database: Database,
  medicineId: string,
  time: CurrentTime,
): DoseEvent[] {
  return database.execute<DoseEvent>(
    `SELECT * FROM dose_events
     WHERE medicineId = ? AND resolution IS NULL AND localDate >= ? AND scheduledAt > ?`,
    [medicineId, time.today, time.nowMs],
  );
}

function updateOrDeleteEvent(database: Database, medicine: Medicine, event: DoseEvent): void {
  const doses = medicine.isActive ? listDosesOnDate(medicine, event.localDate) : [];
  const dose = doses.find(({ localTime }) => localTime === event.localTime);
  if (dose === undefined) {
    deleteDoseEventRow(database, event.id);
    return;
  }
  updateDoseEvent(database, {
    id: event.id,
    doseTimeId: dose.doseTime.id,
    medicineName: medicine.name,
    doseAmount: dose.doseAmount,
    doseUnit: medicine.doseUnit,
  });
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
  upcomingEvents.forEach(event => updateOrDeleteEvent(database, medicine, event));
  if (!medicine.isActive) {
    return;
  }

  // A dose that was still to come must survive an edit that moves it into the past.
  const wasUpcoming = ({ doseTimeId, localDate }: DoseEvent): boolean =>
    upcomingEvents.some(event => event.doseTimeId === doseTimeId && event.localDate === localDate);
  const range = { startDate: time.today, endDate: medicine.generatedThrough };
  createMissingEvents(database, medicine, range, time.timeZone)
    .filter(event => event.scheduledAt > time.nowMs || wasUpcoming(event))
    .forEach(event => insertDoseEvent(database, event));
}
