import { getLocalization, type Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DeviceLocale } from '../../shared/platform/DeviceLocale';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { DoseEvent } from '../doses/doseEvent';
import { getFirstChangeableDate } from '../doses/doseStatus';
import type { Medicine } from '../medicines/medicine';
import { listActiveMedicines } from '../medicines/medicineRepository';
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
  activeMedicines: Medicine[];
  /** The changeable events of active medicines, in chronological order. */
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
  const unresolvedDoses = database.execute<UnresolvedDose>(
    `SELECT id, medicineId, medicineName, doseAmount, doseUnit, localDate, localTime, scheduledAt,
       snoozedUntil
     FROM visible_dose_events
     WHERE resolution IS NULL AND localDate >= ?
       AND (SELECT isActive FROM medicines WHERE medicines.id = medicineId)
     ORDER BY scheduledAt, medicineName COLLATE NOCASE, id`,
    [getFirstChangeableDate(time.today)],
  );
  return {
    activeMedicines: listActiveMedicines(database),
    unresolvedDoses,
    supplies: listSupplies(database),
    settings,
    localization: getLocalization(deviceLocale, settings.language),
    time,
  };
}
