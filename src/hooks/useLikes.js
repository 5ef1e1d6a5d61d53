import {useMemo} from 'react';
import {getErrorMessage} from '../api/errorMessages';
import {applyLike, LIKES_KEY} from '../api/itemCache';
import {listLikedItems} from '../api/items';
import {useToast} from '../context/ToastContext';
import {LIKE_OPERATION} from '../queue/operations/feedOperations';
import {isPendingEntry} from '../store/offlineQueueSlice';
import {usePrefetchItems} from './useItems';
import {
  useOfflineQueue,
  useQueueEntries,
  useQueueEntry,
} from './useOfflineQueue';
import {usePagedQuery} from './usePagedQuery';
import {useRequireSignIn} from './useRequireSignIn';
import {useSession} from './useSession';

/** Loads the liked items, and keeps their full text available offline. */
export const useLikesQuery = ({enabled = true} = {}) => {
  const {isSignedIn} = useSession();
  const query = usePagedQuery({
    queryKey: LIKES_KEY,
    fetchPage: listLikedItems,
    enabled: enabled && isSignedIn,
    meta: {persist: true},
  });
  usePrefetchItems(query.items);
  return query;
};

/** Returns the likes query and its items, with the unsent likes applied. */
export const useLikedItems = () => {
  const query = useLikesQuery();
  const entries = useQueueEntries(LIKE_OPERATION);
  const items = useMemo(
    () =>
      entries
        .filter(isPendingEntry)
        .map(entry => entry.payload)
        .reduce(applyLike, query.items),
    [entries, query.items],
  );
  return {query, items};
};

/**
 * An unsent like lives in the offline queue, not in the query cache, so it
 * survives a refetch and a restart, and a refusal needs no rollback.
 */
export const useLike = item => {
  const queue = useOfflineQueue();
  const entry = useQueueEntry(LIKE_OPERATION, item.id);
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const isLiked = isPendingEntry(entry) ? entry.payload.liked : item.liked;

  const enqueueLike = async () => {
    const {body, attachments, ...summary} = item;
    try {
      await queue.enqueue({
        type: LIKE_OPERATION,
        recordId: item.id,
        title: item.title,
        payload: {item: summary, liked: !isLiked},
      });
    } catch (error) {
      showToast(getErrorMessage(error), {tone: 'danger'});
    }
  };

  const toggleLike = () =>
    requireSignIn(enqueueLike, 'Sign in to like this post.');

  return {isLiked, toggleLike};
};
