import {getErrorMessage} from '../../api/errorMessages';
import FileCard from '../../components/files/FileCard';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import {formatFileSize} from '../../utils/fileSize';
import {joinDetails} from '../../utils/text';

const ROW_FIELD_PATTERN = /^rows\.(\d+)$/;

const getErrorTitle = ({fieldErrors, isRetryable}) => {
  const rowNumber = fieldErrors?.[0]?.field.match(ROW_FIELD_PATTERN)?.[1];
  if (rowNumber) {
    return `Check row ${rowNumber}`;
  }
  return isRetryable ? 'The file wasn’t checked' : 'This file can’t be used';
};

const RosterFileCard = ({
  localFile,
  isSending,
  progress,
  error,
  onRetry,
  onRemove,
}) => {
  const activity = progress < 1 ? 'Sending' : 'Reading the rows';
  const errorNotice = error && (
    <Notice
      tone="danger"
      title={getErrorTitle(error)}
      message={getErrorMessage(error)}
      actionLabel={error.isRetryable ? 'Retry' : undefined}
      onAction={onRetry}
    />
  );

  return (
    <FileCard
      icon="file-table-outline"
      tone="success"
      name={localFile.name}
      subtitle={joinDetails(
        isSending && activity,
        formatFileSize(localFile.sizeBytes),
      )}
      onRemove={onRemove}>
      {isSending ? (
        <ProgressBar progress={progress} label={`Sending ${localFile.name}`} />
      ) : (
        errorNotice
      )}
    </FileCard>
  );
};

export default RosterFileCard;
