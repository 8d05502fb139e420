import { MINUTES_PER_HOUR } from '../../shared/time/durations';
import type { DisplayUnitName, UnitSettings } from './displayUnits';
import type { ReadingCategory, ReadingField, SugarContext } from './reading';

interface FieldDefinition {
  /** Inclusive, in the stored unit. */
  min: number;
  /** Inclusive, in the stored unit. */
  max: number;
  isInteger: boolean;
  getUnit: (units: UnitSettings) => DisplayUnitName;
}

/** In whole stored units. `highFrom` is inclusive; the other two bounds are exclusive. */
export interface Thresholds {
  field: ReadingField;
  /** Restricts the thresholds to readings with this context. */
  sugarContext?: SugarContext;
  lowBelow: number;
  highAbove?: number;
  highFrom?: number;
}

interface CategoryDefinition {
  /** The required fields, which share one unit. Each is a line in the chart. */
  fields: [ReadingField, ...ReadingField[]];
  optionalFields: ReadingField[];
  thresholds: Thresholds[];
}

export const FIELD_DEFINITIONS: Record<ReadingField, FieldDefinition> = {
  systolic: { min: 60, max: 260, isInteger: true, getUnit: () => 'mmHg' },
  diastolic: { min: 30, max: 160, isInteger: true, getUnit: () => 'mmHg' },
  pulse: { min: 30, max: 220, isInteger: true, getUnit: () => 'bpm' },
  sugarMgDl: { min: 20, max: 600, isInteger: false, getUnit: units => units.glucoseUnit },
  spo2: { min: 70, max: 100, isInteger: true, getUnit: () => 'percent' },
  weightKg: { min: 20, max: 300, isInteger: false, getUnit: units => units.weightUnit },
  sleepMinutes: { min: 1, max: 24 * MINUTES_PER_HOUR, isInteger: true, getUnit: () => 'hours' },
};

export const CATEGORY_DEFINITIONS: Record<ReadingCategory, CategoryDefinition> = {
  bp: {
    fields: ['systolic', 'diastolic'],
    optionalFields: ['pulse'],
    thresholds: [
      { field: 'systolic', lowBelow: 90, highFrom: 140 },
      { field: 'diastolic', lowBelow: 60, highFrom: 90 },
    ],
  },
  sugar: {
    fields: ['sugarMgDl'],
    optionalFields: [],
    // The American Diabetes Association's figures.
    thresholds: [
      { field: 'sugarMgDl', sugarContext: 'fasting', lowBelow: 70, highAbove: 125 },
      { field: 'sugarMgDl', sugarContext: 'before_meal', lowBelow: 70, highAbove: 130 },
      { field: 'sugarMgDl', sugarContext: 'after_meal', lowBelow: 70, highFrom: 180 },
      { field: 'sugarMgDl', sugarContext: 'random', lowBelow: 70, highFrom: 200 },
    ],
  },
  oxygen: { fields: ['spo2'], optionalFields: [], thresholds: [{ field: 'spo2', lowBelow: 92 }] },
  weight: { fields: ['weightKg'], optionalFields: [], thresholds: [] },
  sleep: {
    fields: ['sleepMinutes'],
    optionalFields: [],
    thresholds: [
      { field: 'sleepMinutes', lowBelow: 6 * MINUTES_PER_HOUR, highAbove: 10 * MINUTES_PER_HOUR },
    ],
  },
};

/** The required fields, then the optional ones. */
export function listCategoryFields(category: ReadingCategory): ReadingField[] {
  const { fields, optionalFields } = CATEGORY_DEFINITIONS[category];
  return [...fields, ...optionalFields];
}

export function getCategoryUnit(category: ReadingCategory, units: UnitSettings): DisplayUnitName {
  return FIELD_DEFINITIONS[CATEGORY_DEFINITIONS[category].fields[0]].getUnit(units);
}

export function isOptionalField(category: ReadingCategory, field: ReadingField): boolean {
  return CATEGORY_DEFINITIONS[category].optionalFields.includes(field);
}
