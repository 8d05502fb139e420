import { addMedicine, resolveDose } from '../../../test/support/doses';
import { TestApp } from '../../../test/support/TestApp';
import { hasMissedReminder } from './missedReminder';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

it.each([
  ['02-01 09:59', false],
  ['02-01 10:00', true],
  ['02-10 07:00', true],
])('at %s returns %s for an unresolved dose of 02-01 08:00', async (dateTime, expected) => {
  await addMedicine(app, { times: ['08:00'], endDate: '2027-02-01' });

  await app.openAt(dateTime);

  expect(hasMissedReminder(app.database, app.time)).toBe(expected);
});

it('ignores a dose that was already due when the medicine was added', async () => {
  app.setClock('02-01 08:30');
  await addMedicine(app);

  await app.openAt('02-01 14:00');

  expect(hasMissedReminder(app.database, app.time)).toBe(false);
});

it.each(['taken', 'skipped'])('ignores a %s dose', async resolution => {
  await addMedicine(app);
  await resolveDose(app, '02-01 08:00', resolution);

  await app.openAt('02-01 14:00');

  expect(hasMissedReminder(app.database, app.time)).toBe(false);
});

it.each(['none', 'insistent'])('ignores a medicine with the style %s', async reminderStyle => {
  await addMedicine(app, { reminderStyle });

  await app.openAt('02-01 14:00');

  expect(hasMissedReminder(app.database, app.time)).toBe(false);
});

it.each([
  ['02-01 14:00', false],
  ['02-01 22:00', true],
])('at %s returns %s if notifications were off until 14:00', async (dateTime, expected) => {
  app.services.reminderPermissions.setStatus({ areNotificationsAllowed: false });
  await addMedicine(app);
  await app.advanceTo('02-01 14:00');
  app.services.reminderPermissions.setStatus({ areNotificationsAllowed: true });
  await app.open();

  await app.openAt(dateTime);

  expect(hasMissedReminder(app.database, app.time)).toBe(expected);
});
