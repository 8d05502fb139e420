import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';

import { getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import type { AnyVersion } from '../../medicines/regimen/medicineChanges';
import type { RegimenHistory } from '../../medicines/regimen/regimen';
import { findPauseOnDate } from '../../medicines/regimen/regimenHistory';
import { isWithinCourse } from '../../medicines/schedule/courseEnd';

/** Consecutive dates on which a medicine was taken in one way, or was paused. */
export interface RegimenSpan {
  version: AnyVersion;
  isPaused: boolean;
  /** For the first span it can precede the report's period. */
  startDate: LocalDate;
  /** Inclusive. `null` if the span still applies on the period's last date. */
  endDate: LocalDate | null;
}

function findRunningVersion(versions: AnyVersion[], date: LocalDate): AnyVersion | null {
  const version = findLast(versions, ({ effectiveDate }) => effectiveDate <= date);
  if (version === undefined) {
    return null;
  }
  const isRunning =
    version.schedule === null
      ? date <= (version.endDate ?? date)
      : isWithinCourse(version.schedule, date);
  return isRunning ? version : null;
}

/** The fields of a version that the report prints. */
function listPrintedValues(version: AnyVersion): unknown[] {
  if (version.schedule === null) {
    return [version.doseUnit, version.minDoseAmount, version.maxDoseAmount];
  }
  const { days, amounts, doseTimes, stepsStart } = version.schedule;
  const times = doseTimes.map(({ localTime, doseAmount }) => [localTime, doseAmount]);
  return [version.doseUnit, version.strength, days, amounts, times, stepsStart];
}

function continuesSpan(span: RegimenSpan, version: AnyVersion, isPaused: boolean): boolean {
  if (span.isPaused || isPaused) {
    return span.isPaused && isPaused;
  }
  return (
    span.version === version || isEqual(listPrintedValues(span.version), listPrintedValues(version))
  );
}

function getVersionStartDate({ effectiveDate, schedule }: AnyVersion): LocalDate {
  return getLaterDate(effectiveDate, schedule?.startDate ?? effectiveDate);
}

/** `earlierVersions` precede those of `history`. `dates` must be consecutive. */
export function listRegimenSpans(
  history: RegimenHistory,
  earlierVersions: AnyVersion[],
  dates: LocalDate[],
): RegimenSpan[] {
  const versions = [...earlierVersions, ...history.versions];
  const spans: RegimenSpan[] = [];
  for (const [index, date] of dates.entries()) {
    const version = findRunningVersion(versions, date);
    if (version === null) {
      continue;
    }
    const pause = findPauseOnDate(history, date);
    const isPaused = pause !== null;
    const endDate = index === dates.length - 1 ? null : date;
    const lastSpan = spans.at(-1);
    if (
      lastSpan &&
      lastSpan.endDate === dates[index - 1] &&
      continuesSpan(lastSpan, version, isPaused)
    ) {
      lastSpan.version = version;
      lastSpan.endDate = endDate;
    } else {
      const startDate = index === 0 ? (pause?.startDate ?? getVersionStartDate(version)) : date;
      spans.push({ version, isPaused, startDate, endDate });
    }
  }
  return spans;
}
