import isEqual from 'lodash/isEqual';

import { findFirst } from '../../../shared/collections/iterables';
import type { CurrentTime } from '../../../shared/time/currentTime';
import {
  addDays,
  type DateRange,
  getLaterDate,
  isDateInRange,
  listDates,
  type LocalDate,
} from '../../../shared/time/localDate';
import { type LocalDateTime, toInstant } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import {
  iterateDoses,
  listDosesOnDate,
  type RegimenDose,
} from '../../medicines/regimen/regimenHistory';
import type { DoseKey } from '../../medicines/schedule/doseDays';
import { type DoseSnapshot, EMPTY_RECORD, type ScheduledEvent } from '../doseEvent';
import type { TakenDoseEvent } from '../doseEventRepository';
import { getMissedCutoffMs } from '../doseStatus';
import { getUnresolvedSnapshot, serializeUndoState } from './undoState';
import { moveToCurrentZone } from './zoneChange';

const HORIZON_DAY_COUNT = 14;

/** A refresh adds no event more than this many days before today. */
export const MAX_FILLED_DAY_COUNT = 366;

/** What the database holds about one medicine's doses, from some date on. */
export interface StoredDoses {
  events: ScheduledEvent[];
  deletedKeys: DoseKey[];
  deletedBeforeDate: LocalDate | null;
  /** Of any date and kind. */
  lastTakenEvent: TakenDoseEvent | null;
}

export interface PlanScope {
  /** The events before this date only follow the zone. */
  startDate: LocalDate;
  /** The dates of an end or a pause that lies in the past. Even their missed doses are removed. */
  clearedRanges?: DateRange[];
  /** A new medicine also gets the doses whose time is past, since the user may have taken them. */
  isNewMedicine?: boolean;
  /** Leaves the events that have the instants of another zone as they are. */
  keepsInstants?: boolean;
}

export interface DosePlan {
  inserts: ScheduledEvent[];
  updates: ScheduledEvent[];
  deletions: ScheduledEvent[];
}

/** The inclusive last date up to which every dose has its event. */
export function getHorizonDate(today: LocalDate): LocalDate {
  return addDays(today, HORIZON_DAY_COUNT);
}

/** The horizon or, if it is later, the date of the medicine's next dose. */
export function getLastPlannedDate(medicine: Medicine, today: LocalDate): LocalDate {
  // `nextDose` skips tomorrow, whose dose can be taken before midnight.
  const nextDose = findFirst(iterateDoses(medicine, addDays(today, 2)));
  return getLaterDate(getHorizonDate(today), nextDose?.localDate ?? today);
}

/** Also the id of a new event, so that a notification outlives its event being planned again. */
export function getDoseIdentity({ localDate, doseTimeId }: Omit<DoseKey, 'localTime'>): string {
  return `${localDate}:${doseTimeId}`;
}

/** `getDoseIdentity` as an SQL expression. */
export const DOSE_IDENTITY_SQL = "localDate || ':' || doseTimeId";

function getTimeIdentity({ localDate, localTime }: LocalDateTime): string {
  return `${localDate} ${localTime}`;
}

/** Tests whether a dose, or another one at its date and time, was taken, skipped or deleted. */
function createRecordedDoseTest(stored: StoredDoses): (dose: DoseKey) => boolean {
  const doses = [...stored.events.filter(event => event.resolution), ...stored.deletedKeys];
  const identities = new Set([...doses.map(getDoseIdentity), ...doses.map(getTimeIdentity)]);
  return dose => identities.has(getDoseIdentity(dose)) || identities.has(getTimeIdentity(dose));
}

/** A snoozed dose follows like a pending one, since a notification is about to ask for it again. */
function isMissed({ scheduledAt, isEarlier, snoozedUntil }: DoseSnapshot, nowMs: number): boolean {
  return scheduledAt <= getMissedCutoffMs(nowMs) && !isEarlier && (snoozedUntil ?? nowMs) <= nowMs;
}

/** Tests whether a dose would be neither resolved, deleted nor missed after a change. */
export function createAvailableDoseTest(
  stored: StoredDoses,
  { nowMs, timeZone }: CurrentTime,
): (dose: DoseKey) => boolean {
  const isRecorded = createRecordedDoseTest(stored);
  const missedEvents = stored.events.filter(event => isMissed(event, nowMs));
  const missedIdentities = new Set(missedEvents.map(getDoseIdentity));
  return dose => {
    const cutoffMs = missedIdentities.has(getDoseIdentity(dose)) ? nowMs : getMissedCutoffMs(nowMs);
    return toInstant(dose, timeZone) > cutoffMs && !isRecorded(dose);
  };
}

export function createSnapshot(
  medicine: Medicine,
  { version, localDate, localTime, doseAmount }: Omit<RegimenDose, 'doseTimeId'>,
  timeZone: string,
): DoseSnapshot {
  return {
    versionId: version.id,
    localDate,
    localTime,
    scheduledAt: toInstant({ localDate, localTime }, timeZone),
    medicineName: medicine.name,
    strength: version.strength,
    doseAmount,
    doseUnit: version.doseUnit,
    isEarlier: 0,
    snoozedUntil: null,
  };
}

