import { createFakeServicesFromState } from '../../fakes/createFakeServices';
import { createDeviceState } from '../../fakes/DeviceState';
import { mockNotifee, runHeadlessTask } from '../mocks/mockNotifee';
import { loadAdapter } from '../mocks/mockPlatform';
import { NotifeeModel } from '../mocks/NotifeeModel';

export const IOS = { name: 'iOS', platform: 'ios', apiLevel: null };
export const ANDROID_VERSIONS = [
  { name: 'Android 11', platform: 'android', apiLevel: 30 },
  { name: 'Android 14', platform: 'android', apiLevel: 34 },
];
export const SYSTEMS = [IOS, ...ANDROID_VERSIONS];

function createFakePhone({ platform }) {
  return { services: createFakeServicesFromState(createDeviceState({ platform })) };
}

/**
 * Fake services whose scheduler is the real adapter, on Notifee's real JavaScript, on `model`. It
 * has the fake scheduler's controls, so that one test can drive either.
 */
export function createNotifeePhone({ platform, apiLevel }) {
  const device = createDeviceState({ platform });
  const services = createFakeServicesFromState(device);
  const model = new NotifeeModel(device, apiLevel);
  jest.spyOn(Date, 'now').mockImplementation(() => device.nowMs);

  /** Starts a process in which no module is loaded yet. Returns its `react-native`. */
  function startEmptyProcess() {
    const { nativeModule, reactNative, emitBackgroundEvent } = mockNotifee(platform);
    Object.assign(nativeModule, model.createNativeModule());
    model.startProcess(async event => {
      await emitBackgroundEvent(event);
      // iOS does not await a handler.
      await new Promise(setImmediate);
    });
    return reactNative;
  }

  function loadScheduler() {
    startEmptyProcess();
    const { createReminderScheduler } = loadAdapter('reminders/createReminderScheduler');
    services.reminderScheduler = {
      ...createReminderScheduler(services.logger),
      deliverDue: () => model.fireDueTriggers(),
      pressAction: (id, type) => model.press(id, type === 'open' ? 'default' : type),
      dropAlarms: () => model.dropAlarms(),
      broadcastTimeChange: async () => platform === 'android' && runHeadlessTask('TimeChange'),
      removeHandlers: loadScheduler,
    };
  }

  loadScheduler();
  return { services, model, startEmptyProcess };
}

/** Each of `systems` with the fake scheduler and with the real adapter. */
export function listPhones(systems) {
  return systems.flatMap(system => [
    { name: `the fake on ${system.name}`, createPhone: () => createFakePhone(system) },
    { name: `Notifee on ${system.name}`, createPhone: () => createNotifeePhone(system) },
  ]);
}
