import {createIdempotencyHeaders} from './idempotency';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['SentDocument'][], nextCursor: ?string}>} */
export const listSentDocuments = async (client, {query, cursor}) => {
  const params = {query: query || undefined, cursor};
  return (await client.get('/admin/documents', {params})).data;
};

/** @returns {Promise<Schemas['SentDocument']>} */
export const getSentDocument = async (client, documentId) =>
  (await client.get(`/admin/documents/${documentId}`)).data;

/** @returns {Promise<{items: Schemas['DocumentRequestSummary'][], nextCursor: ?string}>} */
export const listSentRequests = async (
  client,
  {documentId, state, query, cursor},
) => {
  const params = {state, query: query || undefined, cursor};
  return (await client.get(`/admin/documents/${documentId}/requests`, {params}))
    .data;
};

/** @returns {Promise<Schemas['DocumentRequest']>} */
export const getAnsweredRequest = async (client, requestId) =>
  (await client.get(`/admin/document-requests/${requestId}`)).data;

/**
 * @param {Schemas['SendDocumentInput']} input
 * @returns {Promise<Schemas['SentDocument']>}
 */
export const sendDocument = async (client, input, idempotencyKey) => {
  const headers = createIdempotencyHeaders(idempotencyKey);
  return (await client.post('/admin/document-requests', input, {headers})).data;
};

/** @returns {Promise<Schemas['SentDocument']>} */
export const sendDocumentReminder = async (client, documentId) =>
  (await client.post(`/admin/documents/${documentId}/reminders`)).data;
