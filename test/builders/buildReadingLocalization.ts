import type { UnitSettings } from '../../src/features/readings/displayUnits';
import type { ReadingLocalization } from '../../src/features/readings/formatReading';
import { createFormatter, type FormatterLocale } from '../../src/shared/i18n/createFormatter';
import { getI18n } from '../../src/shared/i18n/localization';

/** Defaults to American English, mg/dL and kg. */
export function buildReadingLocalization({
  language = 'en',
  region = 'US',
  glucoseUnit = 'mg_dl',
  weightUnit = 'kg',
}: Partial<Omit<FormatterLocale, 'uses24HourClock'> & UnitSettings> = {}): ReadingLocalization {
  const i18n = getI18n(language);
  return {
    t: i18n.t,
    formatter: createFormatter(i18n, { language, region, uses24HourClock: false }),
    units: { glucoseUnit, weightUnit },
  };
}
