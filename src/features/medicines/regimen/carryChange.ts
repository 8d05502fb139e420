import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { START_OF_DAY } from '../../../shared/time/localTime';
import { isBefore, type LocalDateTime } from '../../../shared/time/timeZone';
import { hasSameFrequency } from '../schedule/courseStart';
import { resolveSchedule } from '../schedule/resolveSchedule';
import {
  type CourseStart,
  type DoseTime,
  type Schedule,
  SCHEDULE_RULE_FIELDS,
} from '../schedule/schedule';
import type { Regimen, RegimenVersion } from './regimen';

/** Returns the regimen from which the field that `getField` reads is taken. */
type SourcePicker = (getField: (regimen: Regimen) => unknown) => Regimen;

function findAmountAtTime({ schedule }: Regimen, doseTimeId: string): number | null {
  const doseTime = schedule.doseTimes.find(({ id }) => id === doseTimeId);
  return doseTime && schedule.amounts.kind === 'fixed'
    ? schedule.amounts.doseAmount
    : (doseTime?.doseAmount ?? null);
}

function mergeDoseTimes(doseSource: Regimen, pickSource: SourcePicker): DoseTime[] {
  const timeSource = pickSource(({ schedule }) =>
    schedule.doseTimes.map(({ id, localTime }) => [id, localTime]),
  );
  if (doseSource.schedule.amounts.kind !== 'byTime') {
    return timeSource.schedule.doseTimes.map(doseTime => ({ ...doseTime, doseAmount: null }));
  }
  return timeSource.schedule.doseTimes.map(doseTime => {
    const getAmount = (regimen: Regimen): number | null => findAmountAtTime(regimen, doseTime.id);
    const doseAmount = [pickSource(getAmount), doseSource, timeSource]
      .filter(regimen => regimen.doseUnit === doseSource.doseUnit)
      .map(getAmount)
      .find(amount => amount !== null);
    return { ...doseTime, doseAmount: doseAmount ?? null };
  });
}

/**
 * `ruleSource` supplies the steps or the length that the start belongs to. The start's time follows
 * the dose times, so it is carried apart from its date.
 */
function mergeCourseStart(
  field: 'stepsStart' | 'countStart',
  ruleSource: Regimen,
  pickSource: SourcePicker,
): CourseStart | null {
  const datedStart = pickSource(({ schedule }) => schedule[field]?.localDate).schedule[field];
  const timedStart = pickSource(({ schedule }) => schedule[field]).schedule[field];
  const start = timedStart?.localDate === datedStart?.localDate ? timedStart : datedStart;
  const ruleStart = ruleSource.schedule[field];
  return ruleStart && (start ?? ruleStart);
}

function isConsistent({ schedule: { days, amounts, doseTimes } }: Regimen): boolean {
  if (days.kind === 'asNeeded') {
    return doseTimes.length === 0 && amounts.kind === 'fixed';
  }
  return (
    doseTimes.length > 0 &&
    (amounts.kind !== 'byTime' || doseTimes.every(({ doseAmount }) => doseAmount !== null))
  );
}

/**
 * `own` and `changed` were both derived from `base`. Returns `own`, with the value of `changed` in
 * each field that `own` left as it was. If those fields contradict each other, returns `own`.
 */
