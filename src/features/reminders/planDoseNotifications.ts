import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import some from 'lodash/some';
import unionBy from 'lodash/unionBy';

import { MINUTE_MS } from '../../shared/time/durations';
import { DEFAULT_FOLLOW_UP_COUNT } from '../settings/settings';
import { createDoseContent, isInsistentDose } from './doseContent';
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

interface FollowUpSeries {
  /** The first follow-up is one interval after this instant. */
  startAt: number;
  doses: UnresolvedDose[];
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

  // Only `dueDoses`: a snoozed dose that a clock change made upcoming has its own notification.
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

/** The next three dose times after `afterMs` and, apart from those, the next three insistent ones. */
function listFollowUpGroups(afterMs: number, input: PlanInput): DoseGroup[] {
  const selectNextGroups = (groups: DoseGroup[]): DoseGroup[] =>
    groups.filter(([dose]) => dose.scheduledAt > afterMs).slice(0, FOLLOW_UP_DOSE_TIME_COUNT);

  return unionBy(
    input.settings.followUpCount > 0 ? selectNextGroups(input.doseGroups) : [],
    selectNextGroups(listInsistentGroups(input)),
    ([dose]) => dose.scheduledAt,
  );
}

/** A snooze restarts the series of an insistent dose, which it could otherwise outlast. */
function listFollowUpSeries(durationMs: number, input: PlanInput): FollowUpSeries[] {
  const snoozedDoses = input.dueDoses.filter(
    dose => dose.snoozedUntil !== null && isInsistentDose(dose, input),
  );
  const snoozedGroups = Object.values(groupBy(snoozedDoses, 'snoozedUntil')).flatMap(
    groupByInstant,
  );

  return [
    ...listFollowUpGroups(input.time.nowMs - durationMs, input).map(doses => ({
      startAt: doses[0].scheduledAt,
      doses: difference(doses, snoozedDoses),
    })),
    ...snoozedGroups.map(doses => ({
      startAt: Math.max(doses[0].scheduledAt, doses[0].snoozedUntil ?? 0),
      doses,
    })),
  ];
}

function listFollowUpTriggers(snoozeTriggers: DoseTrigger[], input: PlanInput): DoseTrigger[] {
  const { followUpCount, followUpIntervalMinutes } = input.settings;
  const { nowMs } = input.time;
  const count = followUpCount || DEFAULT_FOLLOW_UP_COUNT;
  const intervalMs = followUpIntervalMinutes * MINUTE_MS;
  const isSnoozedAt = (dose: UnresolvedDose, instantMs: number): boolean =>
    snoozeTriggers.some(({ doses, triggerAt }) => doses.includes(dose) && triggerAt >= instantMs);

  return listFollowUpSeries(count * intervalMs, input).flatMap(series =>
    range(1, count + 1).flatMap((ordinal): DoseTrigger[] => {
      const triggerAt = series.startAt + ordinal * intervalMs;
      const doses = series.doses.filter(dose => !isSnoozedAt(dose, triggerAt));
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
    ...createDoseContent(doses, triggerAt, input),
  }));
}
