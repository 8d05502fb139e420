import type { UseQueryResult } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import {
  type DateRange,
  getRangeEndingOn,
  listDates,
  type LocalDate,
} from '../../shared/time/localDate';
import { listDoseEvents } from '../doses/doseEventRepository';
import { createDoseListItem, type DoseListItem } from '../doses/doseListItems';
import {
  type DoseMarker,
  findDoseMarker,
  listMedicinesForMarkers,
  type MarkableDose,
} from '../doses/doseMarker';
import { getHorizonDate } from '../doses/scheduling/planDoseEvents';
import type { Medicine } from '../medicines/medicine';
import { listMedicines } from '../medicines/medicineRepository';
import { listDosesOnDate } from '../medicines/regimen/regimenHistory';
import { countDosesByDay, type DailyDoseCounts, sumDoseCounts } from './adherence';

/** A dose after today that is not yet recorded. */
export interface PlannedDose extends MarkableDose {
  medicine: Medicine;
  marker: DoseMarker | null;
}

export interface DayDoses {
  date: LocalDate;
  counts: DailyDoseCounts;
  /** Includes the doses logged outside the schedule. After today, only those already recorded. */
  doses: (DoseListItem & { marker: DoseMarker | null })[];
  plannedDoses: PlannedDose[];
}

/** Lists every date of `range`. Beyond the stored events, planned doses count as pending. */
export function listDailyDoseCounts(
  database: Database,
  range: DateRange,
  { nowMs, today }: CurrentTime,
): DailyDoseCounts[] {
  const horizonDate = getHorizonDate(today);
  const storedCounts = groupBy(countDosesByDay(database, range, nowMs), 'localDate');
  const medicines = range.endDate > horizonDate ? listMedicines(database, horizonDate) : [];

  return listDates(range).map(localDate => {
    const counts = { localDate, ...sumDoseCounts(storedCounts[localDate] ?? []) };
    if (localDate <= horizonDate) {
      return counts;
    }
    const pending = sumBy(medicines, medicine => listDosesOnDate(medicine, localDate).length);
    return { ...counts, pending };
  });
}

/** Has an item for each date from the first render on, with counts of 0 until they are read. */
export function useDailyDoseCounts(range: DateRange): DailyDoseCounts[] {
  const { data, isPlaceholderData } = useDatabaseQuery(
    ['doses', 'dailyCounts', range],
    (database, time) => listDailyDoseCounts(database, range, time),
  );
  return data && !isPlaceholderData
    ? data
    : listDates(range).map(localDate => ({ localDate, ...sumDoseCounts([]) }));
}

export function readDayDoses(database: Database, time: CurrentTime, date: LocalDate): DayDoses {
  const range = getRangeEndingOn(date, 1);
  const events = listDoseEvents(database, range);
  const isBeyondHorizon = date > getHorizonDate(time.today);
  const medicineIds = isBeyondHorizon
    ? listMedicines(database, date)
        .filter(medicine => listDosesOnDate(medicine, date).length > 0)
        .map(medicine => medicine.id)
    : uniq(map(events, 'medicineId'));
  const medicines = listMedicinesForMarkers(database, medicineIds, date);
  const medicinesById = keyBy(medicines, 'id');

  const storedDoses = events.flatMap(event => {
    const medicine = medicinesById[event.medicineId];
    return medicine ? { event, medicine, marker: findDoseMarker(medicine, event) } : [];
  });
  const [upcomingDoses, otherDoses] = partition(
    storedDoses,
    ({ event }) => date > time.today && event.resolution === null,
  );
  const plannedDoses = isBeyondHorizon
    ? sortBy(
        medicines.flatMap(medicine => listPlannedDoses(medicine, date)),
        'localTime',
      )
    : upcomingDoses.map(({ event, medicine, marker }) => ({ ...event, medicine, marker }));

  const counts = sumDoseCounts(countDosesByDay(database, range, time.nowMs));
  return {
    date,
    counts: { ...counts, localDate: date, pending: Math.max(counts.pending, plannedDoses.length) },
    doses: otherDoses.map(({ event, medicine, marker }) => ({
      ...createDoseListItem(event, medicine, time),
      marker,
    })),
    plannedDoses,
  };
}

function listPlannedDoses(medicine: Medicine, date: LocalDate): PlannedDose[] {
  return listDosesOnDate(medicine, date).map(({ version: { doseUnit, strength }, ...fields }) => {
    const dose = { ...fields, doseUnit, strength };
    return { ...dose, medicine, marker: findDoseMarker(medicine, dose) };
  });
}

export function useDayDoses(date: LocalDate): UseQueryResult<DayDoses> {
  return useDatabaseQuery(['doses', 'day', date], (database, time) =>
    readDayDoses(database, time, date),
  );
}
