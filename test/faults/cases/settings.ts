import { pickPhoto } from '../../../src/commands/profile/pickPhoto';
import { saveProfile } from '../../../src/commands/profile/saveProfile';
import { sendTestReminder } from '../../../src/commands/reminders/displayNotification';
import { requestNotificationPermission } from '../../../src/commands/reminders/requestNotificationPermission';
import { openSystemSettings } from '../../../src/commands/settings/openSystemSettings';
import { saveSettings } from '../../../src/commands/settings/saveSettings';
import { NEW_PROFILE } from '../fixture';
import type { CommandCase } from '../runCase';

export const SETTINGS_CASES: CommandCase[] = [
  { command: saveProfile, arrange: () => [NEW_PROFILE] },
  { command: pickPhoto, arrange: () => ['library'] },
  { command: saveSettings, arrange: () => [{ hidesMedicineNames: true }] },
  { command: openSystemSettings, arrange: () => ['notifications'] },
  { command: sendTestReminder, arrange: () => ['standard'] },
  {
    command: requestNotificationPermission,
    arrange: app => app.services.reminderPermissions.setPromptAnswer('granted'),
  },
];
