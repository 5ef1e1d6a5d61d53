import {useEffect, useState} from 'react';

/**
 * Returns a function that asks an infinite query for its next page. The fetch
 * waits for a refetch in progress, which it would otherwise cancel; dropping
 * the request instead would stall, as a list reports reaching its end only once.
 */
export const useNextPageRequest = query => {
  const {
    fetchNextPage,
    fetchStatus,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
  } = query;
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && fetchStatus === 'idle') {
      setIsRequested(false);
      fetchNextPage();
    }
  }, [isRequested, fetchStatus, fetchNextPage]);

  return () => {
    if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) {
      setIsRequested(true);
    }
  };
};
