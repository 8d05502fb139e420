import { resolveTakenAt } from './takenTime';

function parseTime(dateTime) {
  return Date.parse(`2027-${dateTime.replace(' ', 'T')}:00-05:00`);
}

it.each([
  { due: '02-01 08:00', recorded: '02-01 08:30', picked: '08:06', expected: '02-01 08:06' },
  { due: '02-01 08:00', recorded: '02-01 22:00', picked: '21:00', expected: '02-01 21:00' },
  { due: '02-01 08:00', recorded: '02-01 08:30', picked: '21:00', expected: '02-01 21:00' },
  { due: '02-01 23:30', recorded: '02-02 00:40', picked: '23:45', expected: '02-01 23:45' },
  { due: '02-01 23:30', recorded: '02-02 00:40', picked: '00:10', expected: '02-02 00:10' },
  { due: '02-02 00:30', recorded: '02-02 00:40', picked: '23:50', expected: '02-01 23:50' },
  { due: '02-01 08:00', recorded: '02-02 12:00', picked: '08:05', expected: '02-01 08:05' },
  { due: '02-01 20:00', recorded: '02-02 07:30', picked: '07:00', expected: '02-02 07:00' },
])(
  'resolves $picked to $expected for a dose due $due, recorded $recorded',
  ({ due, recorded, picked, expected }) => {
    const dose = {
      localDate: `2027-${due.slice(0, 5)}`,
      scheduledAt: parseTime(due),
      actedAt: parseTime(recorded),
    };
    const time = { nowMs: dose.actedAt, timeZone: 'America/New_York' };

    const takenAt = resolveTakenAt(dose, picked, time);

    expect(takenAt).toBe(parseTime(expected));
  },
);
