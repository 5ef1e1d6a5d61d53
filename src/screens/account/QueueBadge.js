import Badge from '../../components/Badge';
import {
  useFailedEntryCount,
  useQueueEntries,
} from '../../hooks/useOfflineQueue';

const QueueBadge = () => {
  const entryCount = useQueueEntries().length;
  const failedCount = useFailedEntryCount();

  if (failedCount > 0) {
    return (
      <Badge
        label={`${failedCount} not sent`}
        icon="alert-circle-outline"
        tone="danger"
      />
    );
  }
  if (entryCount > 0) {
    return (
      <Badge
        label={`${entryCount} waiting`}
        icon="cloud-upload-outline"
        tone="teal"
      />
    );
  }
  return null;
};

export default QueueBadge;
