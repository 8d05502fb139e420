import { v4 as createUuid } from 'uuid';

import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import { getMedicine } from '../../medicines/medicineRepository';
import { getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import { type DoseEvent, type DoseResolution, EMPTY_RECORD } from '../doseEvent';
import { deleteDoseEventRows, insertDoseEvents, updateDoseEvent } from '../doseEventRepository';
import { isDoseChangeable } from '../doseStatus';
import { advanceLastWriteAt } from '../scheduling/doseState';
import { createSnapshot } from '../scheduling/planDoseEvents';
import { getUnresolvedSnapshot } from '../scheduling/undoState';
import { adjustSupply } from '../supply/supplyUsage';

export interface ResolutionChange {
  /** `null` makes the dose pending or missed again. */
  resolution: DoseResolution | null;
  /** Defaults to the stored instant if `resolution` is unchanged, and to now otherwise. */
  actedAt?: number | null;
}

/** Applies the changes that passed the event by while it was taken or skipped. */
function restoreUnresolvedEvent(database: Database, event: DoseEvent): void {
  const snapshot = getUnresolvedSnapshot(event);
  if (snapshot === null) {
    deleteDoseEventRows(database, [event]);
  } else {
    updateDoseEvent(database, { id: event.id, ...snapshot, undoState: null });
  }
}

/** The one function through which the status of a dose changes. It is idempotent. */
export function setDoseResolution(
  database: Database,
  event: DoseEvent,
  change: ResolutionChange,
  time: CurrentTime,
): void {
  const { resolution } = change;
  if (resolution === event.resolution && (change.actedAt ?? event.actedAt) === event.actedAt) {
    return;
  }
  if (!isDoseChangeable(event, time.today)) {
    throw new RefusalError('doseNoLongerChangeable');
  }
  const actedAt = change.actedAt ?? time.nowMs;
  if (actedAt > time.nowMs) {
    throw new RefusalError('futureTime');
  }

  advanceLastWriteAt(database, time.nowMs);
  updateDoseEvent(database, {
    id: event.id,
    resolution,
    actedAt: resolution === null ? null : actedAt,
    actedTimeZone: resolution === null ? null : time.timeZone,
    supplyUnitsUsed: adjustSupply(database, event, resolution === 'taken'),
  });
  if (event.kind === 'scheduled') {
    if (resolution === null) {
      restoreUnresolvedEvent(database, event);
    }
    return;
  }
  // A logged dose has no schedule behind it: it exists only as taken, at the time it was taken.
  if (resolution === 'taken') {
    const localDateTime = toLocalDateTime(actedAt, time.timeZone);
    updateDoseEvent(database, { id: event.id, scheduledAt: actedAt, ...localDateTime });
  } else {
    deleteDoseEventRows(database, [event]);
  }
}

export interface LoggedDose {
  medicineId: string;
  doseAmount: number;
  /** Defaults to now. */
  takenAt?: number;
}

/** Records a dose outside the schedule, and returns the id of its event. */
export function insertLoggedDose(
  database: Database,
  { medicineId, doseAmount, takenAt }: LoggedDose,
  time: CurrentTime,
): string {
  const actedAt = takenAt ?? time.nowMs;
  const localDateTime = toLocalDateTime(actedAt, time.timeZone);
  const medicine = getMedicine(database, medicineId, time.today);
  const version = getVersionOnDate(medicine, time.today);
  const event: DoseEvent = {
    ...createSnapshot(medicine, { ...localDateTime, version, doseAmount }, time.timeZone),
    ...EMPTY_RECORD,
    id: createUuid(),
    medicineId,
    kind: version.schedule.days.kind === 'asNeeded' ? 'asNeeded' : 'extra',
    doseTimeId: null,
    undoState: null,
  };
  insertDoseEvents(database, [event]);
  setDoseResolution(database, event, { resolution: 'taken', actedAt }, time);
  return event.id;
}
