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
