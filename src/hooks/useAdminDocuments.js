import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import {
  getAnsweredRequest,
  getSentDocument,
  listSentDocuments,
  listSentRequests,
  sendDocument,
  sendDocumentReminder,
} from '../api/adminDocuments';
import {useApiClient} from '../context/RuntimeContext';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

// No live refresh names this resource, because each refetch is audited as a view.
const RESPONSE_RESOURCE = 'adminDocumentResponse';

export const useSentDocuments = query =>
  usePagedQuery({
    queryKey: ['adminDocuments', 'list', query],
    fetchPage: (client, cursor) => listSentDocuments(client, {query, cursor}),
  });

export const useSentDocument = documentId => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['adminDocuments', 'detail', documentId],
    queryFn: () => getSentDocument(client, documentId),
  });
};

/** @param {{documentId: string, state?: string, query: string}} filter */
export const useSentRequests = filter =>
  usePagedQuery({
    queryKey: ['adminDocuments', 'requests', filter],
    fetchPage: (client, cursor) =>
      listSentRequests(client, {...filter, cursor}),
  });

export const useAnsweredRequest = requestId => {
  const client = useApiClient();
  return useQuery({
    queryKey: [RESPONSE_RESOURCE, requestId],
    queryFn: () => getAnsweredRequest(client, requestId),
  });
};

/** Every attempt has the same idempotency key, so a retry never sends twice. */
export const useSendDocument = () => {
  const [idempotencyKey] = useState(() => uuid.v4());
  return useApiMutation({
    mutationFn: (client, input) => sendDocument(client, input, idempotencyKey),
    invalidates: ['adminDocuments', 'adminSummary', RESPONSE_RESOURCE],
  });
};

export const useSendDocumentReminder = () =>
  useApiMutation({
    mutationFn: sendDocumentReminder,
    invalidates: ['adminDocuments'],
  });
