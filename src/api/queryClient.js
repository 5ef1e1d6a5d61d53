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

/** Refetches the queries whose key starts with one of `resourceNames`. */
export const invalidateResources = (queryClient, resourceNames) =>
  queryClient.invalidateQueries({
    predicate: ({queryKey}) => resourceNames.includes(queryKey[0]),
  });
