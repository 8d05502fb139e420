import type { ScreenFlow } from './ScreenFlow';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

export const SETTINGS_FLOWS: ScreenFlow[] = [
  {
    name: 'settings',
    async run({ app, t, capture }) {
      await app.openTab('settings');
      await capture('main');
      for (const setting of ['language', 'theme', 'units'] as const) {
        await app.pressRow(t(`settings:${setting}.title`));
        await capture(setting, 'sheet');
        await app.closeSheet();
      }

      await app.pressRow(t('settings:about.title'));
      await capture('about');
      await app.pressRow(t('settings:about.licenses.icons'));
      await capture('license', 'sheet');
      await app.closeSheet();
      await app.goBack();

      await app.pressRow(t('settings:reminders.title'));
      await app.toggleSwitch(t('settings:followUps.title'));
      await capture('reminders');
      await app.pressRow(t('settings:followUps.interval'));
      await capture('follow-up interval', 'sheet');
      await app.closeSheet();
      await app.pressRow(t('settings:followUps.count'));
      await capture('follow-up count', 'sheet');
    },
  },
  ...(['ios', 'android'] as const).map((platform): ScreenFlow => ({
    name: `reminder styles on ${platform}`,
    launchOptions: { platform },
    async run({ app, t, capture }) {
      await app.openTab('settings');
      await app.pressRow(t('settings:reminders.title'));
      await capture('settings');
      await app.goBack();

      await app.openTab('medicines');
      await app.pressButton(t('medicineList:add'));
      await app.pressRow(t('settings:reminderStyle.title'));
      await capture('styles', 'sheet');
      await app.selectOption(t('settings:reminderStyle.insistent.label'));
      await capture('insistent');
    },
  })),
  {
    name: 'profile',
    async run({ app, t, capture, device }) {
      await app.openTab('settings');
      await app.pressRow(t('profile:title'));
      await capture('initials');
      await device.setPhotoPermission('denied');
      await app.pressButton(t('profile:photo.add'));
      await app.pressButton(t('profile:photo.camera.action'));
      await app.waitForText(t('profile:photo.camera.deniedTitle'));
      await capture('camera denied', 'sheet');
      await app.pressButton(t('profile:notNow'));

      await device.setPhotoPermission('granted');
      await app.pressButton(t('profile:photo.add'));
      await app.chooseFile(t('profile:photo.library.action'), PHOTO_PATH);
      await app.pressButton(t('profile:photo.change'));
      await capture('photo sources', 'sheet');
      await app.closeSheet();
      await app.fillField(t('profile:name.label'), '');
      await app.pressButton(t('profile:editor.save'));
      await capture('photo without a name');
    },
  },
];
