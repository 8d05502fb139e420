import isMatch from 'lodash/isMatch';
import { v4 as createUuid } from 'uuid';

import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import { getMedicine } from '../../medicines/medicineRepository';
import { getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import { type DoseEvent, type DoseRecord, type DoseResolution, EMPTY_RECORD } from '../doseEvent';
import { deleteDoseEventRows, insertDoseEvents, updateDoseEvent } from '../doseEventRepository';
import { isDoseChangeable } from '../doseStatus';
import { advanceLastWriteAt } from '../scheduling/doseState';
import { createSnapshot } from '../scheduling/planDoseEvents';
import { getUnresolvedSnapshot } from '../scheduling/undoState';
import { adjustSupply } from '../supply/supplyUsage';

export const RECORD_FIELDS = [
  'resolution',
  'actedAt',
  'actedTimeZone',
  'takenAmount',
  'skipReason',
  'note',
] as const satisfies (keyof DoseRecord)[];

type UserRecord = Pick<DoseRecord, (typeof RECORD_FIELDS)[number]>;

/**
 * An omitted field keeps its value while `resolution` is unchanged. Otherwise the record starts
 * anew, now and in the current zone, and keeps only its `note`.
 */
export interface ResolutionChange extends Partial<UserRecord> {
  /** `null` makes the dose pending or missed again. */
  resolution: DoseResolution | null;
}

function createRecord(event: DoseEvent, change: ResolutionChange, time: CurrentTime): UserRecord {
  const { resolution, note = event.note } = change;
  const previous = resolution === event.resolution ? event : EMPTY_RECORD;
  const { takenAmount = previous.takenAmount, skipReason = previous.skipReason } = change;
  return {
    resolution,
    actedAt: resolution && (change.actedAt ?? previous.actedAt ?? time.nowMs),
    actedTimeZone: resolution && (change.actedTimeZone ?? previous.actedTimeZone ?? time.timeZone),
    takenAmount: resolution === 'taken' && takenAmount !== event.doseAmount ? takenAmount : null,
    skipReason: resolution === 'skipped' ? skipReason : null,
    note,
  };
}

/** Applies `event.undoState`, which holds the changes made while it was taken or skipped. */
function restoreUnresolvedEvent(database: Database, event: DoseEvent): void {
  const snapshot = getUnresolvedSnapshot(event);
  if (snapshot === null) {
    deleteDoseEventRows(database, [event]);
  } else {
    updateDoseEvent(database, { id: event.id, ...snapshot, undoState: null });
  }
}

/** The one function through which the record of a dose changes. It is idempotent. */
export function setDoseResolution(
  database: Database,
  event: DoseEvent,
  change: ResolutionChange,
  time: CurrentTime,
): void {
  const record = createRecord(event, change, time);
  const { resolution, actedAt, actedTimeZone, takenAmount } = record;
  if (isMatch(event, record)) {
    return;
  }
  if (!isDoseChangeable(event, time.today)) {
    throw new RefusalError('doseNoLongerChangeable');
  }
  if (actedAt !== null && actedAt !== event.actedAt && actedAt > time.nowMs) {
    throw new RefusalError('futureTime');
  }

  advanceLastWriteAt(database, time.nowMs);
  updateDoseEvent(database, {
    id: event.id,
    ...record,
    supplyUnitsUsed: adjustSupply(database, event, record),
  });
  if (event.kind === 'scheduled') {
    if (resolution === null) {
      restoreUnresolvedEvent(database, event);
    }
    return;
  }
  // An event whose `kind` is not `scheduled` exists only as taken, with its time and amount.
  if (resolution === 'taken' && actedAt !== null) {
    updateDoseEvent(database, {
      id: event.id,
      ...toLocalDateTime(actedAt, actedTimeZone ?? time.timeZone),
      scheduledAt: actedAt,
      doseAmount: takenAmount ?? event.doseAmount,
      takenAmount: null,
    });
  } else {
    deleteDoseEventRows(database, [event]);
  }
}

/** Advances `lastWriteAt`, or a clock that is set back would delete the event as beyond the horizon. */
export function setDoseSnooze(
  database: Database,
  doseEventId: string,
  snoozedUntil: number,
  nowMs: number,
): void {
  advanceLastWriteAt(database, nowMs);
  updateDoseEvent(database, { id: doseEventId, snoozedUntil });
}

export interface LoggedDose {
  medicineId: string;
  doseAmount: number;
  /** Defaults to now. */
  takenAt?: number;
}

/** Records a dose outside the schedule, under the version of its date. Returns its event's id. */
export function insertLoggedDose(
  database: Database,
  { medicineId, doseAmount, takenAt }: LoggedDose,
  time: CurrentTime,
): string {
  const actedAt = takenAt ?? time.nowMs;
  const localDateTime = toLocalDateTime(actedAt, time.timeZone);
  const medicine = getMedicine(database, medicineId, localDateTime.localDate);
  const version = getVersionOnDate(medicine, localDateTime.localDate);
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
