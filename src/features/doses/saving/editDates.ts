import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';

import {
  addDays,
  clampDate,
  type DateRange,
  getEarlierDate,
  type LocalDate,
} from '../../../shared/time/localDate';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import { getVersionOnDate, listDosesOnDate } from '../../medicines/regimen/regimenHistory';
import { type DoseKey, isDoseDay } from '../../medicines/schedule/doseDays';
import { movesPastMidnight } from '../../medicines/schedule/doseTimeIds';
import { getFirstChangeableDate, getMissedCutoffMs } from '../doseStatus';
import type { HistoryEdit } from './editHistory';
import type { EditContext } from './readEditContext';
import type { SaveChoices } from './savePlan';

/** Yesterday, or the earlier date of a pause or an end that lies in the past. */
export function getFirstEditedDate(
  { start }: Pick<SaveChoices, 'start'>,
  endDate: LocalDate | null,
  today: LocalDate,
): LocalDate {
  const startDate = start === 'now' ? null : start?.localDate;
  return compact([startDate, endDate]).reduce(getEarlierDate, getFirstChangeableDate(today));
}

/** Whether a change of `date` would move a pending dose past midnight, onto a day without doses. */
export function losesDoseAtMidnight(context: EditContext, date: LocalDate): boolean {
  const { medicine, draft, intent, doseTimes, canBeTaken } = context;
  const { schedule } = getVersionOnDate(medicine, date);
  const keepsDays = intent.pickedStartDate === null && isEqual(draft.schedule.days, schedule.days);
  const isMoved = (dose: DoseKey): boolean =>
    movesPastMidnight({ id: dose.doseTimeId, localTime: dose.localTime }, doseTimes);
  return (
    intent.kind === 'change' &&
    keepsDays &&
    !isDoseDay(schedule, addDays(date, 1)) &&
    listDosesOnDate(medicine, date).filter(canBeTaken).some(isMoved)
  );
}

/** Returns `null` for now. */
export function getStartDate(context: EditContext, { start }: SaveChoices): LocalDate | null {
  const { dateBounds, defaultDate } = context.intent;
  const { today } = context.time;
  const chosenDate = start === 'now' ? today : start?.localDate;
  const waitsForDose = defaultDate === today && losesDoseAtMidnight(context, today);
  const preferredDate = chosenDate ?? addDays(defaultDate, waitsForDose ? 1 : 0);
  const startDate = dateBounds
    ? clampDate(preferredDate, dateBounds.minimumDate, dateBounds.maximumDate)
    : defaultDate;
  return startDate === today ? null : startDate;
}

/** The dates up to today that an end or a pause in the past covers. */
export function listClearedRanges(
  { draft, intent, time }: EditContext,
  startDate: LocalDate | null,
  resumeDate: LocalDate | null,
): DateRange[] {
  const { today } = time;
  const { endDate } = draft.schedule;
  const ranges: DateRange[] = [];
  if (intent.hasEndEdit && endDate !== null && endDate < today) {
    ranges.push({ startDate: addDays(endDate, 1), endDate: today });
  }
  if (intent.kind === 'pause' && startDate !== null && startDate < today) {
    ranges.push({ startDate, endDate: resumeDate === null ? today : addDays(resumeDate, -1) });
  }
  return ranges;
}

/**
 * Shortly after midnight, an edit that starts now can also concern a dose of yesterday. Returns the
 * dates of that edit, or `null` if it concerns only today.
 */
export function findDatesFromYesterday(
  context: EditContext,
): Pick<HistoryEdit, 'nowDate' | 'startDate'> | null {
  const { medicine, draft, intent, time } = context;
  const { localDate } = toLocalDateTime(getMissedCutoffMs(time.nowMs), time.timeZone);
  const { effectiveDate, schedule } = getVersionOnDate(medicine, time.today);
  const isNewCycle = draft.schedule.days.kind === 'cycle' && schedule.days.kind !== 'cycle';
  const regimenStartsToday =
    intent.changesRegimen &&
    (isNewCycle || intent.pickedStartDate === time.today || effectiveDate >= time.today);
  const appliesYesterday = !regimenStartsToday && !losesDoseAtMidnight(context, localDate);
  if (localDate === time.today || !(appliesYesterday || intent.kind === 'pause')) {
    return null;
  }
  return { nowDate: appliesYesterday ? localDate : time.today, startDate: localDate };
}
