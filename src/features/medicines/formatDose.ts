import type { Localization } from '../../shared/i18n/localization';
import { formatFraction, roundAmount } from '../../shared/numbers/amounts';
import { type Dose, type DoseUnit, PILL_UNITS } from './dose';
import type { DoseRange } from './schedule/doseRange';

/** The units whose parts a label gives as fractions, not as decimals. */
const DIVISIBLE_UNITS = [...PILL_UNITS, 'patch'] as const;

/** "tablets", for a field or a column heading. */
export function formatUnitName(doseUnit: DoseUnit, { t }: Localization): string {
  return t(`units:unitName.${doseUnit}`);
}

/** A decimal, except for thirds, which no decimal states exactly. */
export function formatExactAmount(amount: number, { formatter }: Localization): string {
  const fraction = roundAmount(amount) === amount ? null : formatFraction(amount);
  return fraction ?? formatter.formatNumber(amount);
}

/** "1½" for tablets, "1.5" for mg. Never rounds. */
export function formatDoseAmount(
  { doseAmount, doseUnit }: Dose,
  localization: Localization,
): string {
  const fraction = DIVISIBLE_UNITS.some(unit => unit === doseUnit)
    ? formatFraction(doseAmount)
    : null;
  return fraction ?? formatExactAmount(doseAmount, localization);
}

/** "500 mg", "2 drops", "1½ tablets". */
export function formatDose(dose: Dose, localization: Localization): string {
  const { doseAmount, doseUnit } = dose;
  const amount = formatDoseAmount(dose, localization);
  const divisibleUnit = DIVISIBLE_UNITS.find(unit => unit === doseUnit);

  // Plural rules apply to decimals: "0.5 tablets", but "½ tablet".
  return divisibleUnit && doseAmount < 1 && formatFraction(doseAmount) !== null
    ? localization.t(`units:doseFraction.${divisibleUnit}`, { amount })
    : localization.t(`units:dose.${doseUnit}`, { count: doseAmount, amount });
}

/** "12–18 units", or "500 mg" if the amount does not vary. */
export function formatDoseRange(range: DoseRange, localization: Localization): string {
  const { minDoseAmount, maxDoseAmount, doseUnit } = range;
  const maxDoseText = formatDose({ doseAmount: maxDoseAmount, doseUnit }, localization);
  return minDoseAmount === maxDoseAmount
    ? maxDoseText
    : `${formatDoseAmount({ doseAmount: minDoseAmount, doseUnit }, localization)}–${maxDoseText}`;
}
