import { BACKUP_FLOWS } from './backup';
import { ERROR_FLOWS } from './errors';
import { FIRST_LAUNCH_FLOWS } from './firstLaunch';
import { HEALTH_FLOWS } from './health';
import { IMPORT_FLOWS } from './import';
import { INSIGHTS_FLOWS } from './insights';
import { LOCK_FLOWS } from './lock';
import { MANAGE_READINGS_FLOWS } from './manageReadings';
import { MEDICINE_EDITOR_FLOWS } from './medicineEditor';
import { MEDICINE_OVERVIEW_FLOWS } from './medicineOverview';
import { MEDICINE_FLOWS } from './medicines';
import { REGIMEN_CHANGE_FLOWS } from './regimenChange';
import { SETTINGS_FLOWS } from './settings';
import { SUPPLY_FLOWS } from './supply';
import { TODAY_FLOWS } from './today';

/** Every screen, sheet and state. The accessibility test and `npm run screenshots` visit them. */
export const SCREEN_FLOWS = [
  ...FIRST_LAUNCH_FLOWS,
  ...TODAY_FLOWS,
  ...MEDICINE_FLOWS,
  ...MEDICINE_EDITOR_FLOWS,
  ...MEDICINE_OVERVIEW_FLOWS,
  ...REGIMEN_CHANGE_FLOWS,
  ...SUPPLY_FLOWS,
  ...HEALTH_FLOWS,
  ...MANAGE_READINGS_FLOWS,
  ...INSIGHTS_FLOWS,
  ...SETTINGS_FLOWS,
  ...LOCK_FLOWS,
  ...BACKUP_FLOWS,
  ...IMPORT_FLOWS,
  ...ERROR_FLOWS,
];
