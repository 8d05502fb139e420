import type { ShapeColor } from '../../shared/theme/shapeColors';
import type { ShapeName } from '../../shared/theme/shapeNames';
import type { LocalDate } from '../../shared/time/localDate';
import type { DoseTimeDraft, Regimen, Schedule } from './schedule/schedule';

export const MEDICINE_FORMS = [
  'tablet',
  'capsule',
  'liquid',
  'injection',
  'drops',
  'inhaler',
  'other',
] as const;

export const DOSE_UNITS = ['mg', 'mcg', 'g', 'ml', 'iu', 'pill', 'drop', 'puff', 'unit'] as const;

export type MedicineForm = (typeof MEDICINE_FORMS)[number];
export type DoseUnit = (typeof DOSE_UNITS)[number];

export interface Dose {
  doseAmount: number;
  doseUnit: DoseUnit;
}

export type RegimenWithUnit = Regimen & Dose;

export interface MedicineAppearance {
  form: MedicineForm;
  shape: ShapeName;
  color: ShapeColor;
}

/** `doseAmount` applies wherever the schedule gives no amount of its own. */
interface MedicineDetails extends Dose, MedicineAppearance {
  name: string;
  notes: string;
  isActive: boolean;
}

export interface Medicine extends MedicineDetails {
  id: string;
  schedule: Schedule;
  /** The last date, inclusive, up to which dose events have been generated. Never decreases. */
  generatedThrough: LocalDate;
  createdAt: number;
  /** Set on a medicine that was deleted with its history kept. Such a medicine is inactive. */
  deletedAt: number | null;
}

export interface SupplyDraft {
  /** Ignored if the supply is already tracked, since a dose can be taken while the editor is open. */
  remainingUnits: number;
  /** The units that one dose of the medicine's `doseAmount` uses; other amounts are prorated. */
  unitsPerDose: number;
  refillLeadDays: number;
}

/** The input of `saveMedicine`. */
export interface MedicineDraft extends MedicineDetails {
  /** `null` creates a medicine. */
  id: string | null;
  schedule: Schedule<DoseTimeDraft>;
  /** `null` leaves the supply untracked. */
  supply: SupplyDraft | null;
}
