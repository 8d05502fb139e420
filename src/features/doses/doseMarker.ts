import isMatch from 'lodash/isMatch';

import { findFirst } from '../../shared/collections/iterables';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { addDays, getLaterDate, type LocalDate, WEEKDAYS } from '../../shared/time/localDate';
import { isBefore, type LocalDateTime } from '../../shared/time/timeZone';
import type { Dose } from '../medicines/dose';
import type { Medicine } from '../medicines/medicine';
import { getMedicine, listMedicinesByIds } from '../medicines/medicineRepository';
import type { RegimenHistory } from '../medicines/regimen/regimen';
import {
  getVersionOnDate,
  iterateDoses,
  listDosesOnDate,
  type RegimenDose,
} from '../medicines/regimen/regimenHistory';
import { findCourseEnd } from '../medicines/schedule/courseEnd';
import type { DoseEvent } from './doseEvent';

/** Exceeds the longest interval between two doses. */
const SEARCH_DAY_COUNT = 400;

/** `new` differs from the same dose the time before. `last` ends the medicine's course. */
export type DoseMarker = 'new' | 'last';

export type MarkableDose = LocalDateTime & Dose & Pick<DoseEvent, 'doseTimeId' | 'strength'>;

function getFirstSearchDate(date: LocalDate): LocalDate {
  return addDays(date, -SEARCH_DAY_COUNT);
}

/** The doses of the previous date that has any. Amounts by weekday compare whole weeks. */
function listPreviousDoses(history: RegimenHistory, date: LocalDate): RegimenDose[] {
  const { amounts } = getVersionOnDate(history, date).schedule;
  const stepDayCount = amounts.kind === 'byWeekday' ? WEEKDAYS.length : 1;
  const firstDate = getLaterDate(history.versions[0].effectiveDate, getFirstSearchDate(date));

  let previousDate = addDays(date, -stepDayCount);
  while (previousDate >= firstDate) {
    const doses = listDosesOnDate(history, previousDate);
    if (doses.length > 0) {
      return doses;
    }
    previousDate = addDays(previousDate, -stepDayCount);
  }
  return [];
}

function isNewDose(history: RegimenHistory, dose: MarkableDose): boolean {
  const previousDoses = listPreviousDoses(history, dose.localDate);
  const sameTimeDose = previousDoses.find(({ doseTimeId }) => doseTimeId === dose.doseTimeId);
  const comparedDoses = sameTimeDose ? [sameTimeDose] : previousDoses;
  return (
    comparedDoses.length > 0 &&
    comparedDoses.every(
      ({ doseAmount, version: { doseUnit, strength } }) =>
        !isMatch(dose, { doseAmount, doseUnit, strength }),
    )
  );
}

function isLastDose(history: RegimenHistory, dose: MarkableDose): boolean {
  // A pause without `endDate` can be resumed, so the dose before it is not the last.
  const resumedHistory = { ...history, pauses: history.pauses.filter(pause => pause.endDate) };
  const isLater = (other: RegimenDose): boolean =>
    other.localDate > dose.localDate ||
    (other.doseTimeId !== dose.doseTimeId && isBefore(dose, other));
  return (
    findCourseEnd(getVersionOnDate(history, dose.localDate).schedule) !== null &&
    findFirst(iterateDoses(resumedHistory, dose.localDate), isLater) === null
  );
}

/** Reads as much history as `findDoseMarker` needs for `date`: for most medicines, one week. */
export function listMedicinesForMarkers(
  database: Database,
  medicineIds: string[],
  date: LocalDate,
): Medicine[] {
  const fromDate = addDays(date, -WEEKDAYS.length);
  return listMedicinesByIds(database, medicineIds, fromDate, date).map(medicine => {
    const { schedule } = getVersionOnDate(medicine, date);
    if (schedule.days.kind === 'asNeeded') {
      return medicine;
    }
    const hasRecentDose = listPreviousDoses(medicine, date).some(
      dose => dose.localDate >= fromDate,
    );
    const hasEnd = findCourseEnd(schedule) !== null;
    return hasRecentDose && !hasEnd
      ? medicine
      : getMedicine(database, medicine.id, getFirstSearchDate(date));
  });
}

/** Returns `null` for a dose outside the schedule. */
export function findDoseMarker(history: RegimenHistory, dose: MarkableDose): DoseMarker | null {
  if (dose.doseTimeId === null || dose.localDate < history.versions[0].effectiveDate) {
    return null;
  }
  if (isLastDose(history, dose)) {
    return 'last';
  }
  return isNewDose(history, dose) ? 'new' : null;
}
