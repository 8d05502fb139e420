import Joi from 'joi';

import { hasVisibleText } from '../../shared/text/invisibleCharacters';
import { DRAWING_COLORS, PILL_SHAPES } from '../../shared/theme/drawings';
import { SHAPE_COLORS, SHAPE_NAMES } from '../../shared/theme/shapes';
import { MINUTES_PER_HOUR } from '../../shared/time/durations';
import { WEEKDAYS } from '../../shared/time/localDate';
import { localDateSchema, localTimeSchema } from '../../shared/time/timeSchemas';
import { DOSE_UNITS } from './dose';
import { MEDICINE_FORMS, type MedicineDraft, REMINDER_STYLES } from './medicine';
import type { AmountRule, DayRule } from './schedule/schedule';

/** All bounds are inclusive. */
export const MEDICINE_LIMITS = {
  nameLength: { min: 1, max: 60 },
  strengthLength: { min: 0, max: 30 },
  notesLength: { min: 0, max: 200 },
  purposeLength: { min: 0, max: 60 },
  doseTimeCount: { min: 1, max: 8 },
  intervalDays: { min: 2, max: 30 },
  intervalWeeks: { min: 1, max: 52 },
  intervalMonths: { min: 1, max: 12 },
  courseLength: { min: 1, max: 999 },
  cycleDayCount: { min: 1, max: 365 },
  taperStepCount: { min: 1, max: 20 },
  taperStepDayCount: { min: 1, max: 365 },
  dayOfMonth: { min: 1, max: 31 },
  minGapMinutes: { min: 1, max: 72 * MINUTES_PER_HOUR },
  maxDosesPer24Hours: { min: 1, max: 48 },
  refillLeadDays: { min: 1, max: 60 },
} as const;

export interface IntegerLimits {
  min: number;
  max: number;
}

export function createIntegerSchema({ min, max }: IntegerLimits): Joi.NumberSchema {
  return Joi.number().integer().min(min).max(max);
}

function createOptionalTextSchema({ max }: IntegerLimits): Joi.StringSchema {
  return Joi.string().trim().allow('').max(max);
}

export const TEXT_FIELD_SCHEMAS = {
  name: Joi.string()
    .trim()
    .max(MEDICINE_LIMITS.nameLength.max)
    .custom((name: string, helpers) =>
      hasVisibleText(name) ? name : helpers.error('string.empty'),
    ),
  strength: createOptionalTextSchema(MEDICINE_LIMITS.strengthLength),
  notes: createOptionalTextSchema(MEDICINE_LIMITS.notesLength),
  purpose: createOptionalTextSchema(MEDICINE_LIMITS.purposeLength),
};

export const doseAmountSchema = Joi.number().positive();
export const nonEmptyListSchema = Joi.array().min(1);
export const doseTimeListSchema = Joi.array()
  .min(MEDICINE_LIMITS.doseTimeCount.min)
  .max(MEDICINE_LIMITS.doseTimeCount.max)
  .unique('localTime');
const weekdaySchema = Joi.valid(...WEEKDAYS);

const DAY_RULE_FIELDS: Record<DayRule['kind'], Joi.SchemaMap> = {
  daily: {},
  weekdays: { weekdays: nonEmptyListSchema.items(weekdaySchema).unique() },
  interval: { intervalDays: createIntegerSchema(MEDICINE_LIMITS.intervalDays) },
  weekly: { intervalWeeks: createIntegerSchema(MEDICINE_LIMITS.intervalWeeks) },
  monthly: {
    intervalMonths: createIntegerSchema(MEDICINE_LIMITS.intervalMonths),
    dayOfMonth: createIntegerSchema(MEDICINE_LIMITS.dayOfMonth),
  },
  cycle: {
    onDayCount: createIntegerSchema(MEDICINE_LIMITS.cycleDayCount),
    offDayCount: createIntegerSchema(MEDICINE_LIMITS.cycleDayCount),
  },
  asNeeded: {
    minGapMinutes: createIntegerSchema(MEDICINE_LIMITS.minGapMinutes).allow(null),
    maxDosesPer24Hours: createIntegerSchema(MEDICINE_LIMITS.maxDosesPer24Hours).allow(null),
  },
};

