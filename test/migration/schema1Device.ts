import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServicesFromState, type FakeServices } from '../fakes/createFakeServices';
import { createDeviceState } from '../fakes/DeviceState';
import { writeDatabaseFile } from '../support/databaseFile';
import releasedView from './fixtures/schema-1.expected.json';

/** Adds the fields that the phone's adapter adds to a notification of version 1.0. */
function toReminderEvent(notification) {
  const [kind] = notification.id.split(':');
  return { ...notification, kind, subjectIds: [], isInsistent: false };
}

/** An iPhone as version 1.0 left it, in New York on 2027-03-10 at 08:20. The app has not started. */
export async function createSchema1Device(): Promise<FakeServices> {
  const services = createFakeServicesFromState({
    ...createDeviceState({ now: releasedView.now }),
    pendingEvents: releasedView.pendingNotifications.map(toReminderEvent),
    deliveredEvents: releasedView.deliveredNotifications.map(toReminderEvent),
  });
  await writeDatabaseFile(services, readFileSync(path.join(__dirname, 'fixtures/schema-1.sqlite')));
  return services;
}
