import pick from 'lodash/pick';

import { findFirst } from '../../../shared/collections/iterables';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import {
  findActualResumeDate,
  findPauseOnDate,
  getVersionOnDate,
  isFinishedOnDate,
  iterateDoses,
} from '../../medicines/regimen/regimenHistory';
import type { DoseEvent } from '../doseEvent';

type NotDueReason =
  | { kind: 'paused' }
  | { kind: 'resumes' | 'starts'; localDate: LocalDate }
  | ({ kind: 'nextDose' } & LocalDateTime);

/** A medicine that is paused, or that has no dose today but a later one. */
export interface NotDueMedicine {
  medicine: Medicine;
  strength: string;
  reason: NotDueReason;
}

function findReason(
  medicine: Medicine,
  hasDoseToday: boolean,
  today: LocalDate,
): NotDueReason | null {
  const { schedule } = getVersionOnDate(medicine, today);
  const pause = findPauseOnDate(medicine, today);
  if (pause !== null && !isFinishedOnDate(medicine, today)) {
    const localDate = findActualResumeDate(medicine, pause);
    return localDate === null ? { kind: 'paused' } : { kind: 'resumes', localDate };
  }
  if (schedule.days.kind === 'asNeeded') {
    return schedule.startDate > today ? { kind: 'starts', localDate: schedule.startDate } : null;
  }

  const nextDose = hasDoseToday ? null : findFirst(iterateDoses(medicine, addDays(today, 1)));
  return nextDose && { kind: 'nextDose', ...pick(nextDose, 'localDate', 'localTime') };
}

/** `events` include all of today's. */
export function listNotDueMedicines(
  medicines: Medicine[],
  events: DoseEvent[],
  today: LocalDate,
): NotDueMedicine[] {
  const dueMedicineIds = new Set(
    events
      .filter(event => event.kind === 'scheduled' && event.localDate >= today)
      .map(event => event.medicineId),
  );
  return medicines.flatMap(medicine => {
    const reason = findReason(medicine, dueMedicineIds.has(medicine.id), today);
    const { strength } = getVersionOnDate(medicine, today);
    return reason === null ? [] : { medicine, strength, reason };
  });
}
