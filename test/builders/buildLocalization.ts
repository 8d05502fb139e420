import type { UnitSettings } from '../../src/features/readings/displayUnits';
import type { ReadingLocalization } from '../../src/features/readings/formatReading';
import { createFormatter, type FormatterLocale } from '../../src/shared/i18n/createFormatter';
import { getI18n, type Localization } from '../../src/shared/i18n/localization';

/** Defaults to US English with a 12-hour clock. */
export function buildLocalization({
  language = 'en',
  region = 'US',
  uses24HourClock = false,
}: Partial<FormatterLocale> = {}): Localization {
  const i18n = getI18n(language);
  return { t: i18n.t, formatter: createFormatter(i18n, { language, region, uses24HourClock }) };
}

/** Defaults to mg/dL and kg. */
export function buildReadingLocalization({
  glucoseUnit = 'mg_dl',
  weightUnit = 'kg',
  ...locale
}: Partial<FormatterLocale & UnitSettings> = {}): ReadingLocalization {
  return { ...buildLocalization(locale), units: { glucoseUnit, weightUnit } };
}
