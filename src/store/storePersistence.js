import {createAction} from '@reduxjs/toolkit';
import ServiceError from '../services/ServiceError';
import {runBestEffort} from '../utils/bestEffort';
import {getDeviceStorageKey, getUserStorageKey} from './storageKeys';

/**
 * @typedef {object} PersistedSlice
 * @property {string} name The slice's key in the store.
 * @property {'device' | 'user'} scope
 * @property {number} version Increment, and add `migrate`, when the shape of
 *   the state changes.
 * @property {(state: any, storedVersion: number) => any} [migrate]
 */

/** Replaces slices by name. An undefined value gives the initial state. */
export const slicesRestored = createAction('persistence/slicesRestored');

const getSliceKey = ({name, scope}, userId) =>
  scope === 'device'
    ? getDeviceStorageKey(name)
    : getUserStorageKey(userId, name);

const parseSlice = (slice, text) => {
  const {version, state} = JSON.parse(text);
  if (version === slice.version) {
    return state;
  }
  if (version < slice.version && slice.migrate) {
    return slice.migrate(state, version);
  }
  throw new Error(
    `slice ${slice.name} has no migration from version ${version} to ${slice.version}`,
  );
};

const readSlice = async (storage, slice, userId) => {
  const key = getSliceKey(slice, userId);
  const text = await storage.getItem(key);
  if (text === null) {
    return undefined;
  }
  try {
    return parseSlice(slice, text);
  } catch (error) {
    // The value may hold unsent work, so a copy outlives the next write.
    const backup = JSON.stringify({reason: error.message, text});
    await storage.setItem(`${key}/unreadable`, backup);
    return undefined;
  }
};

const writeSlice = async (storage, slice, userId, state) => {
  const key = getSliceKey(slice, userId);
  try {
    await storage.setItem(key, JSON.stringify({version: slice.version, state}));
  } catch (cause) {
    const message = `write of key ${key} failed: ${cause.message}`;
    throw new ServiceError('device_storage_failed', message, {cause});
  }
};

/**
 * Writes each of `slices` to its own storage key whenever it changes.
 *
 * @param {{store: object, storage: object, slices: PersistedSlice[]}} options
 */
export const createStorePersistence = ({store, storage, slices}) => {
  let userId = null;
  let savedState = {...store.getState()};
  let lastWrite = Promise.resolve();

  const writeChangedSlices = async () => {
    for (const slice of slices) {
      const state = store.getState()[slice.name];
      if (state !== savedState[slice.name]) {
        await writeSlice(storage, slice, userId, state);
        savedState[slice.name] = state;
      }
    }
  };

  let isStopped = false;

  /** Resolves once the current state is in storage. Writes never overlap. */
  const flushStore = () => {
    if (isStopped) {
      return Promise.reject(new Error('store persistence has stopped'));
    }
    lastWrite = lastWrite.then(writeChangedSlices, writeChangedSlices);
    return lastWrite;
  };

  // A slice whose write failed is written again with the next action.
  const unsubscribe = store.subscribe(() => runBestEffort(flushStore));

  /** Loads the slices of `nextUserId`, who owns every later write. */
  const restoreStore = async nextUserId => {
    await runBestEffort(flushStore);
    const entries = await Promise.all(
      slices.map(async slice => [
        slice.name,
        await readSlice(storage, slice, nextUserId),
      ]),
    );
    userId = nextUserId;
    store.dispatch(slicesRestored(Object.fromEntries(entries)));
    savedState = {...store.getState()};
  };

  /** The last write includes what screens dispatch as they unmount. */
  const stopSaving = () => {
    const finalWrite = runBestEffort(flushStore);
    isStopped = true;
    unsubscribe();
    return finalWrite;
  };

  return {flushStore, restoreStore, stopSaving};
};
