import { buildReminderEvent, LABELS } from '../mocks/mockNotifee';
import { ANDROID_VERSIONS, IOS, listPhones, SYSTEMS } from './createPhone';

/** 08:00 in New York, an hour after the device's clock. */
const TRIGGER_INSTANT = '2027-02-01T13:00:00Z';

let services;
let scheduler;

function buildEvent(id, offsetMs = 0) {
  return buildReminderEvent({ id, triggerAt: Date.parse(TRIGGER_INSTANT) + offsetMs });
}

async function setUpPhone(createPhone) {
  ({ services } = createPhone());
  scheduler = services.reminderScheduler;
  services.appState.setStatus('background');
  await scheduler.setLabels(LABELS);
}

function advanceTo(isoInstant) {
  services.clock.setTime(isoInstant);
  return scheduler.deliverDue();
}

async function scheduleEvents(eventCount) {
  for (let index = eventCount; index > 0; index -= 1) {
    await scheduler.schedule(buildEvent(`event-${index}`, index * 1000));
  }
}

describe.each(listPhones(SYSTEMS))('$name', ({ createPhone }) => {
  beforeEach(() => setUpPhone(createPhone));

  it('lists a scheduled event unchanged', async () => {
    const event = buildReminderEvent({ body: '<b>A & B</b>\nC', isInsistent: true });

    await scheduler.schedule(event);

    expect(await scheduler.listPending()).toEqual([event]);
  });

  it('replaces the event with the same id', async () => {
    await scheduler.schedule(buildReminderEvent({ title: 'Old' }));

    await scheduler.schedule(buildReminderEvent({ title: 'New' }));

    expect(await scheduler.listPending()).toMatchObject([{ title: 'New' }]);
  });

  it('delivers the due events in trigger order', async () => {
    await scheduler.schedule(buildEvent('future', 1000));
    await scheduler.schedule(buildEvent('second'));
    await scheduler.schedule(buildEvent('first', -1000));

    await advanceTo(TRIGGER_INSTANT);

    expect(await scheduler.listDelivered()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  it('moves an overdue event to the delivered list when it is scheduled again', async () => {
    await scheduler.schedule(buildEvent('event'));
    services.clock.setTime(TRIGGER_INSTANT);

    await scheduler.schedule(buildEvent('event'));

    expect(await scheduler.listPending()).toEqual([]);
    expect(await scheduler.listDelivered()).toMatchObject([{ id: 'event' }]);
  });

  it.each([
    ['cancel', 'delivered', ['pending']],
    ['cancel', 'pending', ['delivered']],
    ['cancelAll', undefined, []],
  ])('keeps after %s(%s) the events %j', async (method, id, expectedIds) => {
    await scheduler.schedule(buildEvent('delivered'));
    await scheduler.schedule(buildEvent('pending', 1000));
    await advanceTo(TRIGGER_INSTANT);

    await scheduler[method](id);

    const events = [...(await scheduler.listDelivered()), ...(await scheduler.listPending())];
    expect(events.map(event => event.id)).toEqual(expectedIds);
  });

  it('returns denied without the permission', async () => {
    services.reminderPermissions.setStatus({ areNotificationsAllowed: false });

    expect(await scheduler.schedule(buildEvent('event'))).toBe('denied');
  });

  it.each(['taken', 'snooze', 'open'])('reports the action %s to a new process', async type => {
    await scheduler.schedule(buildEvent('event'));
    await advanceTo(TRIGGER_INSTANT);
    const handleAction = jest.fn();
    scheduler.removeHandlers();
    services.reminderScheduler.onAction(handleAction);

    await services.reminderScheduler.pressAction('event', type);

    expect(handleAction.mock.calls).toMatchObject([[{ type, doseEventIds: ['dose-1'] }]]);
  });
});

describe.each(listPhones([IOS]))('$name', ({ createPhone }) => {
  beforeEach(() => setUpPhone(createPhone));

  it('keeps the nearest 64 of 70 events', async () => {
    await scheduleEvents(70);

    expect((await scheduler.listPending()).at(-1).id).toBe('event-64');
  });

  it('reports no delivery in the background', async () => {
    const handleDelivery = jest.fn();
    scheduler.onDelivery(handleDelivery);
    await scheduler.schedule(buildEvent('event'));

    await advanceTo(TRIGGER_INSTANT);

    expect(handleDelivery).not.toHaveBeenCalled();
  });

  it.each([
    ['2027-02-01T07:59:00-08:00', 0],
    ['2027-02-01T08:00:00-08:00', 1],
  ])(
    'follows the wall clock of a new zone: at %s, %i delivered',
    async (isoInstant, expectedCount) => {
      await scheduler.schedule(buildEvent('event'));
      services.clock.setTimeZone('America/Los_Angeles');

      await advanceTo(isoInstant);

      expect(await scheduler.listDelivered()).toHaveLength(expectedCount);
    },
  );
});

describe.each(listPhones(ANDROID_VERSIONS))('$name', ({ createPhone }) => {
  beforeEach(() => setUpPhone(createPhone));

  it('displays only the first 50 of 70 events', async () => {
    await scheduleEvents(70);

    await advanceTo('2027-02-01T14:00:00Z');

    expect((await scheduler.listDelivered()).at(-1).id).toBe('event-50');
  });

  it('reports a delivery in the background', async () => {
    const handleDelivery = jest.fn();
    scheduler.onDelivery(handleDelivery);
    await scheduler.schedule(buildEvent('event'));

    await advanceTo(TRIGGER_INSTANT);

    expect(handleDelivery).toHaveBeenCalledTimes(1);
  });

  it('keeps the instant in a new zone', async () => {
    await scheduler.schedule(buildEvent('event'));
    services.clock.setTimeZone('America/Los_Angeles');

    await advanceTo(TRIGGER_INSTANT);

    expect(await scheduler.listDelivered()).toHaveLength(1);
  });

  it('reports a change of the clock or zone', async () => {
    const handleTimeChange = jest.fn();
    scheduler.onSystemChange(handleTimeChange);

    await scheduler.broadcastTimeChange();

    expect(handleTimeChange).toHaveBeenCalledTimes(1);
  });

  it('delivers without the permission for exact alarms', async () => {
    services.reminderPermissions.setStatus({ areExactAlarmsAllowed: false });
    await scheduler.schedule(buildEvent('event'));

    await advanceTo(TRIGGER_INSTANT);

    expect(await scheduler.listDelivered()).toHaveLength(1);
  });

  it('leaves a dropped alarm pending after its trigger time', async () => {
    await scheduler.schedule(buildEvent('event'));
    scheduler.dropAlarms();

    await advanceTo(TRIGGER_INSTANT);

    expect(await scheduler.listPending()).toMatchObject([{ id: 'event' }]);
  });
});
