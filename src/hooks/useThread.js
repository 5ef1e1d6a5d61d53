import {useIsFocused} from '@react-navigation/native';
import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {removeOlderPages} from '../api/threadCache';
import {hasDisplayableData} from '../utils/queries';
import {useApiMutation} from './useApiMutation';
import {useIsOnline} from './useIsOnline';
import {usePagedQuery} from './usePagedQuery';

const useIsScreenVisible = () => {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return isScreenFocused && isAppActive;
};

/**
 * Reads a ticket or an admin thread, and marks it read while its screen is
 * visible. Returns the query of its messages, newest first, with `thread`.
 */
export const useThread = (id, {getKey, getThread, markRead, meta}) => {
  const queryClient = useQueryClient();
  const isScreenVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const queryKey = getKey(id);
  const query = usePagedQuery({
    queryKey,
    fetchPage: async (client, cursor) => {
      const {messages, nextCursor, ...thread} = await getThread(
        client,
        id,
        cursor,
      );
      return {thread, items: messages, nextCursor};
    },
    // A notification can open the thread before any refresh event has arrived.
    staleTime: 0,
    meta,
  });
  const {mutate: sendReadVersion} = useApiMutation({
    mutationFn: markRead,
    invalidates: [queryKey[0], 'adminSummary'],
  });
  const thread = hasDisplayableData(query) ? query.data.pages[0].thread : null;
  const unreadVersion = thread?.isUnread ? thread.version : null;

  useEffect(() => {
    if (unreadVersion && isScreenVisible && isOnline) {
      sendReadVersion({id, version: unreadVersion});
    }
  }, [id, unreadVersion, isScreenVisible, isOnline, sendReadVersion]);

  // A refetch loads every cached page, so the next visit starts with one.
  useEffect(
    () => () => removeOlderPages(queryClient, getKey(id)),
    [queryClient, getKey, id],
  );

  return {...query, thread};
};
