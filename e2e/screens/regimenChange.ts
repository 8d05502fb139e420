import type { ScreenFlow } from './ScreenFlow';

export const REGIMEN_CHANGE_FLOWS: ScreenFlow[] = [
  {
    name: 'change sheet',
    async run({ app, t, capture }) {
      const saveDraft = (): Promise<void> => app.pressButton(t('medicineEditor:save'));
      await app.openTab('medicines');

      await app.pressRow('Lisinopril');
      await app.fillField(t('medicineEditor:strength'), '20 mg');
      await saveDraft();
      await capture('now', 'sheet');
      await app.selectOption(t('regimenChange:otherDate'));
      await app.pickDateTime('2027-01-11');
      await capture('from a date', 'sheet');
      await app.pressButton(t('common:discardChanges.keepEditing'));

      await app.pressRow(t('medicineEditor:ends'));
      await app.selectOption(t('medicineEditor:end.kind.date'));
      await app.pickDateTime('2026-12-01');
      await saveDraft();
      await capture('end in the past', 'sheet');
    },
  },
  {
    name: 'varying change sheet',
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await app.pressRow('Insulin');
      await app.selectOption(t('medicineEditor:repeat.more'));
      await app.selectOption(t('medicineEditor:steps.title'));
      for (const number of [1, 2]) {
        await app.fillField(t('medicineEditor:steps.stepDose', { number }), String(12 / number));
        await app.fillField(t('medicineEditor:steps.stepDuration', { number }), '3');
      }
      await app.pressButton(t('common:done'));
      await app.pressButton(t('medicineEditor:save'));
      await capture('amounts by time to steps', 'sheet');
    },
  },
  {
    name: 'pause sheet',
    async run({ app, t, capture, device }) {
      const saveDraft = (): Promise<void> => app.pressButton(t('medicineEditor:save'));
      await app.openTab('medicines');

      await app.pressRow('Prednisone');
      await app.toggleSwitch(t('medicineEditor:active'));
      await saveDraft();
      await capture('pause', 'sheet');
      await app.pressButton(t('regimenChange:save.pause'));

      await device.setTime('2027-01-12T09:00:00-05:00');
      await app.pressRow('Prednisone');
      await app.toggleSwitch(t('medicineEditor:active'));
      await saveDraft();
      await capture('resume a taper', 'sheet');
    },
  },
  {
    name: 'paused course',
    async run({ app, t, capture }) {
      const saveDraft = (): Promise<void> => app.pressButton(t('medicineEditor:save'));
      await app.openTab('medicines');

      await app.pressRow('Lisinopril');
      await app.pressRow(t('medicineEditor:ends'));
      await app.selectOption(t('medicineEditor:end.kind.doses'));
      await app.fillField(t('medicineEditor:end.count.doses'), '5');
      await app.toggleSwitch(t('medicineEditor:active'));
      await saveDraft();
      await app.pressRow(t('regimenChange:resumeDate'));
      await app.pickDateTime('2027-01-20');
      await capture('question', 'sheet');
      await app.selectOption(t('regimenChange:keepCourseEnd'));
      await capture('ends in the pause', 'sheet');
      await app.pressButton(t('regimenChange:save.pause'));
      await app.pressRow('Lisinopril');
      await app.selectOption(t('medicineOverview:segment.overview'));
      await app.pressRow(t('medicineOverview:actions.changeEnd'));
      await app.selectOption(t('regimenChange:keepCourseEnd'));
      await capture('new end of the pause', 'sheet');
      await app.closeSheet();
      await app.selectOption(t('medicineOverview:segment.details'));
      await app.fillField(t('medicineEditor:strength'), '20 mg');
      await saveDraft();
      await capture('change during the pause', 'sheet');
    },
  },
  {
    name: 'later start',
    async run({ app, t, capture }) {
      await app.openTab('medicines');
      await app.pressRow('Lisinopril');
      await app.pressRow(t('medicineEditor:starts'));
      await app.pickDateTime('2027-01-10');
      await app.pressButton(t('medicineEditor:save'));
      await capture('pause until then', 'sheet');
      await app.pressButton(t('common:discardChanges.keepEditing'));

      await app.selectOption(t('medicineEditor:repeat.interval'));
      await app.fillField(t('medicineEditor:repeat.intervalLabel'), '7');
      await app.pressButton(t('medicineEditor:save'));
      await capture('first dose too close', 'sheet');
    },
  },
];
