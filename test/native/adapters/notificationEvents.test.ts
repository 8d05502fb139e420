import {
  buildReminderEvent,
  LABELS,
  loadScheduler,
  mockNotifee,
  setUpScheduler,
} from '../mocks/mockNotifee';
import { type PlatformName, PLATFORMS } from '../mocks/mockPlatform';

const EVENT_TYPE = {
  dismissed: 0,
  press: 1,
  actionPress: 2,
  delivered: 3,
  appBlocked: 4,
  channelBlocked: 5,
  triggerCreated: 7,
};

async function setUpHandlers(platform: PlatformName) {
  const context = await setUpScheduler(platform);
  const handleAction = jest.fn();
  const handleDelivery = jest.fn();
  const unsubscribeFromActions = context.scheduler.onAction(handleAction);
  context.scheduler.onDelivery(handleDelivery);
  const { notification } = await context.scheduleTrigger();
  return { ...context, notification, handleAction, handleDelivery, unsubscribeFromActions };
}

describe.each(PLATFORMS)('notification events on %s', platform => {
  describe.each(['emitForegroundEvent', 'emitBackgroundEvent'] as const)('%s', emitterName => {
    it.each([
      ['taken', EVENT_TYPE.actionPress, 'taken'],
      ['snooze', EVENT_TYPE.actionPress, 'snooze'],
      ['open', EVENT_TYPE.press, 'default'],
    ])('reports the action %s', async (expectedType, type, id) => {
      const { notification, handleAction, ...context } = await setUpHandlers(platform);

      await context[emitterName]({ type, detail: { notification, pressAction: { id } } });

      expect(handleAction.mock.calls).toEqual([
        [
          {
            type: expectedType,
            kind: 'dose',
            doseEventIds: ['dose-1'],
            subjectIds: [],
          },
        ],
      ]);
    });

    it('reports a fired trigger', async () => {
      const { notification, handleDelivery, ...context } = await setUpHandlers(platform);

      await context[emitterName]({ type: EVENT_TYPE.delivered, detail: { notification } });

      expect(handleDelivery).toHaveBeenCalledTimes(1);
    });

    it('logs a failed handler', async () => {
      const { notification, handleAction, logger, ...context } = await setUpHandlers(platform);
      const error = new Error('Database is locked');
      handleAction.mockRejectedValue(error);

      await context[emitterName]({ type: EVENT_TYPE.press, detail: { notification } });
      await jest.runAllTimersAsync();

      expect(logger.logError).toHaveBeenCalledWith('dispatchNotificationEvent', error);
    });
  });

  it.each(['dismissed', 'triggerCreated'] as const)('calls no handler for %s', async typeName => {
    const { notification, ...context } = await setUpHandlers(platform);

    context.emitForegroundEvent({ type: EVENT_TYPE[typeName], detail: { notification } });

    expect(context.handleAction).not.toHaveBeenCalled();
    expect(context.handleDelivery).not.toHaveBeenCalled();
  });

  it('does not report the delivery of an event that it displayed itself', async () => {
    const { emitForegroundEvent, handleDelivery, scheduleDueEvent } = await setUpHandlers(platform);
    const notification = await scheduleDueEvent();

    emitForegroundEvent({ type: EVENT_TYPE.delivered, detail: { notification } });

    expect(handleDelivery).not.toHaveBeenCalled();
  });

  it('does not call an unsubscribed handler', async () => {
    const { notification, ...context } = await setUpHandlers(platform);
    context.unsubscribeFromActions();

    context.emitForegroundEvent({ type: EVENT_TYPE.press, detail: { notification } });

    expect(context.handleAction).not.toHaveBeenCalled();
  });

  it.each([
    ['default', ['open']],
    ['taken', []],
    ['snooze', []],
  ])('maps the initial press action %s to the actions %j', async (id, expectedTypes) => {
    const { nativeModule } = mockNotifee(platform);
    const notification = { data: { reminderEvent: JSON.stringify(buildReminderEvent()) } };
    nativeModule.getInitialNotification.mockResolvedValue({ notification, pressAction: { id } });
    const handleAction = jest.fn();
    jest.useFakeTimers();

    loadScheduler().scheduler.onAction(handleAction);
    await jest.runAllTimersAsync();

    expect(handleAction.mock.calls.map(([action]) => action.type)).toEqual(expectedTypes);
  });
});

it("keeps Android's headless task running while a handler is pending", async () => {
  const { notification, handleAction, emitBackgroundEvent } = await setUpHandlers('android');
  handleAction.mockReturnValue(new Promise(() => {}));
  const handleTaskEnd = jest.fn();

  void emitBackgroundEvent({ type: EVENT_TYPE.press, detail: { notification } }).then(
    handleTaskEnd,
  );
  await jest.runAllTimersAsync();

  expect(handleTaskEnd).not.toHaveBeenCalled();
});

it('does not silence the Android notification whose trigger started the process', async () => {
  const { notification, nativeModule, scheduler, emitBackgroundEvent } =
    await setUpHandlers('android');
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ notification }]);
  await emitBackgroundEvent({ type: EVENT_TYPE.delivered, detail: { notification } });

  await scheduler.setLabels(LABELS);

  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

it.each(['appBlocked', 'channelBlocked'])('reports %s as a system change', async typeName => {
  const { scheduler, emitBackgroundEvent } = await setUpScheduler('android');
  const handleSystemChange = jest.fn();
  scheduler.onSystemChange(handleSystemChange);

  await emitBackgroundEvent({ type: EVENT_TYPE[typeName], detail: { blocked: true } });

  expect(handleSystemChange).toHaveBeenCalledTimes(1);
});
