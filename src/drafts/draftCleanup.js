import {SUBMIT_FORM_OPERATION} from '../queue/operations/formsOperations';
import {draftDeleted, selectDraft, selectDrafts} from '../store/draftsSlice';
import {selectRecordEntries} from '../store/offlineQueueSlice';
import {selectSession} from '../store/sessionSlice';
import {runBestEffort} from '../utils/bestEffort';
import {removeDraftFiles} from './draftFiles';

// A successful submit removes the draft before its queue entry.
const isSubmitDiscarded = (state, {status, submissionId}) =>
  status === 'queued' &&
  selectRecordEntries(state, {
    type: SUBMIT_FORM_OPERATION,
    recordId: submissionId,
  }).length === 0;

/**
 * Deletes the drafts whose queue entry is discarded, and the files of the
 * drafts that leave the store, until the returned function is called.
 */
export const startDraftCleanup = ({services, store, flushStore}) => {
  const userId = selectSession(store.getState()).user.id;
  let previousDrafts = selectDrafts(store.getState());

  // The files stay until the removal is stored, because a restart would
  // restore the draft.
  const removeFiles = async draftId => {
    await flushStore();
    await removeDraftFiles(services.files, {userId, draftId});
  };

  return store.subscribe(() => {
    const state = store.getState();
    const drafts = selectDrafts(state);
    previousDrafts
      .filter(({id}) => !selectDraft(state, id))
      .forEach(({id}) => runBestEffort(() => removeFiles(id)));
    previousDrafts = drafts;

    const discardedDraft = drafts.find(draft =>
      isSubmitDiscarded(state, draft),
    );
    if (discardedDraft) {
      store.dispatch(draftDeleted(discardedDraft));
    }
  });
};
