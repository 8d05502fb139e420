import type { ScreenFlow } from './ScreenFlow';

export const SUPPLY_FLOWS: ScreenFlow[] = [
  {
    name: 'supply below zero',
    async run({ app, t, capture, device }) {
      await app.openTab('medicines');
      await app.pressRow(t('medicines:refill.addFor', { name: '' }));
      await app.selectOption(t('medicineList:supply.correction.title'));
      await app.fillField(t('medicineList:supply.correction.field'), '0');
      await app.pressButton(t('medicineList:supply.correction.save'));
      await capture('empty');

      await device.setTime('2027-01-08T20:00:30-05:00');
      const notification = (await device.listDeliveredNotifications()).at(-1);
      await device.pressNotificationAction(notification?.id ?? '', 'taken');
      await app.pressRow(t('medicines:refill.addFor', { name: '' }));
      await app.fillField(t('medicineList:supply.refill.field'), '60');
      await capture('refill');

      await app.fillField(t('medicineList:supply.refill.field'), '2');
      await app.pressButton(t('medicineList:supply.refill.save'));
      await capture('count request');
    },
  },
  {
    name: 'supply in packages',
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await app.pressRow('Metformin');
      await app.pressRow(t('medicineEditor:supply.title'));
      await app.toggleSwitch(t('medicineEditor:supply.packages'));
      await capture('count request');
    },
  },
  {
    name: 'restored supply',
    launchOptions: { now: '2027-02-06T12:00:00-05:00' },
    async run({ app, t, capture }) {
      await app.openTab('settings');
      await app.pressRow(t('settings:backup.title'));
      await app.pressButton(t('backup:restore.title'));
      await app.openBackup();
      await app.pressButton(t('backup:restore.confirm'));
      await app.pressButton(t('backup:replace.confirm'));
      // The backup brings its own language, so `t` no longer applies.
      await app.page.getByRole('heading', { name: /Zoë/ }).waitFor();
      await capture('recount notice', 'list');
    },
  },
];
