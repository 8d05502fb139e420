import {
  enableKind,
  replaceTargetRanges,
  upsertUserKind,
} from '../../src/features/readings/kinds/kindRepository';
import { createReadingTime } from '../../src/features/readings/reading';
import { insertReading } from '../../src/features/readings/readingRepository';
import { upsertReadingReminder } from '../../src/features/readings/reminders/reminderRepository';
import type { Database } from '../../src/shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../src/shared/time/currentTime';
import { MINUTE_MS } from '../../src/shared/time/durations';
import { addDays } from '../../src/shared/time/localDate';
import { toInstant } from '../../src/shared/time/timeZone';
import { buildReading, buildReadingReminder } from '../../test/builders/buildReading';
import { createRandom } from './createRandom';
import { ADDED_KIND_READINGS, SAMPLE_SYMPTOM_ID, type SampleReading } from './sampleReadings';

const MAX_DELAY_STEP_COUNT = 5;
const DELAY_STEP_MS = 5 * MINUTE_MS;
const ADDED_KIND_DAY_COUNT = 30;

/** Runs from today backwards, so that a day's readings do not depend on `historyDayCount`. */
export function seedReadings(
  database: Database,
  samples: SampleReading[],
  historyDayCount: number,
  { nowMs, timeZone, today }: CurrentTime,
): void {
  const getRandom = createRandom(20_270_201);
  const addNoise = (mean: number, spread: number): number =>
    mean + spread * (getRandom() - getRandom());

  for (let dayOffset = 0; dayOffset >= -historyDayCount; dayOffset -= 1) {
    const localDate = addDays(today, dayOffset);
    for (const { localTime, intervalDays, createValues } of samples) {
      const delayMs = Math.floor(getRandom() * MAX_DELAY_STEP_COUNT) * DELAY_STEP_MS;
      const time = createReadingTime(
        toInstant({ localDate, localTime }, timeZone) + delayMs,
        timeZone,
      );
      const values = createValues({ dayOffset, addNoise });
      if (dayOffset % intervalDays === 0 && time.measuredAt <= nowMs) {
        insertReading(database, buildReading({ ...time, ...values }));
      }
    }
  }
}

export function seedAddedKinds(database: Database, symptomName: string, time: CurrentTime): void {
  upsertUserKind(database, { id: SAMPLE_SYMPTOM_ID, type: 'symptom', name: symptomName, unit: '' });
  enableKind(database, 'peakFlow', 'US');
  replaceTargetRanges(database, 'peakFlow', [
    { valueColumn: 'value1', context: null, minValue: 380, maxValue: null },
  ]);
  upsertReadingReminder(database, buildReadingReminder({ times: ['08:00', '20:00'] }));
  upsertReadingReminder(
    database,
    buildReadingReminder({ kindId: SAMPLE_SYMPTOM_ID, times: ['19:00'] }),
  );
  seedReadings(database, ADDED_KIND_READINGS, ADDED_KIND_DAY_COUNT, time);
}
