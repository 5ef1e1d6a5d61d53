import {shallowEqual, useSelector} from 'react-redux';
import {useRuntime} from '../context/RuntimeContext';
import {selectEntries, selectRecordEntries} from '../store/offlineQueueSlice';

/** Returns the queue, with `enqueue`, `retry` and `discard`. */
export const useOfflineQueue = () => useRuntime().queue;

/** Returns the unsent entries, oldest first: all, or those of `type`. */
export const useQueueEntries = type =>
  useSelector(
    state => selectEntries(state).filter(entry => !type || entry.type === type),
    shallowEqual,
  );

/** Returns the unsent entries of one record, oldest first. */
export const useRecordEntries = (type, recordId) =>
  useSelector(
    state => selectRecordEntries(state, {type, recordId}),
    shallowEqual,
  );

/** Returns the newest unsent entry of one record, if it has any. */
export const useQueueEntry = (type, recordId) =>
  useRecordEntries(type, recordId).at(-1);

export const useFailedEntryCount = () =>
  useSelector(
    state =>
      selectEntries(state).filter(({status}) => status === 'failed').length,
  );
