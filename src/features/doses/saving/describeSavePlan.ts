import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';

import type { Localization } from '../../../shared/i18n/localization';
import { preventLineBreaks } from '../../../shared/text/invisibleCharacters';
import { DAY_MS, MINUTE_MS } from '../../../shared/time/durations';
import {
  countDaysBetween,
  getLaterDate,
  type LocalDate,
  MAX_DATE,
} from '../../../shared/time/localDate';
import { type LocalDateTime, toLocalDateTime } from '../../../shared/time/timeZone';
import type { Dose } from '../../medicines/dose';
import { formatDose } from '../../medicines/formatDose';
import { appendStrength } from '../../medicines/regimen/describeRegimen';
import { getResumeDate } from '../../medicines/regimen/historyEdits';
import type { RegimenHistory } from '../../medicines/regimen/regimen';
import {
  findFinalPause,
  findPauseOnDate,
  getLastDateWithPauses,
  getLastVersion,
  getVersionOnDate,
  listPlannedVersions,
} from '../../medicines/regimen/regimenHistory';
import { findCourseEnd, hasCourseEnded } from '../../medicines/schedule/courseEnd';
import { describeSchedule } from '../../medicines/schedule/describeSchedule';
import { type DoseSnapshot, getTakenDose } from '../doseEvent';
import { isInHistory } from '../doseStatus';
import { formatTakenTime } from '../recording/takenTime';
import { getSavedVersion, type SavePlan } from './savePlan';
import { findFirstDoseFrom, findLastDoseBefore } from './saveQuestions';

/** From this length on, a gap is given in days. */
const MIN_GAP_IN_DAYS_MS = 2 * DAY_MS;

/** "today", "tomorrow" or "Mon, Feb 8": a change is easier to check with its weekday. */
export function formatPlanDate(
  date: LocalDate,
  today: LocalDate,
  { t, formatter }: Localization,
): string {
  if (Math.abs(countDaysBetween(today, date)) <= 1) {
    return formatter.formatInlineRelativeDate(date, today);
  }
  return t('regimenChange:dateWithWeekday', {
    weekday: formatter.formatInlineDate(date, 'shortWeekday'),
    date: formatter.formatShortDate(date, today),
  });
}

/** Whether "1 tablet" would stand for different amounts in the sentences about `plan`. */
function hasSeveralStrengths(plan: SavePlan): boolean {
  const { previous, lastTakenEvent, time } = plan;
  const sources = [
    lastTakenEvent,
    previous && getVersionOnDate(previous, time.today),
    getSavedVersion(plan),
  ];
  return uniqBy(compact(sources), 'strength').length > 1;
}

/** "tomorrow, 8:00 AM (1 tablet)", or "(1 tablet of 20 mg)" around a change of strength. */
export function describePlannedDose(
  dose: LocalDateTime & Dose & Pick<DoseSnapshot, 'strength'>,
  plan: SavePlan,
  localization: Localization,
  timeText = preventLineBreaks(localization.formatter.formatTime(dose.localTime)),
): string {
  const doseText = preventLineBreaks(formatDose(dose, localization));
  const strength = hasSeveralStrengths(plan) ? preventLineBreaks(dose.strength) : '';
  return localization.t('regimenChange:doseAt', {
    date: formatPlanDate(dose.localDate, plan.time.today, localization),
    time: timeText,
    dose: appendStrength(doseText, { ...dose, strength }, localization),
  });
}

export function formatGap(gapMs: number, { t, formatter }: Localization): string {
  return gapMs >= MIN_GAP_IN_DAYS_MS
    ? t('units:dayCount', { count: Math.round(gapMs / DAY_MS) })
    : formatter.formatDuration(Math.max(gapMs, 0) / MINUTE_MS);
}

export function getSaveTitle(plan: SavePlan, localization: Localization): string {
  const { t } = localization;
  if (plan.kind !== 'postpone') {
    const hasChoice = plan.dateBounds !== null || plan.kind === 'end';
    return t(`regimenChange:title.${hasChoice ? plan.kind : 'immediate'}`);
  }
  const pause = findPauseOnDate(plan.medicine, plan.time.today);
  const startDate = (pause && getResumeDate(pause)) ?? getSavedVersion(plan).schedule.startDate;
  return t(pause ? 'regimenChange:title.pauseUntil' : 'regimenChange:title.startLater', {
    date: formatPlanDate(startDate, plan.time.today, localization),
  });
}

function describeLastTaken(plan: SavePlan, localization: Localization): string[] {
  const { lastTakenEvent, time } = plan;
  if (lastTakenEvent === null) {
    return [];
  }
  const { actedAt, actedTimeZone, strength } = lastTakenEvent;
  const takenDose = {
    ...toLocalDateTime(actedAt, actedTimeZone ?? time.timeZone),
    ...getTakenDose(lastTakenEvent),
    strength,
  };
  const timeText = formatTakenTime(lastTakenEvent, time.timeZone, localization);
  const dose = describePlannedDose(takenDose, plan, localization, timeText);
  return [localization.t('regimenChange:summary.lastTaken', { dose })];
}

