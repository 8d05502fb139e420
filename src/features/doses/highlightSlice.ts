import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useContext } from 'react';
import { useSelector } from 'react-redux';

import { ContentHiddenContext } from '../../shared/ui/layout/ContentHiddenContext';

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

/** Returns `null` while the app is locked, so that a highlight starts after unlocking. */
export function useDoseHighlight(): DoseHighlight | null {
  const isContentHidden = useContext(ContentHiddenContext);
  const highlight = useSelector(highlightSlice.selectors.selectHighlight);
  return isContentHidden ? null : highlight;
}