function listExpectedDoses(
  medicine: Medicine,
  startDate: LocalDate,
  today: LocalDate,
): RegimenDose[] {
  if (medicine.deletedAt !== null) {
    return [];
  }
  const dates = listDates({ startDate, endDate: getHorizonDate(today) });
  const lastDate = getLastPlannedDate(medicine, today);
  if (lastDate >= startDate && lastDate !== dates.at(-1)) {
    dates.push(lastDate);
  }
  return dates.flatMap(date => listDosesOnDate(medicine, date));
}

/** The new state of the unresolved `dose`, given what the regimen history now expects. */
function followRegimen(
  dose: DoseSnapshot | null,
  expected: DoseSnapshot | null,
  nowMs: number,
): DoseSnapshot | null {
  const isPast = ({ scheduledAt }: DoseSnapshot): boolean =>
    scheduledAt <= getMissedCutoffMs(nowMs);
  if (dose === null) {
    return expected && !isPast(expected) ? expected : null;
  }
  if (isMissed(dose, nowMs)) {
    return expected && expected.scheduledAt > nowMs ? expected : dose;
  }
  if (expected === null) {
    // History lists a snoozed `dose` as missed once it `isPast`, so only its snooze is removed.
    return isPast(dose) && !dose.isEarlier ? { ...dose, snoozedUntil: null } : null;
  }
  const { localTime, scheduledAt, isEarlier, snoozedUntil } = dose;
  return expected.localTime === localTime
    ? { ...expected, scheduledAt, isEarlier, snoozedUntil }
    : { ...expected, isEarlier: isPast(expected) ? 1 : 0 };
}

function planInsert(
  medicine: Medicine,
  dose: RegimenDose,
  scope: PlanScope,
  time: CurrentTime,
): ScheduledEvent[] {
  const snapshot = createSnapshot(medicine, dose, time.timeZone);
  const isAskedFor =
    dose.localDate >= medicine.fillFromDate || snapshot.scheduledAt > getMissedCutoffMs(time.nowMs);
  if (!isAskedFor && !scope.isNewMedicine) {
    return [];
  }
  return [
    {
      id: getDoseIdentity(dose),
      medicineId: medicine.id,
      kind: 'scheduled',
      doseTimeId: dose.doseTimeId,
      ...snapshot,
      isEarlier: isAskedFor ? 0 : 1,
      ...EMPTY_RECORD,
      undoState: null,
    },
  ];
}

/**
 * Lists the writes that reconcile a medicine's events with its regimen history and with the
 * current zone. Pure. `stored` must start no later than the dates of `scope`.
 */
export function planDoseEvents(
  medicine: Medicine,
  stored: StoredDoses,
  scope: PlanScope,
  time: CurrentTime,
): DosePlan {
  const startDate = getLaterDate(scope.startDate, stored.deletedBeforeDate ?? scope.startDate);
  const expectedDoses = listExpectedDoses(medicine, startDate, time.today);
  const expectedByIdentity = new Map(expectedDoses.map(dose => [getDoseIdentity(dose), dose]));

  function planSnapshot(event: ScheduledEvent, current: DoseSnapshot | null): DoseSnapshot | null {
    if (scope.clearedRanges?.some(range => isDateInRange(event.localDate, range))) {
      return null;
    }
    const lastTakenAt = stored.lastTakenEvent?.actedAt ?? null;
    const dose =
      current && !scope.keepsInstants
        ? moveToCurrentZone(current, medicine, lastTakenAt, time)
        : current;
    if (event.localDate < startDate) {
      return dose;
    }
    const expectedDose = expectedByIdentity.get(getDoseIdentity(event));
    const expected = expectedDose ? createSnapshot(medicine, expectedDose, time.timeZone) : null;
    return followRegimen(dose, expected, time.nowMs);
  }

  const plan: DosePlan = { inserts: [], updates: [], deletions: [] };
  for (const event of stored.events) {
    const current = getUnresolvedSnapshot(event);
    const snapshot = planSnapshot(event, current);
    if (isEqual(snapshot, current)) {
      continue;
    }
    if (event.resolution !== null) {
      plan.updates.push({ ...event, undoState: serializeUndoState(event, snapshot) });
    } else if (snapshot === null) {
      plan.deletions.push(event);
    } else {
      plan.updates.push({ ...event, ...snapshot });
    }
  }

  const eventIdentities = new Set(stored.events.map(getDoseIdentity));
  const isRecorded = createRecordedDoseTest(stored);
  plan.inserts = expectedDoses
    .filter(dose => !eventIdentities.has(getDoseIdentity(dose)) && !isRecorded(dose))
    .flatMap(dose => planInsert(medicine, dose, scope, time));
  return plan;
}
