import pick from 'lodash/pick';

import { roundAmount } from '../../../shared/numbers/roundAmount';
import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { WEEKDAYS } from '../../../shared/time/localDate';
import type { MedicineDraft, SupplyDraft } from '../medicine';
import { listDoseAmounts } from '../schedule/doseRange';
import type { AmountRule, DayRule, ScheduleDraft } from '../schedule/schedule';
import {
  DEFAULT_REFILL_LEAD_DAYS,
  type EditorValues,
  hasDoseTimes,
  type SavedMedicine,
  SHARED_FIELDS,
  usesTimeAmounts,
} from './editorValues';

/** `field` is a path in `EditorValues`. Text that is not a number is read as `NaN`. */
interface NumberReader {
  readNumber: (field: string) => number;
  readOptionalNumber: (field: string) => number | null;
}

function createDayRule(
  values: EditorValues,
  { readNumber, readOptionalNumber }: NumberReader,
): DayRule {
  const kind = values.repeatKind;
  switch (kind) {
    case 'daily':
    case 'weekdayAmounts':
    case 'taper':
      return { kind: 'daily' };
    case 'weekdays':
      return { kind, weekdays: values.weekdays };
    case 'interval':
      return { kind, intervalDays: readNumber('intervalDays') };
    case 'monthly':
      return { kind, intervalMonths: 1, dayOfMonth: readNumber('dayOfMonth') };
    case 'cycle':
      return { kind, onDayCount: readNumber('onDayCount'), offDayCount: readNumber('offDayCount') };
    case 'asNeeded': {
      const minGapHours = readOptionalNumber('minGapHours');
      return {
        kind,
        minGapMinutes: minGapHours === null ? null : Math.round(minGapHours * MINUTES_PER_HOUR),
        maxDosesPer24Hours: readOptionalNumber('maxDosesPer24Hours'),
      };
    }
  }
}

function createAmountRule(values: EditorValues, { readNumber }: NumberReader): AmountRule {
  if (values.repeatKind === 'weekdayAmounts') {
    const amounts = WEEKDAYS.map((weekday, index) => ({
      weekday,
      doseAmount: readNumber(`weekdayAmounts.${index}`),
    }));
    return { kind: 'byWeekday', weekdayAmounts: amounts.filter(entry => entry.doseAmount !== 0) };
  }
  if (values.repeatKind === 'taper') {
    const steps = values.steps.map((_, index) => ({
      doseAmount: readNumber(`steps.${index}.doseAmount`),
      dayCount: readNumber(`steps.${index}.dayCount`),
    }));
    return { kind: 'steps', steps };
  }
  return usesTimeAmounts(values)
    ? { kind: 'byTime' }
    : { kind: 'fixed', doseAmount: readNumber('doseAmount') };
}

function createSchedule(values: EditorValues, reader: NumberReader): ScheduleDraft {
  const doseTimes = values.doseTimes.map(({ id, localTime }, index) => ({
    id,
    localTime,
    doseAmount: usesTimeAmounts(values) ? reader.readNumber(`doseTimes.${index}.doseAmount`) : null,
  }));
  return {
    days: createDayRule(values, reader),
    amounts: createAmountRule(values, reader),
    doseTimes: hasDoseTimes(values) ? doseTimes : [],
    startDate: values.startDate,
    firstDoseTime: null,
    endDate: values.repeatKind === 'taper' ? null : values.endDate,
    courseLength: null,
  };
}

function createSupply(values: EditorValues, { readNumber }: NumberReader): SupplyDraft {
  return {
    remainingUnits: readNumber('remainingUnits'),
    refillLeadDays: hasDoseTimes(values) ? readNumber('refillLeadDays') : DEFAULT_REFILL_LEAD_DAYS,
  };
}

/** Reads only the fields that the chosen schedule uses. The result is not validated. */
export function createDraft(
  values: EditorValues,
  saved: SavedMedicine | null,
  reader: NumberReader,
): MedicineDraft {
  const schedule = createSchedule(values, reader);
  return {
    ...pick(values, SHARED_FIELDS),
    id: saved?.id ?? null,
    baseVersionId: saved?.version.id ?? null,
    replacesBaseVersion: false,
    amountPerSupplyUnit: values.isSupplyTracked
      ? roundAmount(Math.max(...listDoseAmounts(schedule)) / reader.readNumber('unitsPerDose'))
      : null,
    schedule,
    supply: values.isSupplyTracked ? createSupply(values, reader) : null,
  };
}
