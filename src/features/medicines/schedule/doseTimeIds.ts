import sortBy from 'lodash/sortBy';
import { v4 as createUuid } from 'uuid';

import { getMinuteOfDay, type LocalTime } from '../../../shared/time/localTime';
import type { DoseTime, DoseTimeDraft } from './schedule';

/**
 * Gives each edited time the id of a previous one, closest pairs first, so that an unchanged time
 * keeps its id and a moved time is still the same dose of the day. Returns chronological order.
 */
export function assignDoseTimeIds(
  drafts: DoseTimeDraft[],
  previousTimes: Pick<DoseTime, 'id' | 'localTime'>[],
): DoseTime[] {
  const sortedDrafts = sortBy(drafts, draft => draft.localTime);
  const pairs = previousTimes.flatMap(previous =>
    sortedDrafts.map(({ localTime }) => ({
      id: previous.id,
      localTime,
      distanceMinutes: Math.abs(getMinuteOfDay(localTime) - getMinuteOfDay(previous.localTime)),
    })),
  );

  const idByTime = new Map<LocalTime, string>();
  const assignedIds = new Set<string>();
  for (const { id, localTime } of sortBy(pairs, pair => pair.distanceMinutes)) {
    if (!idByTime.has(localTime) && !assignedIds.has(id)) {
      idByTime.set(localTime, id);
      assignedIds.add(id);
    }
  }
  return sortedDrafts.map(draft => ({
    ...draft,
    id: idByTime.get(draft.localTime) ?? createUuid(),
  }));
}
