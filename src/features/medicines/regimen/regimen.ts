import type { LocalDate } from '../../../shared/time/localDate';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import type { DoseUnit } from '../dose';
import type { Schedule, ScheduleDraft, ScheduleRules } from '../schedule/schedule';

/** How a medicine is taken, as far as a draft and a saved regimen agree. */
export interface RegimenRules {
  /** Free text, such as "500 mg" or "250 mg/5 ml". Empty if not given. */
  strength: string;
  doseUnit: DoseUnit;
  /** How much of `doseUnit` one tablet or ml of the supply holds. `null` if not given. */
  amountPerSupplyUnit: number | null;
  schedule: ScheduleRules;
}

export interface RegimenDraft extends RegimenRules {
  schedule: ScheduleDraft;
}

export interface Regimen extends RegimenRules {
  schedule: Schedule;
}

/** A regimen that applies from `effectiveDate` until that of the next version. */
export interface RegimenVersion extends Regimen {
  id: string;
  effectiveDate: LocalDate;
  savedAt: number;
  /** The version has no dose before this. */
  firstDose: LocalDateTime | null;
  /** The pause for whose end the version was planned. Changing that pause removes the version. */
  pauseId: string | null;
}

export interface Pause {
  id: string;
  startDate: LocalDate;
  /** Inclusive. `null` until the user resumes. */
  endDate: LocalDate | null;
  savedAt: number;
}

/** In order of `effectiveDate`. Of several versions of one date, the last applies. */
export type RegimenVersions = [RegimenVersion, ...RegimenVersion[]];

/** Everything from which a medicine's doses, past and future, are derived. */
export interface RegimenHistory {
  versions: RegimenVersions;
  /** In chronological order, without overlaps. */
  pauses: Pause[];
}
