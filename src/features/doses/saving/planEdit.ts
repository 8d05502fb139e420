import pick from 'lodash/pick';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { DETAIL_FIELDS, type Medicine, type MedicineDraft } from '../../medicines/medicine';
import { removePause } from '../../medicines/regimen/historyEdits';
import { findPauseOnDate } from '../../medicines/regimen/regimenHistory';
import { getFirstChangeableDate } from '../doseStatus';
import { planResumption } from '../pausing/planResumption';
import { hasPausedDose } from '../pausing/resumeOptions';
import { getFillFromDateAfterChange, readStoredDoses } from '../scheduling/dosePlanRepository';
import type { StoredDoses } from '../scheduling/planDoseEvents';
import {
  findDatesFromYesterday,
  getFirstEditedDate,
  getStartDate,
  listClearedRanges,
} from './editDates';
import { type EditedHistory, editHistory, type HistoryEdit } from './editHistory';
import { readEditContext } from './readEditContext';
import { createSaveResult, type SaveChoices, type SavePlan, type SaveResult } from './savePlan';
import { findFirstDoseFrom, findFirstDoseQuestion } from './saveQuestions';

interface EditResult
  extends
    SaveResult,
    Omit<EditedHistory, 'history'>,
    Pick<SavePlan, 'resumeOptions' | 'isComplete'> {
  edit: HistoryEdit;
}

function changesYesterday({ dosePlan, time }: SaveResult): boolean {
  const { inserts, updates, deletions } = dosePlan;
  return [...inserts, ...updates, ...deletions].some(event => event.localDate < time.today);
}

/** Removes `result.pause` if it has ended without covering any dose. */
function dropEmptyPause(result: EditResult, stored: StoredDoses): Medicine {
  const { medicine, pause, time } = result;
  const isOver = pause !== null && (pause.endDate ?? time.today) < time.today;
  return isOver && !hasPausedDose(result, stored, pause)
    ? { ...medicine, ...removePause(medicine, pause, time.today) }
    : medicine;
}

/** Computes the result of saving `draft` over `previous`, with the questions for the user. */
export function planEdit(
  database: Database,
  previous: Medicine,
  draft: MedicineDraft,
  choices: SaveChoices,
  time: CurrentTime,
): SavePlan {
  const firstEditedDate = getFirstEditedDate(choices, draft.schedule.endDate, time.today);
  const firstDate = findPauseOnDate(previous, firstEditedDate)?.startDate ?? firstEditedDate;
  const stored = readStoredDoses(database, previous.id, firstDate);
  const context = readEditContext(database, previous, draft, stored, time);
  const { intent } = context;
  const yesterday = getFirstChangeableDate(time.today);
  const startDate = getStartDate(context, choices);
  const resumeDate =
    (choices.resumeDate ?? '') > (startDate ?? time.today) ? choices.resumeDate : null;
  const clearedRanges = listClearedRanges(context, startDate, resumeDate);

  function evaluateEdit(edit: HistoryEdit): EditResult {
    const { history, ...details } = editHistory(context, edit);
    const fillFromDate = getFillFromDateAfterChange(time.today);
    const medicine = { ...previous, ...pick(draft, DETAIL_FIELDS), ...history, fillFromDate };
    const scope = { startDate: yesterday, clearedRanges };
    const editedResult = createSaveResult(medicine, stored, scope, time);
    const resumption = planResumption(editedResult, details.pause, choices.resumeOptionIndex, {
      previous,
      stored,
      time,
    });
    const result =
      resumption.medicine === medicine
        ? editedResult
        : createSaveResult(resumption.medicine, stored, scope, time);
    return { ...result, ...resumption, ...details, edit };
  }

  const todayEdit = {
    nowDate: time.today,
    startDate: startDate ?? time.today,
    resumeDate,
    firstDose: null,
  };
  const yesterdayDates = startDate === null ? findDatesFromYesterday(context) : null;
  const fromYesterday = yesterdayDates && evaluateEdit({ ...todayEdit, ...yesterdayDates });
  let result =
    fromYesterday && changesYesterday(fromYesterday) ? fromYesterday : evaluateEdit(todayEdit);

  let firstDoseQuestion =
    intent.changesRegimen && intent.kind !== 'immediate'
      ? findFirstDoseQuestion(result, stored, result.changeDate)
      : null;
  if (firstDoseQuestion) {
    const firstDose = pick(firstDoseQuestion.following, 'localDate', 'localTime');
    const laterResult = evaluateEdit({ ...result.edit, firstDose });
    // If a new taper starts with `following`, that dose has the amount of the first step.
    const following =
      findFirstDoseFrom(laterResult, result.changeDate) ?? firstDoseQuestion.following;
    firstDoseQuestion = { ...firstDoseQuestion, following };
    result = choices.firstDose === 'following' ? laterResult : result;
  }

  return {
    ...pick(result, 'dosePlan', 'events', 'time', 'changeDate', 'resumeOptions'),
    ...pick(intent, 'kind', 'dateBounds'),
    medicine: intent.kind === 'resume' ? dropEmptyPause(result, stored) : result.medicine,
    previous,
    startDate,
    resumeDate,
    lastTakenEvent: stored.lastTakenEvent,
    firstDoseQuestion,
    isComplete: result.isComplete && (firstDoseQuestion === null || choices.firstDose !== null),
  };
}
