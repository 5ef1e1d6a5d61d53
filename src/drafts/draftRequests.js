import uuid from 'react-native-uuid';
import {invalidateResources} from '../api/queryClient';
import {removeServerDraft} from '../api/submissionCache';
import {deleteDraft, saveDraft} from '../api/submissions';
import {formatServerAnswers} from '../forms/serverAnswers';
import {draftRemoved, draftSynced} from '../store/draftsSlice';
import {getOrCreateDeviceId} from './deviceId';
import {getServerProperties} from './draft';

const sendChanges = async ({store, queryClient, apiClient}, draft) => {
  const submission = await saveDraft(apiClient, draft.submissionId, {
    formId: draft.formId,
    formVersion: draft.form.version,
    answers: formatServerAnswers(
      draft,
      (_, {path}) => draft.uploadedPaths[path],
    ),
    baseDraftVersion: draft.baseDraftVersion,
    deviceId: getOrCreateDeviceId(store),
  });
  const changes = {
    ...getServerProperties(submission),
    syncedChangeCount: draft.changeCount,
    syncedAt: Date.now(),
  };
  store.dispatch(draftSynced({id: draft.id, changes}));
  if (submission.id !== draft.submissionId) {
    invalidateResources(queryClient, ['submissions']);
  }
};

const sendDeletion = async ({store, queryClient, apiClient}, draft) => {
  await deleteDraft(apiClient, draft.submissionId);
  removeServerDraft(queryClient, draft.submissionId);
  store.dispatch(draftRemoved(draft.id));
  invalidateResources(queryClient, ['submissions']);
};

const detachFromSubmission = ({store}, {id}) => {
  const changes = {
    submissionId: uuid.v4(),
    baseDraftVersion: 0,
    isResubmission: false,
    isConflictCopy: true,
  };
  store.dispatch(draftSynced({id, changes}));
};

/**
 * Saves or deletes `draft` on the server. If another device has submitted it
 * in the meantime, it becomes a separate draft, which the next call sends.
 */
export const sendDraft = async (context, draft) => {
  const sendRequest = draft.status === 'deleted' ? sendDeletion : sendChanges;
  try {
    await sendRequest(context, draft);
  } catch (error) {
    if (error.code !== 'already_submitted') {
      throw error;
    }
    detachFromSubmission(context, draft);
  }
};
