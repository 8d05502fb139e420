import { v4 as createUuid } from 'uuid';

import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { type DoseEvent, EMPTY_RECORD } from '../doses/doseEvent';
import { insertDoseEvents, updateDoseEvent } from '../doses/doseEventRepository';
import { setDoseResolution } from '../doses/recording/doseResolution';
import { listMedicineRecords } from '../medicines/medicineRepository';

/** The same dose can have another `id` in a backup. */
function findSameDose(database: Database, event: DoseEvent): DoseEvent | null {
  const [sameEvent] = database.execute<DoseEvent>(
    'SELECT * FROM dose_events WHERE medicineId = ? AND localDate = ? AND doseTimeId = ?',
    [event.medicineId, event.localDate, event.doseTimeId],
  );
  return sameEvent ?? null;
}

/** Returns `null` if `database` lacks the medicine. */
function insertExtraDose(database: Database, event: DoseEvent): DoseEvent | null {
  if (!listMedicineRecords(database).some(({ id }) => id === event.medicineId)) {
    return null;
  }
  const extraEvent: DoseEvent = {
    ...event,
    ...EMPTY_RECORD,
    id: createUuid(),
    kind: 'extra',
    doseTimeId: null,
    versionId: null,
    undoState: null,
  };
  insertDoseEvents(database, [extraEvent]);
  return extraEvent;
}

/**
 * Repeats in the restored `database` each Taken and Snooze that a notification applied to the old
 * file during the restore. The two lists hold the old file's events at its start and at its end.
 */
export function copyDoseActions(
  database: Database,
  initialEvents: DoseEvent[],
  finalEvents: DoseEvent[],
  time: CurrentTime,
): void {
  for (const event of finalEvents) {
    const initialEvent = initialEvents.find(({ id }) => id === event.id);
    if (initialEvent?.resolution !== null) {
      continue;
    }
    if (event.resolution === 'taken') {
      const restoredEvent = findSameDose(database, event) ?? insertExtraDose(database, event);
      if (restoredEvent) {
        const change = { resolution: event.resolution, actedAt: event.actedAt };
        setDoseResolution(database, restoredEvent, change, time);
      }
    } else if (event.snoozedUntil !== initialEvent.snoozedUntil) {
      const restoredEvent = findSameDose(database, event);
      if (restoredEvent) {
        updateDoseEvent(database, { id: restoredEvent.id, snoozedUntil: event.snoozedUntil });
      }
    }
  }
}
