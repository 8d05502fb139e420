import partition from 'lodash/partition';

import type { DoseEvent } from '../../src/features/doses/doseEvent';
import { updateDoseEvent } from '../../src/features/doses/doseEventRepository';
import { insertLoggedDose } from '../../src/features/doses/recording/doseResolution';
import { applyMedicineDraft } from '../../src/features/doses/saving/medicineSave';
import { NO_CHOICES } from '../../src/features/doses/saving/savePlan';
import {
  applyDosePlan,
  readStoredDoses,
} from '../../src/features/doses/scheduling/dosePlanRepository';
import { planDoseEvents } from '../../src/features/doses/scheduling/planDoseEvents';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import { getLargestDose } from '../../src/features/medicines/schedule/doseRange';
import type { Database } from '../../src/shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../src/shared/time/currentTime';
import { MINUTE_MS } from '../../src/shared/time/durations';
import { addDays } from '../../src/shared/time/localDate';
import { START_OF_DAY } from '../../src/shared/time/localTime';
import { toInstant } from '../../src/shared/time/timeZone';
import { buildMedicineDraft } from '../../test/builders/buildMedicineDraft';
import { createRandom } from './createRandom';
import type { SampleMedicine } from './regimens';

const TAKEN_PROBABILITY = 0.9;
const SKIPPED_PROBABILITY = 0.04;
const EDIT_TIME = '06:00';
const MAX_DELAY_MINUTES = 25;

function getTimeOnDay(
  { today, timeZone }: CurrentTime,
  dayOffset: number,
  localTime = START_OF_DAY,
): CurrentTime {
  const localDate = addDays(today, dayOffset);
  return {
    nowMs: toInstant({ localDate, localTime }, timeZone),
    timeZone,
    today: localDate,
  };
}

/** Fills in every day up to `time`, where a refresh would stop at a year. */
function fillEvents(database: Database, medicineId: string, time: CurrentTime): void {
  const medicine = getMedicine(database, medicineId);
  const startDate = medicine.fillFromDate;
  const stored = readStoredDoses(database, medicineId, startDate);
  applyDosePlan(database, planDoseEvents(medicine, stored, { startDate }, time));
}

/** Replays the user's saves at their past dates, so that the events come from the real rules. */
function replayMedicine(
  database: Database,
  sample: SampleMedicine,
  historyDayCount: number,
  time: CurrentTime,
): void {
  const { startDayOffset = -historyDayCount, edits = [], loggedDoses = [], ...fields } = sample;
  const [laterEdits, earlierEdits] = partition(edits, edit => edit.dayOffset > startDayOffset);
  earlierEdits.forEach(edit => Object.assign(fields, edit.changes));
  const startTime = getTimeOnDay(time, startDayOffset);
  const id = applyMedicineDraft(database, buildMedicineDraft(fields), NO_CHOICES, startTime);
  for (const edit of laterEdits) {
    const editTime = getTimeOnDay(time, edit.dayOffset, EDIT_TIME);
    Object.assign(fields, edit.changes);
    fillEvents(database, id, editTime);
    applyMedicineDraft(database, buildMedicineDraft({ ...fields, id }), NO_CHOICES, editTime);
  }
  fillEvents(database, id, time);

  for (const { dayOffset, localTime } of loggedDoses) {
    if (dayOffset >= startDayOffset) {
      const { doseAmount } = getLargestDose(buildMedicineDraft(fields));
      insertLoggedDose(
        database,
        { medicineId: id, doseAmount },
        getTimeOnDay(time, dayOffset, localTime),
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
