import type { Database } from '../../../platform/DatabaseDriver';

// NULL in the three drawing columns stands for the drawing of the medicine's form.
const STATEMENTS = [
  'ALTER TABLE medicines ADD COLUMN pillShape TEXT',
  'ALTER TABLE medicines ADD COLUMN primaryColor TEXT',
  'ALTER TABLE medicines ADD COLUMN secondaryColor TEXT',
  "ALTER TABLE medicines ADD COLUMN purpose TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE supplies ADD COLUMN needsRecount INTEGER NOT NULL DEFAULT 0',
];

/** Must run after `migrateRegimens`, which rebuilds the same tables. */
export function* migrateMedicineDetails(database: Database): Generator<number, void> {
  STATEMENTS.forEach(statement => database.execute(statement));
  yield 1;
}
