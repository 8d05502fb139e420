import {
  buildReading,
  buildReadingKind,
  buildReadingReminder,
} from '../../../../test/builders/buildReading';
import { listReadingOccurrences } from './readingOccurrences';

const KINDS = [buildReadingKind('bp'), buildReadingKind('weight'), buildReadingKind('sleep')];
const MONDAY = { startDate: '2027-02-01', endDate: '2027-02-01' };
const WEEK = { startDate: '2027-02-01', endDate: '2027-02-07' };

function listOccurrences({ reminders, readings = [], kinds = KINDS, range = MONDAY }) {
  const source = {
    kinds,
    reminders: reminders.map(buildReadingReminder),
    readings: readings.map(buildReading),
  };
  return listReadingOccurrences(source, range, 'America/New_York');
}

function listCompletedTimes(reminder, reading) {
  return listOccurrences({ reminders: [reminder], readings: [reading] })
    .filter(occurrence => occurrence.reading !== null)
    .map(occurrence => occurrence.localTime);
}

it('lists only the chosen weekdays', () => {
  const occurrences = listOccurrences({ reminders: [{ weekdays: [2, 7] }], range: WEEK });

  expect(occurrences.map(({ localDate }) => localDate)).toEqual(['2027-02-02', '2027-02-07']);
});

it('includes the end date as the last', () => {
  const occurrences = listOccurrences({ reminders: [{ endDate: '2027-02-02' }], range: WEEK });

  expect(occurrences.map(({ localDate }) => localDate)).toEqual(['2027-02-01', '2027-02-02']);
});

it('orders the occurrences of several kinds by time', () => {
  const reminders = [{ times: ['08:00', '20:00'] }, { kindId: 'weight', times: ['09:00'] }];

  expect(listOccurrences({ reminders }).map(({ kind }) => kind.id)).toEqual(['bp', 'weight', 'bp']);
});

it('lists a time that two reminders of one kind share once', () => {
  expect(listOccurrences({ reminders: [{}, {}] })).toHaveLength(1);
});

it('lists nothing for a disabled kind', () => {
  const kinds = [{ ...buildReadingKind('bp'), isEnabled: false }];

  expect(listOccurrences({ reminders: [{}], kinds })).toEqual([]);
});

it('keeps the wall-clock time after the change to daylight saving time', () => {
  const range = { startDate: '2027-03-14', endDate: '2027-03-14' };

  const [occurrence] = listOccurrences({ reminders: [{}], range });

  expect(occurrence.scheduledAt).toBe(Date.parse('2027-03-14T08:00:00-04:00'));
});

it.each([
  [['08:00', '20:00'], '2027-02-01', '05:59', []],
  [['08:00', '20:00'], '2027-02-01', '06:00', ['08:00']],
  [['08:00', '20:00'], '2027-02-01', '17:59', ['08:00']],
  [['08:00', '20:00'], '2027-02-01', '18:00', ['08:00', '20:00']],
  [['08:00', '20:00'], '2027-02-02', '07:00', []],
  [['08:00', '10:00'], '2027-02-01', '08:05', ['08:00']],
  [['23:30'], '2027-02-02', '00:15', ['23:30']],
  [['00:30'], '2027-01-31', '23:45', ['00:30']],
])(
  'with times %j, a reading on %s at %s completes %j',
  (times, localDate, localTime, expectedTimes) => {
    expect(listCompletedTimes({ times }, { localDate, localTime })).toEqual(expectedTimes);
  },
);

it('is not completed by a reading of another kind', () => {
  expect(listCompletedTimes({}, { kindId: 'weight', localTime: '08:00' })).toEqual([]);
});

it('is completed by sleep that ended hours earlier that day', () => {
  const reminder = { kindId: 'sleep', times: ['12:00'] };

  expect(listCompletedTimes(reminder, { kindId: 'sleep', localTime: '06:30' })).toEqual(['12:00']);
});
