import {useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';
import {useRuntime} from '../context/RuntimeContext';
import {selectDrafts} from '../store/draftsSlice';

/** Returns the state of the background upload of a draft's file at `localPath`. */
export const useAttachmentUpload = localPath => {
  const {uploads} = useRuntime().draftSync;
  const taskState = useSyncExternalStore(uploads.subscribe, () =>
    uploads.getTaskState(localPath),
  );
  const isUploaded = useSelector(state =>
    selectDrafts(state).some(({uploadedPaths}) => uploadedPaths[localPath]),
  );

  return {...taskState, isUploaded, retryUpload: uploads.retryTask};
};
