import { createDeviceState, type DeviceState, parseInstant } from '../../test/fakes/DeviceState';
import type { LaunchOptions } from '../launchOptions';
import type { FaultName } from './injectFaults';

export interface PreviewState extends DeviceState {
  /** The simulated time minus the real time. */
  clockOffsetMs: number;
  textScale: number;
  isPhotoAccessAllowed: boolean;
  fault: FaultName;
}

function createInitialState({ platform, scenario = 'empty' }: LaunchOptions): PreviewState {
  return {
    ...createDeviceState({
      platform,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      locale: Intl.DateTimeFormat().resolvedOptions().locale,
      colorScheme: window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
      notificationPermission: scenario === 'empty' ? 'undetermined' : 'granted',
    }),
    clockOffsetMs: 0,
    textScale: 1,
    isPhotoAccessAllowed: true,
    fault: 'none',
  };
}

/** Applies `options` to `storedState` or to a new device. `nowMs` runs on from the value set. */
export function createPreviewState(
  options: LaunchOptions,
  storedState = createInitialState(options),
): PreviewState {
  return {
    ...storedState,
    timeZone: options.timeZone ?? storedState.timeZone,
    localeTag: options.locale ?? storedState.localeTag,
    colorScheme: options.colorScheme ?? storedState.colorScheme,
    textScale: options.textScale ?? storedState.textScale,
    clockOffsetMs: options.now ? parseInstant(options.now) - Date.now() : storedState.clockOffsetMs,
    get nowMs() {
      return Date.now() + this.clockOffsetMs;
    },
    set nowMs(nowMs) {
      this.clockOffsetMs = nowMs - Date.now();
    },
  };
}
