import type { i18n as I18n } from 'i18next';
import memoize from 'lodash/memoize';
import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceLocale } from '../platform/deviceSources';
import { useRequiredContext } from '../react/useRequiredContext';
import { createFormatter, type Formatter, type FormatterLocale } from './createFormatter';
import { createI18n } from './createI18n';
import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from './languages';

/** What a function needs to produce text, inside or outside React. Keys of `t` name a namespace. */
export interface Localization {
  t: I18n['t'];
  formatter: Formatter;
}

/** Each language has an instance of its own, so the stored setting is the only language state. */
export const getI18n = memoize(createI18n);

const getCachedLocalization = memoize(
  (locale: FormatterLocale): Localization => {
    const i18n = getI18n(locale.language);
    return { t: i18n.t, formatter: createFormatter(i18n, locale) };
  },
  locale => JSON.stringify(locale),
);

/** A `chosenLanguage` of `null` follows the device. */
export function getLocalization(
  deviceLocale: DeviceLocale,
  chosenLanguage: Language | null,
): Localization {
  return getCachedLocalization({
    language: chosenLanguage ?? deviceLocale.findBestLanguage(LANGUAGES) ?? DEFAULT_LANGUAGE,
    region: deviceLocale.getRegion(),
    uses24HourClock: deviceLocale.uses24HourClock(),
  });
}

export function useLocalization(): Localization {
  const { t } = useTranslation().i18n;
  const formatter = useFormatter();
  return useMemo(() => ({ t, formatter }), [t, formatter]);
}

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
