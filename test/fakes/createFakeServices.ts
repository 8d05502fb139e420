import type { PlatformServices } from '../../src/shared/platform/PlatformServices';
import { createFakeAppearance, type FakeAppearance } from './AppearanceSource';
import { createFakeAppState, type FakeAppState } from './AppStateSource';
import { createFakeBiometrics, type FakeBiometrics } from './Biometrics';
import { createFakeClock, type FakeClock } from './Clock';
import { createRecordingServices, type RecordingServices } from './createRecordingServices';
import { createFakeDatabaseDriver, type FakeDatabaseDriver } from './DatabaseDriver';
import { createFakeDeviceLocale, type FakeDeviceLocale } from './DeviceLocale';
import { createDeviceState, type DeviceOptions, type DeviceState } from './DeviceState';
import { createFakeFileDialogs, type FakeFileDialogs } from './FileDialogs';
import { createFakeFileStore, type FakeFileStore } from './FileStore';
import { createFakeFlagStore } from './FlagStore';
import { createFakeKeychain } from './Keychain';
import { createFakePdfExporter, type FakePdfExporter } from './PdfExporter';
import { createFakePhotoPicker, type FakePhotoPicker } from './PhotoPicker';
import { createFakeReminderPermissions, type FakeReminderPermissions } from './ReminderPermissions';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './ReminderScheduler';

export interface FakeServices
  extends Omit<PlatformServices, keyof RecordingServices>, RecordingServices {
  appearance: FakeAppearance;
  appState: FakeAppState;
  biometrics: FakeBiometrics;
  clock: FakeClock;
  databaseDriver: FakeDatabaseDriver;
  fileDialogs: FakeFileDialogs;
  fileStore: FakeFileStore;
  locale: FakeDeviceLocale;
  pdfExporter: FakePdfExporter;
  photoPicker: FakePhotoPicker;
  reminderPermissions: FakeReminderPermissions;
  reminderScheduler: FakeReminderScheduler;
}

/** The returned services read and mutate `state`. */
export function createFakeServicesFromState(state: DeviceState): FakeServices {
  const appState = createFakeAppState();
  const clock = createFakeClock(state, appState);
  return {
    ...createRecordingServices(),
    appearance: createFakeAppearance(state),
    appState,
    biometrics: createFakeBiometrics(state),
    clock,
    crypto: globalThis.crypto,
    databaseDriver: createFakeDatabaseDriver(),
    // Whatever renders the UI hands in a picker, so that this module also loads in plain Node.
    DateTimePicker: () => null,
    decodeUtf8: buffer => new TextDecoder().decode(buffer),
    fileDialogs: createFakeFileDialogs(),
    fileStore: createFakeFileStore(state),
    flagStore: createFakeFlagStore(state),
    keychain: createFakeKeychain(state),
    locale: createFakeDeviceLocale(state),
    pdfExporter: createFakePdfExporter(),
    photoPicker: createFakePhotoPicker(),
    reminderPermissions: createFakeReminderPermissions(state),
    reminderScheduler: createFakeReminderScheduler(state, clock, appState),
  };
}

/** Defaults to an iPhone in New York at 07:00 on 2027-02-01, with notifications allowed. */
export function createFakeServices(options?: DeviceOptions): FakeServices {
  return createFakeServicesFromState(createDeviceState(options));
}
