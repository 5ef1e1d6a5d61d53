import {getErrorMessage} from '../../api/errorMessages';
import {useFileMetadata} from '../../hooks/useFileMetadata';
import Notice from '../Notice';
import AttachmentRow from './AttachmentRow';
import FileCard from './FileCard';

/** AttachmentRow for a record that holds only the file's server path. */
const AttachmentByPath = ({path, onRemove, ...rowProps}) => {
  const {data: file, error, isPaused, refetch} = useFileMetadata(path);

  if (file) {
    return <AttachmentRow file={file} onRemove={onRemove} {...rowProps} />;
  }
  const pendingText = isPaused ? 'Opens when you’re online' : 'Loading…';
  return (
    <FileCard
      name="Attachment"
      subtitle={!error && pendingText}
      icon="paperclip"
      tone="neutral"
      onRemove={onRemove}>
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel="Retry"
          onAction={refetch}
        />
      )}
    </FileCard>
  );
};

export default AttachmentByPath;
