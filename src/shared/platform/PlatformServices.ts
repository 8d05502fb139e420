import { type ComponentType, createContext } from 'react';

import { useRequiredContext } from '../react/useRequiredContext';
import type { Biometrics } from './Biometrics';
import type { CryptoProvider } from './CryptoProvider';
import type { DatabaseDriver } from './DatabaseDriver';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { AppearanceSource, AppStateSource, Clock, DeviceLocale } from './deviceSources';
import type { FileDialogs } from './FileDialogs';
import type { PdfExporter } from './PdfExporter';
import type { ReminderPermissions, SystemSettings } from './permissions';
import type { PhotoPicker } from './PhotoPicker';
import type { ReminderScheduler } from './ReminderScheduler';
import type { FileStore, FlagStore, Keychain } from './stores';

export interface Haptics {
  playLightImpact(): void;
}

export interface LaunchScreen {
  hide(): Promise<void>;
}

export interface Logger {
  /** `operation` is a fixed identifier. Neither argument may hold user data. */
  logError(operation: string, error: unknown): void;
}

export interface ScreenPrivacy {
  /** Blanks Android's app-switcher snapshot. On iOS the app covers its own content. */
  setAppSwitcherHidden(isHidden: boolean): void;
}

/** Everything that the app needs from the device. Each entry point hands in its implementation. */
export interface PlatformServices {
  appearance: AppearanceSource;
  appState: AppStateSource;
  biometrics: Biometrics;
  clock: Clock;
  crypto: CryptoProvider;
  databaseDriver: DatabaseDriver;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Hermes has no `TextDecoder`. */
  decodeUtf8: (buffer: ArrayBuffer) => string;
  fileDialogs: FileDialogs;
  fileStore: FileStore;
  flagStore: FlagStore;
  haptics: Haptics;
  keychain: Keychain;
  launchScreen: LaunchScreen;
  locale: DeviceLocale;
  logger: Logger;
  pdfExporter: PdfExporter;
  photoPicker: PhotoPicker;
  reminderPermissions: ReminderPermissions;
  reminderScheduler: ReminderScheduler;
  screenPrivacy: ScreenPrivacy;
  systemSettings: SystemSettings;
}

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
