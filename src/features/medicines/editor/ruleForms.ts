import Joi from 'joi';
import round from 'lodash/round';

import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { WEEKDAYS } from '../../../shared/time/localDate';
import {
  createIntegerSchema,
  doseAmountSchema,
  MEDICINE_LIMITS,
  nonEmptyListSchema,
} from '../medicineSchema';
import type { AmountRule, DayRule } from '../schedule/schedule';
import {
  type AmountKind,
  DAYS_PER_STEP_UNIT,
  type EditorChanges,
  type EditorValues,
  isBlankInput,
  type RepeatKind,
} from './editorValues';
import type { FieldReader } from './fieldReader';

/** How the editor holds one kind of rule. The fields that `readRule` reads belong to that kind. */
interface RuleForm<Rule> {
  readRule(reader: FieldReader, values: EditorValues): Rule;
  toValues(rule: Rule): EditorChanges;
}

type RuleForms<Rule extends { kind: string }> = {
  [Kind in Rule['kind']]: RuleForm<Extract<Rule, { kind: Kind }>>;
};

// Two decimals of an hour convert back to the same whole minute.
const HOUR_FRACTION_DIGITS = 2;

function readMinGapMinutes({ readNumber, validateField }: FieldReader): number {
  const minGapMinutes = Math.round(readNumber('minGapHours', Joi.number()) * MINUTES_PER_HOUR);
  return validateField(
    'minGapHours',
    minGapMinutes,
    createIntegerSchema(MEDICINE_LIMITS.minGapMinutes),
  );
}

const DAY_RULE_FORMS: RuleForms<DayRule> = {
  daily: {
    readRule: () => ({ kind: 'daily' }),
    toValues: () => ({}),
  },
  weekdays: {
    readRule: ({ validateField }, { weekdays }) => ({
      kind: 'weekdays',
      weekdays: validateField('weekdays', weekdays, nonEmptyListSchema),
    }),
    toValues: ({ weekdays }) => ({ weekdays }),
  },
  interval: {
    readRule: ({ readInteger }) => ({
      kind: 'interval',
      intervalDays: readInteger('intervalDays', MEDICINE_LIMITS.intervalDays),
    }),
    toValues: ({ intervalDays }) => ({ intervalDays }),
  },
  weekly: {
    readRule: ({ readInteger }) => ({
      kind: 'weekly',
      intervalWeeks: readInteger('intervalWeeks', MEDICINE_LIMITS.intervalWeeks),
    }),
    toValues: ({ intervalWeeks }) => ({ intervalWeeks }),
  },
  monthly: {
    readRule: ({ readInteger }) => ({
      kind: 'monthly',
      intervalMonths: readInteger('intervalMonths', MEDICINE_LIMITS.intervalMonths),
      dayOfMonth: readInteger('dayOfMonth', MEDICINE_LIMITS.dayOfMonth),
    }),
    toValues: ({ intervalMonths, dayOfMonth }) => ({ intervalMonths, dayOfMonth }),
  },
  cycle: {
    readRule: ({ readInteger }) => ({
      kind: 'cycle',
      onDayCount: readInteger('onDayCount', MEDICINE_LIMITS.cycleDayCount),
      offDayCount: readInteger('offDayCount', MEDICINE_LIMITS.cycleDayCount),
    }),
    toValues: ({ onDayCount, offDayCount }) => ({ onDayCount, offDayCount }),
  },
  asNeeded: {
    readRule: (reader, { minGapHours, maxDosesPer24Hours }) => ({
      kind: 'asNeeded',
      minGapMinutes: isBlankInput(minGapHours) ? null : readMinGapMinutes(reader),
      maxDosesPer24Hours: isBlankInput(maxDosesPer24Hours)
        ? null
        : reader.readInteger('maxDosesPer24Hours', MEDICINE_LIMITS.maxDosesPer24Hours),
    }),
    toValues: ({ minGapMinutes, maxDosesPer24Hours }) => ({
      minGapHours:
        minGapMinutes === null ? '' : round(minGapMinutes / MINUTES_PER_HOUR, HOUR_FRACTION_DIGITS),
      maxDosesPer24Hours: maxDosesPer24Hours ?? '',
    }),
  },
};

const AMOUNT_RULE_FORMS: RuleForms<AmountRule> = {
  fixed: {
    readRule: ({ readAmount }) => ({ kind: 'fixed', doseAmount: readAmount('doseAmount') }),
    toValues: ({ doseAmount }) => ({ doseAmount }),
  },
  // Its amounts are part of `doseTimes`.
  byTime: {
    readRule: () => ({ kind: 'byTime' }),
    toValues: () => ({}),
  },
  byWeekday: {
    readRule({ readAmount, validateField }) {
      const weekdayAmounts = WEEKDAYS.map((weekday, index) => ({
        weekday,
        doseAmount: readAmount(`weekdayAmounts.${index}`, doseAmountSchema.allow(0)),
      })).filter(entry => entry.doseAmount !== 0);
      return {
        kind: 'byWeekday',
        weekdayAmounts: validateField('weekdayAmounts', weekdayAmounts, nonEmptyListSchema),
      };
    },
    toValues: ({ weekdayAmounts }) => ({
      weekdayAmounts: WEEKDAYS.map(
        weekday => weekdayAmounts.find(entry => entry.weekday === weekday)?.doseAmount ?? 0,
      ),
    }),
  },
  steps: {
    readRule({ readAmount, readInteger }, values) {
      const daysPerUnit = DAYS_PER_STEP_UNIT[values.stepUnit];
      const { min, max } = MEDICINE_LIMITS.taperStepDayCount;
      const limits = { min, max: Math.floor(max / daysPerUnit) };
      const endlessIndex = values.isLastStepEndless ? values.steps.length - 1 : null;
      const steps = values.steps.map((_, index) => ({
        doseAmount: readAmount(`steps.${index}.doseAmount`),
        dayCount:
          index === endlessIndex
            ? null
            : readInteger(`steps.${index}.duration`, limits) * daysPerUnit,
      }));
      return { kind: 'steps', steps };
    },
    toValues({ steps }) {
      const isInWeeks = steps.every(
        ({ dayCount }) => (dayCount ?? 0) % DAYS_PER_STEP_UNIT.weeks === 0,
      );
      const stepUnit = isInWeeks ? 'weeks' : 'days';
      return {
        stepUnit,
        steps: steps.map(({ doseAmount, dayCount }) => ({
          doseAmount,
          duration: dayCount === null ? '' : dayCount / DAYS_PER_STEP_UNIT[stepUnit],
        })),
        isLastStepEndless: steps.at(-1)?.dayCount === null,
      };
    },
  },
};

export function getDayRuleForm(kind: RepeatKind): RuleForm<DayRule> {
  return DAY_RULE_FORMS[kind];
}

export function getAmountRuleForm(kind: AmountKind): RuleForm<AmountRule> {
  return AMOUNT_RULE_FORMS[kind];
}
