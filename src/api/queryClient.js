import {QueryClient} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

/** Must stay below the 24.8 days that `setTimeout` can represent. */
export const CACHE_MAX_AGE_MS = milliseconds({days: 21});

// A network error marks the app offline, so its retry waits for the server.
// An error response is shown at once, with Retry.
const shouldRetryQuery = (failureCount, error) =>
  Boolean(error.isNetworkError) && failureCount < MAX_RETRY_COUNT;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A garbage-collected query also leaves the persisted cache.
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetryQuery,
      },
      // Offline, a mutation fails instead of pausing. Writes that must wait
      // for a connection go through the offline queue.
      mutations: {networkMode: 'always'},
    },
  });

/**
 * Refetches the queries that match `filters` after a write. A response in
 * flight may have been read before the write, and `invalidateQueries` alone
 * would accept it for a query that has no data yet.
 */
export const refreshQueries = async (queryClient, filters) => {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
};

/** Refetches the queries whose key starts with one of `resourceNames`. */
export const invalidateResources = (queryClient, resourceNames) =>
  refreshQueries(queryClient, {
    predicate: ({queryKey}) => resourceNames.includes(queryKey[0]),
  });
