import type { Weekday } from '../time/localDate';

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
