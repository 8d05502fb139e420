import fc from 'fast-check';

import { saveSettings } from '../../../src/commands/settings/saveSettings';
import { addDays, DAY_MS, MINUTE_MS } from '../model/calendar';
import { ensureAppHasRun } from '../runStep';
import { defineStep } from './step';

export const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Tokyo',
  'Asia/Kolkata', // UTC+05:30
  'Australia/Lord_Howe', // DST of 30 minutes
  'America/Santiago', // DST changes at midnight
  'Pacific/Kiritimati', // UTC+14
  'Pacific/Pago_Pago', // UTC-11
);

export const waitForNotificationStep = defineStep('waitForNotification', {}, async simulation => {
  const { nowMs } = simulation.clock;
  const pending = await simulation.scheduler.listPending();
  await simulation.setClock(pending.find(event => event.triggerAt > nowMs)?.triggerAt ?? nowMs);
});

function defineWaitStep(name: string, unitMs: number, maxCount: number) {
  return defineStep(
    name,
    { count: fc.integer({ min: 1, max: maxCount }) },
    (simulation, { count }) => simulation.setClock(simulation.clock.nowMs + count * unitMs),
  );
}

const setZoneStep = defineStep(
  'setZone',
  { timeZone: timeZoneArbitrary },
  async (simulation, { timeZone }) => {
    simulation.hasAppRun = false;
    simulation.app.services.clock.setTimeZone(timeZone);
    // A missed dose that the new zone makes pending follows the changes that had passed it by.
    const yesterday = addDays(simulation.clock.today, -1);
    simulation.allowRemoval(
      dose => dose.localDate >= yesterday && !dose.resolution && simulation.wasMissedAtChange(dose),
    );

    await simulation.scheduler.broadcastTimeChange();
  },
);

/** Nothing runs a force-stopped app until the user opens it. */
const forceStopStep = defineStep(
  'forceStop',
  { stoppedMinutes: fc.nat(24 * 60) },
  async (simulation, { stoppedMinutes }) => {
    simulation.scheduler.dropAlarms();
    // The invariants count a pending notification only if this log has a call for it.
    simulation.scheduler.calls.schedule.length = 0;
    await simulation.restartProcess();
    await simulation.setClock(simulation.clock.nowMs + stoppedMinutes * MINUTE_MS);
    await simulation.openApp();
  },
);

function definePermissionStep(name: string, areNotificationsAllowed: boolean) {
  return defineStep(name, {}, async simulation => {
    simulation.hasAppRun = false;
    simulation.app.services.reminderPermissions.setStatus({ areNotificationsAllowed });
    simulation.areNotificationsAllowed = areNotificationsAllowed;
  });
}

const setFollowUpsStep = defineStep(
  'setFollowUps',
  { followUpCount: fc.constantFrom(0, 3, 5), followUpIntervalMinutes: fc.constantFrom(10, 30) },
  async (simulation, followUps) => {
    await ensureAppHasRun(simulation);
    await saveSettings(simulation.app.context, followUps);
    simulation.followUps = followUps;
  },
);

export const DEVICE_STEPS = [
  { weight: 2, arbitrary: defineStep('open', {}, simulation => simulation.openApp()) },
  { weight: 8, arbitrary: waitForNotificationStep },
  { weight: 4, arbitrary: defineWaitStep('waitMinutes', MINUTE_MS, 180) },
  { weight: 3, arbitrary: defineWaitStep('waitHours', 60 * MINUTE_MS, 48) },
  { weight: 3, arbitrary: defineWaitStep('waitDays', DAY_MS, 40) },
  { weight: 3, arbitrary: setZoneStep },
  { weight: 1, arbitrary: defineStep('restart', {}, simulation => simulation.restartProcess()) },
  { weight: 1, arbitrary: forceStopStep },
  { weight: 1, arbitrary: definePermissionStep('denyNotifications', false) },
  { weight: 5, arbitrary: definePermissionStep('allowNotifications', true) },
  { weight: 1, arbitrary: setFollowUpsStep },
];
