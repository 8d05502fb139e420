import { listDates } from './localDate';
import { toInstant } from './timeZone';
import timeZoneData from './timeZoneData.json';

// A separate instance, since loading the full data would replace that of `timeZoneData`.
let moment;
jest.isolateModules(() => {
  moment = jest.requireActual('moment-timezone');
});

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

it('has the data that `npm run generate:time-zones` makes from the installed version', () => {
  expect(timeZoneData.version).toBe(moment.tz.dataVersion);
});

it('follows daylight saving time in 2100', () => {
  const instant = toInstant({ localDate: '2100-07-01', localTime: '08:00' }, 'America/New_York');

  expect(instant).toBe(Date.parse('2100-07-01T08:00:00-04:00'));
});

it('resolves the former name of a zone', () => {
  const instant = toInstant({ localDate: '2027-02-01', localTime: '08:00' }, 'Asia/Calcutta');

  expect(instant).toBe(Date.parse('2027-02-01T08:00:00+05:30'));
});
