import {useCallback} from 'react';
import {useMarkNotificationRead} from '../../hooks/useNotifications';
import {useOpenRoute} from '../../navigation/OpenRouteContext';

/** Returns the function that opens an Inbox entry or a push and marks it read. */
export const useOpenNotification = () => {
  const openRoute = useOpenRoute();
  const markRead = useMarkNotificationRead();

  return useCallback(
    ({id, route}) => {
      openRoute(route);
      markRead(id);
    },
    [openRoute, markRead],
  );
};
