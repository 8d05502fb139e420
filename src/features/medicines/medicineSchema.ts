import Joi from 'joi';

import { SHAPE_COLORS } from '../../shared/theme/shapeColors';
import { SHAPE_NAMES } from '../../shared/theme/shapeNames';
import { MINUTES_PER_HOUR } from '../../shared/time/durations';
import { WEEKDAYS } from '../../shared/time/localDate';
import { localDateSchema, localTimeSchema } from '../../shared/time/timeSchemas';
import { DOSE_UNITS, MEDICINE_FORMS, type MedicineDraft } from './medicine';
import type { RepeatRule, Schedule } from './schedule/schedule';

/** All bounds are inclusive. */
export const MEDICINE_LIMITS = {
  nameLength: { min: 1, max: 60 },
  notesLength: { min: 0, max: 200 },
  doseTimeCount: { min: 1, max: 8 },
  intervalDays: { min: 2, max: 30 },
  cycleDayCount: { min: 1, max: 365 },
  taperStepCount: { min: 2, max: 20 },
  taperStepDayCount: { min: 1, max: 90 },
  dayOfMonth: { min: 1, max: 31 },
  minGapMinutes: { min: 1, max: 72 * MINUTES_PER_HOUR },
  maxDosesPer24Hours: { min: 1, max: 48 },
  refillLeadDays: { min: 1, max: 60 },
} as const;

function createIntegerSchema({ min, max }: { min: number; max: number }): Joi.NumberSchema {
  return Joi.number().integer().min(min).max(max);
}

export const doseAmountSchema = Joi.number().positive();
const weekdaySchema = Joi.valid(...WEEKDAYS);

const REPEAT_RULE_FIELDS: Record<RepeatRule['kind'], Joi.SchemaMap> = {
  daily: {},
  weekdays: { weekdays: Joi.array().items(weekdaySchema).min(1).unique() },
  interval: { intervalDays: createIntegerSchema(MEDICINE_LIMITS.intervalDays) },
  weekdayAmounts: {
    amounts: Joi.array()
      .items(Joi.object({ weekday: weekdaySchema, doseAmount: doseAmountSchema }))
      .min(1)
      .unique('weekday'),
  },
  cycle: {
    onDayCount: createIntegerSchema(MEDICINE_LIMITS.cycleDayCount),
    offDayCount: createIntegerSchema(MEDICINE_LIMITS.cycleDayCount),
  },
  taper: {
    steps: Joi.array()
      .items(
        Joi.object({
          doseAmount: doseAmountSchema,
          dayCount: createIntegerSchema(MEDICINE_LIMITS.taperStepDayCount),
        }),
      )
      .min(MEDICINE_LIMITS.taperStepCount.min)
      .max(MEDICINE_LIMITS.taperStepCount.max),
  },
  monthly: { dayOfMonth: createIntegerSchema(MEDICINE_LIMITS.dayOfMonth) },
  asNeeded: {
    minGapMinutes: createIntegerSchema(MEDICINE_LIMITS.minGapMinutes).allow(null),
    maxDosesPer24Hours: createIntegerSchema(MEDICINE_LIMITS.maxDosesPer24Hours).allow(null),
  },
};

const repeatRuleSchema = Joi.alternatives().conditional('.kind', {
  switch: Object.entries(REPEAT_RULE_FIELDS).map(([kind, fields]) => ({
    is: kind,
    then: Joi.object({ kind: Joi.string(), ...fields }),
  })),
});

const doseTimeSchema = Joi.object({
  id: Joi.string().optional(),
  localTime: localTimeSchema,
  // These kinds set the amount by date, which an amount by time would contradict.
  doseAmount: Joi.when(Joi.ref('repeat.kind', { ancestor: 3 }), {
    is: Joi.valid('weekdayAmounts', 'taper'),
    then: Joi.valid(null),
    otherwise: doseAmountSchema.allow(null),
  }),
});

const endDateSchema = localDateSchema.allow(null).custom((endDate: string, helpers) => {
  const [schedule] = helpers.state.ancestors as [Schedule];
  return endDate < schedule.startDate ? helpers.error('any.invalid') : endDate;
});

export const scheduleSchema = Joi.object({
  repeat: repeatRuleSchema,
  doseTimes: Joi.when('repeat.kind', {
    is: 'asNeeded',
    then: Joi.array().length(0),
    otherwise: Joi.array()
      .items(doseTimeSchema)
      .min(MEDICINE_LIMITS.doseTimeCount.min)
      .max(MEDICINE_LIMITS.doseTimeCount.max)
      .unique('localTime'),
  }),
  startDate: localDateSchema,
  // A taper ends with its last step.
  endDate: Joi.when('repeat.kind', {
    is: 'taper',
    then: Joi.valid(null),
    otherwise: endDateSchema,
  }),
}).prefs({ presence: 'required' });

export const supplyCountSchema = Joi.number().min(0);
export const refillUnitsSchema = Joi.number().positive();

export const medicineDraftSchema = Joi.object<MedicineDraft>({
  id: Joi.string().allow(null),
  name: Joi.string().trim().max(MEDICINE_LIMITS.nameLength.max),
  form: Joi.valid(...MEDICINE_FORMS),
  shape: Joi.valid(...SHAPE_NAMES),
  color: Joi.valid(...SHAPE_COLORS),
  doseAmount: doseAmountSchema,
  doseUnit: Joi.valid(...DOSE_UNITS),
  notes: Joi.string().trim().allow('').max(MEDICINE_LIMITS.notesLength.max),
  isActive: Joi.boolean(),
  schedule: scheduleSchema,
  supply: Joi.object({
    remainingUnits: supplyCountSchema,
    unitsPerDose: Joi.number().positive(),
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
