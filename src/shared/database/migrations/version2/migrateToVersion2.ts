import { combineMigrations, type Migration } from '../Migration';
import { migrateProfile } from './migrateProfile';
import { migrateReadings } from './migrateReadings';

/** One step for each area. */
const STEPS: Migration[] = [migrateReadings, migrateProfile];

export const migrateToVersion2 = combineMigrations(STEPS);
