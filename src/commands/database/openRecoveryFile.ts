import difference from 'lodash/difference';

import { getLockState, updateLockState } from '../../features/lock/lockState';
import { updateSettings } from '../../features/settings/settingsRepository';
import { createSchema } from '../../shared/database/migrations/migrateDatabase';
import { runInSchemaTransaction } from '../../shared/database/runInTransaction';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';

/**
 * The other tables are absent, not empty, so that reading them fails. With empty ones, a sync would
 * cancel the pending notifications, and a notification action would report no failure.
 */
const RECOVERY_TABLES = ['lock_state', 'profile', 'settings'];

function listTables(database: Database): string[] {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'";
  return database.execute<{ name: string }>(sql).map(({ name }) => name);
}

function dropTables(database: Database, tables: string[]): void {
  tables.forEach(table => database.execute(`DROP TABLE ${table}`));
}

/** Gives the lock and the recovery screen their rows. Only the lock's backoff outlives a restart. */
export async function openRecoveryFile({ database, services }: CommandContext): Promise<void> {
  const isLockOn = (await services.keychain.readPasswordRecord()) !== null;

  await database.openRecoveryFile(connection =>
    runInSchemaTransaction(connection, () => {
      const previousTables = listTables(connection);
      const previousLockState = previousTables.length > 0 ? getLockState(connection) : {};
      dropTables(connection, previousTables);
      createSchema(connection, readCurrentTime(services.clock));
      dropTables(connection, difference(listTables(connection), RECOVERY_TABLES));
      updateLockState(connection, {
        ...previousLockState,
        lockMode: isLockOn ? 'password' : 'off',
      });
      // The stored `hidesMedicineNames` is unreadable, so it defaults to `isLockOn`.
      updateSettings(connection, { hidesMedicineNames: isLockOn });
    }),
  );
}
