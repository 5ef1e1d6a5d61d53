import {onlineManager} from '@tanstack/react-query';
import {subscribeToResume} from '../runtime/appLifecycle';
import {selectEntries, selectRecordEntries} from '../store/offlineQueueSlice';
import {getBackoffDelayMs} from '../utils/backoff';

const MAX_RETRY_DELAY_MS = 300_000;

const getRecordKey = ({type, recordId}) => `${type}/${recordId}`;

const getRetryDelayMs = (failureCount, error) =>
  Math.max(
    getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS),
    (error.retryAfterSeconds ?? 0) * 1000,
  );

/**
 * Decides when entries are sent. The entries of one record run in order.
 * Records run independently, so a slow upload never delays a check-in.
 */
export const createQueueScheduler = ({store, sendEntry}) => {
  const abortController = new AbortController();
  const runsByRecord = new Map();
  const retryTimersByRecord = new Map();
  let isRunning = false;
  let unsubscribe;

  // A failed entry blocks the later entries of its record.
  const getSendableEntry = record => {
    const [entry] = selectRecordEntries(store.getState(), record);
    const canSend = isRunning && onlineManager.isOnline();
    return canSend && entry?.status === 'queued' ? entry : undefined;
  };

  const scheduleRetry = (entry, error) => {
    if (isRunning) {
      const delayMs = getRetryDelayMs(entry.attemptCount + 1, error);
      const timer = setTimeout(() => runRecord(entry), delayMs);
      retryTimersByRecord.set(getRecordKey(entry), timer);
    }
  };

  const sendInOrder = async firstEntry => {
    const outcomesByEntryId = new Map();
    for (let entry = firstEntry; entry; entry = getSendableEntry(entry)) {
      const outcome = await sendEntry(entry, abortController.signal);
      outcomesByEntryId.set(entry.id, outcome);
      if (outcome.status === 'queued') {
        scheduleRetry(entry, outcome.error);
        break;
      }
    }
    runsByRecord.delete(getRecordKey(firstEntry));
    return outcomesByEntryId;
  };

  /**
   * Sends the entries of `record`, or joins the run in progress. Resolves with
   * the outcome of each entry that the run attempted, by entry id.
   */
  const runRecord = async record => {
    const recordKey = getRecordKey(record);
    const entry = getSendableEntry(record);
    if (entry && !runsByRecord.has(recordKey)) {
      clearTimeout(retryTimersByRecord.get(recordKey));
      retryTimersByRecord.delete(recordKey);
      runsByRecord.set(recordKey, sendInOrder(entry));
    }
    return runsByRecord.get(recordKey) ?? new Map();
  };

  const runAllRecords = () =>
    selectEntries(store.getState()).forEach(entry => runRecord(entry));

  const start = () => {
    isRunning = true;
    unsubscribe = subscribeToResume(runAllRecords);
    runAllRecords();
  };

  const stop = () => {
    isRunning = false;
    unsubscribe?.();
    retryTimersByRecord.forEach(timer => clearTimeout(timer));
    abortController.abort();
  };

  return {runRecord, start, stop};
};
