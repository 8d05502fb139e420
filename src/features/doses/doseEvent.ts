import type { LocalDateTime } from '../../shared/time/timeZone';
import type { Dose } from '../medicines/medicine';

export const DOSE_EVENT_KINDS = ['scheduled', 'asNeeded', 'extra'] as const;
export const DOSE_RESOLUTIONS = ['taken', 'skipped'] as const;
export const DOSE_STATUSES = [...DOSE_RESOLUTIONS, 'missed', 'pending'] as const;

/** The user logs `asNeeded` and `extra` events. Those are always taken, and outside adherence. */
export type DoseEventKind = (typeof DOSE_EVENT_KINDS)[number];

/** The only statuses that are stored. Pending and missed are derived from the clock. */
export type DoseResolution = (typeof DOSE_RESOLUTIONS)[number];

export type DoseStatus = (typeof DOSE_STATUSES)[number];

/**
 * A scheduled event is identified by (`medicineId`, `localDate`, `localTime`), never by its
 * instant. `medicineName` and the dose are snapshots, which later edits leave alone once it is due.
 */
export interface DoseEvent extends LocalDateTime, Dose {
  id: string;
  medicineId: string;
  kind: DoseEventKind;
  /** `null` unless `kind` is `scheduled`. */
  doseTimeId: string | null;
  /** Equals `actedAt` unless `kind` is `scheduled`. */
  scheduledAt: number;
  medicineName: string;
  resolution: DoseResolution | null;
  actedAt: number | null;
  /** The zone in which `actedAt` is displayed. */
  actedTimeZone: string | null;
  snoozedUntil: number | null;
  /** What taking this dose removed from the supply, and what undoing it returns. */
  supplyUnitsUsed: number;
}
