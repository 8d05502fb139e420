import { combineMigrations, type Migration } from '../Migration';
import { migrateReadings } from './migrateReadings';

/** One step for each area. */
const STEPS: Migration[] = [migrateReadings];

export const migrateToVersion2 = combineMigrations(STEPS);
