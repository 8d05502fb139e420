import pick from 'lodash/pick';
import { v4 as createUuid } from 'uuid';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { getEarlierDate, type LocalDate } from '../../../shared/time/localDate';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import {
  getMedicineForEdit,
  listMedicinesIncludingDeleted,
} from '../../medicines/medicineRepository';
import { stopRegimen } from '../../medicines/regimen/historyEdits';
import type { DoseEvent, DoseRecord } from '../doseEvent';
import { deleteDoseEventRows, insertDoseEvents, updateDoseEvent } from '../doseEventRepository';
import { getFirstChangeableDate, getMissedCutoffMs } from '../doseStatus';
import { applyMedicineChange, readStoredDoses } from '../scheduling/dosePlanRepository';
import { getDoseState, isClockBehind, updateDoseState } from '../scheduling/doseState';
import { createAvailableDoseTest } from '../scheduling/planDoseEvents';
import { acceptProvisionalEvents } from '../scheduling/provisionalEvents';
import { POSTDATED_RECORD_SQL } from './clockQuestion';
import { redateHistory } from './redateHistory';

/** Clamps to `nowMs`, or clears, each stored value that only the wrong clock can have produced. */
function clampStoredInstants(database: Database, { nowMs, timeZone, today }: CurrentTime): void {
  const { localTime } = toLocalDateTime(nowMs, timeZone);
  const firstDate = getFirstChangeableDate(today);
  const updateEvents = (sql: string, ...parameters: (string | number)[]): unknown =>
    database.execute(`UPDATE dose_events SET ${sql} AND localDate >= ?`, [
      ...parameters,
      firstDate,
    ]);

  updateEvents('actedAt = ? WHERE actedAt > ?', nowMs, nowMs);
  updateEvents(
    "scheduledAt = actedAt, localTime = ? WHERE kind <> 'scheduled' AND scheduledAt > ?",
    localTime,
    nowMs,
  );
  updateEvents('snoozedUntil = NULL WHERE scheduledAt > ?', nowMs);
  updateEvents('isEarlier = 0 WHERE scheduledAt > ?', getMissedCutoffMs(nowMs));
  database.execute('UPDATE supplies SET countedAt = min(countedAt, ?)', [nowMs]);
  database.execute('DELETE FROM deleted_dose_keys WHERE (localDate, localTime) > (?, ?)', [
    today,
    localTime,
  ]);
}

function redateMedicine(
  database: Database,
  medicine: Medicine,
  wrongDate: LocalDate,
  time: CurrentTime,
): void {
  const { nowMs, today } = time;
  const stored = readStoredDoses(database, medicine.id, today, today);
  const history = redateHistory(medicine, {
    wrongDate,
    time,
    lastDoseDate: stored.lastTakenEvent?.localDate ?? null,
    canBeTaken: createAvailableDoseTest(stored, time),
  });
  const { createdAt, deletedAt } = medicine;
  const changes = {
    ...(deletedAt === null ? history : stopRegimen(history, today)),
    createdAt: Math.min(createdAt, nowMs),
    deletedAt: deletedAt === null ? null : Math.min(deletedAt, nowMs),
  };
  applyMedicineChange(database, medicine, changes, time, { isNewMedicine: createdAt > nowMs });
}

/** The real `actedAt` of `event` is unknown, so its record moves to the dose that is due today. */
function moveRecordToToday(database: Database, event: DoseEvent, time: CurrentTime): void {
  const { nowMs, timeZone, today } = time;
  const record: DoseRecord = {
    ...pick(event, 'resolution', 'takenAmount', 'skipReason', 'note', 'supplyUnitsUsed'),
    actedAt: nowMs,
    actedTimeZone: timeZone,
  };
  const [dueEvent] = database.execute<DoseEvent>(
    `SELECT * FROM dose_events WHERE medicineId = ? AND localDate = ? AND doseTimeId = ?
       AND resolution IS NULL AND scheduledAt <= ?`,
    [event.medicineId, today, event.doseTimeId, nowMs],
  );
  if (dueEvent) {
    const takenAmount = event.takenAmount ?? event.doseAmount;
    const hasOwnAmount = event.resolution === 'taken' && takenAmount !== dueEvent.doseAmount;
    updateDoseEvent(database, {
      id: dueEvent.id,
      ...record,
      takenAmount: hasOwnAmount && event.doseUnit === dueEvent.doseUnit ? takenAmount : null,
    });
  } else if (event.resolution === 'taken') {
    insertDoseEvents(database, [
      {
        ...event,
        ...record,
        ...toLocalDateTime(nowMs, timeZone),
        id: createUuid(),
        kind: event.kind === 'scheduled' ? 'extra' : event.kind,
        doseTimeId: null,
        scheduledAt: nowMs,
        isEarlier: 0,
        snoozedUntil: null,
        undoState: null,
      },
    ]);
  }
}

/**
 * Applies the user's answer that the clock is right now, and so was ahead before. Everything that
 * was saved under that clock is treated as saved now. Does nothing unless the clock is behind.
 */
export function acceptCurrentTime(database: Database, time: CurrentTime): void {
  const { nowMs, timeZone, today } = time;
  const state = getDoseState(database);
  if (state.lastWriteAt === null || !isClockBehind(state, nowMs)) {
    return;
  }
  const postdatedEvents = database.execute<DoseEvent>(
    `SELECT * FROM dose_events WHERE ${POSTDATED_RECORD_SQL} ORDER BY actedAt DESC`,
    [today, nowMs],
  );
  deleteDoseEventRows(database, postdatedEvents);
  clampStoredInstants(database, time);
  updateDoseState(database, {
    lastWriteAt: nowMs,
    deletedBeforeDate: state.deletedBeforeDate && getEarlierDate(state.deletedBeforeDate, today),
  });
  acceptProvisionalEvents(database);

  const wrongDate = toLocalDateTime(state.lastWriteAt, timeZone).localDate;
  for (const { id } of listMedicinesIncludingDeleted(database, today)) {
    redateMedicine(database, getMedicineForEdit(database, id, today), wrongDate, time);
  }
  postdatedEvents.forEach(event => moveRecordToToday(database, event, time));
}
