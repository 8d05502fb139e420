import { addDays, getInstant, MINUTE_MS, type ModelClock } from './calendar';
import type { PrescribedDose } from './prescription';

export interface ModelDose extends PrescribedDose {
  /** The id that the app gave the event; `null` until the invariants first see it. */
  eventId: string | null;
  timeId: string;
  /** Whether the user logged it outside the schedule. */
  isLogged: boolean;
  scheduledAt: number;
  resolution: 'taken' | 'skipped' | null;
  actedAt: number | null;
  snoozedUntil: number;
  usedUnits: number;
}

export function createDose(dose: PrescribedDose, timeId: string, clock: ModelClock): ModelDose {
  return {
    eventId: null,
    timeId,
    isLogged: false,
    scheduledAt: getInstant(dose.localDate, dose.localTime, clock.timeZone),
    resolution: null,
    actedAt: null,
    snoozedUntil: 0,
    usedUnits: 0,
    ...dose,
  };
}

export function isSameTime(first: ModelDose, second: ModelDose): boolean {
  return (
    first.localDate === second.localDate &&
    first.localTime === second.localTime &&
    first.isLogged === second.isLogged
  );
}

/** Whether both stand for the same dose of one day, at whichever time. */
export function isSameDose(first: ModelDose, second: ModelDose): boolean {
  return first.localDate === second.localDate && first.timeId === second.timeId;
}

export function isComing(dose: ModelDose, { nowMs }: ModelClock): boolean {
  return !dose.resolution && dose.scheduledAt > nowMs;
}

export function isChangeable(dose: ModelDose, { today }: ModelClock): boolean {
  return dose.isLogged || dose.localDate >= addDays(today, -1);
}

/**
 * A deleted event's key is retained for two dates, the most that a zone change can go back. Beyond
 * that boundary, a save under a clock that is wrongly set back generates the event again.
 */
export function isKeyRetained(dose: ModelDose, { today }: ModelClock): boolean {
  return dose.localDate >= addDays(today, -2);
}

export function getStatus(dose: ModelDose, { nowMs }: ModelClock): string {
  return dose.resolution ?? (nowMs - dose.scheduledAt >= 120 * MINUTE_MS ? 'missed' : 'pending');
}
