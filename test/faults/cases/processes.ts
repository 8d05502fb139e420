import { createAppRuntime } from '../../../src/app/createAppRuntime';
import { eraseAllData } from '../../../src/commands/erase/eraseAllData';
import type { FakeServices } from '../../fakes/createFakeServices';
import { createFakeDatabaseDriver } from '../../fakes/DatabaseDriver';
import { getLastDelivered } from '../../support/notifications';
import type { TestApp } from '../../support/TestApp';
import type { CommandCase } from '../runCase';

async function launchApp(_context, app: TestApp): Promise<void> {
  await app.restartProcess();
  await app.open();
}

/** Leaves the database closed until a notification handler opens it. */
function startProcess(services: FakeServices): void {
  services.reminderScheduler.removeHandlers();
  createAppRuntime(services);
}

function deliverInNewProcess({ services }): Promise<void> {
  startProcess(services);
  return services.reminderScheduler.deliverDue();
}

function pressInNewProcess({ services }, notificationId, type): Promise<void> {
  startProcess(services);
  return services.reminderScheduler.pressAction(notificationId, type);
}

/** The cases that start a process. */
export const PROCESS_CASES: CommandCase[] = [
  { command: launchApp, variant: 'cold start', arrange: app => [app] },
  {
    command: launchApp,
    variant: 'reinstall',
    arrange(app) {
      app.services.databaseDriver = createFakeDatabaseDriver();
      return [app];
    },
  },
  {
    command: launchApp,
    variant: 'unfinished erase',
    async arrange(app) {
      jest
        .spyOn(app.services.reminderScheduler, 'cancelAll')
        .mockRejectedValueOnce(new Error('EIO'));
      await eraseAllData(app.context);
      return [app];
    },
  },
  { command: deliverInNewProcess, arrange: app => app.setClock('02-03 08:00') },
  ...['taken', 'snooze'].map(type => ({
    command: pressInNewProcess,
    variant: type,
    isHeadless: true,
    arrange: async app => [(await getLastDelivered(app)).id, type],
  })),
];
