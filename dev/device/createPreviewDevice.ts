import type { ReminderPermissionStatus } from '../../src/shared/platform/permissions';
import { isTouchGuardActive } from '../../src/shared/ui/buttons/touchGuard';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { restartPreview, validateTimeZone } from '../launchOptions';
import { storeDatabaseFile } from '../storage/createPersistentDatabase';
import { replaceDeviceRecord } from '../storage/deviceRecord';
import { decodeBase64 } from '../storage/filePatch';
import type { PreviewDevice } from './PreviewDevice';
import type { PreviewState } from './PreviewState';

export function createPreviewDevice(
  state: PreviewState,
  fakes: FakeServices,
  appStartPromise: Promise<void>,
): PreviewDevice {
  const { appState, clock, reminderScheduler } = fakes;

  // The fakes use no timers, so a notification sync in progress ends before the next macrotask.
  async function waitForNotificationSync(): Promise<void> {
    await appStartPromise;
    await new Promise(resolve => setTimeout(resolve));
  }

  // A permission changes in the system settings, so an open app leaves the foreground meanwhile.
  function setPermissionStatus(status: Partial<ReminderPermissionStatus>): void {
    const previousAppStatus = appState.getStatus();
    appState.setStatus('background');
    fakes.reminderPermissions.setStatus(status);
    appState.setStatus(previousAppStatus);
  }

  function assertAndroid(): void {
    if (state.platform !== 'android') {
      throw new Error(`This permission requires the platform android, received ${state.platform}`);
    }
  }

  return {
    async setTime(isoInstant) {
      clock.setTime(isoInstant);
      await reminderScheduler.deliverDue();
      await reminderScheduler.broadcastTimeChange();
    },
    setTimeZone(ianaName) {
      clock.setTimeZone(validateTimeZone(ianaName));
      void reminderScheduler.broadcastTimeChange();
    },
    setAppState: appState.setStatus,
    setColorScheme: fakes.appearance.setDeviceColorScheme,
    setLocale: fakes.locale.setLocale,
    setNotificationPermission(answer) {
      setPermissionStatus({ areNotificationsAllowed: answer === 'granted' });
    },
    setExactAlarmPermission(answer) {
      assertAndroid();
      if (answer === 'denied' && state.permissionStatus.areExactAlarmsAllowed) {
        reminderScheduler.dropAlarms();
      }
      setPermissionStatus({ areExactAlarmsAllowed: answer === 'granted' });
    },
    setInsistentChannelPermission(answer) {
      assertAndroid();
      setPermissionStatus({ isInsistentChannelAllowed: answer === 'granted' });
    },
    setPhotoPermission(answer) {
      state.isPhotoAccessAllowed = answer === 'granted';
    },
    setBiometricOutcome: fakes.biometrics.setOutcome,
    setFault(fault) {
      state.fault = fault;
    },
    listPendingNotifications: () => waitForNotificationSync().then(reminderScheduler.listPending),
    listDeliveredNotifications: () =>
      waitForNotificationSync().then(reminderScheduler.listDelivered),
    async pressNotificationAction(notificationId, type) {
      const handlerCompletion = reminderScheduler.pressAction(notificationId, type);
      if (type === 'open') {
        appState.setStatus('active');
      }
      await handlerCompletion;
    },
    dismissNotification: reminderScheduler.dismiss,
    isTouchGuardActive,
    resetScenario(scenario, platform = state.platform) {
      const { timeZone, localeTag, colorScheme, textScale } = state;
      const now = new Date(state.nowMs).toISOString();
      restartPreview({
        scenario,
        platform,
        now,
        timeZone,
        locale: localeTag,
        colorScheme,
        textScale,
      });
    },
    async loadDatabase(base64) {
      replaceDeviceRecord({ state, database: await storeDatabaseFile(decodeBase64(base64)) });
      restartPreview();
    },
    restart: restartPreview,
  };
}
