import { readFile } from 'node:fs/promises';

import type { ScreenFlow } from './ScreenFlow';

export const ERROR_FLOWS: ScreenFlow[] = [
  {
    name: 'recoverable errors',
    async run({ app, t, capture, device }) {
      await app.waitForText(t('today:logDose'));
      await device.setFault('schedulerError');
      await device.setAppState('background');
      await device.setAppState('active');
      await app.waitForText(t('settings:banners.syncFailed'));
      await capture('sync failure banner', 'list');
      await app.openTab('settings');
      await app.pressRow(t('settings:reminders.title'));
      await capture('sync failure in settings');

      await device.setFault('databaseError');
      await app.toggleSwitch(t('settings:followUps.title'));
      await capture('failed write', 'toast');
      await app.goBack();
      await app.openTab('health');
      await app.waitForText(t('common:loadError.title'));
      await capture('failed list');
      await app.openTab('insights');
      await capture('failed insights');
      await app.openTab('medicines');
      await capture('failed medicines');
      await app.pressButton(t('medicineList:history'));
      await capture('failed history');
      await app.goBack();
      await app.openTab('today');
      // Taken on one of yesterday's doses makes Today read its list again.
      await app.pressRow(t('today:fromYesterday'));
      await app.page
        .getByRole('button', { name: t('units:inlineDay.yesterday') })
        .filter({ hasText: t('today:take') })
        .click();
      await app.page.getByText(t('today:fromYesterday')).waitFor({ state: 'hidden' });
      await app.closeSheet();
      await capture('failed today');
    },
  },
  {
    name: 'fatal errors',
    async run({ app, t, capture, device, restart }) {
      await app.openTab('insights');
      await device.setFault('pickerCrash');
      await app.pressButton(t('insights:day.chooseDate'));
      await app.waitForText(t('errors:crash.title'));
      await capture('crash');

      await device.setFault('databaseError');
      await restart();
      await app.waitForText(t('errors:database.title'));
      await capture('database error');

      await device.setFault('newerDatabase');
      await app.pressButton(t('common:retry'));
      await app.waitForText(t('errors:newerDatabase.title'));
      await capture('newer database');
    },
  },
  {
    name: 'recovery',
    async run({ app, t, capture, loadDatabase }) {
      await loadDatabase(Buffer.alloc(4096, 0xff));
      await app.waitForText(t('errors:recovery.title'));
      await capture('damaged data');
      await app.pressButton(t('lock:erase.start'));
      await capture('erase', 'sheet');
      await app.closeSheet();
      await app.pressButton(t('common:retry'));
      await app.waitForText(t('errors:recovery.retryFailed'));
      await capture('failed retry');
    },
  },
  {
    name: 'upgrade',
    launchOptions: { now: '2027-03-10T08:20:00-05:00' },
    async run({ app, t, capture, device, loadDatabase }) {
      await device.setFault('migrationError');
      await loadDatabase(await readFile('test/migration/fixtures/schema-1.sqlite'));
      await app.waitForText(t('errors:migration.title'));
      await capture('failed migration');
      await device.setFault('migrationDelay');
      await app.pressButton(t('common:retry'));
      await app.waitForText(t('backup:migration.title'));
      await capture('migration progress');
    },
  },
];
