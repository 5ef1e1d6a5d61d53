import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {clockSlice} from './clockSlice';
import {draftsSlice} from './draftsSlice';
import {offlineQueueSlice} from './offlineQueueSlice';
import {persistedValuesSlice} from './persistedValuesSlice';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';
import {slicesRestored} from './storePersistence';

/**
 * Slices are written in this order. `session` is absent because its token
 * belongs in the keychain.
 *
 * @type {import('./storePersistence').PersistedSlice[]}
 */
export const PERSISTED_SLICES = [
  {name: preferencesSlice.name, scope: 'device', version: 1},
  {name: draftsSlice.name, scope: 'user', version: 1},
  {name: offlineQueueSlice.name, scope: 'user', version: 1},
  {name: persistedValuesSlice.name, scope: 'user', version: 1},
];

const slicesReducer = combineSlices(
  clockSlice,
  draftsSlice,
  offlineQueueSlice,
  persistedValuesSlice,
  preferencesSlice,
  sessionSlice,
);

const rootReducer = (state, action) =>
  slicesReducer(
    slicesRestored.match(action) ? {...state, ...action.payload} : state,
    action,
  );

export const createStore = () =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // Immer already freezes the state.
        immutableCheck: false,
        // On a busy machine, the check would warn about its own duration.
        serializableCheck: {warnAfter: Infinity},
      }),
  });
