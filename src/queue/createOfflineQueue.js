import uuid from 'react-native-uuid';
import {
  entryAdded,
  entryRemoved,
  entryUpdated,
  selectEntries,
  selectEntry,
  selectRecordEntries,
} from '../store/offlineQueueSlice';
import {selectSession} from '../store/sessionSlice';
import {runBestEffort} from '../utils/bestEffort';
import {cloneAsJson} from '../utils/json';
import {createEntryFiles} from './entryFiles';
import {createEntrySender} from './entrySender';
import {createQueueScheduler} from './queueScheduler';

/** Creates the durable queue of one user's writes. */
export const createOfflineQueue = ({
  store,
  flushStore,
  queryClient,
  createClient,
  getOperation,
  fileService,
}) => {
  const {dispatch, getState} = store;

  const entryFiles = createEntryFiles({
    fileService,
    apiClient: createClient(),
    getUserId: () => selectSession(getState()).user.id,
  });

  // The files stay until the removal is stored, because a restart would
  // restore the entry.
  const removeEntry = entryId => {
    dispatch(entryRemoved(entryId));
    return runBestEffort(async () => {
      await flushStore();
      await entryFiles.removeCopies(entryId);
    });
  };

  const findIdleEntry = entryId => {
    const entry = selectEntry(getState(), entryId);
    return entry?.status === 'sending' ? undefined : entry;
  };

  const requeueEntry = ({id}) =>
    dispatch(entryUpdated({id, changes: {status: 'queued', error: null}}));

  const sendEntry = createEntrySender({
    store,
    flushStore,
    queryClient,
    createClient,
    getOperation,
    entryFiles,
    removeEntry,
  });
  const scheduler = createQueueScheduler({store, sendEntry});

  const storeEntry = async ({type, recordId, title, payload, files = {}}) => {
    const id = uuid.v4();
    try {
      const entry = {
        id,
        type,
        recordId,
        title,
        // The first request then equals a resend that is read from storage.
        payload: cloneAsJson(payload),
        files: await entryFiles.copyFiles(id, files),
        filePaths: {},
        status: 'queued',
        error: null,
        attemptCount: 0,
        createdAt: new Date().toISOString(),
      };
      dispatch(entryAdded(entry));
      await flushStore();
      return entry;
    } catch (error) {
      await removeEntry(id);
      throw error;
    }
  };

  const removeReplacedEntries = (newEntry, {keepsLatestOnly}) => {
    const statuses = keepsLatestOnly ? ['failed', 'queued'] : ['failed'];
    const entries = selectRecordEntries(getState(), newEntry);
    const newIndex = entries.findIndex(({id}) => id === newEntry.id);
    return Promise.all(
      entries
        .filter(
          ({status}, index) => index < newIndex && statuses.includes(status),
        )
        .map(({id}) => removeEntry(id)),
    );
  };

  return {
    /**
     * Resolves once the write is in storage, and rejects if it cannot be
     * stored. The entry replaces the record's failed entries, which is how an
     * edit takes a new Idempotency-Key.
     *
     * @returns {Promise<{entryId: string,
     *   firstAttempt: Promise<import('./entrySender').AttemptOutcome>}>}
     */
    enqueue: async write => {
      const operation = getOperation(write.type);
      if (!selectSession(getState()).isSignedIn) {
        throw new Error(`cannot enqueue "${write.type}" without a session`);
      }
      const entry = await storeEntry(write);
      await removeReplacedEntries(entry, operation);
      const firstAttempt = scheduler
        .runRecord(entry)
        .then(outcomes => outcomes.get(entry.id) ?? {status: 'queued'});
      return {entryId: entry.id, firstAttempt};
    },

    /** Sends an entry now, with the same Idempotency-Key. */
    retry: async entryId => {
      const entry = findIdleEntry(entryId);
      if (entry) {
        requeueEntry(entry);
        await scheduler.runRecord(entry);
      }
    },

    /** Resolves with false if the entry is being sent or was already sent. */
    discard: async entryId => {
      const entry = findIdleEntry(entryId);
      if (entry) {
        await removeEntry(entryId);
        scheduler.runRecord(entry);
      }
      return Boolean(entry);
    },

    /** Starts sending, with the attempts that a restart interrupted. */
    start: () => {
      selectEntries(getState())
        .filter(({status}) => status === 'sending')
        .forEach(requeueEntry);
      scheduler.start();
    },

    stop: scheduler.stop,
  };
};
