import groupBy from 'lodash/groupBy';
import isMatch from 'lodash/isMatch';
import max from 'lodash/max';
import pick from 'lodash/pick';

import { findClockQuestion } from '../../../src/features/doses/clock/clockQuestion';
import type { DoseEvent } from '../../../src/features/doses/doseEvent';
import { addDays, formatDateTime, getInstant, listDates } from '../model/calendar';
import type { EnteredMedicine } from '../model/EnteredMedicine';
import { allowsDoses, listPossibleAmounts, requiresDoses } from '../model/prescription';
import { getDoseKey, HORIZON_DAY_COUNT, isPending, type Simulation } from '../Simulation';
import { assertNoViolations } from './assertNoViolations';

const MAX_FILLED_DAY_COUNT = 365;
const DOSE_FIELDS = ['localDate', 'localTime', 'doseAmount', 'doseUnit', 'strength'] as const;

/** The scheduled doses of one medicine from `fromDate` on. */
interface MedicineDoses {
  medicine: EnteredMedicine;
  fromDate: string;
  /** Includes the doses that the user has deleted. */
  doses: DoseEvent[];
  /** Taken, skipped or deleted. */
  finalizedDoses: DoseEvent[];
  /** The pending doses that have to follow the latest save. */
  pendingDoses: DoseEvent[];
}

function findDoseTime(medicine: EnteredMedicine, { localDate, localTime }: DoseEvent) {
  const doseTimes = medicine.findActivePrescription(localDate)?.schedule.doseTimes;
  return doseTimes?.find(doseTime => doseTime.localTime === localTime);
}

/** A dose is identified by the editor's row for its time, whatever id the app gave its event. */
function assertNoRepeatedDose({ medicine, finalizedDoses, pendingDoses }: MedicineDoses): void {
  assertNoViolations(
    'a taken, skipped or deleted dose is never asked for again',
    pendingDoses.filter(dose =>
      finalizedDoses.some(
        ({ localDate, doseTimeId }) =>
          localDate === dose.localDate && doseTimeId === findDoseTime(medicine, dose)?.id,
      ),
    ),
  );
}

function assertDoseCounts({ medicine, doses }: MedicineDoses): void {
  const dosesByDate = Object.entries(groupBy(doses, 'localDate'));
  dosesByDate.forEach(([date]) => medicine.raiseMaxDoseCount(date));
  assertNoViolations(
    'no day asks for more doses than the larger of its regimens',
    dosesByDate.filter(
      ([date, dayDoses]) =>
        dayDoses.length > medicine.maxDoseCounts[date] + medicine.countMidnightMoves(date),
    ),
  );
}

function assertPendingDosesPrescribed({ medicine, pendingDoses }: MedicineDoses): void {
  for (const dose of pendingDoses) {
    const prescription = medicine.findActivePrescription(dose.localDate);
    const doseTime = findDoseTime(medicine, dose);
    if (!prescription || !doseTime || !allowsDoses(prescription.schedule, dose.localDate)) {
      assertNoViolations('only prescribed doses are asked for', [{ dose, prescription }]);
      return;
    }
    const amounts = listPossibleAmounts(prescription.schedule, dose.localDate, doseTime);
    const isInForce =
      amounts.includes(dose.doseAmount) &&
      isMatch(dose, pick(prescription, 'strength', 'doseUnit'));
    assertNoViolations(
      'every pending dose, and so its notification, has the amount in force',
      isInForce ? [] : [{ dose, prescription }],
    );
  }
}

function assertPrescribedDosesExist(
  { medicine, fromDate, doses, finalizedDoses }: MedicineDoses,
  horizonDate: string,
): void {
  const dueTimes = new Set(doses.map(formatDateTime));
  const absentDoses = listDates(fromDate, horizonDate).flatMap(localDate => {
    const prescription = medicine.findActivePrescription(localDate);
    if (
      !prescription ||
      prescription.fromDate > localDate ||
      !requiresDoses(prescription.schedule, localDate)
    ) {
      return [];
    }
    return prescription.schedule.doseTimes
      .filter(
        ({ id }) => !finalizedDoses.some(dose => isMatch(dose, { localDate, doseTimeId: id })),
      )
      .map(({ localTime }) => formatDateTime({ localDate, localTime }))
      .filter(dueTime => dueTime > medicine.savedAt && dueTime >= prescription.firstDoseAt)
      .filter(dueTime => !dueTimes.has(dueTime))
      .map(dueTime => ({ name: medicine.name, dueTime, prescription }));
  });
  assertNoViolations('every prescribed dose exists', absentDoses);
}

