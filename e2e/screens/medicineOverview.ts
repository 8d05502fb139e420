import { type AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

async function openOverview(app: AppDriver, medicineName: string): Promise<void> {
  await app.pressRow(medicineName);
  await app.selectOption(app.t('medicineOverview:segment.overview'));
}

async function pickResumeDate(app: AppDriver, date: string): Promise<void> {
  await app.pressRow(app.t('regimenChange:resumeDate'));
  await app.pickDateTime(date);
}

export const MEDICINE_OVERVIEW_FLOWS: ScreenFlow[] = [
  {
    name: 'overview',
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await openOverview(app, 'Paracetamol');
      await capture('as needed');
      await app.goBack();
      await openOverview(app, 'Metformin');
      await capture('low supply');
      await app.goBack();

      await openOverview(app, 'Lisinopril');
      await app.pressButton(t('medicineOverview:newChange.title'));
      await app.fillField(t('medicineEditor:strength'), '20 mg');
      await capture('new change');
      await app.pressButton(t('medicineEditor:save'));
      await app.selectOption(t('regimenChange:otherDate'));
      await app.pickDateTime('2027-02-01');
      await app.pressButton(t('regimenChange:save.change'));
      await capture('planned change');
      await app.pressRow(t('medicineOverview:cancel.version.action'));
      await capture('cancel change', 'sheet');
      await app.closeSheet();
      await app.pressRow(t('medicineOverview:actions.edit'));
      await capture('edit planned change');
    },
  },
  {
    name: 'pause several',
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await app.pressButton(t('pauses:pause.title'));
      await app.pressButton(t('regimenChange:save.pause'));
      await capture('no selection');
      await app.pressButton(t('pauses:selectAll'));
      await pickResumeDate(app, '2027-01-20');
      const count = await app.page.getByRole('checkbox', { checked: true }).count();
      await app.pressButton(t('pauses:pause.save', { count }));
      await capture('step question');
      await app.page.getByRole('radio').last().click();
      await app.pressButton(t('pauses:pause.save', { count }));
      await capture('paused');

      await openOverview(app, 'Prednis');
      await capture('overview');
      await app.pressRow(t('medicineOverview:actions.changeEnd'));
      await capture('change end', 'sheet');
      await app.closeSheet();
      await app.pressRow(t('pauses:resume.action'));
      await capture('resume');
    },
  },
  {
    name: 'medicine list',
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await app.pressButton(t('currentMedicines:title'));
      await capture('full');
    },
  },
];
