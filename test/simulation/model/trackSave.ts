import compact from 'lodash/compact';
import difference from 'lodash/difference';
import find from 'lodash/find';
import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import pick from 'lodash/pick';
import remove from 'lodash/remove';

import type { DoseEvent } from '../../../src/features/doses/doseEvent';
import { findFirstDoseFrom } from '../../../src/features/doses/saving/saveQuestions';
import { getMedicine } from '../../../src/features/medicines/medicineRepository';
import type { RegimenRules } from '../../../src/features/medicines/regimen/regimen';
import {
  getVersionOnDate,
  listPlannedVersions,
} from '../../../src/features/medicines/regimen/regimenHistory';
import type { DoseTimeDraft } from '../../../src/features/medicines/schedule/schedule';
import { isPending, type Simulation } from '../Simulation';
import type { Save } from '../steps/saveInEditor';
import { addDays, formatDateTime, formatNow, getLatest } from './calendar';
import {
  coversDate,
  type EnteredMedicine,
  type PauseDates,
  toPrescription,
} from './EnteredMedicine';
import { crossesMidnight, isCounted } from './prescription';

/** The fields of the editor that decide the doses of a day. */
export function getDoseFields({ strength, doseUnit, schedule }: RegimenRules) {
  const doseTimes = schedule.doseTimes.map(doseTime => pick(doseTime, 'localTime', 'doseAmount'));
  return { strength, doseUnit, days: schedule.days, amounts: schedule.amounts, doseTimes };
}

export function changesDoses({ saved, draft }: Save): boolean {
  return saved === null || !isEqual(getDoseFields(saved.version), getDoseFields(draft));
}

function changesField({ saved, draft }: Save, field: 'days' | 'endDate' | 'courseLength'): boolean {
  return !isEqual(saved?.version.schedule[field], draft.schedule[field]);
}

/** The date that the user chose, or else the one that the sheet has preselected. */
function getChangeDate({ choices, sheet }: Save, today: string): string {
  if (sheet.kind === 'change' && choices.start !== null) {
    return choices.start === 'now' ? today : choices.start.localDate;
  }
  return getLatest(today, sheet.changeDate);
}

/**
 * The rows of the editor that still stand for the same dose of the day: not one that moved across
 * midnight, nor one whose old time was added again.
 */
function listKeptTimes({ saved, draft: { schedule } }: Save): DoseTimeDraft[] {
  const earlierRows = saved?.versions.flatMap(version => version.schedule.doseTimes);
  return schedule.doseTimes.filter(({ id, localTime }) => {
    const oldTime = find(saved?.version.schedule.doseTimes, row => row.id === id)?.localTime;
    return (
      oldTime !== undefined &&
      !crossesMidnight(oldTime, localTime) &&
      !schedule.doseTimes.some(
        row =>
          row.id === null &&
          find(earlierRows, other => other.id === id && other.localTime === row.localTime),
      )
    );
  });
}

function getFirstDoseAt({ saved, draft, choices, sheet }: Save, fromDate: string): string {
  const { amounts, firstDoseTime, startDate } = draft.schedule;
  const isStartChosen = sheet.kind === 'change' && startDate !== null;
  const firstDate = isStartChosen
    ? fromDate
    : getLatest(fromDate, startDate ?? saved?.version.schedule.startDate);
  const chosenDose = choices.firstDose && sheet.firstDoseQuestion?.[choices.firstDose];
  const firstTaperDose = amounts.kind === 'steps' && findFirstDoseFrom(sheet, sheet.changeDate);
  return getLatest(
    firstDate,
    firstDoseTime && `${firstDate} ${firstDoseTime}`,
    ...compact([chosenDose, firstTaperDose]).map(formatDateTime),
  );
}

