import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {getOwnCheckIn, getOwnCheckInKey} from '../api/checkIns';
import {useApiClient} from '../context/RuntimeContext';
import {CHECK_IN_OPERATION} from '../queue/operations/emergencyOperations';
import {selectClockOffsetMs} from '../store/clockSlice';
import {isPendingEntry} from '../store/offlineQueueSlice';
import {useOfflineQueue, useQueueEntry} from './useOfflineQueue';
import {useSession} from './useSession';

// The server keeps the answer with the latest time. A new answer must replace
// the one on screen even if this phone's clock is slow.
const createAnsweredAt = (previousCheckIn, clockOffsetMs) => {
  const earliestTime = previousCheckIn
    ? Date.parse(previousCheckIn.answeredAt) + 1
    : 0;
  return new Date(
    Math.max(Date.now() + clockOffsetMs, earliestTime),
  ).toISOString();
};

/**
 * Returns the user's latest `checkIn` for `item`, if any, whether it `isSent`,
 * and `sendAnswer({status, note})`, which resolves once the answer is queued.
 */
export const useCheckIn = item => {
  const client = useApiClient();
  const queue = useOfflineQueue();
  const {isSignedIn} = useSession();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const entry = useQueueEntry(CHECK_IN_OPERATION, item.id);
  const {data: sentCheckIn} = useQuery({
    queryKey: getOwnCheckInKey(item.id),
    queryFn: () => getOwnCheckIn(client, item.id),
    enabled: isSignedIn,
    meta: {persist: true},
  });
  const isQueued = isPendingEntry(entry);
  const checkIn = isQueued ? entry.payload : sentCheckIn;

  const sendAnswer = ({status, note = ''}) =>
    queue.enqueue({
      type: CHECK_IN_OPERATION,
      recordId: item.id,
      title: item.title,
      payload: {
        status,
        note: note.trim(),
        answeredAt: createAnsweredAt(checkIn, clockOffsetMs),
      },
    });

  return {checkIn, isSent: !isQueued, sendAnswer};
};
