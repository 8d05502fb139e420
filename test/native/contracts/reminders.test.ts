import { saveSettings } from '../../../src/commands/settings/saveSettings';
import { addMedicine, describeToday, getDose } from '../../support/doses';
import {
  listDelivered,
  listPending,
  listPendingTimes,
  pressLastDelivered,
} from '../../support/notifications';
import { TestApp } from '../../support/TestApp';
import { ANDROID_VERSIONS, createNotifeePhone, listPhones, SYSTEMS } from './createPhone';

let app;

describe.each(listPhones(SYSTEMS))('the app with $name', ({ createPhone }) => {
  beforeEach(async () => {
    app = await TestApp.startWithServices(createPhone().services);
    await addMedicine(app, { times: ['08:00', '12:00'] });
  });

  it('records the dose of a notification that an earlier process displayed', async () => {
    await app.advanceTo('02-01 08:00');
    const [firstEvent] = await listDelivered(app);
    await app.restartProcess();
    await app.advanceTo('02-01 12:00');
    await app.restartProcess();

    await app.services.reminderScheduler.pressAction(firstEvent.id, 'taken');

    expect(describeToday(app)).toEqual(['08:00 taken', '12:00 pending']);
  });

  it('delivers a snooze after the process has ended', async () => {
    await app.advanceTo('02-01 08:00');
    await pressLastDelivered(app, 'snooze');
    await app.restartProcess();

    await app.advanceTo('02-01 08:10');

    expect(await listDelivered(app)).toMatchObject([{ kind: 'snooze' }]);
  });

  it('notifies at the local time after a flight with the app closed', async () => {
    await app.restartProcess();
    app.services.clock.setTimeZone('Europe/Paris');
    await app.services.reminderScheduler.broadcastTimeChange();

    await app.advanceTo('02-02 08:00');

    expect((await listDelivered(app)).at(-1).body).toBe('Due Tue, Feb 2 at 8:00 AM');
  });

  it('logs no error during a day of use', async () => {
    await app.advanceTo('02-01 08:00');
    await pressLastDelivered(app, 'taken');

    await app.openAt('02-02 07:00');

    expect(app.services.logger.entries).toEqual([]);
  });
});

describe.each(listPhones(ANDROID_VERSIONS))('the closed app with $name', ({ createPhone }) => {
  beforeEach(async () => {
    app = await TestApp.startWithServices(createPhone().services);
  });

  it('notifies again after a clock that was a week ahead is corrected', async () => {
    await addMedicine(app);
    await app.advanceTo('02-08 07:00');
    await app.restartProcess();

    app.setClock('02-01 07:05');
    await app.services.reminderScheduler.broadcastTimeChange();

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-01 08:00');
  });

  it('displays one notification for each dose time, whatever the follow-ups', async () => {
    await saveSettings(app.context, { followUpCount: 5, followUpIntervalMinutes: 10 });
    await addMedicine(app, { times: ['08:00', '11:00', '14:00', '17:00', '20:00'] });

    for (let deliveryCount = 0; deliveryCount < 60; deliveryCount += 1) {
      const [{ triggerAt }] = await app.services.reminderScheduler.listPending();
      await app.advanceTo(app.formatTime(triggerAt));
    }

    expect(await listDelivered(app)).toHaveLength(10);
  });

  it('recovers from dropped alarms when a button starts the process', async () => {
    await addMedicine(app);
    await app.advanceTo('02-01 08:00');
    app.services.reminderScheduler.dropAlarms();
    await app.restartProcess();
    await pressLastDelivered(app, 'taken');

    for (const date of ['02-02', '02-03', '02-04', '02-05']) {
      await app.advanceTo(`${date} 08:00`);
    }

    expect((await listDelivered(app)).at(-1).body).toBe('Due Fri, Feb 5 at 8:00 AM');
  });
});

describe.each(SYSTEMS)('the Notifee adapter on $name', system => {
  let model;

  beforeEach(async () => {
    const phone = createNotifeePhone(system);
    model = phone.model;
    app = await TestApp.startWithServices(phone.services);
    await addMedicine(app);
  });

  it('plans again when the stored triggers are unreadable', async () => {
    model.areTriggersUnreadable = true;

    await app.open();

    expect(await listPending(app, 'dose')).toHaveLength(30);
  });

  describe('with a notification that version 1.0 scheduled', () => {
    const VERSION_1_ID = 'dose:1801486800000:1801486800000#9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d';

    beforeEach(async () => {
      await app.services.reminderScheduler.cancelAll();
      await app.services.reminderScheduler.schedule({
        id: VERSION_1_ID,
        triggerAt: 1801486800000,
        title: 'Metformin 500 mg',
        body: 'Due Mon, Feb 1 at 8:00 AM',
        doseEventIds: [getDose(app, '02-01 08:00').id],
      });
      await app.restartProcess();
    });

    it('records its dose on Taken', async () => {
      await app.advanceTo('02-01 08:00');

      await app.services.reminderScheduler.pressAction(VERSION_1_ID, 'taken');

      expect(getDose(app, '02-01 08:00').status).toBe('taken');
    });

    it('has one notification for that dose after the first sync', async () => {
      await app.open();

      expect((await listPendingTimes(app, 'dose')).slice(0, 2)).toEqual([
        '02-01 08:00',
        '02-01 20:00',
      ]);
    });
  });
});
