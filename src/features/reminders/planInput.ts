import keyBy from 'lodash/keyBy';

import { getLocalization, type Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DeviceLocale } from '../../shared/platform/DeviceLocale';
import type { CurrentTime } from '../../shared/time/currentTime';
import { toInstant } from '../../shared/time/timeZone';
import type { DoseEvent } from '../doses/doseEvent';
import { getFirstChangeableDate } from '../doses/doseStatus';
import { findFirstUnplannedDose } from '../doses/scheduling/dosePlanRepository';
import type { Medicine } from '../medicines/medicine';
import { listMedicines } from '../medicines/medicineRepository';
import { findPauseOnDate } from '../medicines/regimen/regimenHistory';
import { listSupplies, type Supply } from '../medicines/supply/supplyRepository';
import type { Settings } from '../settings/settings';
import { getSettings } from '../settings/settingsRepository';

export type UnresolvedDose = Pick<
  DoseEvent,
  | 'id'
  | 'medicineId'
  | 'medicineName'
  | 'doseAmount'
  | 'doseUnit'
  | 'localDate'
  | 'localTime'
  | 'scheduledAt'
  | 'snoozedUntil'
>;

/** Everything that notifications depend on. */
export interface PlanInput {
  medicines: Medicine[];
  /** For each medicine, the instant of its first dose that has no event yet. */
  unplannedInstants: number[];
  /** The changeable events that the app asks for, in chronological order. */
  unresolvedDoses: UnresolvedDose[];
  supplies: Supply[];
  settings: Settings;
  localization: Localization;
  time: CurrentTime;
}

export function readPlanInput(
  database: Database,
  deviceLocale: DeviceLocale,
  time: CurrentTime,
): PlanInput {
  const settings = getSettings(database);
  const firstDate = getFirstChangeableDate(time.today);
  const medicines = listMedicines(database, firstDate);
  const medicinesById = keyBy(medicines, medicine => medicine.id);
  const unresolvedDoses = database.execute<UnresolvedDose>(
    `SELECT id, medicineId, medicineName, doseAmount, doseUnit, localDate, localTime, scheduledAt,
       snoozedUntil
     FROM dose_events
     WHERE resolution IS NULL AND NOT isEarlier AND localDate >= ?
     ORDER BY scheduledAt, medicineName COLLATE NOCASE, id`,
    [firstDate],
  );

  // A missed dose keeps its event when its medicine is paused or deleted, but not its notification.
  function isAskedFor({ medicineId, localDate }: UnresolvedDose): boolean {
    const medicine = medicinesById[medicineId];
    return medicine !== undefined && findPauseOnDate(medicine, localDate) === null;
  }
  return {
    medicines,
    unplannedInstants: medicines.flatMap(medicine => {
      const dose = findFirstUnplannedDose(database, medicine, time.today);
      return dose === null ? [] : toInstant(dose, time.timeZone);
    }),
    unresolvedDoses: unresolvedDoses.filter(isAskedFor),
    supplies: listSupplies(database),
    settings,
    localization: getLocalization(deviceLocale, settings.language),
    time,
  };
}
