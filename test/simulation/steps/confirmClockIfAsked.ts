import assert from 'node:assert/strict';

import isEqual from 'lodash/isEqual';

import { deleteDoseEventsBefore } from '../../../src/commands/doses/deleteDoseHistory';
import { confirmClock } from '../../../src/commands/doses/refreshDoseEvents';
import { findClockQuestion } from '../../../src/features/doses/clock/clockQuestion';
import type { DoseEvent } from '../../../src/features/doses/doseEvent';
import { getMedicine } from '../../../src/features/medicines/medicineRepository';
import { getVersionOnDate } from '../../../src/features/medicines/regimen/regimenHistory';
import { assertNoViolations } from '../invariants/assertNoViolations';
import { addDays, formatDateTime, formatNow, getTime } from '../model/calendar';
import { getDoseFields, rereadVersions, trackChangeTime } from '../model/trackSave';
import { ensureAppHasRun, runStep } from '../runStep';
import { getDoseKey, type Simulation } from '../Simulation';

/** The records of later dates move to today, where the user reads them again. */
function rereadPostdatedRecords(simulation: Simulation): void {
  const { records, clock } = simulation;
  const isTaken = (dose: DoseEvent) => dose.resolution === 'taken';
  const postdatedRecords = [...records.values()].filter(
    ({ localDate, actedAt }) => localDate > clock.today && Number(actedAt) > clock.nowMs,
  );
  simulation.allowRemoval(dose => postdatedRecords.some(({ id }) => id === dose.id));
  const movedRecords = simulation
    .listEvents(clock.today)
    .filter(event => event.localDate === clock.today && event.resolution !== null)
    .filter(event => !records.has(getDoseKey(event)));
  for (const record of [...records.values(), ...movedRecords]) {
    const isPostdated =
      Number(record.actedAt) > clock.nowMs && record.localDate >= addDays(clock.today, -1);
    const { nowMs: actedAt, timeZone } = clock;
    const localTime = record.kind === 'scheduled' ? record.localTime : getTime(actedAt, timeZone);
    simulation.trackRecord(isPostdated ? { ...record, actedAt, localTime } : record);
  }

  const isCountKept =
    movedRecords.filter(isTaken).length === postdatedRecords.filter(isTaken).length;
  assertNoViolations(
    'each dose that was taken under a later clock counts once today',
    isCountKept ? [] : [{ postdatedRecords, movedRecords }],
  );
}

function rereadPostdatedMedicines(simulation: Simulation): void {
  const { app, clock } = simulation;
  for (const medicine of simulation.medicines) {
    if (medicine.savedAt > formatNow(clock)) {
      const stored = getMedicine(app.database, medicine.id);

      const actual = getVersionOnDate(stored, clock.today);
      const laterPrescriptions = medicine.prescriptions.filter(
        ({ fromDate }) => fromDate > clock.today,
      );
      const expected =
        laterPrescriptions.every(({ startsNow }) => startsNow) && laterPrescriptions.at(-1);
      assertNoViolations(
        'a change that started under a later clock starts now',
        expected && !isEqual(getDoseFields(actual), getDoseFields(expected))
          ? [{ actual, expected }]
          : [],
      );
      medicine.pauses = stored.pauses;
      medicine.clampMidnightMoves(clock.today);
      rereadVersions(simulation, medicine, clock.today);
      trackChangeTime(simulation, medicine);
    }
  }
}

async function answerYes(simulation: Simulation): Promise<void> {
  const { today } = simulation.clock;
  const { context } = simulation.app;
  await assert.rejects(deleteDoseEventsBefore(context, today), /clockUnconfirmed/);

  await confirmClock(context);

  rereadPostdatedRecords(simulation);
  rereadPostdatedMedicines(simulation);
  if (simulation.deletedBeforeDate > today) {
    simulation.deletedBeforeDate = today;
  }
  for (const [key, dose] of simulation.deletedDoses) {
    if (formatDateTime(dose) > formatNow(simulation.clock)) {
      simulation.deletedDoses.delete(key);
    }
  }
}

/** Opens the app and, if it asks whether the date and time are right, answers "Yes". */
export async function confirmClockIfAsked(simulation: Simulation): Promise<void> {
  await ensureAppHasRun(simulation);
  if (findClockQuestion(simulation.app.database, simulation.app.time)) {
    await runStep(simulation, { description: 'confirmClock', run: answerYes });
  }
}
