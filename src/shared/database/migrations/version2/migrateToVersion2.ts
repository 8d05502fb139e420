import { combineMigrations, type Migration } from '../Migration';
import { migrateDoseEvents } from './migrateDoseEvents';
import { migrateImports } from './migrateImports';
import { migrateMedicineDetails } from './migrateMedicineDetails';
import { migrateProfile } from './migrateProfile';
import { migrateReadings } from './migrateReadings';
import { migrateRegimens } from './migrateRegimens';
import { migrateReminders } from './migrateReminders';

/** One step for each area. */
const STEPS: Migration[] = [
  migrateRegimens,
  migrateDoseEvents,
  migrateMedicineDetails,
  migrateReadings,
  migrateImports,
  migrateProfile,
  migrateReminders,
];

/** These steps copy years of rows. */
const PROGRESS_WEIGHTS = new Map([
  [migrateDoseEvents, 70],
  [migrateReadings, 20],
]);

export const migrateToVersion2 = combineMigrations(STEPS, PROGRESS_WEIGHTS);
