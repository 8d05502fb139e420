import moment from 'moment-timezone';

import { listDates } from './localDate';
import { toInstant } from './timeZone';

const TIMES_NEAR_DST_CHANGES = [
  '00:00',
  '00:30',
  '01:00',
  '01:45',
  '02:00',
  '02:15',
  '03:00',
  '23:30',
];

it.each([
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
])('agrees with moment-timezone throughout a year in %s', timeZone => {
  const dateTimes = listDates({ startDate: '2027-01-01', endDate: '2027-12-31' }).flatMap(
    localDate => TIMES_NEAR_DST_CHANGES.map(localTime => ({ localDate, localTime })),
  );

  const instants = dateTimes.map(dateTime => toInstant(dateTime, timeZone));

  expect(instants).toEqual(
    dateTimes.map(({ localDate, localTime }) =>
      moment.tz(`${localDate}T${localTime}`, timeZone).valueOf(),
    ),
  );
});
