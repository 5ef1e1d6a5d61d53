import {ApiError} from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{isOpen?: boolean, documentId?: string, cursor?: string}} params
 * @returns {Promise<{items: Schemas['DocumentRequest'][], nextCursor: ?string}>}
 */
export const listDocumentRequests = async (client, params) =>
  (await client.get('/document-requests', {params})).data;

/** @returns {Promise<Schemas['DocumentRequest']>} */
export const getDocumentRequest = async (client, requestId) =>
  (await client.get(`/document-requests/${requestId}`)).data;

/** @returns {Promise<Schemas['DocumentRequest']>} */
export const getRequestForDocument = async (client, documentId) => {
  const {items} = await listDocumentRequests(client, {documentId});
  if (items.length === 0) {
    throw new ApiError({
      status: 404,
      code: 'document_request_not_found',
      message: `user has no request for document ${documentId}`,
    });
  }
  return items[0];
};

/**
 * @param {Schemas['DocumentResponseInput']} input
 * @returns {Promise<Schemas['DocumentRequest']>}
 */
export const sendDocumentResponse = async (client, requestId, input) =>
  (await client.post(`/document-requests/${requestId}/response`, input)).data;
