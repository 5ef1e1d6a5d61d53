import {useSubmissionsForReview} from '../../../hooks/useAdminSubmissions';

/** Returns "7 waiting", or "20+ waiting" if the list of `queueFilter` has another page. */
export const useWaitingLabel = queueFilter => {
  const {items, hasNextPage} = useSubmissionsForReview(queueFilter, {
    enabled: Boolean(queueFilter),
  });

  return items.length > 0
    ? `${items.length}${hasNextPage ? '+' : ''} waiting`
    : undefined;
};