/** Returns `null` unless the medicine ends during a pause. */
export function describeEndInPause(
  history: RegimenHistory,
  today: LocalDate,
  localization: Localization,
): string | null {
  const pause = findFinalPause(history);
  const lastDate = getLastDateWithPauses(history);
  if (pause === null || lastDate === null) {
    return null;
  }
  const key = pause.endDate === null ? 'endsWhilePaused' : 'endsInPause';
  return localization.t(`regimenChange:summary.${key}`, {
    date: formatPlanDate(lastDate, today, localization),
  });
}

function describeEnd({ medicine, kind, time }: SavePlan, localization: Localization): string[] {
  const { t } = localization;
  const lastDate = getLastDateWithPauses(medicine);
  if (lastDate !== null) {
    const date = formatPlanDate(lastDate, time.today, localization);
    return [
      describeEndInPause(medicine, time.today, localization) ??
        t('regimenChange:summary.lastDay', { date }),
    ];
  }
  if (findCourseEnd(getLastVersion(medicine).schedule) !== null) {
    return [t('regimenChange:summary.courseUndecided')];
  }
  return kind === 'end' ? [t('regimenChange:summary.noEnd')] : [];
}

/** Returns `null` where `describeEndInPause` gives the reason. */
function describeMissingDose(plan: SavePlan, { t }: Localization): string | null {
  if (plan.medicine.pauses.some(pause => pause.endDate === null)) {
    return t('regimenChange:summary.untilResumed');
  }
  if (findFinalPause(plan.medicine) !== null) {
    return null;
  }
  return getSavedVersion(plan).schedule.days.kind === 'asNeeded'
    ? t('medicineEditor:summary.asNeeded')
    : t('regimenChange:summary.noDoses');
}

function describeNextDoses(plan: SavePlan, localization: Localization): string[] {
  const { t } = localization;
  const { kind, changeDate, time } = plan;
  const describeDose = (dose: DoseSnapshot): { dose: string } => ({
    dose: describePlannedDose(dose, plan, localization),
  });
  const lastDose = findLastDoseBefore(plan, changeDate);
  const firstDose = findFirstDoseFrom(plan, changeDate);
  const firstDoseKeys = { change: 'firstNew', pause: 'firstAfterPause' } as const;
  const firstDoseKey = kind === 'change' || kind === 'pause' ? firstDoseKeys[kind] : 'next';
  return compact([
    lastDose &&
      t('regimenChange:summary.lastBefore', {
        date: formatPlanDate(lastDose.localDate, time.today, localization),
      }),
    firstDose
      ? t(`regimenChange:summary.${firstDoseKey}`, describeDose(firstDose))
      : describeMissingDose(plan, localization),
  ]);
}

/** A picked start date is day 1 of the steps and of the count, also if they are under way. */
function describeRestart(plan: SavePlan, { t }: Localization): string[] {
  const { previous, changeDate, lastTakenEvent } = plan;
  if (previous === null || lastTakenEvent === null) {
    return [];
  }
  const oldSchedule = getVersionOnDate(previous, changeDate).schedule;
  const { schedule } = getSavedVersion(plan);
  const isRestarted = (field: 'stepsStart' | 'countStart'): boolean =>
    schedule[field] !== null &&
    schedule.startDate >
      getLaterDate(oldSchedule.startDate, oldSchedule[field]?.localDate ?? MAX_DATE);
  if (isRestarted('stepsStart')) {
    return [t('regimenChange:summary.stepsRestart')];
  }
  return isRestarted('countStart') ? [t('regimenChange:summary.countRestart')] : [];
}

/** The versions that stay planned after the change, as they will be with it carried into them. */
function describePlannedVersions(plan: SavePlan, localization: Localization): string[] {
  const { medicine, changeDate, time } = plan;
  return listPlannedVersions(medicine, changeDate)
    .filter(version => !hasCourseEnded(version.schedule, version.effectiveDate))
    .filter(version => version.pauseId === null || version.schedule.stepsStart !== null)
    .map(version =>
      localization.t('regimenChange:summary.planned', {
        date: formatPlanDate(version.effectiveDate, time.today, localization),
        schedule: compact([version.strength, describeSchedule(version, localization)]).join(' · '),
      }),
    );
}

/** One sentence for each thing that the user should check before saving, in the order of time. */
export function describeSavePlan(plan: SavePlan, localization: Localization): string[] {
  if (!plan.isComplete) {
    return describeLastTaken(plan, localization);
  }
  return [
    describeLastTaken,
    describeNextDoses,
    describeRestart,
    describePlannedVersions,
    describeEnd,
  ].flatMap(describePart => describePart(plan, localization));
}

/** The doses that History lists now and would no longer list after the save. */
export function countRemovedDoses({ dosePlan, time }: SavePlan): number {
  return dosePlan.deletions.filter(event => isInHistory(event, time.nowMs)).length;
}
