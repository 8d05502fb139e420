import type { ScreenFlow } from './ScreenFlow';

export const HEALTH_FLOWS: ScreenFlow[] = [
  {
    name: 'health',
    async run({ app, t, capture }) {
      await app.openTab('health');
      await capture('full', 'list');
      await app.selectOption(t('readings:kind.bp'));
      await app.page
        .getByRole('button', { name: t('readings:thresholds.show', { flag: '' }) })
        .first()
        .click();
      await capture('thresholds', 'sheet');
      await app.closeSheet();
      await app.selectOption(t('readings:kind.sugar'));
      await capture('blood sugar', 'list');
      await app.pressRow(t('readings:kind.sugar'));
      await capture('edit reading');
      await app.pressButton(t('readings:editor.delete'));
      await capture('reading deleted', 'toast');
    },
  },
  {
    name: 'new reading',
    async run({ app, t, capture }) {
      const unit = t('readings:unit.mmHg');
      await app.pressButton(t('readings:logReading'));
      await app.selectOption(t('readings:kind.bp'));
      await capture('blood pressure');
      await app.fillField(
        t('readings:nameWithUnit', { name: t('readings:field.systolic'), unit }),
        '80',
      );
      await app.fillField(
        t('readings:nameWithUnit', { name: t('readings:field.diastolic'), unit }),
        '90',
      );
      await app.pressButton(t('readings:editor.save'));
      await capture('inverted pressures');

      for (const kindId of ['sugar', 'sleep', 'oxygen', 'weight'] as const) {
        await app.selectOption(t(`readings:kind.${kindId}`));
        await capture(kindId);
      }
      await app.pressButton(t('readings:editor.save'));
      await capture('missing value');
      await app.selectOption(t('readings:kind.sleep'));
      await app.pressButton(t('readings:editor.save'));
      await capture('overlapping sleep');
    },
  },
];
