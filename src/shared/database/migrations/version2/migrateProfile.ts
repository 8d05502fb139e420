import type { Database } from '../../../platform/DatabaseDriver';

export function* migrateProfile(database: Database): Generator<number, void> {
  database.execute('ALTER TABLE profile ADD COLUMN birthDate TEXT');
  database.execute("ALTER TABLE profile ADD COLUMN allergies TEXT NOT NULL DEFAULT ''");
  yield 1;
}
