import type { DoseEvent } from '../../src/features/doses/doseEvent';
import { insertDoseEvents, updateDoseEvent } from '../../src/features/doses/doseEventRepository';
import { applyMedicineDraft } from '../../src/features/doses/scheduling/applyMedicineDraft';
import {
  createUnresolvedEvent,
  generateEventsThroughHorizon,
} from '../../src/features/doses/scheduling/doseGeneration';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import type { Database } from '../../src/shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../src/shared/time/currentTime';
import { MINUTE_MS } from '../../src/shared/time/durations';
import { addDays } from '../../src/shared/time/localDate';
import { type LocalDateTime, toInstant } from '../../src/shared/time/timeZone';
import { buildMedicineDraft } from '../../test/builders/buildMedicineDraft';
import { createRandom } from './createRandom';
import type { SampleMedicine } from './regimens';

const TAKEN_PROBABILITY = 0.9;
const SKIPPED_PROBABILITY = 0.04;
const MAX_DELAY_MINUTES = 25;

function getStartOfDay({ today, timeZone }: CurrentTime, dayOffset: number): CurrentTime {
  const localDate = addDays(today, dayOffset);
  return {
    nowMs: toInstant({ localDate, localTime: '00:00' }, timeZone),
    timeZone,
    today: localDate,
  };
}

function insertAsNeededDose(
  database: Database,
  medicineId: string,
  dateTime: LocalDateTime,
  timeZone: string,
): void {
  const medicine = getMedicine(database, medicineId);
  const actedAt = toInstant(dateTime, timeZone);
  const event = createUnresolvedEvent(medicine, {
    ...dateTime,
    kind: 'asNeeded',
    doseTimeId: null,
    scheduledAt: actedAt,
    doseAmount: medicine.doseAmount,
  });
  insertDoseEvents(database, [{ ...event, resolution: 'taken', actedAt, actedTimeZone: timeZone }]);
}

/** Replays the user's saves at their past dates, so that the events come from the real rules. */
function replayMedicine(
  database: Database,
  sample: SampleMedicine,
  historyDayCount: number,
  time: CurrentTime,
): void {
  const { startDayOffset = -historyDayCount, edit, loggedDoses = [], ...fields } = sample;
  const startTime = getStartOfDay(time, startDayOffset);
  const overrides = { ...fields, startDate: startTime.today };
  const id = applyMedicineDraft(database, buildMedicineDraft(overrides), startTime);
  if (edit) {
    const editTime = getStartOfDay(time, edit.dayOffset);
    generateEventsThroughHorizon(database, editTime);
    applyMedicineDraft(
      database,
      buildMedicineDraft({ ...overrides, ...edit.changes, id }),
      editTime,
    );
  }
  generateEventsThroughHorizon(database, time);
  for (const { dayOffset, localTime } of loggedDoses) {
    if (dayOffset >= startDayOffset) {
      insertAsNeededDose(
        database,
        id,
        { localDate: addDays(time.today, dayOffset), localTime },
        time.timeZone,
      );
    }
  }
}

function resolvePastEvents(database: Database, { nowMs, timeZone, today }: CurrentTime): void {
  const getRandom = createRandom(20_270_108);
  const events = database.execute<Pick<DoseEvent, 'id' | 'localDate' | 'scheduledAt'>>(
    `SELECT id, localDate, scheduledAt FROM dose_events
     WHERE resolution IS NULL AND scheduledAt < ?
     ORDER BY scheduledAt DESC, medicineName`,
    [nowMs - MAX_DELAY_MINUTES * MINUTE_MS],
  );
  for (const { id, localDate, scheduledAt } of events) {
    const outcome = localDate === today ? 0 : getRandom();
    if (outcome < TAKEN_PROBABILITY + SKIPPED_PROBABILITY) {
      updateDoseEvent(database, {
        id,
        resolution: outcome < TAKEN_PROBABILITY ? 'taken' : 'skipped',
        actedAt: scheduledAt + Math.floor(getRandom() * MAX_DELAY_MINUTES) * MINUTE_MS,
        actedTimeZone: timeZone,
      });
    }
  }
}

export function seedDoseHistory(
  database: Database,
  samples: SampleMedicine[],
  historyDayCount: number,
  time: CurrentTime,
): void {
  samples.forEach(sample => replayMedicine(database, sample, historyDayCount, time));
  resolvePastEvents(database, time);
  database.execute('UPDATE supplies SET remainingUnits = fullUnits / 6');
}
