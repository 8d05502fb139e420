import { combineMigrations, type Migration } from '../Migration';
import { migrateDoseEvents } from './migrateDoseEvents';
import { migrateProfile } from './migrateProfile';
import { migrateReadings } from './migrateReadings';
import { migrateRegimens } from './migrateRegimens';

/** One step for each area. */
const STEPS: Migration[] = [migrateRegimens, migrateDoseEvents, migrateReadings, migrateProfile];

export const migrateToVersion2 = combineMigrations(STEPS);
