import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

async function openManage(app: AppDriver): Promise<void> {
  await app.openTab('health');
  await app.pressButton(app.t('readings:manage.title'));
}

/** Types `text` into the editor's first field, which has the focus. */
async function typeReading(app: AppDriver, kindName: string, text: string): Promise<void> {
  await app.pressButton(app.t('readings:logReading'));
  await app.selectOption(kindName);
  await app.page.getByRole('textbox').first().fill(text);
}

export const MANAGE_READINGS_FLOWS: ScreenFlow[] = [
  {
    name: 'reading kinds',
    async run({ app, t, capture }) {
      await openManage(app);
      await capture('manage');
      await app.pressRow(t('readings:manage.kinds'));
      await app.toggleSwitch(t('readings:kind.temperature'));
      await app.toggleSwitch(t('readings:kind.inr'));
      await app.pressRow(t('readings:userKind.custom.add'));
      await app.pressButton(t('readings:manage.save'));
      await capture('own kind without a name');
      await app.goBack();
      await app.pressRow(t('readings:userKind.symptom.add'));
      await app.fillField(t('readings:userKind.name'), 'Migraine');
      await app.pressButton(t('readings:manage.save'));
      await capture('kinds');
      await app.pressButton(t('readings:userKind.edit', { name: 'Migraine' }));
      await app.pressButton(t('common:remove', { label: 'Migraine' }));
      await capture('delete kind', 'sheet');
      await app.closeSheet();
      await app.goBack();
      await app.goBack();
      await app.goBack();

      await typeReading(app, 'Migraine', '0');
      await capture('symptom editor');
      await app.pressButton(t('readings:editor.save'));
      await typeReading(app, t('readings:kind.bp'), '150/95/120');
      await app.pressButton(t('readings:editor.save'));
      await capture('tiles', 'list');
      await app.selectOption(t('readings:kind.inr'));
      await capture('empty kind');
    },
  },
  {
    name: 'target range',
    async run({ app, t, capture }) {
      await openManage(app);
      await app.pressRow(t('readings:kind.sugar'));
      await capture('default');
      await app.page.getByRole('textbox').nth(1).fill('60');
      await app.pressButton(t('readings:manage.save'));
      await capture('inverted');
    },
  },
  {
    name: 'reading reminder',
    launchOptions: { scenario: 'demo' },
    async run({ app, t, capture }) {
      await openManage(app);
      await capture('none');
      await app.pressButton(t('readings:reminder.add'));
      await app.pressButton(t('readings:reminder.addTime'));
      await app.pickDateTime('20:00');
      await app.pressRow(t('readings:reminder.ends'));
      await app.pickDateTime('2027-01-15');
      await capture('editor');
      await app.pressButton(t('readings:manage.save'));
      await app.goBack();
      await app.openTab('today');
      await capture('today');
    },
  },
];
