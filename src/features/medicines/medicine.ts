import pick from 'lodash/pick';

import {
  type Drawing,
  type DrawingColor,
  FORM_DRAWINGS,
  type PillShape,
} from '../../shared/theme/drawings';
import type { ShapeColor, ShapeName } from '../../shared/theme/shapes';
import type { LocalDate } from '../../shared/time/localDate';
import type { RegimenDraft, RegimenHistory, RegimenVersion } from './regimen/regimen';
import { findPauseOnDate } from './regimen/regimenHistory';
import { SCHEDULE_RULE_FIELDS } from './schedule/schedule';

export const MEDICINE_FORMS = [
  'tablet',
  'capsule',
  'liquid',
  'injection',
  'drops',
  'inhaler',
  'patch',
  'cream',
  'spray',
  'other',
] as const;

export const REMINDER_STYLES = ['standard', 'insistent', 'none'] as const;

export type MedicineForm = (typeof MEDICINE_FORMS)[number];
export type ReminderStyle = (typeof REMINDER_STYLES)[number];

export interface MedicineAppearance {
  form: MedicineForm;
  /** The background of the badge, together with `color`. */
  shape: ShapeName;
  color: ShapeColor;
  /** `null`, here and in the two colors below, follows the drawing of `form`. */
  pillShape: PillShape | null;
  primaryColor: DrawingColor | null;
  secondaryColor: DrawingColor | null;
}

export const APPEARANCE_FIELDS = [
  'form',
  'shape',
  'color',
  'pillShape',
  'primaryColor',
  'secondaryColor',
] as const satisfies (keyof MedicineAppearance)[];

export function isPillForm(form: MedicineForm): form is 'tablet' | 'capsule' {
  return form === 'tablet' || form === 'capsule';
}

export function getDrawing(appearance: MedicineAppearance): Drawing {
  const { form, pillShape, primaryColor, secondaryColor } = appearance;
  const formDrawing = FORM_DRAWINGS[form];
  return {
    name: (isPillForm(form) ? pillShape : null) ?? formDrawing.name,
    primaryColor: primaryColor ?? formDrawing.primaryColor,
    secondaryColor: secondaryColor ?? formDrawing.secondaryColor,
  };
}

/** What a medicine is. An edit of these fields applies at once and has no history. */
interface MedicineDetails extends MedicineAppearance {
  name: string;
  notes: string;
  /** What it is taken for, such as "blood pressure". Empty if not given. */
  purpose: string;
  reminderStyle: ReminderStyle;
}

export const DETAIL_FIELDS = [
  'name',
  ...APPEARANCE_FIELDS,
  'notes',
  'purpose',
  'reminderStyle',
] as const satisfies (keyof MedicineDetails)[];

/** A row of `medicines`. */
export interface MedicineRecord extends MedicineDetails {
  id: string;
  /**
   * A refresh creates events from this date on. The dates before it are as the last save, restore
   * or migration left them, so a dose that has no event there was never asked for.
   */
  fillFromDate: LocalDate;
  createdAt: number;
  /** Set on a medicine that was deleted with its history kept. */
  deletedAt: number | null;
}

export interface Medicine extends MedicineRecord, RegimenHistory {}

export interface SupplyDraft {
  remainingUnits: number;
  refillLeadDays: number;
}

/** The input of `saveMedicine`. */
export interface MedicineDraft extends MedicineDetails, RegimenDraft {
  /** `null` creates a medicine. */
  id: string | null;
  /** The version from which the user started. `null` stands for the one in force. */
  baseVersionId: string | null;
  /** Whether the draft takes the place of that version, which must then be a planned one. */
  replacesBaseVersion: boolean;
  /** A value that differs from the medicine's state today pauses or resumes it. */
  isActive: boolean;
  /** Makes an `isActive` of false add a pause also to a medicine that is paused today. */
  extendsPause?: boolean;
  /** `null` leaves the supply untracked. */
  supply: SupplyDraft | null;
  /** If false, a tracked supply keeps its count: a dose can be taken while the editor is open. */
  replacesSupplyCount: boolean;
}

/** The draft that would save `medicine` unchanged, starting from `version`. */
export function createUnchangedDraft(
  medicine: Medicine,
  version: RegimenVersion,
  supply: SupplyDraft | null,
  today: LocalDate,
): MedicineDraft {
  return {
    ...pick(medicine, ['id', ...DETAIL_FIELDS]),
    ...pick(version, 'strength', 'doseUnit', 'amountPerSupplyUnit'),
    schedule: {
      ...pick(version.schedule, SCHEDULE_RULE_FIELDS),
      startDate: null,
      firstDoseTime: null,
    },
    baseVersionId: version.id,
    replacesBaseVersion: false,
    isActive: findPauseOnDate(medicine, today) === null,
    supply: supply && pick(supply, 'remainingUnits', 'refillLeadDays'),
    replacesSupplyCount: false,
  };
}
