import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { selectRow } from '../../../shared/database/rows';
import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { type LocalDateTime, toLocalDateTime } from '../../../shared/time/timeZone';
import { getDoseState, isClockBehind } from '../scheduling/doseState';

/** A record that was made under a later clock. Its parameters are today and now. */
export const POSTDATED_RECORD_SQL =
  "resolution IN ('taken', 'skipped') AND localDate > ? AND actedAt > ?";

/** What the user needs in order to say whether the clock is right. */
interface ClockQuestion {
  now: LocalDateTime;
  lastWrite: LocalDateTime;
  /** The records that "Yes" would move to today. */
  postdatedRecordCount: number;
}

/** Returns `null` unless the clock is behind the user's latest save or record. */
export function findClockQuestion(database: Database, time: CurrentTime): ClockQuestion | null {
  const { nowMs, timeZone, today } = time;
  const state = getDoseState(database);
  if (state.lastWriteAt === null || !isClockBehind(state, nowMs)) {
    return null;
  }
  const { postdatedRecordCount } = selectRow<{ postdatedRecordCount: number }>(
    database,
    `SELECT count(*) AS postdatedRecordCount FROM dose_events WHERE ${POSTDATED_RECORD_SQL}`,
    [today, nowMs],
  );
  return {
    now: toLocalDateTime(nowMs, timeZone),
    lastWrite: toLocalDateTime(state.lastWriteAt, timeZone),
    postdatedRecordCount,
  };
}

export function useClockQuestion(): ClockQuestion | null {
  return useDatabaseQuery(['doses', 'clockQuestion'], findClockQuestion).data ?? null;
}

/** The question can be dismissed in order to record doses. `assertClockTrusted` shows it again. */
export const clockQuestionSlice = createSlice({
  name: 'clockQuestion',
  initialState: { isDismissed: false },
  reducers: {
    setClockQuestionDismissed: (_, action: PayloadAction<boolean>) => ({
      isDismissed: action.payload,
    }),
  },
  selectors: { selectIsDismissed: state => state.isDismissed },
});

export const { setClockQuestionDismissed } = clockQuestionSlice.actions;

export function useIsClockQuestionDismissed(): boolean {
  return useSelector(clockQuestionSlice.selectors.selectIsDismissed);
}
