import {Subscription} from 'rxjs';
import {uploadLocalFile} from '../files/uploadLocalFile';
import {attachmentUploaded, selectDrafts} from '../store/draftsSlice';
import {createTaskRunner} from './createTaskRunner';
import {hasUnsyncedChanges, listPendingAttachments} from './draft';
import {startDraftCleanup} from './draftCleanup';
import {sendDraft} from './draftRequests';

const listSaveTasks = state =>
  selectDrafts(state)
    .filter(draft => draft.status !== 'queued' && hasUnsyncedChanges(draft))
    .map(draft => ({key: `${draft.id}/${draft.changeCount}`, draft}));

const listUploadTasks = state =>
  selectDrafts(state)
    .filter(({status}) => status === 'editing')
    .flatMap(draft =>
      listPendingAttachments(draft).map(localFile => ({
        key: localFile.path,
        draftId: draft.id,
        localFile,
      })),
    );

/**
 * Copies the drafts in the store to the account, whichever screen is open.
 * Answers and attachments are sent independently, so that a slow upload never
 * delays a save.
 *
 * @param {{services: object, store: object, flushStore: Function,
 *   queryClient: object, apiClient: object}} context
 */
export const createDraftSync = context => {
  const {services, store, apiClient} = context;

  const uploadAttachment = async ({draftId, localFile}, options) => {
    const serverFile = await uploadLocalFile(
      {apiClient, fileService: services.files},
      localFile,
      options,
    );
    store.dispatch(
      attachmentUploaded({
        id: draftId,
        localPath: localFile.path,
        serverPath: serverFile.path,
      }),
    );
  };

  const saves = createTaskRunner({
    store,
    listTasks: listSaveTasks,
    runTask: ({draft}) => sendDraft(context, draft),
  });
  const uploads = createTaskRunner({
    store,
    listTasks: listUploadTasks,
    runTask: uploadAttachment,
  });

  /** Syncs until the returned subscription is closed. */
  const start = () => {
    const subscription = new Subscription(startDraftCleanup(context));
    subscription.add(saves.start());
    subscription.add(uploads.start());
    return subscription;
  };

  return {start, uploads};
};
