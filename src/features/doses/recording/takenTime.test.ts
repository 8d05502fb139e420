import { createTakenTimeDraft, getDraftInstant, pickDraftTime } from './takenTime';

const TIME_ZONE = 'America/New_York';

function parseTime(dateTime) {
  return Date.parse(`2027-${dateTime.replace(' ', 'T')}:00-05:00`);
}

function createDraft(actedAt) {
  return createTakenTimeDraft({ resolution: 'taken', actedAt, actedTimeZone: TIME_ZONE }, 'UTC');
}

it.each([
  { recorded: '02-01 08:30', picked: '08:06', expected: '02-01 08:06' },
  { recorded: '02-01 08:30', picked: '21:00', expected: '02-01 21:00' },
  { recorded: '02-02 00:40', picked: '23:45', expected: '02-01 23:45' },
  { recorded: '02-02 00:40', picked: '00:10', expected: '02-02 00:10' },
  { recorded: '02-01 23:45', picked: '00:10', expected: '02-02 00:10' },
  { recorded: '02-02 12:00', picked: '08:05', expected: '02-02 08:05' },
])('reads $picked as $expected for a dose taken $recorded', ({ recorded, picked, expected }) => {
  const draft = pickDraftTime(createDraft(parseTime(recorded)), picked, parseTime('02-02 12:00'));

  expect(getDraftInstant(draft)).toBe(parseTime(expected));
});

it('keeps a picked date for a time just across midnight', () => {
  const draft = { ...createDraft(parseTime('02-02 00:40')), isDatePicked: true };

  const { localDate } = pickDraftTime(draft, '23:45', parseTime('02-03 12:00'));

  expect(localDate).toBe('2027-02-02');
});

it('keeps the instant of an unchanged time in a repeated hour', () => {
  const actedAt = Date.parse('2027-11-07T01:30:20-05:00');

  expect(getDraftInstant(createDraft(actedAt))).toBe(actedAt);
});
