import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import type { Reading } from './reading';

/** What the Health screen lists. `saveReading` changes it, wherever the editor was opened from. */
interface ReadingListState {
  /** `null` lists every kind. */
  kindId: string | null;
  /** The list scrolls to its top when this changes. */
  revealedReadingId: string | null;
}

const initialState: ReadingListState = { kindId: null, revealedReadingId: null };

export const readingListSlice = createSlice({
  name: 'readingList',
  initialState,
  reducers: {
    filterReadings: (state, action: PayloadAction<string | null>) => ({
      ...state,
      kindId: action.payload,
    }),
    revealReading: (state, { payload }: PayloadAction<Pick<Reading, 'id' | 'kindId'>>) => ({
      kindId: state.kindId === null ? null : payload.kindId,
      revealedReadingId: payload.id,
    }),
  },
});

export const { filterReadings, revealReading } = readingListSlice.actions;

export function useReadingListState(): ReadingListState {
  return useSelector(readingListSlice.selectSlice);
}
