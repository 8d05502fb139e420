import { getReminderState } from './reminderState';

const IOS_PERMISSIONS = {
  areNotificationsAllowed: true,
  isChannelAllowed: null,
  areExactAlarmsAllowed: null,
  isBatteryOptimized: null,
};

it.each([
  ['on', {}],
  ['on', { isBatteryOptimized: true }],
  ['degraded', { areExactAlarmsAllowed: false }],
  ['off', { isChannelAllowed: false }],
  ['on', { isInsistentChannelAllowed: false }],
  ['off', { areNotificationsAllowed: false, areExactAlarmsAllowed: false }],
])('is %s with the permissions %j', (expectedState, overrides) => {
  const permissions = { ...IOS_PERMISSIONS, ...overrides };

  expect(getReminderState({ permissions, hasSyncFailed: false })).toBe(expectedState);
});

it('is degraded after a failed sync', () => {
  expect(getReminderState({ permissions: IOS_PERMISSIONS, hasSyncFailed: true })).toBe('degraded');
});

it('is null before the first sync', () => {
  expect(getReminderState({ permissions: null, hasSyncFailed: false })).toBeNull();
});