/** Allows the removal of unresolved doses from `fromDate` on, and from now on if that is today. */
export function allowRemovalFrom(
  simulation: Simulation,
  medicine: EnteredMedicine,
  fromDate: string,
  isRemovable: (dose: DoseEvent) => boolean = () => true,
): void {
  const { nowMs, today } = simulation.clock;
  const isMissed = (dose: DoseEvent) =>
    !dose.isEarlier && !isPending(dose, nowMs) && (dose.snoozedUntil ?? 0) <= nowMs;
  simulation.allowRemoval(
    dose =>
      dose.medicineId === medicine.id &&
      dose.resolution === null &&
      (dose.localDate >= fromDate || (fromDate === today && !isMissed(dose))) &&
      isRemovable(dose),
  );
}

function trackPause(simulation: Simulation, medicine: EnteredMedicine, pause: PauseDates): void {
  medicine.addPause(pause);
  allowRemovalFrom(
    simulation,
    medicine,
    pause.startDate,
    ({ localDate }) => localDate <= (pause.endDate ?? localDate),
  );
}

function trackPauses(simulation: Simulation, medicine: EnteredMedicine, save: Save): void {
  const { today } = simulation.clock;
  const { kind, startDate, changeDate, resumeDate, lastTakenEvent } = save.sheet;
  if (kind === 'pause') {
    const endDate = resumeDate && addDays(resumeDate, -1);
    trackPause(simulation, medicine, { startDate: startDate ?? today, endDate });
  } else if (kind === 'resume') {
    // Shortly after midnight, a resumption that starts now can have yesterday as its `changeDate`.
    const endDate = addDays(startDate ?? changeDate, -1);
    const [pause] = remove(medicine.pauses, other => coversDate(other, today));
    if (pause.startDate <= endDate) {
      trackPause(simulation, medicine, { startDate: pause.startDate, endDate });
    }
  } else if (kind === 'postpone' && lastTakenEvent !== null) {
    const endDate = addDays(save.draft.schedule.startDate ?? today, -1);
    trackPause(simulation, medicine, { startDate: today, endDate });
  }
}

function allowEditedRemovals(
  simulation: Simulation,
  medicine: EnteredMedicine,
  save: Save,
  fromDate: string,
): void {
  const { schedule } = save.draft;
  const changesDates =
    changesField(save, 'days') ||
    schedule.amounts.kind === 'byWeekday' ||
    schedule.startDate !== null ||
    isCounted(schedule);
  const keptTimes = listKeptTimes(save);
  const firstDoseAt = getFirstDoseAt(save, fromDate);
  allowRemovalFrom(simulation, medicine, fromDate, ({ localDate, doseTimeId }) => {
    const keptTime = keptTimes.find(({ id }) => id === doseTimeId);
    return changesDates || !keptTime || formatDateTime({ ...keptTime, localDate }) < firstDoseAt;
  });
}

function trackMidnightMoves(medicine: EnteredMedicine, save: Save, today: string): void {
  const keptTimes = listKeptTimes(save);
  const oldTimes = save.saved?.version.schedule.doseTimes ?? [];
  for (const { localTime } of difference(save.draft.schedule.doseTimes, keptTimes)) {
    if (oldTimes.some(oldTime => crossesMidnight(oldTime.localTime, localTime))) {
      medicine.midnightMoveDates.push(today);
    }
  }
}

function trackPrescription(simulation: Simulation, medicine: EnteredMedicine, save: Save): void {
  const { today } = simulation.clock;
  const { draft } = save;
  const fromDate = getChangeDate(save, today);
  const stored = getMedicine(simulation.app.database, medicine.id);
  const storedVersion = getVersionOnDate(stored, fromDate);
  const keptTimes = listKeptTimes(save);
  // A new row of the editor has no id until it is saved.
  const doseTimes = draft.schedule.doseTimes.map((row, index) =>
    keptTimes.includes(row) ? row : { ...row, id: storedVersion.schedule.doseTimes[index]?.id },
  );
  const previousFirstDoseAt = medicine.findPrescription(fromDate)?.firstDoseAt;

  const laterVersions = stored.versions.slice(stored.versions.indexOf(storedVersion) + 1);
  allowEditedRemovals(simulation, medicine, save, fromDate);
  // Days or times that are carried into a counted course move its end.
  laterVersions
    .filter(({ schedule }) => isCounted(schedule))
    .forEach(({ effectiveDate }) => allowRemovalFrom(simulation, medicine, effectiveDate));
  medicine.addPrescription(
    {
      ...pick(draft, 'strength', 'doseUnit', 'amountPerSupplyUnit'),
      schedule: { ...draft.schedule, doseTimes },
      fromDate,
      startsNow: fromDate === today && draft.schedule.startDate !== today,
      firstDoseAt: getLatest(getFirstDoseAt(save, fromDate), previousFirstDoseAt),
    },
    laterVersions,
  );
}

