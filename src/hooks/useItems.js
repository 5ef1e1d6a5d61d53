import {useQuery, useQueryClient} from '@tanstack/react-query';
import {getItemKey, getPrefetchKey, prefetchItems} from '../api/itemCache';
import {getItem} from '../api/items';
import {useApiClient} from '../context/RuntimeContext';

// The three pages that the offline cache keeps, and any pinned emergencies.
const MAX_PREFETCH_COUNT = 70;

export const useItem = itemId => {
  const client = useApiClient();
  return useQuery({
    queryKey: getItemKey(itemId),
    queryFn: () => getItem(client, itemId),
    meta: {persist: true},
  });
};

/** Keeps the full text of a list's first items available offline. */
export const usePrefetchItems = items => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const summaries = items.slice(0, MAX_PREFETCH_COUNT);

  useQuery({
    queryKey: getPrefetchKey(summaries),
    queryFn: ({signal}) =>
      prefetchItems({client, queryClient, summaries, signal}),
    enabled: summaries.length > 0,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
};
