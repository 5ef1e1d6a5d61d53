import {useCallback, useState} from 'react';
import uuid from 'react-native-uuid';
import {useRuntime} from '../../../context/RuntimeContext';
import {useServices} from '../../../context/ServicesContext';
import {getOrCreateDeviceId} from '../../../drafts/deviceId';
import {storeDraftFile} from '../../../drafts/draftFiles';
import {createSubmitContent} from '../../../forms/submitEntry';
import {useSession} from '../../../hooks/useSession';
import {SUBMIT_FORM_OPERATION} from '../../../queue/operations/formsOperations';
import {draftQueued, draftSaved, selectDraft} from '../../../store/draftsSlice';
import {cloneAsJson} from '../../../utils/json';

/**
 * Stores the editor's values of `draft`. `failedEntry` is the refused submit
 * that is being edited; it is discarded once the new values are stored, so that
 * its Retry cannot send the old ones.
 */
export const useDraftActions = ({draft, getValues, failedEntry}) => {
  const {store, flushStore, queue} = useRuntime();
  const {files} = useServices();
  const userId = useSession().user.id;
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  const getEditedDraft = () => ({
    ...(selectDraft(store.getState(), draft.id) ?? draft),
    // The store freezes its objects, and the form keeps changing its own.
    ...cloneAsJson(getValues()),
    form: draft.form,
    updatedAt: new Date().toISOString(),
  });

  const runStorageTask = async task => {
    try {
      const result = await task();
      if (failedEntry) {
        await queue.discard(failedEntry.id);
      }
      setHasStorageFailed(false);
      return result;
    } catch {
      setHasStorageFailed(true);
      return undefined;
    }
  };

  const saveDraft = () => {
    store.dispatch(draftSaved(getEditedDraft()));
    return flushStore();
  };

  const enqueueDraft = async () => {
    const editedDraft = getEditedDraft();
    if (
      failedEntry?.error.code === 'already_submitted' &&
      editedDraft.submissionId === failedEntry.recordId
    ) {
      editedDraft.submissionId = uuid.v4();
    }
    await queue.enqueue({
      type: SUBMIT_FORM_OPERATION,
      recordId: editedDraft.submissionId,
      title: draft.form.title,
      ...createSubmitContent(editedDraft, getOrCreateDeviceId(store)),
    });
    store.dispatch(draftQueued(editedDraft));
    return editedDraft.submissionId;
  };

  const storeFile = useCallback(
    localFile => storeDraftFile(files, {userId, draftId: draft.id}, localFile),
    [files, userId, draft.id],
  );

  return {
    hasStorageFailed,
    storeFile,
    saveDraft: () => runStorageTask(saveDraft),
    /** Resolves with the submission's id, or undefined if storage failed. */
    submitDraft: () => runStorageTask(enqueueDraft),
  };
};
