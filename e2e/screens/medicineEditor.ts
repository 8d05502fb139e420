import type { EditorSection } from '../../src/screens/medicineEditor/form/editorSections';
import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

async function openNewMedicine(app: AppDriver): Promise<void> {
  await app.openTab('medicines');
  await app.pressButton(app.t('medicineList:add'));
}

async function openSchedule(app: AppDriver, kind: EditorSection): Promise<void> {
  await app.selectOption(app.t('medicineEditor:repeat.more'));
  await app.selectOption(app.t(`medicineEditor:${kind}.title`));
}

export const MEDICINE_EDITOR_FLOWS: ScreenFlow[] = [
  {
    name: 'new medicine',
    async run({ app, t, capture }) {
      await openNewMedicine(app);
      await capture('blank');
      await app.pressButton(t('medicineEditor:save'));
      await capture('missing values');
      await app.pressRow(t('medicineEditor:unit'));
      await capture('units', 'sheet');
      await app.closeSheet();

      await app.fillField(t('medicineEditor:name'), 'Warfarin');
      await app.fillField(t('medicineEditor:dose'), '5');
      await app.selectOption(t('medicineEditor:times.preset.twice'));
      await capture('twice a day');
      await app.selectOption(t('medicineEditor:repeat.weekdays'));
      await capture('weekdays');
      await app.selectOption(t('medicineEditor:repeat.interval'));
      await app.pressRow(t('medicineEditor:ends'));
      await app.selectOption(t('medicineEditor:end.kind.date'));
      await app.pickDateTime('2027-02-20');
      await app.toggleSwitch(t('medicineEditor:active'));
      await capture('paused interval');
      await app.goBack();
      await capture('discard changes', 'sheet');
    },
  },
  {
    name: 'medicine label',
    async run({ app, t, capture }) {
      await openNewMedicine(app);
      await app.fillField(t('medicineEditor:name'), 'Cefalexin');
      await app.fillField(t('medicineEditor:strength'), '500 mg');
      await app.selectOption(t('medicines:form.capsule'));
      await app.pressButton(t('medicineEditor:appearance.open'));
      await app.selectOption(t('medicineEditor:appearance.drawingColorName.yellow'));
      await capture('appearance', 'sheet');
      await app.pressRow(t('medicineEditor:appearance.background'));
      await capture('background', 'sheet');
      await app.closeSheet();
      await app.closeSheet();

      await app.fillField(t('medicineEditor:dose'), '500');
      await app.pressButton(t('medicineEditor:save'));
      await capture('many capsules', 'sheet');
      await app.closeSheet();

      await app.fillField(t('medicineEditor:dose'), '1');
      await app.pressButton(t('medicineEditor:hourInterval.title'));
      await capture('every few hours', 'sheet');
      await app.pressButton(t('medicineEditor:hourInterval.apply'));
      await app.pressRow(t('medicineEditor:ends'));
      await capture('ends', 'sheet');
      await app.selectOption(t('medicineEditor:end.kind.doses'));
      await app.fillField(t('medicineEditor:end.count.doses'), '21');
      await capture('counted course');

      await app.selectOption(t('medicines:form.other'));
      await app.selectOption(t('medicines:form.spray'));
      await capture('unit question');
      await app.pressRow(t('medicineEditor:supply.title'));
      await app.toggleSwitch(t('medicineEditor:supply.switch'));
      await capture('counted supply');
    },
  },
  {
    name: 'schedules',
    async run({ app, t, capture }) {
      await openNewMedicine(app);
      await app.fillField(t('medicineEditor:strength'), '5 mg');
      await app.fillField(t('medicineEditor:dose'), '1½');
      await app.selectOption(t('medicineEditor:repeat.more'));
      await capture('kinds', 'sheet');
      await app.closeSheet();

      for (const kind of ['byWeekday', 'cycle', 'monthly', 'asNeeded', 'weekly'] as const) {
        await openSchedule(app, kind);
        await capture(kind);
        await app.goBack();
      }

      await openSchedule(app, 'steps');
      await app.pressButton(t('common:done'));
      await capture('incomplete taper');
      await app.goBack();
      await capture('error in a section');
      await app.pressRow(t('medicineEditor:steps.title'));
      for (const number of [1, 2]) {
        await app.fillField(t('medicineEditor:steps.stepDose', { number }), String(3 / number));
        await app.fillField(t('medicineEditor:steps.stepDuration', { number }), '2');
      }
      await capture('taper');
      await app.toggleSwitch(t('medicineEditor:steps.endless'));
      await capture('taper without end');
      await app.pressButton(t('common:done'));
      await capture('weekly steps');
    },
  },
  {
    name: 'edit medicine',
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await app.pressRow('Metformin');
      await app.pressRow(t('medicineEditor:unit'));
      await app.selectOption(t('units:unitName.mg'));
      await app.fillField(t('medicineEditor:dose'), '850');
      await capture('changed dose');
      await app.pressButton(t('medicineEditor:supply.review'));
      await app.fillField(t('medicineEditor:supply.amountPerItem.tablet'), '850');
      await capture('supply');
      await app.goBack();
      await app.pressRow(t('medicineEditor:byTime.title'));
      await app.toggleSwitch(t('medicineEditor:byTime.switch'));
      await capture('amount for each time');
      await app.goBack();
      await app.goBack();
      await app.pressButton(t('common:discardChanges.discard'));

      await app.pressRow('Prednisone');
      await capture('taper');
      const name = await app.page
        .getByRole('textbox', { name: t('medicineEditor:name') })
        .inputValue();
      await app.pressRow(t('medicineEditor:supply.title'));
      await app.toggleSwitch(t('medicineEditor:supply.switch'));
      await capture('new supply');
      await app.goBack();
      await app.goBack();
      await app.pressButton(t('common:discardChanges.discard'));

      await app.pressButton(t('medicineList:add'));
      await app.fillField(t('medicineEditor:name'), name);
      await capture('duplicate name');
    },
  },
];
