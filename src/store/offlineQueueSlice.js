import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} QueueEntry
 * @property {string} id Also the request's Idempotency-Key.
 * @property {string} type The `type` of a queue operation.
 * @property {string} recordId Entries of one type and record run in order.
 * @property {string} title Names the record to the user.
 * @property {any} payload
 * @property {Object<string, object>} files The entry's local files, by key.
 * @property {Object<string, string>} filePaths The server paths of the files
 *   uploaded so far, by the same keys.
 * @property {'queued' | 'sending' | 'failed'} status
 * @property {?{status: ?number, code: string, fieldErrors: object[]}} error
 * @property {number} attemptCount
 * @property {string} createdAt
 */

const entriesAdapter = createEntityAdapter();

export const offlineQueueSlice = createSlice({
  name: 'offlineQueue',
  initialState: entriesAdapter.getInitialState(),
  reducers: {
    entryAdded: entriesAdapter.addOne,
    entryUpdated: entriesAdapter.updateOne,
    entryRemoved: entriesAdapter.removeOne,
  },
});

export const {entryAdded, entryUpdated, entryRemoved} =
  offlineQueueSlice.actions;

/** `selectEntries` returns the entries oldest first. */
export const {selectAll: selectEntries, selectById: selectEntry} =
  entriesAdapter.getSelectors(offlineQueueSlice.selectSlice);

export const selectRecordEntries = (state, {type, recordId}) =>
  selectEntries(state).filter(
    entry => entry.type === type && entry.recordId === recordId,
  );

/** Reports whether `entry` exists and will be sent without any user action. */
export const isPendingEntry = entry =>
  Boolean(entry) && entry.status !== 'failed';
