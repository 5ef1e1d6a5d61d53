import {useQuery, useQueryClient} from '@tanstack/react-query';
import {isBefore} from 'date-fns/isBefore';
import {useEffect} from 'react';
import {
  getSubmissionForReview,
  listSubmissionsForReview,
  reviewSubmission,
} from '../api/adminSubmissions';
import {refreshQueries} from '../api/queryClient';
import {useApiClient} from '../context/RuntimeContext';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

/** The statuses that await a reviewer's decision. */
export const WAITING_STATUSES = ['submitted', 'in_review'];

const LIST_KEY = ['adminSubmissions', 'list'];

const getDetailKey = submissionId => [
  'adminSubmissions',
  'detail',
  submissionId,
];

/** Waiting work is listed oldest first, and everything else newest first. */
export const isOldestFirst = ({statuses}) =>
  statuses.length > 0 &&
  statuses.every(status => WAITING_STATUSES.includes(status));

export const useSubmissionsForReview = (filter, options) =>
  usePagedQuery({
    queryKey: [...LIST_KEY, filter],
    fetchPage: (client, cursor) =>
      listSubmissionsForReview(client, {
        ...filter,
        oldestFirst: isOldestFirst(filter),
        cursor,
      }),
    ...options,
  });

export const useSubmissionForReview = submissionId => {
  const client = useApiClient();
  return useQuery({
    queryKey: getDetailKey(submissionId),
    queryFn: () => getSubmissionForReview(client, submissionId),
  });
};

/**
 * Returns the summary that follows `submission` in the oldest-first list of
 * `filter`, if any. It compares times, because a decision removes `submission`
 * from that list.
 */
export const useNextSubmission = (submission, filter) => {
  const {items, hasNextPage, fetchStatus, isError, fetchNextPage} =
    useSubmissionsForReview(filter, {enabled: Boolean(filter)});
  const nextSubmission = items.find(
    item =>
      item.id !== submission.id &&
      !isBefore(item.submittedAt, submission.submittedAt),
  );
  const needsNextPage =
    !nextSubmission && hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);

  return nextSubmission;
};

/** A success updates the cached submission directly, because a refetch is audited as a view. */
export const useReviewSubmission = submission => {
  const queryClient = useQueryClient();
  const detailKey = getDetailKey(submission.id);
  const revisionNumber = submission.revisions.length;

  return useApiMutation({
    mutationFn: (client, input) =>
      reviewSubmission(client, submission.id, {...input, revisionNumber}),
    invalidates: ['adminSummary'],
    onSuccess: reviewed => {
      queryClient.setQueryData(detailKey, reviewed);
      refreshQueries(queryClient, {queryKey: LIST_KEY});
    },
    onError: error => {
      if (error.status === 409) {
        refreshQueries(queryClient, {queryKey: ['adminSubmissions']});
      }
    },
  });
};
