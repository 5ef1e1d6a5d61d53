import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {getFeedKey} from '../api/itemCache';
import {getFeed} from '../api/items';
import {arrangeFeed} from '../utils/feed';
import {flattenPages} from '../utils/queries';
import {useCurrentTime} from './useCurrentTime';
import {usePrefetchItems} from './useItems';
import {usePagedQuery} from './usePagedQuery';

const SEARCH_CACHE_TIME_MS = 60_000;
const NO_ITEMS = [];

const useFeedQuery = (filter, options) =>
  usePagedQuery({
    queryKey: getFeedKey(filter),
    fetchPage: (client, cursor) => getFeed(client, {...filter, cursor}),
    ...options,
  });

const filterByCategory = (items, category) =>
  items.filter(item => !category || item.category === category);

// Lets a category show its part of the main feed at once, offline too.
const createPlaceholder = (mainFeed, category) => {
  const items = filterByCategory(flattenPages(mainFeed), category);
  if (items.length === 0) {
    return undefined;
  }
  return {
    pages: [{...mainFeed.pages[0], items, nextCursor: null}],
    pageParams: [null],
  };
};

/** Returns the feed's query, pinnedItems and items; category is optional. */
export const useFeed = category => {
  const mainFeed = useQueryClient().getQueryData(getFeedKey({}));
  const placeholderData = useMemo(
    () => category && createPlaceholder(mainFeed, category),
    [mainFeed, category],
  );
  const query = useFeedQuery(
    {category},
    {placeholderData, meta: {persist: true}},
  );
  const emergencies =
    (query.data ?? mainFeed)?.pages[0].pinnedItems ?? NO_ITEMS;
  const now = useCurrentTime(emergencies.map(item => item.expiresAt));

  const feed = useMemo(() => {
    const {pinnedItems, items} = arrangeFeed(
      {pinnedItems: emergencies, items: query.items},
      now,
    );
    return {pinnedItems, items: filterByCategory(items, category)};
  }, [emergencies, query.items, category, now]);
  usePrefetchItems([...emergencies, ...query.items]);

  return {query, ...feed};
};

export const useFeedSearch = searchText =>
  useFeedQuery(
    {query: searchText},
    {enabled: searchText !== '', gcTime: SEARCH_CACHE_TIME_MS},
  );
