import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** `kindId` is set from a tap on a reading notification until the reading editor opens. */
const initialState: { kindId: string | null } = { kindId: null };

export const readingRequestSlice = createSlice({
  name: 'readingRequest',
  initialState,
  reducers: {
    setRequestedKindId: (_, action: PayloadAction<string | null>) => ({ kindId: action.payload }),
  },
  selectors: { selectKindId: state => state.kindId },
});

export const { setRequestedKindId } = readingRequestSlice.actions;

export function useRequestedKindId(): string | null {
  return useSelector(readingRequestSlice.selectors.selectKindId);
}