export function carryChange<Own extends Regimen>(own: Own, base: Regimen, changed: Regimen): Own {
  const pickSource: SourcePicker = getField =>
    isEqual(getField(own), getField(base)) ? changed : own;

  function pickFields<Field extends keyof Regimen['schedule']>(
    ...fields: Field[]
  ): Pick<Regimen['schedule'], Field> {
    return pick(pickSource(({ schedule }) => pick(schedule, fields)).schedule, fields);
  }

  // `doseUnit` and `schedule.amounts` must come from the same regimen.
  const doseSource = pickSource(({ doseUnit, schedule }) => [
    doseUnit,
    schedule.amounts,
    schedule.doseTimes.flatMap(doseTime => doseTime.doseAmount ?? []),
  ]);
  // A `courseLength` with another `startDate` is that of another course.
  const endSource = pickSource(({ schedule }) => [
    schedule.endDate,
    schedule.courseLength,
    schedule.courseLength && schedule.startDate,
  ]);
  const supplySource = pickSource(regimen => regimen.amountPerSupplyUnit);
  const merged = {
    ...own,
    strength: pickSource(regimen => regimen.strength).strength,
    doseUnit: doseSource.doseUnit,
    amountPerSupplyUnit: (supplySource.doseUnit === doseSource.doseUnit ? supplySource : doseSource)
      .amountPerSupplyUnit,
    schedule: {
      amounts: doseSource.schedule.amounts,
      stepsStart: mergeCourseStart('stepsStart', doseSource, pickSource),
      ...pickFields('days', 'anchorDate'),
      ...pickFields('startDate'),
      ...pick(endSource.schedule, 'endDate', 'courseLength'),
      countStart: mergeCourseStart('countStart', endSource, pickSource),
      doseTimes: mergeDoseTimes(doseSource, pickSource),
    },
  };
  return isConsistent(merged) ? merged : own;
}

/** The version's own first dose, at the time that it has in `doseTimes`. */
function moveFirstDose(
  { firstDose, schedule }: RegimenVersion,
  doseTimes: DoseTime[],
): LocalDateTime | null {
  const doseTimeId = schedule.doseTimes.find(time => time.localTime === firstDose?.localTime)?.id;
  const localTime = doseTimes.find(({ id }) => id === doseTimeId)?.localTime;
  return firstDose && { ...firstDose, localTime: localTime ?? firstDose.localTime };
}

/** A first dose that `changed` has newly chosen also holds in a version that starts before it. */
function mergeFirstDose(
  own: RegimenVersion,
  base: RegimenVersion,
  changed: RegimenVersion,
  doseTimes: DoseTime[],
): LocalDateTime | null {
  const ownFirstDose = moveFirstDose(own, doseTimes);
  if (isEqual(changed.firstDose, base.firstDose)) {
    return ownFirstDose;
  }
  const ownChoice = isEqual(own.firstDose, base.firstDose) ? null : ownFirstDose;
  const ownStart = ownChoice ?? { localDate: own.effectiveDate, localTime: START_OF_DAY };
  const startsTooEarly = changed.firstDose !== null && isBefore(ownStart, changed.firstDose);
  return startsTooEarly ? changed.firstDose : ownChoice;
}

/** The schedule of `version`, with each day 1 as if it were planned anew after `previous`. */
function resolveAfter(
  { schedule, effectiveDate, firstDose }: RegimenVersion,
  previous: Schedule,
): Schedule {
  return resolveSchedule(pick(schedule, SCHEDULE_RULE_FIELDS), {
    previous,
    pickedStartDate: null,
    pickedAnchorDate: previous.startDate < effectiveDate ? schedule.anchorDate : null,
    changeDate: effectiveDate,
    lastDoseDate: null,
    firstDose,
    canBeTaken: () => true,
  });
}

/** Like `carryChange`, for a version that follows `changed`. Its course keeps its total. */
export function carryIntoLaterVersion(
  own: RegimenVersion,
  base: RegimenVersion,
  changed: RegimenVersion,
): RegimenVersion {
  const merged = carryChange(own, base, changed);
  const { schedule } = merged;
  const version = { ...merged, firstDose: mergeFirstDose(own, base, changed, schedule.doseTimes) };
  const hasOwnStart = own.pauseId !== null || schedule.startDate !== changed.schedule.startDate;
  if (hasOwnStart) {
    return version;
  }
  if (schedule.startDate !== own.schedule.startDate) {
    return { ...version, schedule: resolveAfter(version, changed.schedule) };
  }
  const [baseStart, changedStart] = [base.schedule.countStart, changed.schedule.countStart];
  const keepsCount =
    isEqual(baseStart, changedStart) && hasSameFrequency(base.schedule, changed.schedule);
  if (baseStart && changedStart && !keepsCount) {
    const { countStart } = resolveAfter(version, changed.schedule);
    return { ...version, schedule: { ...schedule, countStart } };
  }
  return version;
}
