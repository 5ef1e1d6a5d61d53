import {milliseconds} from 'date-fns/milliseconds';
import {getDeviceStorageKey} from '../store/storageKeys';
import {runBestEffort} from '../utils/bestEffort';

const SHOWN_PUSHES_KEY = getDeviceStorageKey('shownPushes');

// Longer than the 72 hours for which the server lists or retries a push.
const RETENTION_MS = milliseconds({days: 7});

let lastUpdate = Promise.resolve();

const recordPushes = async (storage, pushes) => {
  const now = Date.now();
  const records = JSON.parse((await storage.getItem(SHOWN_PUSHES_KEY)) ?? '[]');
  const shownIds = new Set(records.map(({id}) => id));
  const newPushes = pushes.filter(({id}) => !shownIds.has(id));

  if (newPushes.length > 0) {
    const nextRecords = [
      ...records.filter(({shownAt}) => now - shownAt < RETENTION_MS),
      ...newPushes.map(({id}) => ({id, shownAt: now})),
    ];
    await runBestEffort(() =>
      storage.setItem(SHOWN_PUSHES_KEY, JSON.stringify(nextRecords)),
    );
  }
  return newPushes;
};

/**
 * Returns the elements of `pushes` that no earlier call has returned. Calls run
 * one at a time, because a push can arrive live during a catch-up. If storage
 * fails it returns them all: a repeated alert is better than a lost one.
 */
export const claimNewPushes = ({storage}, pushes) => {
  lastUpdate = lastUpdate
    .then(() => recordPushes(storage, pushes))
    .catch(() => pushes);
  return lastUpdate;
};
