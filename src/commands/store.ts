import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { highlightSlice } from '../features/doses/highlightSlice';
import { reminderStatusSlice } from '../features/reminders/reminderStatusSlice';

const rootReducer = combineSlices(highlightSlice, reminderStatusSlice);

/** Holds the little state that is not in the database and that code outside React also writes. */
export type AppStore = Store<ReturnType<typeof rootReducer>>;

export function createAppStore(): AppStore {
  return configureStore({ reducer: rootReducer });
}
