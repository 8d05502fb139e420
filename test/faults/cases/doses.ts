import {
  deleteDoseEvent,
  deleteDoseEventsBefore,
  restoreDoseEvent,
} from '../../../src/commands/doses/deleteDoseHistory';
import { logDose, recordDoses, snoozeDoseUntil } from '../../../src/commands/doses/recordDoses';
import {
  dismissTravelNotices,
  handleClockTick,
  refreshDoseEvents,
} from '../../../src/commands/doses/refreshDoseEvents';
import { handleAppOpen } from '../../../src/commands/reminders/handleAppOpen';
import { handleNotificationAction } from '../../../src/commands/reminders/handleNotificationAction';
import { getDueDose, getMedicineId } from '../fixture';
import type { CommandCase } from '../runCase';

const changeTimeZone = app => app.services.clock.setTimeZone('Europe/London');

export const DOSE_CASES: CommandCase[] = [
  {
    command: recordDoses,
    arrange: app => [[{ doseEventId: getDueDose(app).id, resolution: 'taken' }]],
  },
  { command: logDose, arrange: app => [{ medicineId: getMedicineId(app), doseAmount: 250 }] },
  { command: deleteDoseEvent, arrange: app => [getDueDose(app).id] },
  {
    command: restoreDoseEvent,
    arrange: async app => [await deleteDoseEvent(app.context, getDueDose(app).id)],
  },
  { command: snoozeDoseUntil, arrange: app => [getDueDose(app).id, '23:00'] },
  { command: deleteDoseEventsBefore, arrange: () => ['2027-02-02'] },
  { command: refreshDoseEvents, arrange: changeTimeZone },
  { command: handleClockTick, arrange: changeTimeZone },
  { command: handleAppOpen, arrange: changeTimeZone },
  { command: dismissTravelNotices, arrange: changeTimeZone },
  {
    command: handleNotificationAction,
    variant: 'open',
    arrange: app => [{ type: 'open', doseEventIds: [getDueDose(app).id] }],
  },
];
