import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import {
  addDays,
  type DateRange,
  getLaterDate,
  listDates,
  type LocalDate,
} from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { getMedicine } from '../../medicines/medicineRepository';
import { getResumeDate } from '../../medicines/regimen/historyEdits';
import { type AnyVersion, listAmountOnlyVersions } from '../../medicines/regimen/medicineChanges';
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

/** The first span starts with its version or pause. `medicine` was read for `range.startDate`. */
function listSpansInRange(database: Database, medicine: Medicine, range: DateRange): RegimenSpan[] {
  const dates = listDates(range);
  const versions = [
    ...listAmountOnlyVersions(database, medicine, range.startDate),
    ...medicine.versions,
  ];
  const spans: RegimenSpan[] = [];
  for (const [index, date] of dates.entries()) {
    const version = findRunningVersion(versions, date);
    if (version === null) {
      continue;
    }
    const pause = findPauseOnDate(medicine, date);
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

/**
 * Since when the regimen of `untilDate` has applied without a pause. `versionStartDate` is too late
 * after an edit that changed nothing printed, and too early after a resumption.
 */
function findRegimenStartDate(
  database: Database,
  medicineId: string,
  versionStartDate: LocalDate,
  untilDate: LocalDate,
): LocalDate {
  const boundary = { startDate: addDays(versionStartDate, -1), endDate: versionStartDate };
  const medicine = getMedicine(database, medicineId, boundary.startDate);
  const resumeDate = findLast(
    medicine.pauses.map(getResumeDate),
    date => date !== null && date >= versionStartDate && date <= untilDate,
  );
  if (resumeDate) {
    return resumeDate;
  }
  const [span] = listSpansInRange(database, medicine, boundary);
  const crossesBoundary = span?.endDate === null && span.startDate < versionStartDate;
  return crossesBoundary
    ? findRegimenStartDate(database, medicineId, span.startDate, untilDate)
    : versionStartDate;
}

/** `medicine` was read for `range.startDate`. */
export function listRegimenSpans(
  database: Database,
  medicine: Medicine,
  range: DateRange,
): RegimenSpan[] {
  return listSpansInRange(database, medicine, range).map(span => {
    if (span.isPaused || span.startDate > range.startDate) {
      return span;
    }
    const startDate = findRegimenStartDate(database, medicine.id, span.startDate, range.startDate);
    return { ...span, startDate };
  });
}
