import {useEffect, useState} from 'react';

/**
 * Returns a function that asks an infinite query for its next page. The request
 * stands until that page has loaded, because a list reports reaching its end
 * only once, and a refetch can be in progress or can cancel the fetch.
 */
export const useNextPageRequest = ({
  data,
  fetchNextPage,
  fetchStatus,
  isFetchNextPageError,
}) => {
  const [requestedCursor, setRequestedCursor] = useState(null);
  const nextCursor = data?.pages?.at(-1).nextCursor;
  const shouldFetch =
    Boolean(nextCursor) &&
    nextCursor === requestedCursor &&
    fetchStatus === 'idle' &&
    !isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, fetchNextPage]);

  return () => setRequestedCursor(nextCursor ?? null);
};
