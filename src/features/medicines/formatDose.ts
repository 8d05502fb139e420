import type { Localization } from '../../shared/i18n/localization';
import type { Dose } from './dose';
import type { DoseRange } from './schedule/doseRange';

/** "500 mg", "2 drops". Never rounds. */
export function formatDose({ doseAmount, doseUnit }: Dose, { t, formatter }: Localization): string {
  return t(`units:dose.${doseUnit}`, {
    count: doseAmount,
    amount: formatter.formatNumber(doseAmount),
  });
}

/** "12–18 units", or "500 mg" if the amount does not vary. */
export function formatDoseRange(range: DoseRange, localization: Localization): string {
  const { minDoseAmount, maxDoseAmount, doseUnit } = range;
  const maxDoseText = formatDose({ doseAmount: maxDoseAmount, doseUnit }, localization);
  return minDoseAmount === maxDoseAmount
    ? maxDoseText
    : `${localization.formatter.formatNumber(minDoseAmount)}–${maxDoseText}`;
}