const AMOUNT_RULE_FIELDS: Record<AmountRule['kind'], Joi.SchemaMap> = {
  fixed: { doseAmount: doseAmountSchema },
  byTime: {},
  byWeekday: {
    weekdayAmounts: nonEmptyListSchema
      .items(Joi.object({ weekday: weekdaySchema, doseAmount: doseAmountSchema }))
      .unique('weekday'),
  },
  steps: {
    steps: Joi.array()
      .items(
        Joi.object({
          doseAmount: doseAmountSchema,
          dayCount: createIntegerSchema(MEDICINE_LIMITS.taperStepDayCount).allow(null),
        }),
      )
      .min(MEDICINE_LIMITS.taperStepCount.min)
      .max(MEDICINE_LIMITS.taperStepCount.max),
  },
};

function createRuleSchema(fieldsByKind: Record<string, Joi.SchemaMap>): Joi.Schema {
  return Joi.alternatives().conditional('.kind', {
    switch: Object.entries(fieldsByKind).map(([kind, fields]) => ({
      is: kind,
      then: Joi.object({ kind: Joi.string(), ...fields }),
    })),
  });
}

const doseTimeSchema = Joi.object({
  id: Joi.string().allow(null),
  localTime: localTimeSchema,
  doseAmount: Joi.when(Joi.ref('amounts.kind', { ancestor: 3 }), {
    is: 'byTime',
    then: doseAmountSchema,
    otherwise: Joi.valid(null),
  }),
});

/** The fields of `ScheduleRules`. */
export const scheduleRulesSchema = Joi.object({
  days: createRuleSchema(DAY_RULE_FIELDS),
  amounts: createRuleSchema(AMOUNT_RULE_FIELDS),
  doseTimes: Joi.when('days.kind', {
    is: 'asNeeded',
    then: Joi.array().length(0),
    otherwise: doseTimeListSchema.items(doseTimeSchema),
  }),
  endDate: localDateSchema.allow(null),
  courseLength: Joi.object({
    unit: Joi.valid('days', 'doses'),
    count: createIntegerSchema(MEDICINE_LIMITS.courseLength),
  }).allow(null),
});

export const supplyCountSchema = Joi.number().min(0);
export const refillUnitsSchema = Joi.number().positive();

const medicineDraftSchema = Joi.object<MedicineDraft>({
  id: Joi.string().allow(null),
  ...TEXT_FIELD_SCHEMAS,
  form: Joi.valid(...MEDICINE_FORMS),
  shape: Joi.valid(...SHAPE_NAMES),
  color: Joi.valid(...SHAPE_COLORS),
  pillShape: Joi.valid(...PILL_SHAPES, null),
  primaryColor: Joi.valid(...DRAWING_COLORS, null),
  secondaryColor: Joi.valid(...DRAWING_COLORS, null),
  reminderStyle: Joi.valid(...REMINDER_STYLES),
  amountPerSupplyUnit: Joi.number().positive().allow(null),
  doseUnit: Joi.valid(...DOSE_UNITS),
  isActive: Joi.boolean(),
  baseVersionId: Joi.string().allow(null),
  replacesBaseVersion: Joi.boolean(),
  replacesSupplyCount: Joi.boolean(),
  schedule: scheduleRulesSchema.keys({
    startDate: localDateSchema.allow(null),
    firstDoseTime: localTimeSchema.allow(null),
  }),
  supply: Joi.object({
    // The count of a supply that is already tracked can be below 0.
    remainingUnits: Joi.number(),
    refillLeadDays: createIntegerSchema(MEDICINE_LIMITS.refillLeadDays),
  }).allow(null),
}).prefs({ presence: 'required', abortEarly: false });

/** Returns the draft with its text trimmed. The error names the fields, but not their values. */
export function parseMedicineDraft(draft: MedicineDraft): MedicineDraft {
  const result = medicineDraftSchema.validate(draft);
  if (result.error) {
    const violations = result.error.details.map(({ path, type }) => `${path.join('.')} (${type})`);
    throw new RangeError(`draft has invalid fields: ${violations.join(', ')}`);
  }
  return result.value;
}
