import { combineMigrations, type Migration } from '../Migration';
import { migrateDoseEvents } from './migrateDoseEvents';
import { migrateMedicineDetails } from './migrateMedicineDetails';
import { migrateProfile } from './migrateProfile';
import { migrateImports } from './migrateImports';
import { migrateReadings } from './migrateReadings';
import { migrateRegimens } from './migrateRegimens';

/** One step for each area. */
const STEPS: Migration[] = [
  migrateRegimens,
  migrateDoseEvents,
  migrateMedicineDetails,
  migrateReadings,
  migrateImports,
  migrateProfile,
];

export const migrateToVersion2 = combineMigrations(STEPS);
