import type { Database } from '../../../platform/DatabaseDriver';

export function* migrateReminders(database: Database): Generator<number, void> {
  database.execute('ALTER TABLE dose_events ADD COLUMN catchUpAt INTEGER');
  database.execute('ALTER TABLE settings ADD COLUMN notificationsAllowedSince INTEGER DEFAULT 0');
  yield 1;
}
