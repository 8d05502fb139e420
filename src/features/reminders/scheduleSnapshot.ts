import keyBy from 'lodash/keyBy';

import { findFirst } from '../../shared/collections/iterables';
import { getLocalization, type Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DeviceLocale } from '../../shared/platform/deviceSources';
import type { CurrentTime } from '../../shared/time/currentTime';
import { addDays, type LocalDate, WEEKDAYS } from '../../shared/time/localDate';
import { toInstant } from '../../shared/time/timeZone';
import { getFirstChangeableDate } from '../doses/doseStatus';
import { getDoseState } from '../doses/scheduling/doseState';
import { getHorizonDate, getLastPlannedDate } from '../doses/scheduling/planDoseEvents';
import type { Medicine } from '../medicines/medicine';
import { listMedicines } from '../medicines/medicineRepository';
import { iterateDoses } from '../medicines/regimen/regimenHistory';
import {
  type ReadingOccurrence,
  readReadingOccurrences,
} from '../readings/reminders/readingOccurrences';
import type { Settings } from '../settings/settings';
import { getSettings } from '../settings/settingsRepository';
import {
  type DoseGroup,
  groupByInstant,
  listRecentDoses,
  listResolvedLaterIds,
  listUnresolvedDoses,
  type UnresolvedDose,
} from './unresolvedDoses';

/** Recording a dose of today or yesterday changes only `recentDoses`, so its sync reuses the rest. */
export interface ScheduleSnapshot {
  /** Changes with the date, the zone, a refresh, and any record or undo of a dose after today. */
  key: string;
  medicinesById: Record<string, Medicine>;
  /** The doses of yesterday and today. */
  recentDoses: UnresolvedDose[];
  /** The doses after today, in chronological order. */
  laterDoseGroups: DoseGroup[];
  /** For each medicine with notifications, the instant of its first dose that has no event yet. */
  unplannedInstants: number[];
  /** The incomplete ones, from today through the first after the horizon. */
  readingOccurrences: ReadingOccurrence[];
  settings: Settings;
  localization: Localization;
}

/** Data that the caller knows to be current. */
interface KnownSchedule {
  /** The previous snapshot, if nothing but doses was recorded since. */
  snapshot: ScheduleSnapshot | null;
  /** With their histories from yesterday on. */
  medicines: Medicine[] | null;
}

function listUnplannedInstants(
  medicines: Medicine[],
  refreshDate: LocalDate,
  timeZone: string,
): number[] {
  return medicines
    .filter(medicine => medicine.reminderStyle !== 'none')
    .flatMap(medicine => {
      const firstDate = addDays(getLastPlannedDate(medicine, refreshDate), 1);
      const dose = findFirst(iterateDoses(medicine, firstDate));
      return dose === null ? [] : toInstant(dose, timeZone);
    });
}

export function readScheduleSnapshot(
  database: Database,
  deviceLocale: DeviceLocale,
  time: CurrentTime,
  known: KnownSchedule,
): ScheduleSnapshot {
  const { timeZone, today } = time;
  const state = getDoseState(database);
  const resolvedIds = listResolvedLaterIds(database, today);
  const key = [today, timeZone, state.localDate, state.timeZone, ...resolvedIds].join(' ');
  if (known.snapshot?.key === key) {
    return { ...known.snapshot, recentDoses: listRecentDoses(database, today) };
  }
  const settings = getSettings(database);
  const medicines = known.medicines ?? listMedicines(database, getFirstChangeableDate(today));
  const doses = listUnresolvedDoses(database, time);
  const refreshDate = state.localDate ?? today;
  // Reading reminders repeat weekly, so `endDate` includes the first occurrence after the horizon.
  const endDate = addDays(getHorizonDate(today), WEEKDAYS.length);
  const occurrences = readReadingOccurrences(database, { startDate: today, endDate }, timeZone);
  return {
    key,
    medicinesById: keyBy(medicines, 'id'),
    recentDoses: doses.filter(dose => dose.localDate <= today),
    laterDoseGroups: groupByInstant(doses.filter(dose => dose.localDate > today)),
    unplannedInstants: listUnplannedInstants(medicines, refreshDate, timeZone),
    readingOccurrences: occurrences.filter(occurrence => occurrence.reading === null),
    settings,
    localization: getLocalization(deviceLocale, settings.language),
  };
}
