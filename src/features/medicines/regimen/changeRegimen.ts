import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { v4 as createUuid } from 'uuid';

import type { CurrentTime } from '../../../shared/time/currentTime';
import { getEarlierDate, type LocalDate } from '../../../shared/time/localDate';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import type { ScheduleContext } from '../schedule/courseStart';
import { resolveSchedule } from '../schedule/resolveSchedule';
import { type DoseTime, SCHEDULE_RULE_FIELDS, type ScheduleRules } from '../schedule/schedule';
import { carryChange } from './carryChange';
import { replaceVersion } from './historyEdits';
import type { RegimenHistory, RegimenRules, RegimenVersion } from './regimen';
import { getVersionOnDate } from './regimenHistory';

export interface RegimenChange extends ScheduleContext {
  rules: RegimenRules & { schedule: ScheduleRules<DoseTime> };
  /** Only the fields in which `rules` differs from this version are changed. */
  baseVersion: RegimenVersion;
  /** The version that the change corrects. Without one, the change adds a version. */
  replacedVersion: RegimenVersion | null;
  pauseId: string | null;
}

function listTimingValues({ days, doseTimes }: ScheduleRules): unknown[] {
  return [days, doseTimes.map(doseTime => doseTime.localTime)];
}

/** The user's choice of a first dose holds until the days or the times change again. */
function findInheritedFirstDose(
  { firstDose, schedule }: RegimenVersion,
  { rules, previous, pickedStartDate, changeDate }: RegimenChange,
): LocalDateTime | null {
  const keepsTiming =
    previous === schedule &&
    pickedStartDate === null &&
    isEqual(listTimingValues(rules.schedule), listTimingValues(schedule));
  return keepsTiming && firstDose && firstDose.localDate >= changeDate ? firstDose : null;
}

/** The `replacedVersion`, unless it is still planned. */
function findCorrectedVersion(
  { replacedVersion }: RegimenChange,
  today: LocalDate,
): RegimenVersion | null {
  return replacedVersion !== null && replacedVersion.effectiveDate <= today
    ? replacedVersion
    : null;
}

function getEffectiveDate(
  { versions }: RegimenHistory,
  change: RegimenChange,
  today: LocalDate,
): LocalDate {
  const { replacedVersion, pickedStartDate, changeDate } = change;
  if (replacedVersion === versions[0]) {
    const startDate = pickedStartDate ?? replacedVersion.effectiveDate;
    return getEarlierDate(startDate, versions[1]?.effectiveDate ?? startDate);
  }
  return findCorrectedVersion(change, today)?.effectiveDate ?? changeDate;
}

/** Counts on from `previous`, a planned version that lies between the change and its `baseVersion`. */
function continueCount(
  version: RegimenVersion,
  previous: RegimenVersion,
  change: RegimenChange,
): RegimenVersion {
  const { schedule, firstDose } = version;
  const { countStart } = resolveSchedule(schedule, {
    ...change,
    previous: previous.schedule,
    pickedAnchorDate: schedule.anchorDate,
    firstDose,
  });
  return { ...version, schedule: { ...schedule, countStart } };
}

/** Applies a change from its `changeDate` on, and carries it into the versions after that date. */
export function changeRegimen(
  history: RegimenHistory,
  change: RegimenChange,
  time: CurrentTime,
): RegimenHistory {
  const { rules, baseVersion, replacedVersion, changeDate, pauseId } = change;
  const versionInForce = replacedVersion ?? getVersionOnDate(history, changeDate);
  const firstDose = change.firstDose ?? findInheritedFirstDose(versionInForce, change);
  const editedVersion: RegimenVersion = {
    ...pick(rules, 'strength', 'doseUnit', 'amountPerSupplyUnit'),
    schedule: resolveSchedule(pick(rules.schedule, SCHEDULE_RULE_FIELDS), { ...change, firstDose }),
    id: replacedVersion?.id ?? createUuid(),
    effectiveDate: getEffectiveDate(history, change, time.today),
    savedAt: time.nowMs,
    firstDose,
    pauseId: pauseId ?? findCorrectedVersion(change, time.today)?.pauseId ?? null,
  };
  const mergedVersion = carryChange(editedVersion, baseVersion, versionInForce);
  const version =
    versionInForce.id === baseVersion.id
      ? mergedVersion
      : continueCount(mergedVersion, versionInForce, change);
  const replacements = replacedVersion ? [version] : [versionInForce, version];
  return replaceVersion(history, versionInForce, replacements);
}
