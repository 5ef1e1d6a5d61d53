import {listItems, MAX_BATCH_SIZE} from './items';

export const LIKES_KEY = ['likes'];
export const getFeedKey = filter => ['feed', filter];
export const getItemKey = itemId => ['item', itemId];
export const getPrefetchKey = items => [
  'itemPrefetch',
  items.map(({id, updatedAt}) => `${id}@${updatedAt}`),
];

const RESOURCES_WITH_LIKE_STATE = ['feed', 'item', 'itemPrefetch', 'likes'];

/** Caches, with one request, the full items that are missing or outdated. */
export const prefetchItems = async ({
  client,
  queryClient,
  summaries,
  signal,
}) => {
  const outdatedIds = summaries
    .filter(
      ({id, updatedAt}) =>
        queryClient.getQueryData(getItemKey(id))?.updatedAt !== updatedAt,
    )
    .slice(0, MAX_BATCH_SIZE)
    .map(({id}) => id);
  if (outdatedIds.length > 0) {
    const items = await listItems(client, outdatedIds, {signal});
    // A query that setQueryData creates takes its options from the defaults.
    queryClient.setQueryDefaults(['item'], {meta: {persist: true}});
    items.forEach(item => queryClient.setQueryData(getItemKey(item.id), item));
  }
  return outdatedIds;
};

// Keeps dataUpdatedAt, which offline screens show as the time of the last load.
const updateCachedData = (queryClient, filters, update) => {
  for (const {queryKey, state} of queryClient
    .getQueryCache()
    .findAll(filters)) {
    if (state.data) {
      queryClient.setQueryData(queryKey, update(state.data), {
        updatedAt: state.dataUpdatedAt,
      });
    }
  }
};

const updateCachedPages = (queryClient, queryKey, updatePage) =>
  updateCachedData(queryClient, {queryKey}, data => ({
    ...data,
    pages: data.pages.map(updatePage),
  }));

/** Returns likedItems with item first if it is liked, and without it if not. */
export const applyLike = (likedItems, {item, liked}) => {
  const otherItems = likedItems.filter(({id}) => id !== item.id);
  return liked ? [{...item, liked}, ...otherItems] : otherItems;
};

/**
 * Writes a like that the server has accepted into every cached copy of its
 * item, which avoids refetching each loaded page of the feed.
 */
export const storeLike = async (queryClient, {item, liked}) => {
  // A response that is still in flight may have been read before the like.
  const inFlightQueries = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: ({queryKey}) => RESOURCES_WITH_LIKE_STATE.includes(queryKey[0]),
  });
  const inFlightFilter = {predicate: query => inFlightQueries.includes(query)};
  await queryClient.cancelQueries(inFlightFilter);

  const setLiked = cachedItem =>
    cachedItem.id === item.id ? {...cachedItem, liked} : cachedItem;
  updateCachedData(
    queryClient,
    {queryKey: getItemKey(item.id), exact: true},
    setLiked,
  );
  updateCachedPages(queryClient, ['feed'], page => ({
    ...page,
    pinnedItems: page.pinnedItems.map(setLiked),
    items: page.items.map(setLiked),
  }));
  updateCachedPages(queryClient, LIKES_KEY, (page, pageIndex) => ({
    ...page,
    items: applyLike(page.items, {item, liked: liked && pageIndex === 0}),
  }));

  queryClient.invalidateQueries(inFlightFilter);
};
