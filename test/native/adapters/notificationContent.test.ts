import { LABELS, setUpScheduler } from '../mocks/mockNotifee';

const HIGH_IMPORTANCE = 4;
const BIG_TEXT_STYLE = 1;

describe('notification content on Android', () => {
  it('creates audible channels of high importance', async () => {
    const { nativeModule } = await setUpScheduler('android');

    expect(nativeModule.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'reminders', name: 'Reminders', importance: HIGH_IMPORTANCE, sound: 'default' },
      { id: 'insistentReminders', name: 'Insistent reminders', importance: HIGH_IMPORTANCE },
    ]);
  });

  it.each(['title', 'body'])('escapes markup in the %s', async field => {
    const { scheduleTrigger } = await setUpScheduler('android');

    const { notification } = await scheduleTrigger({ [field]: '<b>A & B</b>' });

    expect(notification[field]).toBe('&lt;b&gt;A &amp; B&lt;/b&gt;');
  });

  it('shows each line of the body in the expanded text', async () => {
    const { scheduleTrigger } = await setUpScheduler('android');

    const { notification } = await scheduleTrigger({ body: 'A 1 mg\nB <2 mg\nC 3 mg' });

    expect(notification.android.style).toEqual({
      type: BIG_TEXT_STYLE,
      text: 'A 1 mg<br>B &lt;2 mg<br>C 3 mg',
    });
  });

  it('launches the app from the body', async () => {
    const { scheduleTrigger } = await setUpScheduler('android');

    const { notification } = await scheduleTrigger();

    expect(notification.android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
  });

  it.each([
    [['a'], 'Taken'],
    [['a', 'b'], 'All taken'],
  ])('gives the doses %j buttons that launch no activity', async (doseEventIds, expectedTitle) => {
    const { scheduleTrigger } = await setUpScheduler('android');

    const { notification } = await scheduleTrigger({ doseEventIds });

    expect(notification.android.actions).toEqual([
      { title: expectedTitle, pressAction: { id: 'taken' } },
      { title: 'Snooze 10 min', pressAction: { id: 'snooze' } },
    ]);
  });

  it('gives a notification without doses no buttons', async () => {
    const { scheduleTrigger } = await setUpScheduler('android');

    const { notification } = await scheduleTrigger({ doseEventIds: [] });

    expect(notification.android.actions).toBeUndefined();
  });
});

describe('notification content on iOS', () => {
  it('leaves markup as it is', async () => {
    const { scheduleTrigger } = await setUpScheduler('ios');

    const { notification } = await scheduleTrigger({ body: '<b>A & B</b>\nC' });

    expect(notification.body).toBe('<b>A & B</b>\nC');
  });

  it.each([
    [[], undefined],
    [['a'], 'singleDose'],
    [['a', 'b'], 'multipleDoses'],
  ])('gives the doses %j the category %s', async (doseEventIds, expectedCategoryId) => {
    const { scheduleTrigger } = await setUpScheduler('ios');

    const { notification } = await scheduleTrigger({ doseEventIds });

    expect(notification.ios.categoryId).toBe(expectedCategoryId);
  });

  it('stacks the notifications of one dose in a thread', async () => {
    const { scheduleTrigger } = await setUpScheduler('ios');

    const { notification } = await scheduleTrigger({ kind: 'followUp', doseEventIds: ['a'] });

    expect(notification.ios.threadId).toBe('a');
  });

  it('registers the categories again with new labels', async () => {
    const { scheduler, nativeModule } = await setUpScheduler('ios');
    const snoozeAction = { id: 'snooze', title: 'Später' };

    await scheduler.setLabels({ ...LABELS, taken: 'Genommen', allTaken: 'Alle', snooze: 'Später' });

    expect(nativeModule.setNotificationCategories).toHaveBeenLastCalledWith([
      { id: 'singleDose', actions: [{ id: 'taken', title: 'Genommen' }, snoozeAction] },
      { id: 'multipleDoses', actions: [{ id: 'taken', title: 'Alle' }, snoozeAction] },
    ]);
  });
});

describe.each([
  {
    platform: 'android',
    audibleOptions: { channelId: 'reminders', onlyAlertOnce: false },
    insistentOptions: { channelId: 'insistentReminders', category: 'alarm', sound: 'insistent' },
    silentOptions: { onlyAlertOnce: true },
  },
  {
    platform: 'ios',
    audibleOptions: { sound: 'default', interruptionLevel: 'timeSensitive' },
    insistentOptions: { sound: 'insistent.wav', interruptionLevel: 'timeSensitive' },
    silentOptions: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, sound: false, list: true },
    },
  },
] as const)(
  'notification sound on $platform',
  ({ platform, audibleOptions, insistentOptions, silentOptions }) => {
    it('is on for a trigger', async () => {
      const { scheduleTrigger } = await setUpScheduler(platform);

      const { notification } = await scheduleTrigger();

      expect(notification[platform]).toMatchObject(audibleOptions);
    });

    it('is the long one for an insistent event', async () => {
      const { scheduleTrigger } = await setUpScheduler(platform);

      const { notification } = await scheduleTrigger({ isInsistent: true });

      expect(notification[platform]).toMatchObject(insistentOptions);
    });

    it('is on for a due event', async () => {
      const { scheduleDueEvent } = await setUpScheduler(platform);

      const notification = await scheduleDueEvent();

      expect(notification[platform]).toMatchObject(audibleOptions);
    });

    it('is off for a due event whose id is already displayed', async () => {
      const { nativeModule, scheduleTrigger, scheduleDueEvent } = await setUpScheduler(platform);
      nativeModule.getDisplayedNotifications.mockResolvedValue([await scheduleTrigger()]);

      const notification = await scheduleDueEvent();

      expect(notification[platform]).toMatchObject(silentOptions);
    });
  },
);
