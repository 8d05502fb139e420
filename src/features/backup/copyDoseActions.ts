import { v4 as createUuid } from 'uuid';

import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { type DoseEvent, EMPTY_RECORD, getTakenDose } from '../doses/doseEvent';
import { insertDoseEvents, updateDoseEvent } from '../doses/doseEventRepository';
import { type ResolutionChange, setDoseResolution } from '../doses/recording/doseResolution';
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

function copyTakenRecord(
  database: Database,
  event: DoseEvent,
  restoredEvent: DoseEvent,
  time: CurrentTime,
): void {
  const { doseAmount, doseUnit } = getTakenDose(event);
  const change: ResolutionChange = {
    resolution: 'taken',
    // `actedAt` is after `nowMs` if it was recorded under a clock that was ahead.
    actedAt: Math.min(event.actedAt ?? time.nowMs, time.nowMs),
    takenAmount: doseUnit === restoredEvent.doseUnit ? doseAmount : null,
    note: event.note,
  };
  setDoseResolution(database, restoredEvent, change, time);
}

/**
 * Marks in the restored `database` each changeable dose that the old file has as taken, so that it
 * is not asked for again, and repeats each Snooze that arrived during the restore. The two lists
 * hold the old file's events at the restore's start and at its end.
 */
export function copyDoseActions(
  database: Database,
  initialEvents: DoseEvent[],
  finalEvents: DoseEvent[],
  time: CurrentTime,
): void {
  for (const event of finalEvents) {
    const initialEvent = initialEvents.find(({ id }) => id === event.id);
    const wasUnresolved = initialEvent?.resolution === null;

    if (event.resolution === 'taken') {
      const restoredEvent =
        findSameDose(database, event) ?? (wasUnresolved ? insertExtraDose(database, event) : null);
      if (restoredEvent && restoredEvent.resolution !== 'taken') {
        copyTakenRecord(database, event, restoredEvent, time);
      }
    } else if (wasUnresolved && event.snoozedUntil !== initialEvent.snoozedUntil) {
      const restoredEvent = findSameDose(database, event);
      if (restoredEvent) {
        updateDoseEvent(database, { id: restoredEvent.id, snoozedUntil: event.snoozedUntil });
      }
    }
  }
}
