import Joi from 'joi';

import { createJsonCheck, isLocalDate, isLocalTime, toJoiSchema } from '../valueChecks';

const amountSchema = Joi.number().positive();
const countSchema = Joi.number().integer().min(1);
const weekdaySchema = countSchema.max(7);
const dateSchema = toJoiSchema(isLocalDate);

const REPEAT_RULE_FIELDS: Record<string, Joi.SchemaMap> = {
  daily: {},
  weekdays: { weekdays: Joi.array().items(weekdaySchema).min(1).unique() },
  interval: { intervalDays: countSchema.min(2).max(30) },
  weekdayAmounts: {
    amounts: Joi.array()
      .items({ weekday: weekdaySchema, doseAmount: amountSchema })
      .min(1)
      .unique('weekday'),
  },
  cycle: { onDayCount: countSchema.max(365), offDayCount: countSchema.max(365) },
  taper: {
    steps: Joi.array()
      .items({ doseAmount: amountSchema, dayCount: countSchema.max(90) })
      .min(2)
      .max(20),
  },
  monthly: { dayOfMonth: countSchema.max(31) },
  asNeeded: { minGapMinutes: countSchema.allow(null), maxDosesPer24Hours: countSchema.allow(null) },
};

const doseTimeSchema = Joi.object({
  id: Joi.string(),
  localTime: toJoiSchema(isLocalTime),
  doseAmount: amountSchema.allow(null),
});

export const isScheduleJson = createJsonCheck(
  Joi.object({
    repeat: Joi.alternatives(
      Object.entries(REPEAT_RULE_FIELDS).map(([kind, fields]) => Joi.object({ kind, ...fields })),
    ),
    doseTimes: Joi.when('repeat.kind', {
      is: 'asNeeded',
      then: Joi.array().length(0),
      otherwise: Joi.array().items(doseTimeSchema).min(1).max(8).unique('localTime'),
    }),
    startDate: dateSchema,
    endDate: dateSchema.allow(null),
  }),
);
