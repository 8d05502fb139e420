import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import min from 'lodash/min';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { LocalTime } from '../../shared/time/localTime';
import { toLocalDateTime } from '../../shared/time/timeZone';
import type { Dose } from '../medicines/dose';
import { APPEARANCE_FIELDS, type Medicine, type MedicineAppearance } from '../medicines/medicine';
import { listMedicinesByIds } from '../medicines/medicineRepository';
import { listDosesOnDate } from '../medicines/regimen/regimenHistory';
import { isWithinCourse } from '../medicines/schedule/courseEnd';
import { type CyclePosition, findCyclePosition } from '../medicines/schedule/doseDays';
import type { DoseEvent, DoseStatus } from './doseEvent';
import { getDoseVersion } from './doseGap';
import { getDoseStatus, isDoseChangeable } from './doseStatus';

export interface ChangedDose extends Dose {
  /** Present if the medicine has a strength that differs from the event's. */
  newStrength?: string;
}

/** An event with everything that its row and its sheet display. */
export interface DoseListItem extends DoseEvent, MedicineAppearance {
  status: DoseStatus;
  isChangeable: boolean;
  isMedicineDeleted: boolean;
  hasReminders: boolean;
  notes: string;
  /** When a snoozed notification is still to come, in the current zone. */
  snoozeTime: LocalTime | null;
  /** The medicine's present dose, if it differs from that of an event that can still be taken. */
  changedDose: ChangedDose | null;
  cyclePosition: CyclePosition | null;
}

export function findChangedDose(
  event: Pick<DoseEvent, 'localDate' | 'doseTimeId' | 'strength' | keyof Dose>,
  medicine: Medicine,
): ChangedDose | null {
  const dose = listDosesOnDate(medicine, event.localDate).find(
    ({ doseTimeId }) => doseTimeId === event.doseTimeId,
  );
  if (dose === undefined) {
    return null;
  }
  const { doseUnit, strength } = dose.version;
  const currentDose = { doseAmount: dose.doseAmount, doseUnit };
  if (strength !== '' && strength !== event.strength) {
    return { ...currentDose, newStrength: strength };
  }
  return dose.doseAmount === event.doseAmount && doseUnit === event.doseUnit ? null : currentDose;
}

function findSnoozeTime(
  { resolution, snoozedUntil }: DoseEvent,
  { nowMs, timeZone }: CurrentTime,
): LocalTime | null {
  return resolution === null && snoozedUntil !== null && snoozedUntil > nowMs
    ? toLocalDateTime(snoozedUntil, timeZone).localTime
    : null;
}

export function createDoseListItem(
  event: DoseEvent,
  medicine: Medicine,
  time: CurrentTime,
): DoseListItem {
  const isChangeable = isDoseChangeable(event, time.today);
  const { schedule } = getDoseVersion(medicine, event);
  return {
    ...event,
    ...pick(medicine, APPEARANCE_FIELDS),
    status: getDoseStatus(event, time.nowMs),
    isChangeable,
    isMedicineDeleted: medicine.deletedAt !== null,
    hasReminders: medicine.deletedAt === null && medicine.reminderStyle !== 'none',
    notes: medicine.notes,
    snoozeTime: findSnoozeTime(event, time),
    changedDose:
      isChangeable && event.resolution === null ? findChangedDose(event, medicine) : null,
    cyclePosition: isWithinCourse(schedule, event.localDate)
      ? findCyclePosition(schedule, event.localDate)
      : null,
  };
}

export function createDoseListItems(
  database: Database,
  events: DoseEvent[],
  time: CurrentTime,
): DoseListItem[] {
  const medicineIds = uniq(events.map(event => event.medicineId));
  const dates = events.map(event => event.localDate);
  const medicines = listMedicinesByIds(database, medicineIds, min(dates) ?? time.today, max(dates));
  const medicinesById = keyBy(medicines, 'id');
  return events.flatMap(event => {
    const medicine = medicinesById[event.medicineId];
    return medicine ? [createDoseListItem(event, medicine, time)] : [];
  });
}
