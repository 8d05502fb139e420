import type { SystemSettings, SystemSettingsPage } from '../../src/shared/platform/permissions';
import type {
  Haptics,
  LaunchScreen,
  Logger,
  ScreenPrivacy,
} from '../../src/shared/platform/PlatformServices';

/** The services that return nothing to the app. Their fakes only record the calls. */
export interface RecordingServices {
  haptics: Haptics & { count: number };
  launchScreen: LaunchScreen & { isHidden: boolean };
  logger: Logger & { entries: { operation: string; error: unknown }[] };
  screenPrivacy: ScreenPrivacy & { isAppSwitcherHidden: boolean };
  systemSettings: SystemSettings & { openedPages: SystemSettingsPage[] };
}

export function createRecordingServices(): RecordingServices {
  const services: RecordingServices = {
    haptics: {
      count: 0,
      playLightImpact() {
        services.haptics.count += 1;
      },
    },
    launchScreen: {
      isHidden: false,
      async hide() {
        services.launchScreen.isHidden = true;
      },
    },
    logger: {
      entries: [],
      logError(operation, error) {
        services.logger.entries.push({ operation, error });
      },
    },
    screenPrivacy: {
      isAppSwitcherHidden: false,
      setAppSwitcherHidden(isHidden) {
        services.screenPrivacy.isAppSwitcherHidden = isHidden;
      },
    },
    systemSettings: {
      openedPages: [],
      async openPage(page) {
        services.systemSettings.openedPages.push(page);
      },
    },
  };
  return services;
}
