import {listAnsweredFields, parseServerAnswers} from '../forms/serverAnswers';

/** @typedef {import('../store/draftsSlice').Draft} Draft */

/** @returns {Draft} */
export const createBlankDraft = (form, id) => ({
  id,
  submissionId: id,
  formId: form.id,
  form,
  answers: {},
  signature: null,
  status: 'editing',
  uploadedPaths: {},
  isResubmission: false,
  isConflictCopy: false,
  changeCount: 0,
  syncedChangeCount: 0,
  baseDraftVersion: 0,
});

/** Returns the properties of a Draft that the server decides. */
export const getServerProperties = submission => ({
  submissionId: submission.id,
  baseDraftVersion: submission.draftVersion,
  isResubmission: submission.status === 'returned',
  isConflictCopy: submission.status === 'draft' && submission.isConflictCopy,
});

/**
 * Converts a server draft or a returned submission. The result is unsigned.
 *
 * @returns {Draft}
 */
export const createDraftFromSubmission = (submission, id) => ({
  ...createBlankDraft(submission.form, id),
  ...getServerProperties(submission),
  formId: submission.formId,
  answers: parseServerAnswers(submission, submission.files),
  adminComment: submission.adminComment,
  updatedAt: submission.hasDraft ? submission.updatedAt : undefined,
});

/** Returns the local attachments of `draft` that the server does not have. */
export const listPendingAttachments = draft =>
  listAnsweredFields(draft)
    .filter(({type}) => type === 'file')
    .map(({key}) => draft.answers[key].localFile)
    .filter(localFile => localFile && !draft.uploadedPaths[localFile.path]);

export const hasUnsyncedChanges = draft =>
  draft.changeCount !== draft.syncedChangeCount;

/** Reports whether the account has every answer and attachment of `draft`. */
export const isSynced = draft =>
  !hasUnsyncedChanges(draft) && listPendingAttachments(draft).length === 0;

/** Reports whether `submission` is a later state of a fully synced `draft`. */
export const isSupersededBy = (draft, submission) =>
  isSynced(draft) && submission.draftVersion > draft.baseDraftVersion;
