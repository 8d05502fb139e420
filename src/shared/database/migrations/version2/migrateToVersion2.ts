import { combineMigrations, type Migration } from '../Migration';
import { addColumns } from './addColumns';
import { migrateDoseEvents } from './migrateDoseEvents';
import { migrateImports } from './migrateImports';
import { migrateReadings } from './migrateReadings';
import { migrateRegimens } from './migrateRegimens';

const STEPS: Migration[] = [
  migrateRegimens,
  migrateDoseEvents,
  migrateReadings,
  migrateImports,
  addColumns,
];

/** These steps copy years of rows. */
const PROGRESS_WEIGHTS = new Map([
  [migrateDoseEvents, 70],
  [migrateReadings, 20],
]);

export const migrateToVersion2 = combineMigrations(STEPS, PROGRESS_WEIGHTS);
