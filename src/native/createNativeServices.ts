import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { bufferToString } from 'react-native-quick-crypto';

import type { PlatformServices } from '../shared/platform/PlatformServices';
import { appState } from './appState';
import { clock } from './clock';
import { createAppearance } from './createAppearance';
import { DateTimePicker } from './DateTimePicker';
import { deviceLocale } from './deviceLocale';
import { fileDialogs } from './files/fileDialogs';
import { pdfExporter } from './files/pdfExporter';
import { logger } from './logger';
import { photoPicker } from './photoPicker';
import { createReminderScheduler } from './reminders/createReminderScheduler';
import { reminderPermissions } from './reminders/reminderPermissions';
import { systemSettings } from './reminders/systemSettings';
import { createBiometrics } from './security/createBiometrics';
import { cryptoProvider } from './security/cryptoProvider';
import { keychain } from './security/keychain';
import { NativeScreenPrivacy } from './specs/NativeScreenPrivacy';
import { createDatabaseDriver } from './storage/createDatabaseDriver';
import { fileStore } from './storage/fileStore';
import { flagStore } from './storage/flagStore';

/** Call once per process: the services own the database connection and the Notifee handlers. */
export function createNativeServices(): PlatformServices {
  return {
    appearance: createAppearance(),
    appState,
    biometrics: createBiometrics(logger),
    clock,
    crypto: cryptoProvider,
    databaseDriver: createDatabaseDriver(),
    DateTimePicker,
    decodeUtf8: buffer => bufferToString(buffer, 'utf8'),
    fileDialogs,
    fileStore,
    flagStore,
    haptics: { playLightImpact: () => HapticFeedback.trigger('impactLight') },
    keychain,
    launchScreen: { hide: () => BootSplash.hide({ fade: true }) },
    locale: deviceLocale,
    logger,
    pdfExporter,
    photoPicker,
    reminderPermissions,
    reminderScheduler: createReminderScheduler(logger),
    screenPrivacy: {
      setAppSwitcherHidden: isHidden => NativeScreenPrivacy?.setAppSwitcherHidden(isHidden),
    },
    systemSettings,
  };
}
