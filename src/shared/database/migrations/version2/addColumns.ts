import type { Database } from '../../../platform/DatabaseDriver';

const STATEMENTS = [
  // NULL in these three columns stands for the drawing of the medicine's form.
  'ALTER TABLE medicines ADD COLUMN pillShape TEXT',
  'ALTER TABLE medicines ADD COLUMN primaryColor TEXT',
  'ALTER TABLE medicines ADD COLUMN secondaryColor TEXT',
  "ALTER TABLE medicines ADD COLUMN purpose TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE medicines ADD COLUMN historyEndDate TEXT',
  // Without an `endDate` the result is NULL, which keeps the medicine in every query.
  `UPDATE medicines SET historyEndDate = (
    SELECT max(schedule ->> 'endDate', effectiveDate, fillFromDate)
    FROM regimen_versions WHERE medicineId = medicines.id)`,
  'ALTER TABLE supplies ADD COLUMN needsRecount INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE profile ADD COLUMN birthDate TEXT',
  "ALTER TABLE profile ADD COLUMN allergies TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE dose_events ADD COLUMN catchUpAt INTEGER',
  'ALTER TABLE settings ADD COLUMN notificationsAllowedSince INTEGER DEFAULT 0',
];

/** Must run after the steps that rebuild these tables. */
export function* addColumns(database: Database): Generator<number, void> {
  STATEMENTS.forEach(statement => database.execute(statement));
  yield 1;
}
