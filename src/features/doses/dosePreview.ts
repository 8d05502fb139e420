import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { LocalDate } from '../../shared/time/localDate';
import { type LocalDateTime, toInstant } from '../../shared/time/timeZone';
import { assignDoseTimeIds } from '../medicines/doseTimeIds';
import type { MedicineDraft } from '../medicines/medicine';
import { getMedicine } from '../medicines/medicineRepository';
import { iterateDoses, type ScheduledDose } from '../medicines/scheduledDoses';
import { listReusableDoseTimes, loadDoseKeyIndex } from './doseKeys';

type PreviewedDraft = Pick<MedicineDraft, 'id' | 'doseAmount' | 'schedule'>;

export interface PreviewedDose extends LocalDateTime {
  doseAmount: number;
}

export interface DosePreview {
  doses: PreviewedDose[];
  hasMoreDoses: boolean;
}

/** Leaves out the doses that get no event because they were already taken, skipped or deleted. */
function* iterateOpenDoses(
  database: Database,
  draft: PreviewedDraft,
  today: LocalDate,
): Generator<ScheduledDose, void> {
  if (draft.id === null) {
    yield* iterateDoses(draft, today);
    return;
  }
  const previousTimes = listReusableDoseTimes(database, getMedicine(database, draft.id), today);
  const doseTimes = assignDoseTimeIds(draft.schedule.doseTimes, previousTimes);
  const regimen = { ...draft, schedule: { ...draft.schedule, doseTimes } };
  const { needsEvent } = loadDoseKeyIndex(database, draft.id, today);
  const unresolvedEvents = database.execute<LocalDateTime>(
    `SELECT localDate, localTime FROM visible_dose_events
     WHERE medicineId = ? AND resolution IS NULL AND localDate >= ?`,
    [draft.id, today],
  );
  for (const dose of iterateDoses(regimen, today)) {
    const keepsEvent = unresolvedEvents.some(
      event => event.localDate === dose.localDate && event.localTime === dose.localTime,
    );
    if (keepsEvent || needsEvent(dose)) {
      yield dose;
    }
  }
}

/**
 * Lists the future doses that saving `draft` as an active medicine would give, for the first
 * `dayCount` dates that have any. The regimen of `draft` must be valid.
 */
export function previewDoses(
  database: Database,
  time: CurrentTime,
  draft: PreviewedDraft,
  dayCount: number,
): DosePreview {
  const doses: PreviewedDose[] = [];
  const dates = new Set<LocalDate>();
  for (const { localDate, localTime, doseAmount } of iterateOpenDoses(
    database,
    draft,
    time.today,
  )) {
    if (toInstant({ localDate, localTime }, time.timeZone) <= time.nowMs) {
      continue;
    }
    dates.add(localDate);
    if (dates.size > dayCount) {
      return { doses, hasMoreDoses: true };
    }
    doses.push({ localDate, localTime, doseAmount });
  }
  return { doses, hasMoreDoses: false };
}
