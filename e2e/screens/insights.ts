import type { ScreenFlow } from './ScreenFlow';

export const INSIGHTS_FLOWS: ScreenFlow[] = [
  {
    name: 'insights',
    async run({ app, t, capture }) {
      await app.openTab('insights');
      await capture('by day');
      await app.selectOption(t('insights:view.category'));
      await capture('blood pressure for 7 days');
      await app.pressButton(t('insights:period.previous'));
      await capture('single medicine change');
      await app.pressButton(t('insights:period.next'));
      await app.selectOption(t('units:dayCount', { count: 30 }));
      await capture('medicine changes');
      await app.pressButton(t('insights:period.previous'));
      await app.selectOption(t('readings:kind.sugar'));
      await capture('blood sugar for the previous 30 days');
      await app.selectOption(t('readings:context.random'));
      await capture('not enough data');
      await app.pressButton(t('insights:period.next'));
      await app.selectOption(t('insights:period.year'));
      await app.selectOption(t('readings:kind.sleep'));
      await app.page.getByRole('img', { name: t('readings:kind.sleep') }).click();
      await capture('touched week of sleep');
      await app.pressButton(t('report:title'));
      await capture('report');
    },
  },
];
