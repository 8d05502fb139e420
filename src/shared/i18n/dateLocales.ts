import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/pt-br';
import 'moment/locale/ru';

import type { Language } from './languages';

/** A moment locale, with the patterns without a year that moment lacks. */
interface DateLocale {
  momentLocale: string;
  monthDay: string;
  shortMonthDay: string;
  monthYear: string;
}

const DAY_FIRST = { monthDay: 'D MMMM', shortMonthDay: 'D MMM', monthYear: 'MMMM YYYY' };
const IBERIAN = { monthDay: 'D [de] MMMM', shortMonthDay: 'D MMM', monthYear: 'MMMM [de] YYYY' };

const DATE_LOCALES: Record<Language, DateLocale> = {
  en: { ...DAY_FIRST, momentLocale: 'en-gb' },
  es: { ...IBERIAN, momentLocale: 'es' },
  de: { ...DAY_FIRST, momentLocale: 'de', monthDay: 'D. MMMM', shortMonthDay: 'D. MMM' },
  fr: { ...DAY_FIRST, momentLocale: 'fr' },
  pt: { ...IBERIAN, momentLocale: 'pt-br' },
  ru: { ...DAY_FIRST, momentLocale: 'ru' },
};

const MONTH_FIRST_ENGLISH: DateLocale = {
  momentLocale: 'en',
  monthDay: 'MMMM D',
  shortMonthDay: 'MMM D',
  monthYear: 'MMMM YYYY',
};

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR'];

export function getDateLocale(language: Language, region: string): DateLocale {
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGIONS.includes(region);
  return isMonthFirst ? MONTH_FIRST_ENGLISH : DATE_LOCALES[language];
}
