import { setClockQuestionDismissed } from '../features/doses/clock/clockQuestion';
import { advanceDoseEvents } from '../features/doses/scheduling/doseRefresh';
import {
  advanceLastWriteAt,
  getDoseState,
  isClockBehind,
} from '../features/doses/scheduling/doseState';
import { updateRefillNotifications } from '../features/doses/supply/refillNotifications';
import { runWithCatchUps } from '../features/reminders/snooze';
import { invalidateScope, type QueryScope } from '../shared/database/queryCache';
import { runInTransaction } from '../shared/database/runInTransaction';
import { RefusalError } from '../shared/errors/RefusalError';
import type { Database } from '../shared/platform/DatabaseDriver';
import { type CurrentTime, readCurrentTime } from '../shared/time/currentTime';
import type { CommandContext } from './CommandContext';
import { syncNotifications } from './reminders/syncNotifications';

type Write<Result> = (database: Database, time: CurrentTime) => Result;

/** The scope `doses` is written through `runScheduleWrite` alone. */
type PlainScope = Exclude<QueryScope, 'doses'>;

async function commitWrite<Result>(
  { database, queryClient, services }: CommandContext,
  scopes: readonly QueryScope[],
  write: Write<Result>,
): Promise<Result> {
  const time = readCurrentTime(services.clock);
  const result = runInTransaction(database, () => write(database, time));
  await Promise.all(scopes.map(scope => invalidateScope(queryClient, scope)));
  return result;
}

function commitScheduleWrite<Result>(
  context: CommandContext,
  write: Write<Result>,
  otherScopes: readonly PlainScope[],
): Promise<Result> {
  return commitWrite(context, [...otherScopes, 'doses'], (database, time) => {
    advanceDoseEvents(database, time);
    const writeResult = runWithCatchUps(database, time, () => write(database, time));
    updateRefillNotifications(database, time);
    return writeResult;
  });
}

/** A write that changes no notification: one transaction, then `scopes` are read again. */
export function runWrite<Result>(
  context: CommandContext,
  scopes: readonly PlainScope[],
  write: Write<Result>,
): Promise<Result> {
  return commitWrite(context, scopes, write);
}

/**
 * A write that can change a dose or a notification. `write` sees events that are up to date, and
 * the notifications are synced after it.
 */
export async function runScheduleWrite<Result>(
  context: CommandContext,
  write: Write<Result>,
  otherScopes: readonly PlainScope[] = [],
): Promise<Result> {
  const result = await commitScheduleWrite(context, write, otherScopes);
  await syncNotifications(context);
  return result;
}

/** A faster `runScheduleWrite`, for a write that only takes, skips or undoes doses. */
export async function runRecordWrite<Result>(
  context: CommandContext,
  write: Write<Result>,
): Promise<Result> {
  const result = await commitScheduleWrite(context, write, []);
  await syncNotifications(context, { isAfterRecord: true });
  return result;
}

/** A faster `runScheduleWrite`, for a refresh alone. */
export async function runRefresh(context: CommandContext): Promise<void> {
  const { database, queryClient, services } = context;
  const time = readCurrentTime(services.clock);
  const medicines = runInTransaction(database, () => {
    const plannedMedicines = advanceDoseEvents(database, time);
    updateRefillNotifications(database, time);
    return plannedMedicines;
  });
  await Promise.all([
    invalidateScope(queryClient, 'doses'),
    syncNotifications(context, { medicines }),
  ]);
}

/** Throws while the user has to say whether the clock is right, and shows that question again. */
export function assertClockTrusted({ database, store }: CommandContext, time: CurrentTime): void {
  if (isClockBehind(getDoseState(database), time.nowMs)) {
    store.dispatch(setClockQuestionDismissed(false));
    throw new RefusalError('clockUnconfirmed');
  }
}

/** A `runScheduleWrite` that changes a medicine or deletes history, and so depends on the date. */
export function runDatedWrite<Result>(
  context: CommandContext,
  write: Write<Result>,
): Promise<Result> {
  return runScheduleWrite(context, (database, time) => {
    assertClockTrusted(context, time);
    advanceLastWriteAt(database, time.nowMs);
    return write(database, time);
  });
}
