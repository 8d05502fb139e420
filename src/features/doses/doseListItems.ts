import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';

import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { Dose, Medicine, MedicineAppearance } from '../medicines/medicine';
import { listMedicinesByIds } from '../medicines/medicineRepository';
import {
  type CyclePosition,
  getCyclePosition,
  isWithinCourse,
  listDosesOnDate,
} from '../medicines/schedule/scheduledDoses';
import type { DoseEvent, DoseStatus } from './doseEvent';
import { getDoseStatus, isDoseChangeable } from './doseStatus';

/** An event with everything that its row and its sheet display. */
export interface DoseListItem extends DoseEvent, MedicineAppearance {
  status: DoseStatus;
  isChangeable: boolean;
  isMedicineDeleted: boolean;
  notes: string;
  /** The medicine's present dose, if it differs from that of an event that can still be taken. */
  changedDose: Dose | null;
  cyclePosition: CyclePosition | null;
}

function findChangedDose(event: DoseEvent, medicine: Medicine): Dose | null {
  const { doseUnit } = medicine;
  const dose = listDosesOnDate(medicine, event.localDate).find(
    ({ doseTime }) => doseTime.id === event.doseTimeId,
  );
  if (dose === undefined || (dose.doseAmount === event.doseAmount && doseUnit === event.doseUnit)) {
    return null;
  }
  return { doseAmount: dose.doseAmount, doseUnit };
}

function findCyclePosition(event: DoseEvent, medicine: Medicine): CyclePosition | null {
  const { repeat, startDate } = medicine.schedule;
  return repeat.kind === 'cycle' && isWithinCourse(medicine, event.localDate)
    ? getCyclePosition(repeat, startDate, event.localDate)
    : null;
}

function createListItem(event: DoseEvent, medicine: Medicine, time: CurrentTime): DoseListItem {
  const isChangeable = isDoseChangeable(event, time.today);
  return {
    ...event,
    form: medicine.form,
    shape: medicine.shape,
    color: medicine.color,
    status: getDoseStatus(event, time.nowMs),
    isChangeable,
    isMedicineDeleted: medicine.deletedAt !== null,
    notes: medicine.notes,
    changedDose:
      isChangeable && event.resolution === null ? findChangedDose(event, medicine) : null,
    cyclePosition: findCyclePosition(event, medicine),
  };
}

export function createDoseListItems(
  database: Database,
  events: DoseEvent[],
  time: CurrentTime,
): DoseListItem[] {
  const medicineIds = uniq(events.map(event => event.medicineId));
  const medicinesById = keyBy(listMedicinesByIds(database, medicineIds), medicine => medicine.id);
  return events.flatMap(event => {
    const medicine = medicinesById[event.medicineId];
    return medicine ? [createListItem(event, medicine, time)] : [];
  });
}
