import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { useSelector } from 'react-redux';

import type { ReminderPermissionStatus } from '../../shared/platform/permissions';

/** The outcome of the last notification sync. */
export interface ReminderStatus {
  /** `null` until the first sync. */
  permissions: ReminderPermissionStatus | null;
  /** A call failed, so a dose may lack its notification until the next sync. */
  hasSyncFailed: boolean;
  /** Every dose up to this instant has a notification; `null` if none is scheduled. */
  scheduledUntil: number | null;
}

const initialState: ReminderStatus = {
  permissions: null,
  hasSyncFailed: false,
  scheduledUntil: null,
};

export const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {
    updateReminderStatus: (state, action: PayloadAction<Partial<ReminderStatus>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectReminderStatus: state => state },
});

export const { updateReminderStatus } = reminderStatusSlice.actions;

export function useReminderStatus(): ReminderStatus {
  return useSelector(reminderStatusSlice.selectors.selectReminderStatus, isEqual);
}
