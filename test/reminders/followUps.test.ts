import { saveSettings } from '../../src/commands/settings/saveSettings';
import { addMedicine, takeDose } from '../support/doses';
import {
  getLastDelivered,
  listDelivered,
  listPendingTimes,
  pressLastDelivered,
} from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
  await addMedicine(app);
});

it('plans no follow-up by default', async () => {
  expect(await listPendingTimes(app, 'followUp')).toEqual([]);
});

describe('follow-ups every 10 minutes, at most 3 times', () => {
  beforeEach(() => saveSettings(app.context, { followUpCount: 3, followUpIntervalMinutes: 10 }));

  it('are planned for the next three dose times only', async () => {
    expect(await listPendingTimes(app, 'followUp')).toEqual(
      ['02-01 08', '02-01 20', '02-02 08'].flatMap(hour => [
        `${hour}:10`,
        `${hour}:20`,
        `${hour}:30`,
      ]),
    );
  });

  it('follow a dismissed notification', async () => {
    await app.advanceTo('02-01 08:00');
    app.services.reminderScheduler.dismiss((await getLastDelivered(app)).id);

    await app.advanceTo('02-01 08:12');

    expect(await listDelivered(app)).toMatchObject([{ triggerAt: app.parseTime('02-01 08:10') }]);
  });

  it('stop once the dose is taken', async () => {
    await app.advanceTo('02-01 08:12');
    await takeDose(app, '02-01 08:00');

    await app.advanceTo('02-01 08:30');

    expect(await listDelivered(app)).toEqual([]);
  });

  it('do not interrupt a snooze', async () => {
    await app.advanceTo('02-01 08:05');

    await pressLastDelivered(app, 'snooze');

    expect((await listPendingTimes(app, 'followUp'))[0]).toBe('02-01 08:20');
  });

  it('are displayed only once when all of them are overdue', async () => {
    app.setClock('02-01 09:00');

    await app.open();

    expect(await listDelivered(app)).toHaveLength(1);
  });
});
