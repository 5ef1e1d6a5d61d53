import {createIdempotencyHeaders} from '../api/idempotency';
import {invalidateResources} from '../api/queryClient';
import {entryUpdated} from '../store/offlineQueueSlice';

/**
 * @typedef {{status: 'sent', result: any}
 *   | {status: 'queued', error?: Error}
 *   | {status: 'failed', error: Error}} AttemptOutcome
 */

// A 401 also ends the session, and the entry waits for the next sign-in.
const shouldStayQueued = error => error.isRetryable || error.status === 401;

const serializeError = ({status = null, code = null, fieldErrors = []}) => ({
  status,
  code,
  fieldErrors,
});

/**
 * Creates the function that makes one attempt to send one entry, and records
 * the outcome in the store.
 *
 * @returns {(entry: object, signal: AbortSignal) => Promise<AttemptOutcome>}
 */
export const createEntrySender = ({
  store: {dispatch},
  flushStore,
  queryClient,
  createClient,
  getOperation,
  entryFiles,
  removeEntry,
}) => {
  const updateEntry = (id, changes) => dispatch(entryUpdated({id, changes}));

  const uploadRemainingFiles = async (entry, signal) => {
    let {filePaths} = entry;
    for (const [fileKey, localFile] of Object.entries(entry.files)) {
      if (!Object.hasOwn(filePaths, fileKey)) {
        const path = await entryFiles.uploadCopy(localFile, signal);
        filePaths = {...filePaths, [fileKey]: path};
        updateEntry(entry.id, {filePaths});
      }
    }
    return {...entry, filePaths};
  };

  const deliverEntry = async (queuedEntry, operation, signal) => {
    const entry = await uploadRemainingFiles(queuedEntry, signal);
    // The key and every path must be stored before the server sees them, or a
    // resend after a restart would have another body.
    await flushStore();
    const client = createClient(createIdempotencyHeaders(entry.id));
    const result = await operation.send(client, entry);
    await operation.onSent?.({entry, result, queryClient, dispatch});
    return result;
  };

  return async (entry, signal) => {
    const operation = getOperation(entry.type);
    const attemptCount = entry.attemptCount + 1;
    updateEntry(entry.id, {status: 'sending', attemptCount});

    let outcome;
    try {
      const result = await deliverEntry(entry, operation, signal);
      await removeEntry(entry.id);
      outcome = {status: 'sent', result};
    } catch (error) {
      if (signal.aborted || shouldStayQueued(error)) {
        updateEntry(entry.id, {status: 'queued'});
        return {status: 'queued', error};
      }
      updateEntry(entry.id, {status: 'failed', error: serializeError(error)});
      outcome = {status: 'failed', error};
    }
    invalidateResources(queryClient, operation.invalidates ?? []);
    return outcome;
  };
};