function assertPreviewedDoseExists(
  { medicine: { previewedDose }, fromDate, doses }: MedicineDoses,
  horizonDate: string,
): void {
  if (previewedDose && previewedDose.localDate >= fromDate) {
    const isListed = doses.some(dose => isMatch(dose, pick(previewedDose, DOSE_FIELDS)));
    assertNoViolations(
      'the first dose that the sheet announced is asked for',
      isListed || previewedDose.localDate > horizonDate ? [] : [previewedDose],
    );
  }
}

function assertMedicineDoses(
  simulation: Simulation,
  medicine: EnteredMedicine,
  events: DoseEvent[],
  fromDate: string,
): void {
  const { nowMs, today } = simulation.clock;
  const isOwnDose = (dose: DoseEvent) =>
    dose.medicineId === medicine.id && dose.kind === 'scheduled' && dose.localDate >= fromDate;
  const ownEvents = events.filter(isOwnDose);
  const deletedDoses = [...simulation.deletedDoses.values()].filter(isOwnDose);
  const firstChangedDate = addDays(medicine.savedAt.slice(0, 10), -1);
  const medicineDoses = {
    medicine,
    fromDate,
    doses: [...ownEvents, ...deletedDoses],
    finalizedDoses: [...ownEvents.filter(event => event.resolution !== null), ...deletedDoses],
    pendingDoses: ownEvents.filter(
      event =>
        isPending(event, nowMs) &&
        event.localDate >= firstChangedDate &&
        !simulation.wasMissedAtChange(event),
    ),
  };
  assertNoRepeatedDose(medicineDoses);
  assertDoseCounts(medicineDoses);
  assertPendingDosesPrescribed(medicineDoses);
  assertPrescribedDosesExist(medicineDoses, addDays(today, HORIZON_DAY_COUNT));
  assertPreviewedDoseExists(medicineDoses, addDays(today, HORIZON_DAY_COUNT));
}

function assertDosesPersist(simulation: Simulation, events: DoseEvent[], fromDate: string): void {
  const { listedDoses, records, deletedDoses, deletedBeforeDate } = simulation;
  const eventsByKey = new Map(events.map(event => [getDoseKey(event), event]));
  // An earlier date shortens the horizon. The doses beyond it are listed again in time.
  const horizonDate = addDays(simulation.clock.today, HORIZON_DAY_COUNT);
  simulation.allowRemoval(dose => dose.localDate > horizonDate && dose.resolution === null);
  // The dates before `deletedBeforeDate` have doses only while the app asks about the clock.
  const hasClockQuestion = findClockQuestion(simulation.app.database, simulation.app.time) !== null;
  const isUnresolvedOnDeletedDate = (dose: DoseEvent) =>
    dose.localDate < deletedBeforeDate && dose.resolution === null;
  simulation.allowRemoval(isUnresolvedOnDeletedDate);

  assertNoViolations(
    'no dose disappears unless the user removed it',
    [...listedDoses.values()].filter(
      dose => dose.localDate >= fromDate && !eventsByKey.has(getDoseKey(dose)),
    ),
  );
  assertNoViolations(
    'a deleted dose stays deleted',
    events.filter(
      event =>
        deletedDoses.has(getDoseKey(event)) ||
        (isUnresolvedOnDeletedDate(event) && !hasClockQuestion),
    ),
  );
  assertNoViolations(
    'a record is as the user made it',
    events
      .map(event => ({ event, record: records.get(getDoseKey(event)) }))
      .filter(({ event, record }) =>
        record
          ? !isMatch(event, pick(record, ...DOSE_FIELDS, 'resolution', 'actedAt'))
          : event.resolution !== null,
      ),
  );
  eventsByKey.forEach((event, key) => listedDoses.set(key, event));
}

/** These hold whenever the app has just run. `events` are all those from `fromDate` on. */
export function assertDoseInvariants(
  simulation: Simulation,
  events: DoseEvent[],
  fromDate: string,
): void {
  const { nowMs, timeZone, today } = simulation.clock;
  const firstFilledDate = addDays(today, -MAX_FILLED_DAY_COUNT);
  const firstKeptDate = max([fromDate, firstFilledDate, simulation.deletedBeforeDate]) ?? fromDate;

  assertDosesPersist(simulation, events, fromDate);
  for (const medicine of simulation.medicines) {
    assertMedicineDoses(simulation, medicine, events, firstKeptDate);
  }
  assertNoViolations(
    'a pending dose is due at its wall-clock time',
    events
      .filter(event => isPending(event, nowMs) && event.localDate >= today)
      .filter(event => event.localDate <= addDays(today, 2))
      .filter(event => event.scheduledAt !== getInstant(event.localDate, event.localTime, timeZone))
      .filter(event => event.localDate >= simulation.zoneChangeDate),
  );
}
