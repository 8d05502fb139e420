import type { ScreenFlow } from './ScreenFlow';

export const TODAY_FLOWS: ScreenFlow[] = [
  {
    name: 'today',
    async run({ app, t, capture }) {
      await app.waitForText(t('today:logDose'));
      await capture('full');

      await app.pressRow('Prednisone');
      await capture('pending dose', 'sheet');
      await app.selectOption(t('doses:status.skipped'));
      await app.page.getByRole('checkbox', { name: t('doses:skipReason.ranOut') }).click();
      await capture('skipped dose', 'sheet');
      await app.selectOption(t('doses:status.taken'));
      await app.pressRow(t('doses:details.amount'));
      await app.fillField(t('doses:details.amount'), '1.5');
      await app.fillField(t('doses:details.note'), 'After lunch');
      await capture('dose details');
      await app.pressButton(t('doses:details.save'));
      await capture('taken dose', 'sheet');
      await app.closeSheet();

      await app.pressRow(t('today:take'));
      await capture('dose taken', 'toast');
    },
  },
  {
    name: 'today on a long day',
    launchOptions: { scenario: 'polypharmacy', now: '2027-01-08T15:00:00-05:00' },
    async run({ app, t, capture, device }) {
      await app.waitForText(t('today:logDose'));
      await device.setAppState('background');
      await device.setTime('2027-01-08T20:00:00-05:00');
      await device.setAppState('active');
      await app.waitForText(t('today:nextDose.dueNow'));
      await capture('evening', 'list');

      await app.page.getByRole('button', { expanded: false }).last().click();
      // The list recycles its cells, so the first button in the DOM need not be the topmost one.
      await app.page
        .getByRole('button', { name: /\b(4|16):00/ })
        .filter({ hasText: t('doses:takeAll.label') })
        .click();
      await capture('when taken', 'sheet');
      await app.pressButton(t('doses:when.justNow'));
      await capture('group taken', 'toast');
      await app.page.getByRole('button', { expanded: true }).click();
      await app.pressRow('Apixaban');
      await capture('due dose', 'sheet');
      await app.pressRow(t('doses:sheet.remindAt'));
      await app.pickDateTime('21:30');
      await app.selectOption(t('doses:status.taken'));
      await app.waitForText(t('doses:gapWarning.title'));
      await capture('short gap question', 'sheet');
      await app.closeSheet();
      await app.closeSheet();
      await capture('short gaps', 'list');

      await app.openTab('medicines');
      await app.pressButton(t('currentMedicines:title'));
      await capture('medicine list');
    },
  },
  {
    name: 'calendar',
    async run({ app, t, capture }) {
      await app.pressButton(t('doses:calendar.title'));
      await capture('today');
      await app.page.getByRole('radio').nth(11).click();
      await capture('planned day');
      await app.pressButton(t('doses:calendar.previousMonth'));
      await capture('past month');
    },
  },
  {
    name: 'today over time',
    async run({ app, t, capture, device }) {
      await app.waitForText(t('today:logDose'));
      await device.setTime('2027-01-08T13:01:00-05:00');
      const [reminder] = (await device.listDeliveredNotifications()).slice(-1);
      await device.pressNotificationAction(reminder?.id ?? '', 'open');
      await app.waitForText(t('today:fromReminder'));
      await capture('opened from a reminder');

      await device.setAppState('background');
      await device.setTime('2027-01-08T15:30:00-05:00');
      await device.setAppState('active');
      await app.page.getByText(t('today:fromReminder')).first().waitFor({ state: 'detached' });
      await capture('missed doses');
      await device.setTimeZone('Atlantic/Azores');
      await app.waitForText(t('today:travel.title'));
      await capture('after travel');
      await app.pressButton(t('common:moreNotices', { count: 1 }));
      await capture('all notices', 'list');
    },
  },
  {
    name: 'today with one medicine',
    launchOptions: { scenario: 'empty', now: '2027-01-08T07:30:00-05:00' },
    async run({ app, t, capture, device }) {
      await app.completeOnboarding();
      await app.pressButton(t('doses:addMedicine'));
      await app.fillField(t('medicineEditor:name'), 'Metformin');
      await app.fillField(t('medicineEditor:strength'), '500 mg');
      await app.pressRow(t('doses:fraction.title'));
      await capture('parts of a tablet', 'sheet');
      await app.page.getByRole('radio', { name: /^1½/ }).click();
      await app.pressButton(t('medicineEditor:save'));
      await capture('medicine saved', 'toast');

      await device.setTime('2027-01-08T10:30:00-05:00');
      await app.pressRow('Metformin');
      await app.pressRow(t('doses:sheet.openMedicine'));
      await app.fillField(t('medicineEditor:strength'), '850 mg');
      await app.pressButton(t('medicineEditor:save'));
      await app.pressButton(t('regimenChange:save.change'));
      await app.waitForText(t('settings:followUpOffer.title'));
      await capture('changed strength, follow-up offer');
      await app.pressButton(t('settings:followUpOffer.decline'));
      await app.pressRow('Metformin');
      await app.selectOption(t('doses:status.taken'));
      await app.pressButton(t('doses:when.onTime'));
      await app.waitForText(t('doses:sheet.takenAt'));
      await app.pressButton(t('common:done'));
      await capture('all done');

      await device.setTime('2027-01-10T04:00:00-05:00');
      await app.waitForText(t('today:fromYesterday'));
      await capture('from yesterday');
      await app.pressRow(t('today:skip'));
      await capture('early skip question', 'sheet');
      await app.closeSheet();
      await app.pressRow(t('today:fromYesterday'));
      await app.page.getByRole('button', { name: `, ${t('doses:status.missed')}` }).click();
      await app.selectOption(t('doses:status.taken'));
      await app.pressButton(t('doses:when.otherTime'));
      await app.waitForText(t('doses:logForm.date'));
      await capture('another time', 'sheet');
      await app.closeSheet();
      await app.closeSheet();

      await device.setTime('2027-01-01T10:30:00-05:00');
      await app.waitForText(t('clock:title'));
      await capture('clock question', 'sheet');
      await app.pressButton(t('clock:dismiss'));
      await capture('clock notice');
      await app.pressButton(t('doses:calendar.title'));
      await capture('day without doses');
    },
  },
  {
    name: 'log a dose',
    async run({ app, t, capture }) {
      async function selectMedicine(name: string): Promise<void> {
        await app.page.getByRole('radio', { name }).click();
        await app.page.getByRole('dialog').waitFor({ state: 'detached' });
      }

      async function openFormFor(medicineName: string): Promise<void> {
        await app.pressButton(t('today:logDose'));
        await app.pressRow(t('doses:logForm.medicine'));
        await selectMedicine(medicineName);
      }

      await app.pressButton(t('today:logDose'));
      await app.pressButton(t('doses:logForm.save'));
      await capture('missing medicine');
      await app.pressRow(t('doses:logForm.medicine'));
      await capture('medicines', 'sheet');
      await selectMedicine('Prednisone');
      await capture('scheduled dose');
      await app.selectOption(t('doses:logForm.extraDose'));
      await capture('extra dose');
      await app.fillField(t('doses:logForm.amount'), '0');
      await app.pressRow(t('doses:logForm.time'));
      await app.pickDateTime('23:00');
      await capture('invalid values');
      await app.goBack();
      await app.pressButton(t('common:discardChanges.discard'));

      await openFormFor('Lisinopril');
      await app.pressButton(t('doses:logForm.save'));
      await capture('extra dose question', 'sheet');
      await app.closeSheet();
      await app.pressRow(t('doses:logForm.medicine'));
      await selectMedicine('Paracetamol');
      await app.pressButton(t('doses:logForm.save'));
      await capture('logged', 'toast');
      await openFormFor('Paracetamol');
      await app.pressButton(t('doses:logForm.save'));
      await capture('limit warning', 'sheet');
    },
  },
];
