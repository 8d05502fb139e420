import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { addDays, getEarlierDate, getLaterDate, type LocalDate } from '../../../time/localDate';

interface Amounts {
  minDoseAmount: number;
  maxDoseAmount: number;
  doseUnit: string;
}

/** A row of schema 1's `medicine_changes`. The amounts are those in force after the change. */
export interface ChangeLogRow extends Amounts {
  id: string;
  kind: 'started' | 'changed' | 'paused' | 'resumed' | 'stopped';
  localDate: LocalDate;
}

/** The state in which schema 1 left a medicine. */
interface FinalState extends Amounts {
  id: string;
  startDate: LocalDate;
  isPaused: boolean;
  isDeleted: boolean;
}

interface Period {
  id: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
}

interface ConvertedLog {
  /** When the medicine's present schedule took effect. */
  effectiveDate: LocalDate;
  /** The versions before that, of which the log has only the amounts. */
  earlierVersions: (Period & Amounts)[];
  pauses: Period[];
}

function getAmounts(source: Amounts): Amounts {
  return pick(source, 'minDoseAmount', 'maxDoseAmount', 'doseUnit');
}

function findOpenPeriod<Item extends Period>(periods: Item[]): Item | undefined {
  return periods.slice(-1).find(period => period.endDate === null);
}

function closeOpenPeriod(periods: Period[], endDate: LocalDate): void {
  const period = findOpenPeriod(periods);
  if (period) {
    period.endDate = endDate;
  }
}

function replayLog(rows: ChangeLogRow[], today: LocalDate): Omit<ConvertedLog, 'effectiveDate'> {
  const versions: (Period & Amounts)[] = [];
  const pauses: Period[] = [];
  for (const row of rows) {
    const { id, kind } = row;
    // Except for a course's start or end, a `row.localDate` after `today` is from a wrong clock.
    const editDate = getEarlierDate(row.localDate, today);
    const previousDate = addDays(editDate, -1);
    const version = { id, startDate: editDate, endDate: null, ...getAmounts(row) };
    const openVersion = findOpenPeriod(versions);
    switch (kind) {
      case 'started':
        // A paused version does not resume when its medicine is activated with a later start.
        closeOpenPeriod(versions, editDate);
        closeOpenPeriod(pauses, previousDate);
        versions.push({ ...version, startDate: row.localDate });
        break;
      case 'changed':
        versions.push(version);
        break;
      case 'paused':
        closeOpenPeriod(pauses, previousDate);
        pauses.push({ id, startDate: editDate, endDate: null });
        break;
      case 'resumed':
        // The log has no row for a pause that began outside the course, nor for an edit during one.
        if (!findOpenPeriod(pauses)) {
          pauses.push({ id, startDate: previousDate, endDate: null });
        }
        closeOpenPeriod(pauses, previousDate);
        if (!openVersion || !isEqual(getAmounts(openVersion), getAmounts(row))) {
          versions.push(version);
        }
        break;
      case 'stopped':
        closeOpenPeriod(versions, row.localDate);
    }
  }
  return { earlierVersions: versions, pauses };
}

/** The log has no row for a pause that began before or after the course. */
function getUnloggedPauseDate(
  lastVersion: Period | undefined,
  state: FinalState,
  today: LocalDate,
): LocalDate {
  const date = lastVersion
    ? addDays(lastVersion.endDate ?? today, 1)
    : addDays(state.startDate, -1);
  return getEarlierDate(date, today);
}

/** False after an edit that the log omits, as it does each one of a medicine that is not in use. */
function isFinalSchedule(version: Period & Amounts, state: FinalState): boolean {
  return (
    isEqual(getAmounts(version), getAmounts(state)) &&
    state.startDate <= version.startDate &&
    !(state.isPaused && version.endDate !== null)
  );
}

/** `rows` are the medicine's own, in the order in which they happened. */
export function convertChangeLog(
  rows: ChangeLogRow[],
  state: FinalState,
  today: LocalDate,
): ConvertedLog {
  const { earlierVersions, pauses } = replayLog(rows, today);
  const lastVersion = earlierVersions.at(-1);
  if (!state.isPaused && !state.isDeleted) {
    closeOpenPeriod(pauses, addDays(today, -1));
  } else if (!findOpenPeriod(pauses) && (state.isPaused || rows.length === 0)) {
    const startDate = getUnloggedPauseDate(lastVersion, state, today);
    pauses.push({ id: state.id, startDate, endDate: null });
  }

  let effectiveDate = rows.length === 0 ? state.startDate : getLaterDate(today, state.startDate);
  if (lastVersion && isFinalSchedule(lastVersion, state)) {
    earlierVersions.pop();
    effectiveDate = getEarlierDate(lastVersion.startDate, effectiveDate);
  }
  return {
    effectiveDate,
    earlierVersions,
    pauses: pauses.filter(({ startDate, endDate }) => startDate <= (endDate ?? startDate)),
  };
}
