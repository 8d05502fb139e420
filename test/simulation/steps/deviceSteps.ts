import fc from 'fast-check';

import { handleAppOpen } from '../../../src/commands/reminders/handleAppOpen';
import { saveSettings } from '../../../src/commands/settings/saveSettings';
import { DAY_MS, MINUTE_MS } from '../model/calendar';
import type { Simulation } from '../Simulation';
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

export async function openApp(simulation: Simulation) {
  await handleAppOpen(simulation.app.context);
  simulation.updateModel();
}

const waitForNotificationStep = defineStep('waitForNotification', {}, async simulation => {
  const { nowMs } = simulation.clock;
  const pending = await simulation.scheduler.listPending();
  await simulation.setClock(pending.find(event => event.triggerAt > nowMs)?.triggerAt ?? nowMs);
});

/** Alarms that become due meanwhile fire at the end, as they do on a phone that was switched off. */
function defineWaitStep(name: string, unitMs: number, maxCount: number) {
  return defineStep(
    name,
    { count: fc.integer({ min: 1, max: maxCount }) },
    (simulation, { count }) => simulation.setClock(simulation.clock.nowMs + count * unitMs),
  );
}

function defineClockStep(name: string, errorMinutes: fc.Arbitrary<number>) {
  return defineStep(name, { errorMinutes }, async (simulation, input) => {
    const trueNowMs = simulation.clock.nowMs - simulation.clockErrorMs;
    simulation.clockErrorMs = input.errorMinutes * MINUTE_MS;
    await simulation.setClock(trueNowMs + simulation.clockErrorMs);
  });
}

const clockErrorArbitrary = fc.oneof(
  fc.integer({ min: -12 * 60, max: 12 * 60 }),
  fc.integer({ min: -3, max: 3 }).map(dayCount => dayCount * 24 * 60),
  fc.integer({ min: -60, max: 60 }).map(dayCount => dayCount * 24 * 60),
);

const setZoneStep = defineStep(
  'setZone',
  { timeZone: timeZoneArbitrary },
  async ({ app }, { timeZone }) => app.services.clock.setTimeZone(timeZone),
);

const forceStopStep = defineStep('forceStop', {}, async simulation => {
  simulation.scheduler.dropAlarms();
  // The invariants count a pending notification only if this log has a call for it.
  simulation.scheduler.calls.schedule.length = 0;
  await simulation.restartProcess();
});

function definePermissionStep(name: string, areNotificationsAllowed: boolean) {
  return defineStep(name, {}, async simulation => {
    simulation.app.services.reminderPermissions.setStatus({ areNotificationsAllowed });
    simulation.areNotificationsAllowed = areNotificationsAllowed;
  });
}

const setFollowUpsStep = defineStep(
  'setFollowUps',
  { followUpCount: fc.constantFrom(0, 3, 5), followUpIntervalMinutes: fc.constantFrom(10, 30) },
  async (simulation, followUps) => {
    await saveSettings(simulation.app.context, followUps);
    simulation.followUps = followUps;
    simulation.updateModel();
  },
);

export const DEVICE_STEPS = [
  { weight: 4, arbitrary: defineStep('open', {}, openApp) },
  { weight: 9, arbitrary: waitForNotificationStep },
  { weight: 4, arbitrary: defineWaitStep('waitMinutes', MINUTE_MS, 240) },
  { weight: 3, arbitrary: defineWaitStep('waitHours', 60 * MINUTE_MS, 48) },
  { weight: 5, arbitrary: defineWaitStep('waitDays', DAY_MS, 70) },
  { weight: 2, arbitrary: defineClockStep('setWrongClock', clockErrorArbitrary) },
  { weight: 3, arbitrary: defineClockStep('correctClock', fc.constant(0)) },
  { weight: 4, arbitrary: setZoneStep },
  { weight: 1, arbitrary: defineStep('restart', {}, simulation => simulation.restartProcess()) },
  { weight: 2, arbitrary: forceStopStep },
  { weight: 1, arbitrary: definePermissionStep('denyNotifications', false) },
  { weight: 5, arbitrary: definePermissionStep('allowNotifications', true) },
  { weight: 1, arbitrary: setFollowUpsStep },
];
