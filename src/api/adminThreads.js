import {createIdempotencyHeaders} from './idempotency';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['AdminThread'][], nextCursor: ?string}>} */
export const listAdminThreads = async (client, cursor) =>
  (await client.get('/admin/threads', {params: {cursor}})).data;

/** @returns {Promise<Schemas['AdminThread']>} */
export const getAdminThread = async (client, threadId, cursor) =>
  (await client.get(`/admin/threads/${threadId}`, {params: {cursor}})).data;

/**
 * @param {Schemas['AdminThreadInput'] & {idempotencyKey: string}} input
 * @returns {Promise<{id: string}>}
 */
export const createAdminThread = async (client, {idempotencyKey, ...input}) => {
  const headers = createIdempotencyHeaders(idempotencyKey);
  return (await client.post('/admin/threads', input, {headers})).data;
};

/**
 * @param {Schemas['AdminMessageInput']} input
 * @returns {Promise<Schemas['AdminMessage']>}
 */
export const addAdminMessage = async (client, threadId, input) =>
  (await client.post(`/admin/threads/${threadId}/messages`, input)).data;

/**
 * @param {Schemas['ApprovalDecisionInput'] & {request: Schemas['AdminMessage']}} input
 * @returns {Promise<Schemas['AdminMessage']>}
 */
export const decideApproval = async (client, {request, ...input}) => {
  const path = `/admin/threads/${request.threadId}/messages/${request.id}/decision`;
  return (await client.post(path, input)).data;
};

export const markAdminThreadRead = async (client, {id, version}) => {
  await client.post(`/admin/threads/${id}/read`, {version});
};
