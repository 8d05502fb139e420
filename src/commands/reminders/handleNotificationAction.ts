import { findDoseEvent } from '../../features/doses/doseEventRepository';
import { isDoseChangeable } from '../../features/doses/doseStatus';
import { highlightDoses } from '../../features/doses/highlightSlice';
import { setDoseResolution } from '../../features/doses/recording/doseResolution';
import { setRequestedKindId } from '../../features/reminders/readingRequestSlice';
import { snoozeDose } from '../../features/reminders/snooze';
import type { ReminderAction } from '../../shared/platform/ReminderScheduler';
import type { CommandContext } from '../CommandContext';
import { refreshDoseEvents } from '../doses/refreshDoseEvents';
import { runScheduleWrite } from '../runWrite';

/**
 * Changes no dose that is resolved, deleted or too old, so a repeated action is harmless. Returns
 * `stale` if a `taken` action leaves one of `doseEventIds` not taken.
 */
export async function handleNotificationAction(
  context: CommandContext,
  { type, kind, doseEventIds, subjectIds }: ReminderAction,
): Promise<'applied' | 'stale'> {
  if (type === 'open') {
    context.store.dispatch(
      kind === 'reading' ? setRequestedKindId(subjectIds[0] ?? null) : highlightDoses(doseEventIds),
    );
    await refreshDoseEvents(context);
    return 'applied';
  }
  return runScheduleWrite(context, (database, time) => {
    for (const doseEventId of doseEventIds) {
      const event = findDoseEvent(database, doseEventId);
      if (event === null || event.resolution !== null || !isDoseChangeable(event, time.today)) {
        continue;
      }
      if (type === 'taken') {
        setDoseResolution(database, event, { resolution: 'taken' }, time);
      } else {
        snoozeDose(database, event.id, time.nowMs);
      }
    }
    const isTaken = (id: string): boolean => findDoseEvent(database, id)?.resolution === 'taken';
    return type === 'snooze' || doseEventIds.every(isTaken) ? 'applied' : 'stale';
  });
}
