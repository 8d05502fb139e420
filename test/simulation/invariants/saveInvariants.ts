import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';

import type { DoseEvent, DoseSnapshot } from '../../../src/features/doses/doseEvent';
import { countRemovedDoses } from '../../../src/features/doses/saving/describeSavePlan';
import { findFirstDoseFrom } from '../../../src/features/doses/saving/saveQuestions';
import type { RegimenRules } from '../../../src/features/medicines/regimen/regimen';
import { getVersionOnDate } from '../../../src/features/medicines/regimen/regimenHistory';
import { addDays, formatDateTime } from '../model/calendar';
import type { EnteredMedicine } from '../model/EnteredMedicine';
import { changesDoses } from '../model/trackSave';
import { HORIZON_DAY_COUNT, isPending, type Simulation } from '../Simulation';
import type { Save } from '../steps/saveInEditor';
import { assertNoViolations } from './assertNoViolations';

function assertEqual(invariant: string, actual: unknown, expected: unknown): void {
  assertNoViolations(invariant, isEqual(actual, expected) ? [] : [{ actual, expected }]);
}

function formatDose(dose: DoseSnapshot | null | undefined): string {
  return dose ? `${formatDateTime(dose)} ${dose.doseAmount} ${dose.doseUnit}` : 'none';
}

function assertFirstDose({ sheet, choices }: Save, events: DoseEvent[]): void {
  const { changeDate, firstDoseQuestion, time } = sheet;
  const previewedDose = formatDose(findFirstDoseFrom(sheet, changeDate));
  const firstEvent = events.find(
    event => isPending(event, time.nowMs) && event.localDate >= changeDate,
  );
  // A first dose beyond the horizon has no event yet. `assertPreviewedDoseExists` checks it later.
  if (firstEvent) {
    assertEqual('the sheet announces the first new dose', previewedDose, formatDose(firstEvent));
  }
  if (firstDoseQuestion && choices.firstDose) {
    const chosenDose = formatDose(firstDoseQuestion[choices.firstDose]);
    assertEqual('the first new dose is the one that the user chose', previewedDose, chosenDose);
  }
}

function assertRemovedCount({ sheet, previousEvents }: Save, events: DoseEvent[]): void {
  const removedEvents = differenceBy(previousEvents, events, 'id').filter(
    ({ medicineId, isEarlier, scheduledAt }) =>
      medicineId === sheet.medicine.id && !isEarlier && scheduledAt <= sheet.time.nowMs,
  );
  const previewedCount = sheet.kind === 'immediate' ? 0 : countRemovedDoses(sheet);
  assertNoViolations(
    'the sheet counts every dose that leaves History',
    removedEvents.slice(previewedCount),
  );
}

/** The fields that a change can alter without the others. */
function listIndependentFields({ strength, doseUnit, schedule }: RegimenRules): unknown[] {
  const times = schedule.doseTimes.map(({ localTime }) => localTime);
  return [strength, schedule.days, [doseUnit, schedule.amounts], times];
}

function hasDependentFields({ schedule }: RegimenRules): boolean {
  return schedule.days.kind === 'asNeeded' || schedule.amounts.kind === 'byTime';
}

/** Whether `planned` has the times of `base` on other rows, which is an edit of its times. */
function swapsDoseTimes(base: RegimenRules, planned: RegimenRules): boolean {
  const hasSame = (field: 'id' | 'localTime') =>
    isEqual(map(base.schedule.doseTimes, field), map(planned.schedule.doseTimes, field));
  return hasSame('localTime') && !hasSame('id');
}

/** Checks the draft against a single planned change, whichever of the two starts first. */
function assertCombinedChanges(save: Save): void {
  const { saved, draft, sheet } = save;
  const plannedVersions = saved?.versions.slice(saved.versions.indexOf(saved.version) + 1) ?? [];
  const [planned] = plannedVersions;
  // A version with a `pauseId` is the answer to a question that the change asks again.
  if (
    !saved ||
    plannedVersions.length !== 1 ||
    planned.pauseId !== null ||
    swapsDoseTimes(saved.version, planned) ||
    sheet.kind !== 'change'
  ) {
    return;
  }
  const changes = planned.effectiveDate > sheet.changeDate ? [draft, planned] : [planned, draft];
  const regimens = [saved.version, ...changes];
  // Day 1 of an interval or a cycle is part of its days.
  const keepsDayOne = planned.schedule.anchorDate === saved.version.schedule.anchorDate;
  if (keepsDayOne && draft.schedule.startDate === null && !regimens.some(hasDependentFields)) {
    const [base, earlier, later] = regimens.map(listIndependentFields);
    assertEqual(
      'an earlier change carries into each field that a later one left alone',
      listIndependentFields(getVersionOnDate(sheet.medicine, '9999-12-31')),
      later.map((value, index) => (isEqual(value, base[index]) ? earlier[index] : value)),
    );
  }
}

