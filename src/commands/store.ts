import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { clockQuestionSlice } from '../features/doses/clock/clockQuestion';
import { highlightSlice } from '../features/doses/highlightSlice';
import { authenticationSlice } from '../features/lock/authenticationSlice';
import { readingListSlice } from '../features/readings/readingListSlice';
import { readingRequestSlice } from '../features/reminders/readingRequestSlice';
import { reminderStatusSlice } from '../features/reminders/reminderStatusSlice';
import { databaseStatusSlice } from './database/databaseStatusSlice';
import { eraseStatusSlice } from './erase/eraseStatusSlice';

const rootReducer = combineSlices(
  databaseStatusSlice,
  eraseStatusSlice,
  authenticationSlice,
  clockQuestionSlice,
  highlightSlice,
  readingListSlice,
  readingRequestSlice,
  reminderStatusSlice,
);

/** Holds the little state that is not in the database and that code outside React also writes. */
export type AppStore = Store<ReturnType<typeof rootReducer>>;

export function createAppStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The state is tiny, so a slow development check only ever reports a busy machine.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
  });
}
