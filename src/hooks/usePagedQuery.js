import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useApiClient} from '../context/RuntimeContext';
import {flattenPages} from '../utils/queries';

/**
 * Reads a list whose pages are `{items, nextCursor}`. Takes the options of
 * `useInfiniteQuery`, and returns its result with the loaded `items`.
 *
 * @param {object} options
 * @param {(client: object, cursor?: string) => Promise<object>} options.fetchPage
 */
export const usePagedQuery = ({fetchPage, ...options}) => {
  const client = useApiClient();
  const query = useInfiniteQuery({
    queryFn: ({pageParam}) => fetchPage(client, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => flattenPages(query.data), [query.data]);

  return {...query, items};
};
