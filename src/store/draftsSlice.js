import {createSelector, createSlice} from '@reduxjs/toolkit';

/**
 * A member's unsent work on one form, which also has the properties of FormValues.
 *
 * @typedef {object} Draft
 * @property {string} id Identifies the draft on this phone.
 * @property {string} submissionId Its id on the server, which a conflict changes.
 * @property {string} formId
 * @property {object} form The version that was answered, so that it opens offline.
 * @property {'editing' | 'queued' | 'deleted'} status A queued draft stays until
 *   its submit succeeds, and a deleted one until the server has deleted it too.
 * @property {Object<string, string>} uploadedPaths Server paths by local path.
 * @property {boolean} isResubmission
 * @property {boolean} isConflictCopy
 * @property {string} [adminComment] Why the submission was returned.
 * @property {number} changeCount
 * @property {number} syncedChangeCount The `changeCount` that the server has.
 * @property {number} baseDraftVersion The last `draftVersion` received.
 * @property {number} [syncedAt] When it was received, in epoch milliseconds.
 * @property {string} [updatedAt]
 */

const findSubmissionDraft = (state, submissionId) =>
  Object.values(state).find(draft => draft.submissionId === submissionId);

const storeDraft = (state, draft, status) => {
  const earlierCopy = findSubmissionDraft(state, draft.submissionId);
  if (earlierCopy && !state[draft.id]) {
    delete state[earlierCopy.id];
  }
  // A screen's copy can have outdated sync properties, so only its content is taken.
  const storedDraft = state[draft.id] ?? draft;
  const {form, answers, signature, updatedAt} = draft;
  state[draft.id] = {
    ...storedDraft,
    form,
    answers,
    signature,
    updatedAt,
    status,
    changeCount: storedDraft.changeCount + 1,
  };
};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftSaved: (state, {payload}) => storeDraft(state, payload, 'editing'),
    draftDeleted: (state, {payload}) => storeDraft(state, payload, 'deleted'),
    draftQueued: (state, {payload}) => {
      storeDraft(state, payload, 'queued');
      state[payload.id].submissionId = payload.submissionId;
    },
    draftRemoved: (state, {payload: id}) => {
      delete state[id];
    },
    draftSynced: (state, {payload: {id, changes}}) => {
      // The submit of a queued draft has already been addressed.
      if (state[id] && state[id].status !== 'queued') {
        Object.assign(state[id], changes);
      }
    },
    attachmentUploaded: (state, {payload: {id, localPath, serverPath}}) => {
      if (state[id]) {
        state[id].uploadedPaths[localPath] = serverPath;
        state[id].changeCount += 1;
      }
    },
  },
  selectors: {
    selectDrafts: createSelector([state => state], Object.values),
    selectDraft: (state, id) => state[id],
    selectSubmissionDraft: findSubmissionDraft,
  },
});

export const {
  attachmentUploaded,
  draftDeleted,
  draftQueued,
  draftRemoved,
  draftSaved,
  draftSynced,
} = draftsSlice.actions;

export const {selectDraft, selectDrafts, selectSubmissionDraft} =
  draftsSlice.selectors;
