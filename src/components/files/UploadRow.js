import {getErrorMessage} from '../../api/errorMessages';
import {getFileType} from '../../files/fileTypes';
import {formatFileSize} from '../../utils/fileSize';
import {joinDetails} from '../../utils/text';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';
import AttachmentByPath from './AttachmentByPath';
import AttachmentRow from './AttachmentRow';
import FileCard from './FileCard';

/** One element of useUploads' `uploads`. The handlers receive its key. */
const UploadRow = ({upload, onRetry, onRemove, onPress}) => {
  const {key, status, file, localFile, progress, error} = upload;

  const handleRemove = () => onRemove(key);

  if (status === 'uploaded') {
    const rowProps = {status: 'Uploaded', onPress, onRemove: handleRemove};
    return file.fileName ? (
      <AttachmentRow file={file} {...rowProps} />
    ) : (
      <AttachmentByPath path={file.path} {...rowProps} />
    );
  }

  const hasFailed = status === 'failed';
  const {icon, tone} = getFileType(localFile.mime);
  return (
    <FileCard
      name={localFile.name}
      subtitle={joinDetails(
        hasFailed ? 'Not uploaded' : 'Uploading',
        formatFileSize(localFile.sizeBytes),
      )}
      icon={icon}
      tone={tone}
      onRemove={handleRemove}>
      {hasFailed ? (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={error.isRetryable === false ? undefined : 'Retry'}
          onAction={() => onRetry(key)}
        />
      ) : (
        <ProgressBar
          progress={progress}
          label={`Uploading ${localFile.name}`}
        />
      )}
    </FileCard>
  );
};

export default UploadRow;
