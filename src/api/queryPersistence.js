import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {persistQueryClient} from '@tanstack/react-query-persist-client';
import {getUserStorageKey} from '../store/storageKeys';
import {runBestEffort} from '../utils/bestEffort';
import {hasDisplayableData} from '../utils/queries';
import {CACHE_MAX_AGE_MS} from './queryClient';

const CACHE_NAME = 'queryCache';

/** Increment when the shape of a persisted response changes. */
const CACHE_VERSION = '1';

/** At three bytes a character, this fits Android's 2 MB limit for one row. */
export const MAX_CACHE_LENGTH = 600_000;
export const MAX_PERSISTED_PAGE_COUNT = 3;

const getResourceName = query => query.queryKey[0];

// Data outlives a failed refetch, unless the server refused the request.
const shouldPersistQuery = query =>
  query.meta?.persist === true &&
  !getResourceName(query).startsWith('admin') &&
  hasDisplayableData(query.state);

const truncatePages = data =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;

// A restored query shows its data at once and refetches when first used.
const markAsStaleSuccess = query => ({
  ...query,
  state: {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

// Orders the newest query of every resource first, then the second newest,
// and so on, so that hundreds of posts cannot evict the forms or the Inbox.
const sortByPriority = queries => {
  const countsByResource = new Map();
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(query => {
      const rank = countsByResource.get(getResourceName(query)) ?? 0;
      countsByResource.set(getResourceName(query), rank + 1);
      return {query, rank};
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({query}) => query);
};

const serializeWithinLimit = ({clientState, ...metadata}) => {
  const queries = [];
  const cache = {...metadata, clientState: {mutations: [], queries}};
  let totalLength = JSON.stringify(cache).length;
  const candidates = sortByPriority(clientState.queries);
  for (const query of candidates.map(markAsStaleSuccess)) {
    const queryLength = JSON.stringify(query).length + ','.length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return JSON.stringify(cache);
};

/**
 * Restores the cache of `userId` (null for a visitor), then keeps saving the
 * queries that have `meta: {persist: true}`.
 */
export const startQueryPersistence = async ({queryClient, storage, userId}) => {
  const persister = createAsyncStoragePersister({
    storage,
    key: getUserStorageKey(userId, CACHE_NAME),
    serialize: serializeWithinLimit,
  });
  const [stopSaving, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      serializeData: truncatePages,
    },
  });
  // The library discards an unreadable cache, and the app starts without it.
  await runBestEffort(() => restoration);

  const removeCache = () => {
    stopSaving();
    return persister.removeClient();
  };

  return {stopSaving, removeCache};
};

/** Removes every persisted query cache. Drafts and queue entries stay. */
export const removeAllQueryCaches = async storage => {
  const keys = await storage.getAllKeys();
  const cacheKeys = keys.filter(key => key.endsWith(`/${CACHE_NAME}`));
  await Promise.all(cacheKeys.map(key => storage.removeItem(key)));
};
