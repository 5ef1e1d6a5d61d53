import {getErrorMessage} from '../../api/errorMessages';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import EmptyState from './EmptyState';

const ErrorState = ({error, onRetry}) => {
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="We couldn’t load this"
      message={message}
      actionLabel={onRetry && 'Retry'}
      onAction={onRetry}
    />
  );
};

export default ErrorState;
