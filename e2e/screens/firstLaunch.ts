import type { ScreenFlow } from './ScreenFlow';

export const FIRST_LAUNCH_FLOWS: ScreenFlow[] = [
  {
    name: 'onboarding',
    launchOptions: { scenario: 'empty', platform: 'android' },
    async run({ app, t, capture, device }) {
      await app.waitForText(t('profile:onboarding.tagline'));
      await capture('welcome');
      await app.pressButton(t('profile:onboarding.continue'));
      await capture('missing name');
      await device.setExactAlarmPermission('denied');
      await device.setInsistentChannelPermission('denied');
      await app.completeOnboarding();
      await capture('exact alarms', 'sheet');
      await app.pressButton(t('profile:notNow'));
      await app.waitForText(t('settings:banners.inexact'));
      await capture('inexact alarms banner');
      await app.openTab('settings');
      await app.pressRow(t('settings:reminders.title'));
      await capture('Android permissions');
    },
  },
  {
    name: 'empty app',
    launchOptions: { scenario: 'empty' },
    async run({ app, t, capture, device }) {
      await app.completeOnboarding();
      await app.waitForText(t('today:empty'));
      await capture('today');
      await app.openTab('medicines');
      await capture('medicines');
      await app.pressButton(t('medicineList:history'));
      await capture('history');
      await app.goBack();
      await app.openTab('health');
      await capture('health');
      await app.openTab('insights');
      await capture('insights by day');
      await app.selectOption(t('insights:view.category'));
      await capture('insights by category');
      await app.openTab('settings');
      await app.pressRow(t('settings:backup.title'));
      await capture('backup');
      await app.goBack();

      await device.setNotificationPermission('denied');
      await app.openTab('today');
      await capture('today with reminders off');
      await app.openTab('medicines');
      await capture('medicines with reminders off');
      await app.openTab('settings');
      await app.pressRow(t('settings:reminders.title'));
      await capture('reminder settings with reminders off');
    },
  },
];
