import {useCallback} from 'react';
import {useMarkNotificationRead} from '../../hooks/useNotifications';
import {useSession} from '../../hooks/useSession';
import {useOpenRoute} from '../../navigation/OpenRouteContext';

/** Returns the function that opens an Inbox entry or a push and marks it read. */
export const useOpenNotification = () => {
  const openRoute = useOpenRoute();
  const {isSignedIn} = useSession();
  const {mutate: markRead} = useMarkNotificationRead();

  return useCallback(
    ({id, route}) => {
      openRoute(route);
      if (isSignedIn) {
        markRead(id);
      }
    },
    [openRoute, isSignedIn, markRead],
  );
};
