import {useAttachmentUpload} from '../../hooks/useAttachmentUpload';
import {useIsOnline} from '../../hooks/useIsOnline';
import UploadRow from '../files/UploadRow';
import Attachment from './Attachment';

/** An attachment of a form that is being filled in, with its upload's state. */
const DraftAttachment = ({attachment, onRemove}) => {
  const {localFile, serverFile} = attachment;
  const isOnline = useIsOnline();
  const {isUploaded, progress, error, retryUpload} = useAttachmentUpload(
    localFile?.path,
  );

  const renderIdle = status => (
    <Attachment attachment={attachment} status={status} onRemove={onRemove} />
  );

  if (serverFile || isUploaded) {
    return renderIdle('Uploaded');
  }
  if (!isOnline && (!error || error.code === 'offline')) {
    return renderIdle('Will upload when online');
  }
  if (!error && progress === undefined) {
    return renderIdle('On this phone');
  }
  return (
    <UploadRow
      upload={{
        key: localFile.path,
        status: error ? 'failed' : 'uploading',
        localFile,
        progress,
        error,
      }}
      onRetry={retryUpload}
      onRemove={onRemove}
    />
  );
};

export default DraftAttachment;
