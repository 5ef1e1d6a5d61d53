import {getErrorMessage} from '../../../api/errorMessages';
import Notice from '../../../components/Notice';
import QueueStatus from '../../../components/offline/QueueStatus';
import {useOfflineQueue, useQueueEntry} from '../../../hooks/useOfflineQueue';
import {CHECK_IN_OPERATION} from '../../../queue/operations/emergencyOperations';

const AnswerQueueStatus = ({itemId}) => {
  const queue = useOfflineQueue();
  const entry = useQueueEntry(CHECK_IN_OPERATION, itemId);

  // A superseded answer offers no Retry, because it would be refused again.
  if (entry?.error?.code === 'check_in_superseded') {
    return (
      <Notice
        tone="danger"
        title="Your earlier answer wasn’t used"
        message={getErrorMessage(entry.error)}
        actionLabel="OK"
        onAction={() => queue.discard(entry.id)}
      />
    );
  }
  return <QueueStatus type={CHECK_IN_OPERATION} recordId={itemId} />;
};

export default AnswerQueueStatus;
