import { mockNotifee } from '../mocks/mockNotifee';
import { loadAdapter, type PlatformName, PLATFORMS } from '../mocks/mockPlatform';

function setUpAdapters(platform: PlatformName) {
  const { nativeModule, reactNative } = mockNotifee(platform);
  const { reminderPermissions } = loadAdapter('reminders/reminderPermissions');
  const { systemSettings } = loadAdapter('reminders/systemSettings');
  return { nativeModule, reactNative, reminderPermissions, systemSettings };
}

describe('reminderPermissions', () => {
  it("reports Android's fields as null on iOS", async () => {
    const { reminderPermissions } = setUpAdapters('ios');

    const status = await reminderPermissions.getStatus();

    expect(status).toEqual({
      areNotificationsAllowed: true,
      isChannelAllowed: null,
      isInsistentChannelAllowed: null,
      areExactAlarmsAllowed: null,
      isBatteryOptimized: null,
    });
  });

  it('reports the restrictions that apply on Android despite the permission', async () => {
    const { reminderPermissions, nativeModule } = setUpAdapters('android');
    nativeModule.settings.android.alarm = 0;
    nativeModule.isChannelBlocked.mockResolvedValue(true);
    nativeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);

    const status = await reminderPermissions.getStatus();

    expect(status).toEqual({
      areNotificationsAllowed: true,
      isChannelAllowed: false,
      isInsistentChannelAllowed: false,
      areExactAlarmsAllowed: false,
      isBatteryOptimized: true,
    });
  });

  it('reports a blocked insistent channel apart from the standard one', async () => {
    const { reminderPermissions, nativeModule } = setUpAdapters('android');
    nativeModule.isChannelBlocked.mockImplementation(async id => id === 'insistentReminders');

    const status = await reminderPermissions.getStatus();

    expect(status).toMatchObject({ isChannelAllowed: true, isInsistentChannelAllowed: false });
  });

  it.each(PLATFORMS)('requests the notification permission on %s', async platform => {
    const { reminderPermissions, nativeModule } = setUpAdapters(platform);

    await reminderPermissions.requestNotificationPermission();

    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('systemSettings', () => {
  it.each([
    ['notifications', 'openNotificationSettings', [null]],
    ['exactAlarms', 'openAlarmPermissionSettings', []],
    ['batteryOptimization', 'openBatteryOptimizationSettings', []],
  ] as const)('opens the %s page on Android', async (page, nativeMethod, expectedArguments) => {
    const { systemSettings, nativeModule } = setUpAdapters('android');

    await systemSettings.openPage(page);

    expect(nativeModule[nativeMethod].mock.calls).toEqual([expectedArguments]);
  });

  it.each([
    ['notificationChannel', 'reminders'],
    ['insistentChannel', 'insistentReminders'],
  ] as const)('opens the %s page with the channel id %s', async (page, expectedChannelId) => {
    const { systemSettings, nativeModule } = setUpAdapters('android');

    await systemSettings.openPage(page);

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(expectedChannelId);
  });

  it.each([
    ['app', 'android'],
    ['app', 'ios'],
    ['notifications', 'ios'],
  ] as const)("opens the app's own page for %s on %s", async (page, platform) => {
    const { systemSettings, reactNative } = setUpAdapters(platform);

    await systemSettings.openPage(page);

    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
