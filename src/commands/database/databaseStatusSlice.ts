import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** `checking` lasts from the first `isDamageError` until the recovery screen can render. */
type DatabaseStatus = 'intact' | 'checking' | 'damaged';

const initialState: { status: DatabaseStatus } = { status: 'intact' };

export const databaseStatusSlice = createSlice({
  name: 'databaseStatus',
  initialState,
  reducers: {
    setDatabaseStatus: (_, action: PayloadAction<DatabaseStatus>) => ({ status: action.payload }),
  },
  selectors: { selectDatabaseStatus: state => state.status },
});

export const { setDatabaseStatus } = databaseStatusSlice.actions;

export function useDatabaseStatus(): DatabaseStatus {
  return useSelector(databaseStatusSlice.selectors.selectDatabaseStatus);
}
