import { createFakeServices } from './createFakeServices';

const TRIGGER_INSTANT = '2027-02-01T13:00:00Z';

function buildEvent(id, offsetMs = 0) {
  const triggerAt = Date.parse(TRIGGER_INSTANT) + offsetMs;
  return { id, triggerAt, title: 'Metformin', body: '500 mg', doseEventIds: ['dose'] };
}

async function createDevice(options) {
  const { reminderScheduler: scheduler, clock, appState } = createFakeServices(options);
  await scheduler.setLabels({
    channelName: 'Doses',
    taken: 'Taken',
    allTaken: 'All',
    snooze: 'Snooze',
  });
  return { scheduler, clock, appState };
}

describe('the fake reminder scheduler', () => {
  it('delivers due events in trigger order', async () => {
    const { scheduler, clock } = await createDevice();
    await scheduler.schedule(buildEvent('future', 1));
    await scheduler.schedule(buildEvent('second'));
    await scheduler.schedule(buildEvent('first', -1));
    clock.setTime(TRIGGER_INSTANT);

    await scheduler.deliverDue();

    expect(await scheduler.listDelivered()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  it.each([
    ['android', 1],
    ['ios', 0],
  ])('reports a background delivery on %s %i times', async (platform, expectedCallCount) => {
    const { scheduler, clock, appState } = await createDevice({ platform });
    const handleDelivery = jest.fn();
    scheduler.onDelivery(handleDelivery);
    await scheduler.schedule(buildEvent('event'));
    appState.setStatus('background');
    clock.setTime(TRIGGER_INSTANT);

    await scheduler.deliverDue();

    expect(handleDelivery).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('leaves a dropped alarm pending after its trigger time', async () => {
    const { scheduler, clock } = await createDevice({ platform: 'android' });
    await scheduler.schedule(buildEvent('event'));
    scheduler.dropAlarms();
    clock.setTime(TRIGGER_INSTANT);

    await scheduler.deliverDue();

    expect(await scheduler.listPending()).toMatchObject([{ id: 'event' }]);
  });

  it('returns denied without the permission', async () => {
    const { scheduler } = await createDevice({ notificationPermission: 'denied' });

    expect(await scheduler.schedule(buildEvent('event'))).toBe('denied');
  });

  it('rejects a cancelled id', async () => {
    const { scheduler } = await createDevice();
    await scheduler.cancel('event');

    await expect(scheduler.schedule(buildEvent('event'))).rejects.toThrow('cancelled id');
  });

  it.each([
    ['ios', 64],
    ['android', 70],
  ])('keeps on %s the nearest %i of 70 events', async (platform, expectedCount) => {
    const { scheduler } = await createDevice({ platform });

    for (let index = 70; index > 0; index -= 1) {
      await scheduler.schedule(buildEvent(`event-${index}`, index));
    }

    expect((await scheduler.listPending()).at(-1).id).toBe(`event-${expectedCount}`);
  });
});
