import pick from 'lodash/pick';

import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { WEEKDAYS } from '../../../shared/time/localDate';
import type { MedicineDraft, SupplyDraft } from '../medicine';
import { getDoseRange } from '../schedule/doseRange';
import type { RepeatRule } from '../schedule/schedule';
import {
  DEFAULT_REFILL_LEAD_DAYS,
  DETAIL_FIELDS,
  type EditorValues,
  hasDoseTimes,
  hasVaryingAmounts,
  type SavedMedicine,
  usesTimeAmounts,
} from './editorValues';

/** `field` is a path in `EditorValues`. Text that is not a number is read as `NaN`. */
interface NumberReader {
  readNumber: (field: string) => number;
  readOptionalNumber: (field: string) => number | null;
}

type ScheduleDraft = MedicineDraft['schedule'];

function createRepeatRule(
  values: EditorValues,
  { readNumber, readOptionalNumber }: NumberReader,
): RepeatRule {
  const kind = values.repeatKind;
  switch (kind) {
    case 'daily':
      return { kind };
    case 'weekdays':
      return { kind, weekdays: values.weekdays };
    case 'interval':
      return { kind, intervalDays: readNumber('intervalDays') };
    case 'monthly':
      return { kind, dayOfMonth: readNumber('dayOfMonth') };
    case 'cycle':
      return { kind, onDayCount: readNumber('onDayCount'), offDayCount: readNumber('offDayCount') };
    case 'weekdayAmounts': {
      const amounts = WEEKDAYS.map((weekday, index) => ({
        weekday,
        doseAmount: readNumber(`weekdayAmounts.${index}`),
      }));
      return { kind, amounts: amounts.filter(entry => entry.doseAmount !== 0) };
    }
    case 'taper': {
      const steps = values.steps.map((_, index) => ({
        doseAmount: readNumber(`steps.${index}.doseAmount`),
        dayCount: readNumber(`steps.${index}.dayCount`),
      }));
      return { kind, steps };
    }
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

function createSchedule(values: EditorValues, reader: NumberReader): ScheduleDraft {
  const doseTimes = values.doseTimes.map(({ localTime }, index) => ({
    localTime,
    doseAmount: usesTimeAmounts(values) ? reader.readNumber(`doseTimes.${index}.doseAmount`) : null,
  }));
  return {
    repeat: createRepeatRule(values, reader),
    doseTimes: hasDoseTimes(values) ? doseTimes : [],
    startDate: values.startDate,
    endDate: values.repeatKind === 'taper' ? null : values.endDate,
  };
}

/**
 * With varying amounts, `doseAmount` is only the amount that `unitsPerDose` refers to. The saved
 * one stays while a supply is counted against it or it is within the range of the doses.
 */
function getReferenceAmount(
  { doseUnit }: EditorValues,
  schedule: ScheduleDraft,
  saved: SavedMedicine | null,
): number {
  const { minDoseAmount, maxDoseAmount } = getDoseRange({ schedule, doseUnit, doseAmount: NaN });
  if (saved === null || saved.doseUnit !== doseUnit) {
    return maxDoseAmount;
  }
  const isInRange = saved.doseAmount >= minDoseAmount && saved.doseAmount <= maxDoseAmount;
  return isInRange || saved.supply !== null ? saved.doseAmount : maxDoseAmount;
}

function createSupply(values: EditorValues, { readNumber }: NumberReader): SupplyDraft {
  return {
    remainingUnits: readNumber('remainingUnits'),
    unitsPerDose: readNumber('unitsPerDose'),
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
    ...pick(values, DETAIL_FIELDS),
    id: saved?.id ?? null,
    doseAmount: hasVaryingAmounts(values)
      ? getReferenceAmount(values, schedule, saved)
      : reader.readNumber('doseAmount'),
    schedule,
    supply: values.isSupplyTracked ? createSupply(values, reader) : null,
  };
}
