import {prependItem} from './pagination';

export const OPEN_REQUESTS_QUERY_KEY = ['documentRequests', 'open'];
export const CLOSED_REQUESTS_QUERY_KEY = ['documentRequests', 'closed'];

/** `id` is that of the request or of its document. */
export const getRequestQueryKey = id => ['documentRequests', 'detail', id];

/** Shows `request` as answered without a refetch, which fails if the connection drops. */
export const storeAnsweredRequest = (queryClient, request) => {
  queryClient.setQueryData(getRequestQueryKey(request.id), request);
  queryClient.setQueryData(OPEN_REQUESTS_QUERY_KEY, requests =>
    requests?.filter(({id}) => id !== request.id),
  );
  queryClient.setQueryData(CLOSED_REQUESTS_QUERY_KEY, data =>
    prependItem(request, data),
  );
};
