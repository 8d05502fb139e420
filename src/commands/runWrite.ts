import { generateEventsBeyondHorizon } from '../features/doses/scheduling/doseGeneration';
import { advanceDoseEvents } from '../features/doses/scheduling/doseRefresh';
import { updateRefillAlerts } from '../features/doses/supply/updateRefillAlerts';
import { invalidateScope, type QueryScope } from '../shared/database/queryCache';
import { runInTransaction } from '../shared/database/runInTransaction';
import type { Database } from '../shared/platform/DatabaseDriver';
import { type CurrentTime, readCurrentTime } from '../shared/time/currentTime';
import type { CommandContext } from './CommandContext';
import { syncNotifications } from './reminders/syncNotifications';

type Write<Result> = (database: Database, time: CurrentTime) => Result;

/** `write` sees events that are up to date, and what is derived from them follows its changes. */
function writeWithDoseRefresh<Result>(
  database: Database,
  time: CurrentTime,
  write: Write<Result>,
): Result {
  advanceDoseEvents(database, time);
  const result = write(database, time);
  generateEventsBeyondHorizon(database, time);
  updateRefillAlerts(database, time);
  return result;
}

/**
 * The path of every write: one transaction, then the queries of `scopes` are read again. A write
 * that can change a notification includes the scope `doses`, and is followed by a sync.
 */
export async function runWrite<Result>(
  context: CommandContext,
  scopes: readonly QueryScope[],
  write: Write<Result>,
): Promise<Result> {
  const { database, queryClient, services } = context;
  const time = readCurrentTime(services.clock);
  const affectsDoses = scopes.includes('doses');

  const result = runInTransaction(database, () =>
    affectsDoses ? writeWithDoseRefresh(database, time, write) : write(database, time),
  );
  await Promise.all(scopes.map(scope => invalidateScope(queryClient, scope)));
  if (affectsDoses) {
    await syncNotifications(context);
  }
  return result;
}
