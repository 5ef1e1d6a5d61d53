import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../api/notifications';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';
import {useSession} from './useSession';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];

const markCachedEntryRead = (data, notificationId) => {
  const isTarget = entry => entry.id === notificationId && !entry.readAt;
  if (!data?.pages.some(page => page.items.some(isTarget))) {
    return undefined;
  }
  const readAt = new Date().toISOString();
  const updatePage = page => ({
    ...page,
    items: page.items.map(entry =>
      isTarget(entry) ? {...entry, readAt} : entry,
    ),
    unreadCount: page.unreadCount - 1,
  });
  return {...data, pages: data.pages.map(updatePage)};
};

export const useNotifications = () =>
  usePagedQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    fetchPage: listNotifications,
    enabled: useSession().isSignedIn,
    meta: {persist: true},
  });

export const useUnreadCount = () =>
  useNotifications().data?.pages[0].unreadCount ?? 0;

/**
 * Returns `markRead(notificationId)`, which does nothing for a visitor. The
 * entry looks read at once; offline, the request waits for a connection.
 */
export const useMarkNotificationRead = () => {
  const queryClient = useQueryClient();
  const {isSignedIn} = useSession();
  const {mutate} = useApiMutation({
    mutationFn: markNotificationRead,
    invalidates: ['notifications'],
    networkMode: 'online',
    retry: (failureCount, error) => Boolean(error.isNetworkError),
    onMutate: notificationId => {
      const cachedState = queryClient.getQueryState(NOTIFICATIONS_QUERY_KEY);
      queryClient.setQueryData(
        NOTIFICATIONS_QUERY_KEY,
        data => markCachedEntryRead(data, notificationId),
        // Offline, the screen shows this time as "Last loaded".
        {updatedAt: cachedState?.dataUpdatedAt},
      );
    },
  });

  return useCallback(
    notificationId => {
      if (isSignedIn) {
        mutate(notificationId);
      }
    },
    [isSignedIn, mutate],
  );
};

export const useMarkAllNotificationsRead = () =>
  useApiMutation({
    mutationFn: markAllNotificationsRead,
    invalidates: ['notifications'],
  });
