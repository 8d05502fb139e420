import { v4 as createUuid } from 'uuid';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type DateRange, type LocalDate } from '../../../shared/time/localDate';
import { toInstant } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import { listActiveMedicines, updateMedicine } from '../../medicines/medicineRepository';
import type { DoseTime } from '../../medicines/schedule/schedule';
import {
  findFirstDose,
  listDosesInRange,
  type ScheduledDose,
} from '../../medicines/schedule/scheduledDoses';
import type { DoseEvent } from '../doseEvent';
import { findNextDoseEvent, insertDoseEvents } from '../doseEventRepository';
import { readDoseKeyIndex } from './doseKeys';

const HORIZON_DAY_COUNT = 14;

type NewEventFields = Pick<
  DoseEvent,
  'kind' | 'doseTimeId' | 'localDate' | 'localTime' | 'scheduledAt' | 'doseAmount'
>;

/** The inclusive last date for which events are generated. */
export function getHorizonDate(today: LocalDate): LocalDate {
  return addDays(today, HORIZON_DAY_COUNT);
}

export function createUnresolvedEvent(medicine: Medicine, fields: NewEventFields): DoseEvent {
  return {
    ...fields,
    id: createUuid(),
    medicineId: medicine.id,
    medicineName: medicine.name,
    doseUnit: medicine.doseUnit,
    resolution: null,
    actedAt: null,
    actedTimeZone: null,
    snoozedUntil: null,
    supplyUnitsUsed: 0,
  };
}

export function createScheduledEvent(
  medicine: Medicine,
  { doseTime, ...dose }: ScheduledDose<DoseTime>,
  timeZone: string,
): DoseEvent {
  return createUnresolvedEvent(medicine, {
    ...dose,
    kind: 'scheduled',
    doseTimeId: doseTime.id,
    scheduledAt: toInstant(dose, timeZone),
  });
}

/** Creates, without storing them, the events that the schedule has in `range` but the table lacks. */
export function createMissingEvents(
  database: Database,
  medicine: Medicine,
  range: DateRange,
  timeZone: string,
): DoseEvent[] {
  const { needsEvent } = readDoseKeyIndex(database, medicine.id, range.startDate);
  return listDosesInRange(medicine, range)
    .filter(needsEvent)
    .map(dose => createScheduledEvent(medicine, dose, timeZone));
}

export function generateEvents(
  database: Database,
  medicine: Medicine,
  range: DateRange,
  timeZone: string,
): void {
  insertDoseEvents(database, createMissingEvents(database, medicine, range, timeZone));
}

/** Continues where generation last stopped, which fills in the days on which the app was closed. */
export function generateEventsThroughHorizon(database: Database, time: CurrentTime): void {
  const endDate = getHorizonDate(time.today);
  for (const medicine of listActiveMedicines(database)) {
    if (medicine.generatedThrough < endDate) {
      const startDate = addDays(medicine.generatedThrough, 1);
      generateEvents(database, medicine, { startDate, endDate }, time.timeZone);
      updateMedicine(database, { ...medicine, generatedThrough: endDate });
    }
  }
}

/** Generates the next day with doses, however distant, for each medicine that lacks its events. */
export function generateEventsBeyondHorizon(database: Database, time: CurrentTime): void {
  for (const medicine of listActiveMedicines(database)) {
    const nextEvent = findNextDoseEvent(database, medicine.id, time.nowMs, time.today);
    if (nextEvent !== null && nextEvent.localDate <= medicine.generatedThrough) {
      continue;
    }
    const fromDate = addDays(medicine.generatedThrough, 1);
    const { needsEvent } = readDoseKeyIndex(database, medicine.id, fromDate);
    const nextDose = findFirstDose(medicine, fromDate, needsEvent);
    // An edit can keep a distant event and add doses before it, or on its date.
    if (nextDose !== null && (nextEvent === null || nextDose.localDate <= nextEvent.localDate)) {
      const range = { startDate: nextDose.localDate, endDate: nextDose.localDate };
      generateEvents(database, medicine, range, time.timeZone);
    }
  }
}
