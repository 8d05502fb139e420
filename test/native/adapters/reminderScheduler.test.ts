import {
  buildReminderEvent,
  loadScheduler,
  mockNotifee,
  setUpScheduler,
} from '../mocks/mockNotifee';
import { PLATFORMS } from '../mocks/mockPlatform';

const ALARM_TYPE = { inexactWhileIdle: 1, exactWhileIdle: 3, alarmClock: 4 };
const CANCEL_SCOPE = { all: 0, trigger: 2 };

describe.each(PLATFORMS)('reminder scheduler on %s', platform => {
  it('creates a one-shot trigger at triggerAt', async () => {
    const { scheduleTrigger } = await setUpScheduler(platform);

    const { trigger } = await scheduleTrigger();

    expect(trigger).toMatchObject({
      timestamp: Date.parse('2027-02-01T13:00:00Z'),
      repeatFrequency: -1,
    });
  });

  it('delays a trigger that would pass before the system receives it', async () => {
    const { scheduleTrigger } = await setUpScheduler(platform);

    const { trigger } = await scheduleTrigger({
      triggerAt: Date.parse('2027-02-01T12:00:00.001Z'),
    });

    expect(trigger.timestamp).toBe(Date.parse('2027-02-01T12:00:02Z'));
  });

  it('fires an insistent trigger after the standard ones of its instant', async () => {
    const { scheduleTrigger } = await setUpScheduler(platform);

    const { trigger } = await scheduleTrigger({ isInsistent: true });

    expect(trigger.timestamp).toBe(Date.parse('2027-02-01T13:00:02Z'));
  });

  it.each([
    [1, 'scheduled'],
    [0, 'denied'],
    [-1, 'denied'],
  ])('answers authorizationStatus %i with %s', async (authorizationStatus, expectedResult) => {
    const { scheduler, nativeModule } = await setUpScheduler(platform);
    nativeModule.settings.authorizationStatus = authorizationStatus;

    const result = await scheduler.schedule(buildReminderEvent());

    expect(result).toBe(expectedResult);
  });

  it('rejects schedule before setLabels', async () => {
    mockNotifee(platform);
    const { scheduler } = loadScheduler();

    const result = scheduler.schedule(buildReminderEvent());

    await expect(result).rejects.toThrow('setLabels must be called before schedule');
  });

  it('displays a due event at once', async () => {
    const { scheduleDueEvent } = await setUpScheduler(platform);

    const notification = await scheduleDueEvent();

    expect(notification).toMatchObject({ id: 'notification-1', body: 'Metformin 500 mg' });
  });

  it.each([
    ['listPending', 'getTriggerNotifications'],
    ['listDelivered', 'getDisplayedNotifications'],
  ] as const)('returns the unescaped event from %s', async (method, nativeMethod) => {
    const { scheduler, nativeModule, scheduleTrigger } = await setUpScheduler(platform);
    const event = buildReminderEvent({ body: '<b>A & B</b>\nC', doseEventIds: ['a', 'b'] });
    nativeModule[nativeMethod].mockResolvedValue([await scheduleTrigger(event)]);

    const events = await scheduler[method]();

    expect(events).toEqual([event]);
  });

  it('completes a refill that version 1.0 scheduled from its id', async () => {
    const { scheduler, nativeModule } = await setUpScheduler(platform);
    const reminderEvent = JSON.stringify({ id: 'refill:1801490400000:medicine-1#uuid' });
    nativeModule.getTriggerNotifications.mockResolvedValue([
      { notification: { data: { reminderEvent } } },
    ]);

    expect(await scheduler.listPending()).toMatchObject([
      { kind: 'refill', subjectIds: ['medicine-1'] },
    ]);
  });

  it('omits a delivered notification that the system created', async () => {
    const { scheduler, nativeModule } = await setUpScheduler(platform);
    nativeModule.getDisplayedNotifications.mockResolvedValue([{ notification: { id: '0' } }]);

    const events = await scheduler.listDelivered();

    expect(events).toEqual([]);
  });

  it('keeps the triggers when listing them fails once', async () => {
    const { scheduler, nativeModule, scheduleTrigger } = await setUpScheduler(platform);
    nativeModule.getTriggerNotifications
      .mockResolvedValue([await scheduleTrigger()])
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'));

    expect(await scheduler.listPending()).toHaveLength(1);
  });

  it('cancels all notifications', async () => {
    const { scheduler, nativeModule } = await setUpScheduler(platform);

    await scheduler.cancelAll();

    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('reminder scheduler on iOS only', () => {
  it('cancels by id', async () => {
    const { scheduler, nativeModule } = await setUpScheduler('ios');

    await scheduler.cancel('notification-1');

    expect(nativeModule.cancelNotification).toHaveBeenCalledWith('notification-1');
  });

  it('does not cancel the request that displays a due event', async () => {
    const { nativeModule, scheduleDueEvent } = await setUpScheduler('ios');

    await scheduleDueEvent();

    expect(nativeModule.cancelTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('reminder scheduler on Android only', () => {
  it.each([
    ['allowed', 1, ALARM_TYPE.exactWhileIdle],
    ['unrestricted', -1, ALARM_TYPE.exactWhileIdle],
    ['denied', 0, ALARM_TYPE.inexactWhileIdle],
  ])('chooses the alarm type when exact alarms are %s', async (_name, setting, expectedType) => {
    const { nativeModule, scheduleTrigger } = await setUpScheduler('android');
    nativeModule.settings.android.alarm = setting;

    const { trigger } = await scheduleTrigger();

    expect(trigger.alarmManager).toEqual({ type: expectedType });
  });

  it.each([
    ['allowed', 1, ALARM_TYPE.alarmClock],
    ['denied', 0, ALARM_TYPE.inexactWhileIdle],
  ])(
    'chooses the insistent alarm type when exact alarms are %s',
    async (_name, setting, expectedType) => {
      const { nativeModule, scheduleTrigger } = await setUpScheduler('android');
      nativeModule.settings.android.alarm = setting;

      const { trigger } = await scheduleTrigger({ isInsistent: true });

      expect(trigger.alarmManager).toEqual({ type: expectedType });
    },
  );

  it('schedules while the channel is blocked, so that unblocking needs no app launch', async () => {
    const { scheduler, nativeModule } = await setUpScheduler('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    const result = await scheduler.schedule(buildReminderEvent());

    expect(result).toBe('scheduled');
  });

  it('replaces a trigger without cancelling it', async () => {
    const { nativeModule, scheduleTrigger } = await setUpScheduler('android');
    await scheduleTrigger();

    await scheduleTrigger({ body: 'Metformin 1000 mg' });

    expect(nativeModule.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
  });

  it('cancels by id', async () => {
    const { scheduler, nativeModule } = await setUpScheduler('android');

    await scheduler.cancel('notification-1');

    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['notification-1'], CANCEL_SCOPE.all, undefined],
    ]);
  });

  it('cancels only the trigger of a due event', async () => {
    const { nativeModule, scheduleDueEvent } = await setUpScheduler('android');

    await scheduleDueEvent();

    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['notification-1'], CANCEL_SCOPE.trigger, null],
    ]);
  });

  it('omits the trigger of a due event while Notifee still lists it', async () => {
    const { scheduler, nativeModule, scheduleTrigger, scheduleDueEvent } =
      await setUpScheduler('android');
    nativeModule.getTriggerNotifications.mockResolvedValue([await scheduleTrigger()]);

    await scheduleDueEvent();

    expect(await scheduler.listPending()).toEqual([]);
  });

  it('lists a displayed id as pending again after it has moved to the future', async () => {
    const { scheduler, nativeModule, scheduleTrigger, scheduleDueEvent } =
      await setUpScheduler('android');
    await scheduleDueEvent();

    nativeModule.getTriggerNotifications.mockResolvedValue([await scheduleTrigger()]);

    expect(await scheduler.listPending()).toMatchObject([{ id: 'notification-1' }]);
  });

  it('keeps the trigger of a due event that fails to display', async () => {
    const { nativeModule, scheduleDueEvent } = await setUpScheduler('android');
    nativeModule.displayNotification.mockRejectedValue(new Error('Display failed'));

    await expect(scheduleDueEvent()).rejects.toThrow('Display failed');

    expect(nativeModule.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
  });
});
