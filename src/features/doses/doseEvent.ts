import type { LocalDateTime } from '../../shared/time/timeZone';
import type { Dose } from '../medicines/dose';

export const DOSE_EVENT_KINDS = ['scheduled', 'asNeeded', 'extra'] as const;
export const DOSE_RESOLUTIONS = ['taken', 'skipped'] as const;
/** The statuses that History and adherence count. */
export const DOSE_STATUSES = [...DOSE_RESOLUTIONS, 'missed', 'pending'] as const;
export const SKIP_REASONS = ['sideEffects', 'notNeeded', 'ranOut', 'doctorAdvice'] as const;

/** The user logs `asNeeded` and `extra` events. Those are always taken, and outside adherence. */
export type DoseEventKind = (typeof DOSE_EVENT_KINDS)[number];

/** The only statuses that are stored. Pending and missed are derived from the clock. */
export type DoseResolution = (typeof DOSE_RESOLUTIONS)[number];

export type CountedStatus = (typeof DOSE_STATUSES)[number];

/** `earlier` is an unresolved dose that the app never asked for. */
export type DoseStatus = CountedStatus | 'earlier';

export type SkipReason = (typeof SKIP_REASONS)[number];

/** What an event asks for. Later edits leave it alone once the dose is resolved or missed. */
export interface DoseSnapshot extends LocalDateTime, Dose {
  /** `null` on an event from before the medicine's first version with a schedule. */
  versionId: string | null;
  /** Equals `actedAt` unless `kind` is `scheduled`. */
  scheduledAt: number;
  medicineName: string;
  strength: string;
  /** 1 if the app never asked for the dose, because its time was already past. */
  isEarlier: 0 | 1;
  snoozedUntil: number | null;
}

export const SNAPSHOT_FIELDS = [
  'versionId',
  'localDate',
  'localTime',
  'scheduledAt',
  'medicineName',
  'strength',
  'doseAmount',
  'doseUnit',
  'isEarlier',
  'snoozedUntil',
] as const satisfies (keyof DoseSnapshot)[];

/** What the user has recorded. */
export interface DoseRecord {
  resolution: DoseResolution | null;
  actedAt: number | null;
  /** The zone in which `actedAt` is displayed. */
  actedTimeZone: string | null;
  /** `null` unless the user took another amount than `doseAmount`. */
  takenAmount: number | null;
  skipReason: SkipReason | null;
  note: string;
  /** What taking this dose removed from the supply, and what undoing it returns. */
  supplyUnitsUsed: number;
}

export const EMPTY_RECORD: DoseRecord = {
  resolution: null,
  actedAt: null,
  actedTimeZone: null,
  takenAmount: null,
  skipReason: null,
  note: '',
  supplyUnitsUsed: 0,
};

/** A scheduled event is identified by (`medicineId`, `localDate`, `doseTimeId`). */
export interface DoseEvent extends DoseSnapshot, DoseRecord {
  id: string;
  medicineId: string;
  kind: DoseEventKind;
  /** `null` unless `kind` is `scheduled`. */
  doseTimeId: string | null;
  /** See `getUnresolvedSnapshot`. */
  undoState: string | null;
}

export type ScheduledEvent = DoseEvent & { doseTimeId: string };

/** The dose that was taken, or else the one that is asked for. */
export function getTakenDose({ takenAmount, doseAmount, doseUnit }: DoseEvent): Dose {
  return { doseAmount: takenAmount ?? doseAmount, doseUnit };
}
