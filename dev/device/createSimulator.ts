import type { Unsubscribe } from '../../src/shared/platform/deviceSources';
import type { PlatformServices } from '../../src/shared/platform/PlatformServices';
import { MINUTE_MS } from '../../src/shared/time/durations';
import {
  createFakeServicesFromState,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { createListenerSet } from '../../test/fakes/createListenerSet';
import type { LaunchOptions } from '../launchOptions';
import { BrowserDateTimePicker } from '../standIns/BrowserDateTimePicker';
import { browserFileDialogs } from '../standIns/browserFileDialogs';
import { browserPdfExporter } from '../standIns/browserPdfExporter';
import { createBrowserPhotoPicker } from '../standIns/createBrowserPhotoPicker';
import { createPersistentDatabase } from '../storage/createPersistentDatabase';
import { readDeviceRecord, startAutosave } from '../storage/deviceRecord';
import { createPreviewDevice } from './createPreviewDevice';
import { injectFaults } from './injectFaults';
import type { PreviewDevice } from './PreviewDevice';
import { createPreviewState, type PreviewState } from './PreviewState';

export interface Simulator {
  state: PreviewState;
  fakes: FakeServices;
  /** What the app receives: `fakes`, with browser stand-ins for those that need a person's input. */
  services: PlatformServices;
  device: PreviewDevice;
  /** Called at a fixed interval, since the fakes mutate `state` without reporting it. */
  onPoll: (listener: () => void) => Unsubscribe;
  /** Stores the device, then starts the clock ticks and the delivery of notifications. */
  start: () => Promise<void>;
}

const POLL_INTERVAL_MS = 100;

export function createSimulator(options: LaunchOptions): Simulator {
  const storedRecord = options.scenario ? null : readDeviceRecord();
  const state = createPreviewState(options, storedRecord?.state);
  const fakes = createFakeServicesFromState(state);
  const databasePromise = createPersistentDatabase(storedRecord?.database);
  const appStartListeners = createListenerSet();
  const services: PlatformServices = {
    ...fakes,
    databaseDriver: {
      listFileIds: async () => (await databasePromise).driver.listFileIds(),
      open: async fileId => (await databasePromise).driver.open(fileId),
      deleteFilesExcept: async fileIds => (await databasePromise).driver.deleteFilesExcept(fileIds),
    },
    DateTimePicker: BrowserDateTimePicker,
    fileDialogs: browserFileDialogs,
    launchScreen: {
      async hide() {
        // The screen of a migration also hides the launch screen, before the app has started.
        if (!(await databasePromise).hasUnfinishedWrite()) {
          appStartListeners.emit();
        }
      },
    },
    logger: { logError: (operation, error) => console.error(operation, error) },
    pdfExporter: browserPdfExporter,
    photoPicker: createBrowserPhotoPicker(state),
  };
  const pollListeners = createListenerSet();
  const appStartPromise = new Promise<void>(resolve => appStartListeners.add(resolve));
  let previousMinute = Math.floor(state.nowMs / MINUTE_MS);

  function pollDevice(): void {
    const minute = Math.floor(state.nowMs / MINUTE_MS);
    if (minute !== previousMinute) {
      previousMinute = minute;
      fakes.clock.emitTick();
    }
    void fakes.reminderScheduler.deliverDue();
    pollListeners.emit();
  }

  return {
    state,
    fakes,
    services: injectFaults(services, state),
    device: createPreviewDevice(state, fakes, appStartPromise),
    onPoll: pollListeners.add,
    async start() {
      await startAutosave(state, await databasePromise);
      setInterval(pollDevice, POLL_INTERVAL_MS);
    },
  };
}