/** Checks a new daily course that no end, pause, planned change or record of a later day shortens. */
function assertCourseTotal({ saved, draft, sheet }: Save, events: DoseEvent[]): void {
  const { days, amounts, doseTimes, courseLength, startDate, endDate } = draft.schedule;
  const { medicine, changeDate, time } = sheet;
  const pendingEvents = events.filter(event => isPending(event, time.nowMs));
  const isUninterrupted =
    days.kind === 'daily' &&
    startDate === null &&
    endDate === null &&
    changeDate <= time.today &&
    medicine.versions.every(
      version => version.effectiveDate <= time.today && version.schedule.startDate <= time.today,
    ) &&
    medicine.pauses.every(pause => (pause.endDate ?? time.today) < time.today) &&
    !events.some(event => event.resolution && event.localDate > pendingEvents[0]?.localDate);
  if (!isUninterrupted) {
    return;
  }
  const previous = saved?.version.schedule;
  const invariant = 'a new course has all of its doses';
  if (amounts.kind !== 'steps' && courseLength?.unit === 'doses' && !previous?.courseLength) {
    assertEqual(invariant, pendingEvents.length, courseLength.count);
  } else if (amounts.kind === 'steps' && !courseLength && previous?.amounts.kind !== 'steps') {
    const [{ doseAmount, dayCount }] = amounts.steps;
    const storedDayCount = Math.min(Number(dayCount), HORIZON_DAY_COUNT);
    const expected = Array(storedDayCount * doseTimes.length).fill(doseAmount);
    assertEqual(invariant, map(pendingEvents, 'doseAmount').slice(0, expected.length), expected);
  }
}

/** Checks a course whose rest lies within the horizon, with no later change or pause. */
function assertResumedDoseCount({ sheet, choices }: Save, events: DoseEvent[]): void {
  const { medicine, resumeOptions, time } = sheet;
  const option = resumeOptions?.[Number(choices.resumeOptionIndex)];
  if (
    option?.kind !== 'count' ||
    (option.lastDate ?? '') > addDays(time.today, HORIZON_DAY_COUNT)
  ) {
    return;
  }
  const resumeDate = option.version.effectiveDate;
  const startDates = [
    ...map(medicine.versions, 'effectiveDate'),
    ...map(medicine.pauses, 'startDate'),
  ];
  if (startDates.every(date => date <= resumeDate)) {
    assertEqual(
      'a course has the doses after a pause that the user chose',
      events.filter(event => isPending(event, time.nowMs) && event.localDate >= resumeDate).length,
      option.doseCount,
    );
  }
}

function assertEnteredDates(save: Save, events: DoseEvent[], takenDoses: DoseEvent[]): void {
  const { saved, draft, choices, sheet } = save;
  const { startDate, endDate } = draft.schedule;
  const { today } = sheet.time;
  const isLastVersion = saved !== null && saved.versions.at(-1) === saved.version;
  const startsLater = startDate !== null && startDate > today && choices.start === null;
  if (
    isLastVersion &&
    saved.editScope === 'medicine' &&
    startsLater &&
    changesDoses(save) &&
    takenDoses.length > 0 &&
    ['change', 'postpone'].includes(sheet.kind)
  ) {
    assertEqual(
      'once a dose was taken, a future start is a change from that date',
      [sheet.kind, sheet.changeDate],
      ['change', startDate],
    );
  }
  if (isLastVersion && endDate !== null && endDate !== saved.version.schedule.endDate) {
    assertNoViolations(
      'no unresolved dose remains after a new end',
      events.filter(event => event.resolution === null && event.localDate > endDate),
    );
  }
}

/** Compares what the sheet said with what the save did. */
export function assertSaveInvariants(
  simulation: Simulation,
  medicine: EnteredMedicine,
  save: Save,
): void {
  const isOwnDose = (dose: DoseEvent) => dose.medicineId === medicine.id;
  const events = simulation.listEvents().filter(isOwnDose);
  events.sort((first, second) => first.scheduledAt - second.scheduledAt);
  const takenDoses = [...simulation.records.values()]
    .filter(isOwnDose)
    .filter(dose => dose.resolution === 'taken');

  assertEnteredDates(save, events, takenDoses);
  assertFirstDose(save, events);
  assertRemovedCount(save, events);
  assertCombinedChanges(save);
  assertCourseTotal(save, events);
  assertResumedDoseCount(save, events);
}
