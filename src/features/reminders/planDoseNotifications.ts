import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import some from 'lodash/some';
import unionBy from 'lodash/unionBy';

import { MINUTE_MS } from '../../shared/time/durations';
import { DEFAULT_FOLLOW_UP_COUNT } from '../settings/settings';
import { getDoseContent, isInsistentDose } from './doseContent';
import type { PlanInput } from './planInput';
import { type PlannedNotification, sortByTrigger } from './plannedNotification';
import {
  type DoseGroup,
  groupByInstant,
  hasDoses,
  MAX_DOSE_NOTIFICATION_COUNT,
  type UnresolvedDose,
} from './unresolvedDoses';

const FOLLOW_UP_DOSE_TIME_COUNT = 3;

interface DoseTrigger {
  kind: 'dose' | 'snooze' | 'followUp';
  triggerAt: number;
  doses: DoseGroup;
}

/** A catch-up acts as a snooze, unless the dose already has a snooze or a displayed notification. */
function listSnoozeTriggers(
  { dueDoses, time: { nowMs } }: PlanInput,
  displayedDoseIds: string[],
): DoseTrigger[] {
  function getTriggerAt({ id, snoozedUntil, catchUpAt }: UnresolvedDose): number {
    if (snoozedUntil !== null && snoozedUntil > nowMs) {
      return snoozedUntil;
    }
    return catchUpAt === null || displayedDoseIds.includes(id) ? nowMs : catchUpAt;
  }

  // A change of zone or clock can make a snoozed dose upcoming again; its own notification suffices.
  const snoozedDoses = dueDoses.filter(dose => getTriggerAt(dose) > nowMs);
  return Object.values(groupBy(snoozedDoses, getTriggerAt))
    .flatMap(groupByInstant)
    .map(doses => ({ kind: 'snooze', triggerAt: getTriggerAt(doses[0]), doses }));
}

function listInsistentGroups(input: PlanInput): DoseGroup[] {
  const hasInsistentMedicine = some(input.medicinesById, { reminderStyle: 'insistent' });
  const doses = hasInsistentMedicine ? input.doseGroups.flat() : [];
  return groupByInstant(doses.filter(dose => isInsistentDose(dose, input)));
}

/** Covers the next three dose times and, apart from those, the next three insistent ones. */
function listFollowUpTriggers(snoozeTriggers: DoseTrigger[], input: PlanInput): DoseTrigger[] {
  const { followUpCount, followUpIntervalMinutes } = input.settings;
  const { nowMs } = input.time;
  const count = followUpCount || DEFAULT_FOLLOW_UP_COUNT;
  const intervalMs = followUpIntervalMinutes * MINUTE_MS;

  const selectNextGroups = (groups: DoseGroup[]): DoseGroup[] =>
    groups
      .filter(([dose]) => dose.scheduledAt + count * intervalMs > nowMs)
      .slice(0, FOLLOW_UP_DOSE_TIME_COUNT);
  const isSnoozedAt = (dose: UnresolvedDose, instantMs: number): boolean =>
    snoozeTriggers.some(({ doses, triggerAt }) => doses.includes(dose) && triggerAt >= instantMs);

  return unionBy(
    followUpCount > 0 ? selectNextGroups(input.doseGroups) : [],
    selectNextGroups(listInsistentGroups(input)),
    ([dose]) => dose.scheduledAt,
  ).flatMap(group =>
    range(1, count + 1).flatMap((ordinal): DoseTrigger[] => {
      const triggerAt = group[0].scheduledAt + ordinal * intervalMs;
      const doses = group.filter(dose => !isSnoozedAt(dose, triggerAt));
      return triggerAt > nowMs && hasDoses(doses) ? [{ kind: 'followUp', triggerAt, doses }] : [];
    }),
  );
}

export function planDoseNotifications(
  input: PlanInput,
  displayedDoseIds: string[],
): PlannedNotification[] {
  const doseTriggers = input.doseGroups
    .map((doses): DoseTrigger => ({ kind: 'dose', triggerAt: doses[0].scheduledAt, doses }))
    .filter(trigger => trigger.triggerAt > input.time.nowMs);
  const snoozeTriggers = listSnoozeTriggers(input, displayedDoseIds);

  return [
    ...sortByTrigger([...doseTriggers, ...snoozeTriggers]).slice(0, MAX_DOSE_NOTIFICATION_COUNT),
    ...listFollowUpTriggers(snoozeTriggers, input),
  ].map(({ kind, triggerAt, doses }) => ({
    kind,
    triggerAt,
    ...getDoseContent(doses, triggerAt, input),
  }));
}
