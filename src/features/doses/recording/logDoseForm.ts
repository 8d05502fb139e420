import isEmpty from 'lodash/isEmpty';

import type { Localization } from '../../../shared/i18n/localization';
import type { LocalDate } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { doseAmountSchema } from '../../medicines/medicineSchema';
import { parseAmountText } from '../../medicines/parseAmountText';
import { getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import { getDoseRange } from '../../medicines/schedule/doseRange';

export interface LogDoseValues {
  medicine: Medicine | null;
  amountText: string;
  takenAt: number;
}

type LogDoseErrors = Partial<Record<keyof LogDoseValues, string>>;

export interface ValidLogDose {
  medicine: Medicine;
  doseAmount: number;
  takenAt: number;
}

interface ParsedLogDose {
  /** `null` if there is any error. */
  dose: ValidLogDose | null;
  errors: LogDoseErrors;
}

/** Empty if the amount varies by time or day, since only the user knows which one was taken. */
export function getDefaultAmountText(
  medicine: Medicine | null,
  today: LocalDate,
  { formatter }: Localization,
): string {
  if (medicine === null) {
    return '';
  }
  const { minDoseAmount, maxDoseAmount } = getDoseRange(getVersionOnDate(medicine, today));
  return minDoseAmount === maxDoseAmount ? formatter.formatNumber(minDoseAmount) : '';
}

export function parseLogDoseValues(
  { medicine, amountText, takenAt }: LogDoseValues,
  nowMs: number,
  localization: Localization,
): ParsedLogDose {
  const { t } = localization;
  const amount = parseAmountText(amountText, doseAmountSchema, localization);
  const errors: LogDoseErrors = {};
  if (medicine === null) {
    errors.medicine = t('doses:logForm.error.medicineRequired');
  }
  if (amount.value === null) {
    errors.amountText = amount.error;
  }
  if (takenAt > nowMs) {
    errors.takenAt = t('errors:refusal.futureTime');
  }
  const isValid = medicine !== null && amount.value !== null && isEmpty(errors);
  return { dose: isValid ? { medicine, doseAmount: amount.value, takenAt } : null, errors };
}
