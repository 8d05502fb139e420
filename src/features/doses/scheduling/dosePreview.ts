import attempt from 'lodash/attempt';
import pick from 'lodash/pick';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import { type LocalDateTime, toInstant } from '../../../shared/time/timeZone';
import { DETAIL_FIELDS } from '../../medicines/editor/editorValues';
import type { Medicine } from '../../medicines/medicine';
import { getMedicine } from '../../medicines/medicineRepository';
import type { Regimen } from '../../medicines/schedule/schedule';
import { iterateDoses } from '../../medicines/schedule/scheduledDoses';
import { applyMedicineDraft } from './applyMedicineDraft';
import { getHorizonDate } from './doseGeneration';

interface PreviewedRegimen extends Regimen {
  /** The medicine that is being edited, or `null` for a new one. */
  id: string | null;
}

export interface PreviewedDose extends LocalDateTime {
  doseAmount: number;
}

export interface DosePreview {
  doses: PreviewedDose[];
  hasMoreDoses: boolean;
}

/**
 * The result of an edit depends on what was already taken, skipped or deleted. Running the real
 * save and rolling it back gives that result without a second copy of its rules.
 */
function simulateEdit(
  database: Database,
  time: CurrentTime,
  medicine: Medicine,
  { doseAmount, schedule }: Regimen,
): PreviewedDose[] {
  const details = pick(medicine, ['id', ...DETAIL_FIELDS]);
  const draft = { ...details, doseAmount, schedule, isActive: true, supply: null };
  try {
    database.execute('BEGIN');
    applyMedicineDraft(database, draft, time);
    return database.execute<PreviewedDose>(
      `SELECT localDate, localTime, doseAmount FROM visible_dose_events
       WHERE medicineId = ? AND resolution IS NULL AND localDate BETWEEN ? AND ?
       ORDER BY localDate, localTime`,
      [medicine.id, time.today, getHorizonDate(time.today)],
    );
  } finally {
    attempt(() => database.execute('ROLLBACK'));
  }
}

function* iterateUnresolvedDoses(
  database: Database,
  time: CurrentTime,
  regimen: PreviewedRegimen,
): Generator<PreviewedDose, void> {
  if (regimen.id === null) {
    yield* iterateDoses(regimen, time.today);
  } else {
    yield* simulateEdit(database, time, getMedicine(database, regimen.id), regimen);
    yield* iterateDoses(regimen, addDays(getHorizonDate(time.today), 1));
  }
}

/**
 * Lists the future doses that saving a valid `regimen` as active would give, for the first
 * `dayCount` dates that have any. Leaves the database unchanged.
 */
export function previewDoses(
  database: Database,
  time: CurrentTime,
  regimen: PreviewedRegimen,
  dayCount: number,
): DosePreview {
  const doses: PreviewedDose[] = [];
  const dates = new Set<LocalDate>();
  for (const dose of iterateUnresolvedDoses(database, time, regimen)) {
    if (toInstant(dose, time.timeZone) <= time.nowMs) {
      continue;
    }
    dates.add(dose.localDate);
    if (dates.size > dayCount) {
      return { doses, hasMoreDoses: true };
    }
    doses.push(dose);
  }
  return { doses, hasMoreDoses: false };
}
