import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {fetchAllItems} from '../api/pagination';
import {
  getSubmissionQueryKey,
  SENT_SUBMISSIONS_QUERY_KEY,
  SERVER_DRAFTS_QUERY_KEY,
} from '../api/submissionCache';
import {getSubmission, listSubmissions} from '../api/submissions';
import {useApiClient} from '../context/RuntimeContext';
import {SUBMISSION_STATUSES} from '../forms/submissionStatus';
import {usePagedQuery} from './usePagedQuery';
import {useSession} from './useSession';

const SENT_STATUSES = SUBMISSION_STATUSES.map(({value}) => value);

export const useSentSubmissions = () =>
  usePagedQuery({
    queryKey: SENT_SUBMISSIONS_QUERY_KEY,
    fetchPage: (client, cursor) =>
      listSubmissions(client, {statuses: SENT_STATUSES, cursor}),
    enabled: useSession().isSignedIn,
    meta: {persist: true},
  });

export const useReturnedSubmissionCount = () =>
  useSentSubmissions().items.filter(({status}) => status === 'returned').length;

const fetchServerDrafts = async client => ({
  requestedAt: Date.now(),
  items: await fetchAllItems(cursor =>
    listSubmissions(client, {statuses: ['draft'], cursor}),
  ),
});

/** Loads `{items, requestedAt}`: every draft saved to the account before that time. */
export const useServerDrafts = () => {
  const client = useApiClient();

  return useQuery({
    queryKey: SERVER_DRAFTS_QUERY_KEY,
    queryFn: () => fetchServerDrafts(client),
    enabled: useSession().isSignedIn,
    meta: {persist: true},
  });
};

// A list element has no revisions or history, but offline it can be the only
// copy, or the later one.
const mergeListElement = (submission, element) =>
  !element || Date.parse(submission?.updatedAt) >= Date.parse(element.updatedAt)
    ? submission
    : {...element, history: submission?.history};

/** Loads nothing while `submissionId` is undefined. */
export const useSubmission = submissionId => {
  const client = useApiClient();
  const sentSubmissions = useSentSubmissions().items;
  const serverDrafts = useServerDrafts().data?.items ?? [];
  const listElement = [...sentSubmissions, ...serverDrafts].find(
    ({id}) => id === submissionId,
  );
  const query = useQuery({
    queryKey: getSubmissionQueryKey(submissionId),
    queryFn: () => getSubmission(client, submissionId),
    enabled: Boolean(submissionId),
    meta: {persist: true},
  });
  const data = useMemo(
    () => mergeListElement(query.data, listElement),
    [query.data, listElement],
  );

  return {...query, data};
};
