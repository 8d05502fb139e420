import type { ScreenFlow } from './ScreenFlow';

export const MEDICINE_FLOWS: ScreenFlow[] = [
  {
    name: 'medicines',
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await capture('full');
      await app.pressButton(t('medicineList:search'));
      await app.page.getByRole('searchbox').fill('Ibuprofen');
      await capture('no match');
      await app.pressButton(t('medicineList:showAll'));

      await app.pressRow(t('medicines:refill.addFor', { name: '' }));
      await app.fillField(t('medicineList:supply.refill.field'), '60');
      await capture('refill');
      await app.fillField(t('medicineList:supply.refill.field'), '');
      await app.selectOption(t('medicineList:supply.correction.title'));
      await app.pressButton(t('medicineList:supply.correction.save'));
      await capture('missing count');
      await app.goBack();

      await app.revealDeleteButton('Insulin');
      await capture('swiped row', 'list');
      await app.page
        .getByRole('button', { name: 'Insulin' })
        .filter({ hasNotText: 'Insulin' })
        .click();
      await capture('delete', 'sheet');
    },
  },
  {
    name: 'past courses',
    launchOptions: { scenario: 'pastCourses' },
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await app.waitForText(t('medicineList:showAll'));
      await capture('collapsed');
      await app.pressButton(t('currentMedicines:title'));
      await capture('empty medicine list');
      await app.pressButton(t('medicineList:add'));
      await app.fillField(t('medicineEditor:name'), 'Metformin');
      await app.fillField(t('medicineEditor:dose'), '500');
      await app.pressButton(t('medicineEditor:save'));
      await app.waitForText(t('currentMedicines:section.daily'));
      await app.goBack();
      await app.openTab('today');
      await app.waitForText(t('doses:status.earlier'));
      await capture('earlier dose');
      await app.pressButton(t('today:logDose'));
      await app.pressRow(t('doses:logForm.medicine'));
      await capture('medicine choice', 'sheet');
    },
  },
  {
    name: 'history',
    async run({ app, t, capture, device }) {
      await app.openTab('medicines');
      await app.pressButton(t('medicineList:history'));
      await capture('full', 'list');
      await app.pressRow('Estradiol');
      await capture('dose', 'sheet');
      await app.pressRow(t('doses:sheet.delete'));
      await app.waitForText(t('doses:deleteConfirmation.title'));
      await capture('delete dose', 'sheet');
      await app.closeSheet();
      await device.setTime('2027-01-09T00:10:00-05:00');
      await capture('unchangeable dose', 'sheet');
      await app.closeSheet();

      await app.pressButton(t('history:deleteBefore.title'));
      await capture('delete before', 'sheet');
      await app.pressRow(t('history:deleteBefore.date'));
      await app.pickDateTime('2027-01-01');
      await capture('delete before a date', 'sheet');
      await app.closeSheet();

      await app.pressRow(t('history:filter.medicine'));
      await capture('medicine filter', 'sheet');
      await app.page.getByRole('radio', { name: 'Paracetamol' }).click();
      await app.pressRow(t('history:filter.status'));
      await capture('status filter', 'sheet');
      await app.selectOption(t('doses:status.missed'));
      await app.waitForText(t('history:noMatch.title'));
      await capture('no match');
    },
  },
];
