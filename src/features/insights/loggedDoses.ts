import type { Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DateRange } from '../../shared/time/localDate';
import type { DoseEventKind } from '../doses/doseEvent';
import type { Dose } from '../medicines/dose';
import { formatDose } from '../medicines/formatDose';

/** The doses of one medicine, kind and unit that were taken outside the schedule. */
export interface LoggedDoseTotal extends Dose {
  medicineId: string;
  kind: Exclude<DoseEventKind, 'scheduled'>;
  doseCount: number;
  dayCount: number;
}

export function sumLoggedDoses(database: Database, range: DateRange): LoggedDoseTotal[] {
  return database.execute<LoggedDoseTotal>(
    `SELECT medicineId, kind, doseUnit,
       round(sum(coalesce(takenAmount, doseAmount)), 6) AS doseAmount,
       count(*) AS doseCount, count(DISTINCT localDate) AS dayCount
     FROM dose_events WHERE kind <> 'scheduled' AND localDate BETWEEN ? AND ?
     GROUP BY kind, medicineId, doseUnit`,
    [range.startDate, range.endDate],
  );
}

/** "4800 mg in all, on 8 days". */
export function describeLoggedTotal(total: LoggedDoseTotal, localization: Localization): string {
  return localization.t('insights:asNeeded.total', {
    dose: formatDose(total, localization),
    count: total.dayCount,
  });
}
