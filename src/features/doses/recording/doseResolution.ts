import { RefusalError } from '../../../shared/errors/RefusalError';
import { roundAmount } from '../../../shared/numbers/roundAmount';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import { getMedicine } from '../../medicines/medicineRepository';
import { findSupply, getUnitsForDose, updateSupply } from '../../medicines/supply/supplyRepository';
import type { DoseEvent, DoseResolution } from '../doseEvent';
import { deleteDoseEventRow, updateDoseEvent } from '../doseEventRepository';
import { isDoseChangeable } from '../doseStatus';
import { reconcileUndoneEvent } from '../scheduling/doseReconciliation';

export interface ResolutionChange {
  /** `null` makes the dose pending or missed again. */
  resolution: DoseResolution | null;
  /** Defaults to the stored instant if `resolution` is unchanged, and to now otherwise. */
  actedAt?: number | null;
}

/** Removes a taken dose from the supply, or returns it. Returns the new `supplyUnitsUsed`. */
function adjustSupply(database: Database, event: DoseEvent, isTaken: boolean): number {
  if (isTaken === (event.resolution === 'taken')) {
    return event.supplyUnitsUsed;
  }
  const supply = findSupply(database, event.medicineId);
  if (supply === null) {
    return 0;
  }
  const availableUnits = supply.remainingUnits + event.supplyUnitsUsed;
  const requiredUnits = isTaken
    ? getUnitsForDose(getMedicine(database, event.medicineId), supply, event)
    : 0;
  const usedUnits = Math.min(requiredUnits, availableUnits);
  updateSupply(database, {
    id: supply.id,
    remainingUnits: roundAmount(availableUnits - usedUnits),
  });
  return usedUnits;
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

  updateDoseEvent(database, {
    id: event.id,
    resolution,
    actedAt: resolution === null ? null : actedAt,
    actedTimeZone: resolution === null ? null : time.timeZone,
    supplyUnitsUsed: adjustSupply(database, event, resolution === 'taken'),
  });
  if (event.kind === 'scheduled') {
    if (resolution === null) {
      reconcileUndoneEvent(database, event, time);
    }
    return;
  }
  // A logged dose has no schedule behind it: it exists only as taken, at the time it was taken.
  if (resolution === 'taken') {
    const localDateTime = toLocalDateTime(actedAt, time.timeZone);
    updateDoseEvent(database, { id: event.id, scheduledAt: actedAt, ...localDateTime });
  } else {
    deleteDoseEventRow(database, event.id);
  }
}