/** Call after every command that changes the medicine's regimen or pauses. */
export function trackChangeTime(simulation: Simulation, medicine: EnteredMedicine): void {
  const { today } = simulation.clock;
  medicine.savedAt = formatNow(simulation.clock);
  medicine.previewedDose = null;
  medicine.raiseMaxDoseCount(addDays(today, -1), medicine.findPrescription(today));
  simulation.trackMissedDoses(medicine.id);
}

/** The user reads the regimen from `fromDate` on, where the app has combined several changes. */
export function rereadVersions(
  simulation: Simulation,
  medicine: EnteredMedicine,
  fromDate: string,
) {
  const stored = getMedicine(simulation.app.database, medicine.id);
  const firstDate = fromDate === simulation.clock.today ? addDays(fromDate, -1) : fromDate;
  const version = getVersionOnDate(stored, firstDate);
  medicine.addPrescription(
    { ...toPrescription(version), fromDate: firstDate },
    stored.versions.slice(stored.versions.indexOf(version) + 1),
  );
  allowRemovalFrom(simulation, medicine, fromDate);
}

/** The first date on which the draft is combined with a planned change, or `null` if there is none. */
function findCombinedDate(save: Save, today: string): string | null {
  const { saved } = save;
  const changeDate = getChangeDate(save, today);
  if (saved?.editScope === 'plannedChange' && saved.version.effectiveDate !== changeDate) {
    return min([saved.version.effectiveDate, changeDate]) ?? changeDate;
  }
  return saved && getVersionOnDate(saved, changeDate) !== saved.version ? changeDate : null;
}

/** Whether a taper continues after a pause, in a version that the app plans by itself. */
function concernsResumedTaper({ saved, sheet }: Save, today: string): boolean {
  const plannedVersions = saved ? listPlannedVersions(saved, today) : [];
  return sheet.resumeOptions !== null || plannedVersions.some(({ pauseId }) => pauseId !== null);
}

export function trackSave(simulation: Simulation, medicine: EnteredMedicine, save: Save): void {
  const { today } = simulation.clock;
  const { startDate, endDate } = save.draft.schedule;
  const changesRegimen = changesDoses(save) || startDate !== null || save.sheet.kind === 'change';
  const changesEnd = changesField(save, 'endDate') || changesField(save, 'courseLength');
  const replacesCurrentRegimen = changesRegimen && getChangeDate(save, today) === today;
  const combinedDate = findCombinedDate(save, today);

  trackPauses(simulation, medicine, save);
  trackMidnightMoves(medicine, save, today);
  if (changesRegimen && combinedDate !== null) {
    rereadVersions(simulation, medicine, combinedDate);
  } else if (changesRegimen) {
    trackPrescription(simulation, medicine, save);
  }
  if ((changesEnd && !replacesCurrentRegimen) || concernsResumedTaper(save, today)) {
    rereadVersions(simulation, medicine, today);
  }
  if (changesEnd && endDate !== null) {
    allowRemovalFrom(simulation, medicine, addDays(endDate, 1));
  }
  trackChangeTime(simulation, medicine);
}

/** After travel onto the date before a save, the user reads what has become of that save. */
export function trackTravel(simulation: Simulation): void {
  const { today } = simulation.clock;
  for (const medicine of simulation.editableMedicines) {
    // Unlike `medicine.savedAt`, `fillFromDate` also follows the answer to the clock question.
    const { fillFromDate, pauses } = getMedicine(simulation.app.database, medicine.id);
    if (fillFromDate > addDays(today, 1)) {
      medicine.pauses = pauses;
      rereadVersions(simulation, medicine, today);
    }
  }
}
