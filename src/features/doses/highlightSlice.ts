import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Set when the user taps a notification. Each tap creates a new object. */
export interface DoseHighlight {
  /** Empty for a notification that names no dose. */
  doseEventIds: string[];
}

const initialState: { highlight: DoseHighlight | null } = { highlight: null };

export const highlightSlice = createSlice({
  name: 'doseHighlight',
  initialState,
  reducers: {
    highlightDoses: (_, action: PayloadAction<string[]>) => ({
      highlight: { doseEventIds: action.payload },
    }),
    clearHighlight: () => initialState,
  },
  selectors: { selectHighlight: state => state.highlight },
});

export const { clearHighlight, highlightDoses } = highlightSlice.actions;

export function useDoseHighlight(): DoseHighlight | null {
  return useSelector(highlightSlice.selectors.selectHighlight);
}
