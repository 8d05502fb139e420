import { combineMigrations, type Migration } from '../Migration';

/** One step for each area. */
const STEPS: Migration[] = [];

export const migrateToVersion2 = combineMigrations(STEPS);
