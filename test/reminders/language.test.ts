import { saveSettings } from '../../src/commands/settings/saveSettings';
import { addMedicine } from '../support/doses';
import { listPending, pressLastDelivered } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start({ platform: 'android' });
  await addMedicine(app);
});

it('translates every pending dose notification after a language change', async () => {
  await saveSettings(app.context, { language: 'de' });

  const notifications = await listPending(app, 'dose');
  expect(notifications.filter(({ body }) => body.startsWith('Fällig am'))).toHaveLength(30);
});

it('translates a snoozed notification after a language change', async () => {
  await app.advanceTo('02-01 08:00');
  await pressLastDelivered(app, 'snooze');

  await saveSettings(app.context, { language: 'de' });

  const [notification] = await listPending(app, 'snooze');
  expect(notification.body).toBe('Fällig am Mo., 1. Feb. um 8:00 AM');
});

it('translates the renewal notification after a language change', async () => {
  await saveSettings(app.context, { language: 'de' });

  const [notification] = await listPending(app, 'renewal');
  expect(notification.title).toBe('Öffnen Sie Doselight für weitere Erinnerungen');
});

it('translates the notification buttons after a language change', async () => {
  await saveSettings(app.context, { language: 'de' });

  expect(app.services.reminderScheduler.getLabels()).toMatchObject({
    taken: 'Genommen',
    allTaken: 'Alle genommen',
    snooze: 'In 10 Min. erinnern',
  });
});

it('translates pending notifications on the first open after the device language changes', async () => {
  app.services.locale.setLocale('de-DE');

  await app.openAt('02-01 07:30');

  const [notification] = await listPending(app, 'dose');
  expect(notification.body).toContain('Fällig am Mo., 1. Feb.');
});
