import {useQuery} from '@tanstack/react-query';
import {
  CLOSED_REQUESTS_QUERY_KEY,
  getRequestQueryKey,
  OPEN_REQUESTS_QUERY_KEY,
} from '../api/documentRequestCache';
import {
  getDocumentRequest,
  getRequestForDocument,
  listDocumentRequests,
} from '../api/documentRequests';
import {fetchAllItems} from '../api/pagination';
import {useApiClient} from '../context/RuntimeContext';
import {usePagedQuery} from './usePagedQuery';
import {useSession} from './useSession';

/** Loads every request that awaits a response, so that each opens offline. */
export const useOpenRequests = ({enabled = true} = {}) => {
  const client = useApiClient();

  return useQuery({
    queryKey: OPEN_REQUESTS_QUERY_KEY,
    queryFn: () =>
      fetchAllItems(cursor =>
        listDocumentRequests(client, {isOpen: true, cursor}),
      ),
    enabled: useSession().isSignedIn && enabled,
    meta: {persist: true},
  });
};

const useClosedRequests = ({enabled = true} = {}) =>
  usePagedQuery({
    queryKey: CLOSED_REQUESTS_QUERY_KEY,
    fetchPage: (client, cursor) =>
      listDocumentRequests(client, {isOpen: false, cursor}),
    enabled: useSession().isSignedIn && enabled,
    meta: {persist: true},
  });

/** Returns one paged query whose `items` are the open requests, then the closed ones. */
export const useDocumentRequests = () => {
  const openQuery = useOpenRequests();
  const closedQuery = useClosedRequests();

  const refetch = () =>
    Promise.all([openQuery.refetch(), closedQuery.refetch()]);

  if (!openQuery.data) {
    return {...openQuery, refetch, items: []};
  }
  const closedIds = new Set(closedQuery.items.map(({id}) => id));
  const openRequests = openQuery.data.filter(({id}) => !closedIds.has(id));
  return {
    ...closedQuery,
    dataUpdatedAt: openQuery.dataUpdatedAt,
    refetch,
    items: [...openRequests, ...closedQuery.items],
  };
};

/** Loads the user's request by its own id, or by that of its document. */
export const useDocumentRequest = ({requestId, documentId}) => {
  const client = useApiClient();
  const openRequests = useOpenRequests({enabled: false}).data ?? [];
  const closedRequests = useClosedRequests({enabled: false}).items;
  const query = useQuery({
    queryKey: getRequestQueryKey(requestId ?? documentId),
    queryFn: () =>
      requestId
        ? getDocumentRequest(client, requestId)
        : getRequestForDocument(client, documentId),
    meta: {persist: true},
  });

  // Offline, a list element can be the only copy. A request never reopens, so
  // a closed copy is later than an open one.
  const copies = [query.data, ...closedRequests, ...openRequests].filter(
    copy => copy && (copy.id === requestId || copy.documentId === documentId),
  );
  return {...query, data: copies.find(({isOpen}) => !isOpen) ?? copies[0]};
};
