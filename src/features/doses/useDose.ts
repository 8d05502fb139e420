import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import { useServices } from '../../shared/platform/ServicesContext';
import { readCurrentTime } from '../../shared/time/currentTime';
import { findDoseEvent } from './doseEventRepository';
import { createDoseListItems, type DoseListItem } from './doseListItems';

/** Returns `null` if `doseEventId` is `null` or its event no longer exists. */
export function useDose(doseEventId: string | null): DoseListItem | null {
  const { clock } = useServices();

  return useDatabaseValue(['doses', 'dose', doseEventId], database => {
    const event = doseEventId === null ? null : findDoseEvent(database, doseEventId);
    if (event === null) {
      return null;
    }
    return createDoseListItems(database, [event], readCurrentTime(clock))[0] ?? null;
  });
}
