import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/pt-br';
import 'moment/locale/ru';

import type { Weekday } from '../time/localDate';
import type { Language } from './languages';

/** A moment locale and its patterns. moment itself has none without a year. */
interface DateLocale {
  momentLocale: string;
  long: string;
  medium: string;
  monthDay: string;
  shortMonthDay: string;
  monthYear: string;
  /** Between a weekday and its date. */
  weekdaySeparator: string;
}

const DAY_FIRST = {
  long: 'LL',
  medium: 'll',
  monthDay: 'D MMMM',
  shortMonthDay: 'D MMM',
  monthYear: 'MMMM YYYY',
  weekdaySeparator: ', ',
};
const IBERIAN = { ...DAY_FIRST, monthDay: 'D [de] MMMM', monthYear: 'MMMM [de] YYYY' };

const DATE_LOCALES: Record<Language, DateLocale> = {
  en: { ...DAY_FIRST, momentLocale: 'en-gb' },
  es: { ...IBERIAN, momentLocale: 'es' },
  de: { ...DAY_FIRST, momentLocale: 'de', monthDay: 'D. MMMM', shortMonthDay: 'D. MMM' },
  // In French, `Do` adds an ordinal suffix to the first day of the month only.
  fr: {
    ...DAY_FIRST,
    momentLocale: 'fr',
    long: 'Do MMMM YYYY',
    medium: 'Do MMM YYYY',
    monthDay: 'Do MMMM',
    shortMonthDay: 'Do MMM',
    weekdaySeparator: ' ',
  },
  pt: { ...IBERIAN, momentLocale: 'pt-br' },
  ru: { ...DAY_FIRST, momentLocale: 'ru' },
};

const MONTH_FIRST_ENGLISH: DateLocale = {
  ...DAY_FIRST,
  momentLocale: 'en',
  monthDay: 'MMMM D',
  shortMonthDay: 'MMM D',
};

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR'];

export function getDateLocale(language: Language, region: string): DateLocale {
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGIONS.includes(region);
  return isMonthFirst ? MONTH_FIRST_ENGLISH : DATE_LOCALES[language];
}

// The regions whose week does not start on Monday.
const SUNDAY_FIRST_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_FIRST_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

export function getFirstWeekday(region: string): Weekday {
  if (SUNDAY_FIRST_REGIONS.includes(region)) {
    return 7;
  }
  return SATURDAY_FIRST_REGIONS.includes(region) ? 6 : 1;
}
