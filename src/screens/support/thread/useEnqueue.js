import {useToast} from '../../../context/ToastContext';
import {useOfflineQueue} from '../../../hooks/useOfflineQueue';

const STORAGE_FAILURE_MESSAGE =
  'We couldn’t save this on your phone. Free up some space and try again.';

/** Returns the queue's `enqueue`, which shows a storage failure and then resolves with null. */
export const useEnqueue = () => {
  const queue = useOfflineQueue();
  const showToast = useToast();

  return write =>
    queue.enqueue(write).catch(() => {
      showToast(STORAGE_FAILURE_MESSAGE, {tone: 'danger'});
      return null;
    });
};
