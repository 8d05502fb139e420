import memoize from 'lodash/memoize';

import { seedDatabase } from '../../dev/scenarios/seedScenario';
import { type AppRuntime, createAppRuntime } from '../../src/app/createAppRuntime';
import type { CommandContext } from '../../src/commands/CommandContext';
import { handleAppOpen } from '../../src/commands/reminders/handleAppOpen';
import type { Database } from '../../src/shared/platform/DatabaseDriver';
import { type CurrentTime, readCurrentTime } from '../../src/shared/time/currentTime';
import { toInstant, toLocalDateTime } from '../../src/shared/time/timeZone';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { DeviceOptions } from '../fakes/DeviceState';
import { readDatabaseFile, writeDatabaseFile } from './databaseFile';

/** `MM-DD HH:mm` in 2027, on the wall clock of the device's current zone. */
export type ShortDateTime = string;

/** Opening a copy of this file takes a fraction of the time that the migrations take. */
const getEmptyDatabaseFile = memoize(
  async (options?: DeviceOptions) => {
    const { services } = await TestApp.startWithServices(createFakeServices(options));
    return readDatabaseFile(services);
  },
  options => JSON.stringify(options),
);

/** The app's process without a React tree, on a fake device. */
export class TestApp {
  private constructor(
    readonly services: FakeServices,
    public runtime: AppRuntime,
    public context: CommandContext,
  ) {}

  static async start(options?: DeviceOptions): Promise<TestApp> {
    const services = createFakeServices(options);
    await writeDatabaseFile(services, await getEmptyDatabaseFile(options));
    return TestApp.startWithServices(services);
  }

  static async startWithServices(services: FakeServices): Promise<TestApp> {
    services.appState.setStatus('background');
    const runtime = createAppRuntime(services);
    return new TestApp(services, runtime, await runtime.getContext());
  }

  get database(): Database {
    return this.context.database;
  }

  get time(): CurrentTime {
    return readCurrentTime(this.services.clock);
  }

  parseTime(dateTime: ShortDateTime): number {
    const localDateTime = {
      localDate: `2027-${dateTime.slice(0, 5)}`,
      localTime: dateTime.slice(6),
    };
    return toInstant(localDateTime, this.time.timeZone);
  }

  formatTime(instantMs: number): ShortDateTime {
    const { localDate, localTime } = toLocalDateTime(instantMs, this.time.timeZone);
    return `${localDate.slice(5)} ${localTime}`;
  }

  /** Moves the clock without delivering notifications. */
  setClock(dateTime: ShortDateTime): void {
    this.services.clock.setTime(new Date(this.parseTime(dateTime)).toISOString());
  }

  /** Moves the clock and delivers the notifications that became due. */
  async advanceTo(dateTime: ShortDateTime): Promise<void> {
    this.setClock(dateTime);
    await this.services.reminderScheduler.deliverDue();
  }

  /** Does what a return to the foreground does. */
  async open(): Promise<void> {
    await handleAppOpen(this.context);
  }

  async openAt(dateTime: ShortDateTime): Promise<void> {
    await this.advanceTo(dateTime);
    await this.open();
  }

  /** Ends the process and starts another on the same device, without opening the UI. */
  async restartProcess(): Promise<void> {
    this.services.reminderScheduler.removeHandlers();
    this.runtime = createAppRuntime(this.services);
    this.context = await this.runtime.getContext();
  }
}

/** Starts an app whose first launch is complete, with no medicine or reading. */
export async function startAppWithProfile(options?: DeviceOptions): Promise<TestApp> {
  const app = await TestApp.start(options);
  await seedDatabase(app.context, { medicines: [], historyDayCount: 0 });
  return app;
}
