import type { ScreenFlow } from './ScreenFlow';

export const TODAY_FLOWS: ScreenFlow[] = [
  {
    name: 'today',
    async run({ app, t, capture }) {
      await app.waitForText(t('today:asNeeded.title'));
      await capture('full');
      await app.pressRow('Lisinopril');
      await capture('taken dose', 'sheet');
      await app.closeSheet();
      await app.pressRow('Estradiol');
      await capture('pending dose', 'sheet');
      await app.selectOption(t('doses:status.taken'));
      await app.waitForText(t('doses:earlyWarning.title'));
      await capture('early dose warning', 'sheet');
      await app.closeSheet();
      await app.closeSheet();
      await app.pressRow(t('today:nextDose.takeAllLabel', { names: '' }));
      await capture('doses taken', 'toast');
    },
  },
  {
    name: 'today over time',
    async run({ app, t, capture, device }) {
      await app.waitForText(t('today:asNeeded.title'));
      await device.setTime('2027-01-08T13:01:00-05:00');
      const [reminder] = (await device.listDeliveredNotifications()).slice(-1);
      await device.pressNotificationAction(reminder?.id ?? '', 'open');
      await app.waitForText(t('today:fromReminder'));
      await capture('opened from a reminder');

      await device.setAppState('background');
      await device.setTime('2027-01-08T15:30:00-05:00');
      await device.setAppState('active');
      await app.waitForText(t('doses:status.missed'));
      await capture('missed doses');
      await device.setTimeZone('Atlantic/Azores');
      await app.waitForText(t('today:travel.title'));
      await capture('after travel');
    },
  },
  {
    name: 'today with one medicine',
    launchOptions: { scenario: 'empty', now: '2027-01-08T07:30:00-05:00' },
    async run({ app, t, capture, device }) {
      await app.completeOnboarding();
      await app.pressButton(t('doses:addMedicine'));
      await app.fillField(t('medicineEditor:name'), 'Metformin');
      await app.fillField(t('medicineEditor:dose'), '500');
      await app.pressButton(t('medicineEditor:save'));
      await capture('medicine saved', 'toast');

      await device.setTime('2027-01-08T10:30:00-05:00');
      await app.pressRow('Metformin');
      await app.pressRow(t('doses:sheet.openMedicine'));
      await app.fillField(t('medicineEditor:dose'), '850');
      await app.pressButton(t('medicineEditor:save'));
      await app.pressButton(t('regimenChange:save.change'));
      await app.waitForText(t('settings:followUpOffer.title'));
      await capture('changed dose, follow-up offer');
      await app.pressButton(t('settings:followUpOffer.decline'));
      await app.pressRow('Metformin');
      await app.selectOption(t('doses:status.taken'));
      await app.closeSheet();
      await capture('all done');

      await device.setTime('2027-01-01T10:30:00-05:00');
      await app.waitForText(t('clock:title'));
      await capture('clock question', 'sheet');
      await app.pressButton(t('clock:dismiss'));
      await capture('clock notice');
    },
  },
  {
    name: 'log a dose',
    async run({ app, t, capture }) {
      await app.pressButton(t('today:logOtherDose'));
      await app.pressButton(t('doses:logForm.save'));
      await capture('missing medicine');
      await app.pressRow(t('doses:logForm.medicine'));
      await capture('medicines', 'sheet');
      await app.page.getByRole('radio', { name: 'Metformin' }).click();
      await app.page.getByRole('dialog').waitFor({ state: 'detached' });
      await capture('extra dose');
      await app.fillField(t('doses:logForm.amount'), '0');
      await app.pressRow(t('doses:logForm.time'));
      await app.pickDateTime('23:00');
      await capture('invalid values');
      await app.goBack();
      await app.pressButton(t('common:discardChanges.discard'));

      await app.pressRow('Paracetamol');
      await app.pressButton(t('doses:logForm.save'));
      await capture('logged', 'toast');
      await app.pressRow('Paracetamol');
      await app.pressButton(t('doses:logForm.save'));
      await capture('limit warning', 'sheet');
    },
  },
];
