import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Unless it is `idle`, `eraseStartedAt` is set and the next launch would erase again. */
type EraseStatus = 'idle' | 'running' | 'failed';

const initialState: { status: EraseStatus } = { status: 'idle' };

export const eraseStatusSlice = createSlice({
  name: 'eraseStatus',
  initialState,
  reducers: {
    setEraseStatus: (_, action: PayloadAction<EraseStatus>) => ({ status: action.payload }),
  },
  selectors: { selectEraseStatus: state => state.status },
});

export const { setEraseStatus } = eraseStatusSlice.actions;

export function useEraseStatus(): EraseStatus {
  return useSelector(eraseStatusSlice.selectors.selectEraseStatus);
}
