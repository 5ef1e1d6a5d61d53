import {invalidateResources} from '../api/queryClient';

/** Invalidates the queries that live events name. Returns the subscription. */
export const startLiveRefresh = ({pushGateway}, queryClient) => {
  const pendingResources = new Set();
  let isRefreshing = false;

  // An invalidation restarts a refetch that is in flight, so a burst of events
  // would keep a slow connection from ever completing one.
  const refreshPendingResources = async () => {
    isRefreshing = true;
    while (pendingResources.size > 0) {
      const resources = [...pendingResources];
      pendingResources.clear();
      await invalidateResources(queryClient, resources);
    }
    isRefreshing = false;
  };

  return pushGateway.onLiveEvent(event => {
    if (event.type === 'connected') {
      // Anything may have changed while there was no connection.
      queryClient.invalidateQueries({}, {cancelRefetch: false});
    } else if (event.type === 'refresh') {
      event.resources.forEach(resource => pendingResources.add(resource));
      if (!isRefreshing) {
        refreshPendingResources();
      }
    }
  });
};
