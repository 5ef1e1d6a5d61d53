import {prependItem} from './pagination';

export const SERVER_DRAFTS_QUERY_KEY = ['submissions', 'drafts'];
export const SENT_SUBMISSIONS_QUERY_KEY = ['submissions', 'sent'];

export const getSubmissionQueryKey = id => ['submissions', 'detail', id];

const omitSubmission = (list, submissionId) => ({
  ...list,
  items: list.items.filter(({id}) => id !== submissionId),
});

export const removeServerDraft = (queryClient, submissionId) =>
  queryClient.setQueryData(
    SERVER_DRAFTS_QUERY_KEY,
    list => list && omitSubmission(list, submissionId),
  );

/**
 * Moves `submission` to the top of the sent list without waiting for a refetch,
 * which fails if the connection drops.
 */
export const storeSentSubmission = (queryClient, submission) => {
  removeServerDraft(queryClient, submission.id);
  queryClient.setQueryData(getSubmissionQueryKey(submission.id), submission);
  queryClient.setQueryData(SENT_SUBMISSIONS_QUERY_KEY, data =>
    prependItem(submission, data),
  );
};
