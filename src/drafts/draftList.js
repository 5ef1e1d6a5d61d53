import {createDraftFromSubmission, isSupersededBy, isSynced} from './draft';

/**
 * Returns what the Drafts tab shows. Edits to a returned submission are reached
 * from the Submitted tab instead.
 */
export const listDrafts = (localDrafts, serverDrafts = []) => {
  const localIds = new Set(localDrafts.map(({submissionId}) => submissionId));

  return [
    ...localDrafts.filter(
      ({status, isResubmission}) => status === 'editing' && !isResubmission,
    ),
    ...serverDrafts
      .filter(({id}) => !localIds.has(id))
      .map(submission =>
        createDraftFromSubmission(submission, `server-${submission.id}`),
      ),
  ].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
};

/** Returns the fully synced local drafts that have since changed on the server. */
export const listObsoleteDrafts = (
  localDrafts,
  serverDrafts,
  sentSubmissions,
) => {
  const submissions = [...sentSubmissions, ...serverDrafts.items];

  // A list requested before the draft's last save may not include it yet.
  const wasRemoved = draft =>
    isSynced(draft) &&
    !draft.isResubmission &&
    draft.syncedAt < serverDrafts.requestedAt;

  return localDrafts.filter(draft => {
    const submission = submissions.find(({id}) => id === draft.submissionId);
    return submission ? isSupersededBy(draft, submission) : wasRemoved(draft);
  });
};
