import keyBy from 'lodash/keyBy';

import { findFirst } from '../../shared/collections/iterables';
import { getLocalization, type Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DeviceLocale } from '../../shared/platform/DeviceLocale';
import type { CurrentTime } from '../../shared/time/currentTime';
import { addDays, WEEKDAYS } from '../../shared/time/localDate';
import { toInstant } from '../../shared/time/timeZone';
import { getLastTakenInstants } from '../doses/doseEventRepository';
import { findUsualGapMs, isTooClose } from '../doses/doseGap';
import { findChangedDose } from '../doses/doseListItems';
import { getFirstChangeableDate, getMissedCutoffMs } from '../doses/doseStatus';
import { getDoseState } from '../doses/scheduling/doseState';
import { getHorizonDate, getLastPlannedDate } from '../doses/scheduling/planDoseEvents';
import type { Medicine } from '../medicines/medicine';
import { listMedicines } from '../medicines/medicineRepository';
import { findPauseOnDate, iterateDoses } from '../medicines/regimen/regimenHistory';
import { listSupplies, type Supply } from '../medicines/supply/supplyRepository';
import {
  type ReadingOccurrence,
  readReadingOccurrences,
} from '../readings/reminders/readingOccurrences';
import type { Settings } from '../settings/settings';
import { getSettings } from '../settings/settingsRepository';
import { listUnresolvedDoses, type UnresolvedDose } from './unresolvedDoses';

interface DoseGap {
  lastTakenAt: number;
  usualGapMs: number;
}

/** Everything that notifications depend on. */
export interface PlanInput {
  medicinesById: Record<string, Medicine>;
  /** The doses that a notification may name, in chronological order. */
  unresolvedDoses: UnresolvedDose[];
  /** Has an entry for each of `unresolvedDoses` that is too close to the last one taken. */
  shortGapsByDoseId: Map<string, DoseGap>;
  /** For each medicine with notifications, the instant of its first dose that has no event yet. */
  unplannedInstants: number[];
  /** The incomplete ones, from today through the first after the horizon. */
  readingOccurrences: ReadingOccurrence[];
  supplies: Supply[];
  settings: Settings;
  localization: Localization;
  time: CurrentTime;
}

/** A missed dose keeps its event through a pause or a change of amount, but not its notification. */
function isSuperseded(
  dose: UnresolvedDose,
  medicine: Medicine | undefined,
  nowMs: number,
): boolean {
  if (medicine === undefined || dose.scheduledAt > nowMs) {
    return false;
  }
  const isMissed = (dose.snoozedUntil ?? dose.scheduledAt) <= getMissedCutoffMs(nowMs);
  return (
    findPauseOnDate(medicine, dose.localDate) !== null ||
    (isMissed && findChangedDose(dose, medicine) !== null)
  );
}

function listShortGaps(
  medicine: Medicine,
  lastTakenAt: number,
  doses: UnresolvedDose[],
  { nowMs, timeZone }: CurrentTime,
): [doseId: string, gap: DoseGap][] {
  const entries: [string, DoseGap][] = [];
  for (const dose of doses) {
    if (dose.medicineId !== medicine.id) {
      continue;
    }
    const usualGapMs = findUsualGapMs(medicine, dose, timeZone);
    const gapMs = Math.max(nowMs, dose.scheduledAt) - lastTakenAt;
    if (usualGapMs !== null && isTooClose(gapMs, usualGapMs)) {
      entries.push([dose.id, { lastTakenAt, usualGapMs }]);
    } else if (dose.scheduledAt > nowMs) {
      break;
    }
  }
  return entries;
}

export function readPlanInput(
  database: Database,
  deviceLocale: DeviceLocale,
  time: CurrentTime,
): PlanInput {
  const { nowMs, timeZone, today } = time;
  const settings = getSettings(database);
  const medicines = listMedicines(database, getFirstChangeableDate(today));
  const medicinesById = keyBy(medicines, 'id');
  const notifyingMedicines = medicines.filter(medicine => medicine.reminderStyle !== 'none');
  const unresolvedDoses = listUnresolvedDoses(database, medicines, time).filter(
    dose => !isSuperseded(dose, medicinesById[dose.medicineId], nowMs),
  );
  const lastTakenInstants = getLastTakenInstants(database);
  const refreshDate = getDoseState(database).localDate ?? today;
  // Reading reminders repeat weekly, so one more week holds the first occurrence after the horizon.
  const readingRange = {
    startDate: today,
    endDate: addDays(getHorizonDate(today), WEEKDAYS.length),
  };

  return {
    medicinesById,
    unresolvedDoses,
    shortGapsByDoseId: new Map(
      notifyingMedicines.flatMap(medicine =>
        listShortGaps(
          medicine,
          lastTakenInstants.get(medicine.id) ?? -Infinity,
          unresolvedDoses,
          time,
        ),
      ),
    ),
    unplannedInstants: notifyingMedicines.flatMap(medicine => {
      const dose = findFirst(
        iterateDoses(medicine, addDays(getLastPlannedDate(medicine, refreshDate), 1)),
      );
      return dose === null ? [] : toInstant(dose, timeZone);
    }),
    readingOccurrences: readReadingOccurrences(database, readingRange, timeZone).filter(
      occurrence => occurrence.reading === null,
    ),
    supplies: listSupplies(database),
    settings,
    localization: getLocalization(deviceLocale, settings.language),
    time,
  };
}
