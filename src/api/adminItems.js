import {createIdempotencyHeaders} from './idempotency';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['AdminItemSummary'][], nextCursor: ?string}>} */
export const listAdminItems = async (client, {status, query, cursor}) =>
  (
    await client.get('/admin/items', {
      params: {status, query: query || undefined, cursor},
    })
  ).data;

/** @returns {Promise<Schemas['AdminItem']>} */
export const getAdminItem = async (client, itemId) =>
  (await client.get(`/admin/items/${itemId}`)).data;

/**
 * @param {Schemas['ItemInput']} input
 * @returns {Promise<Schemas['AdminItem']>}
 */
export const createItem = async (client, input, idempotencyKey) => {
  const headers = createIdempotencyHeaders(idempotencyKey);
  return (await client.post('/admin/items', input, {headers})).data;
};

/**
 * @param {Schemas['ItemInput']} input
 * @returns {Promise<Schemas['AdminItem']>}
 */
export const updateItem = async (client, {id, ...input}, idempotencyKey) => {
  const headers = createIdempotencyHeaders(idempotencyKey);
  return (await client.put(`/admin/items/${id}`, input, {headers})).data;
};

export const archiveItem = async (client, itemId) => {
  await client.post(`/admin/items/${itemId}/archive`);
};

export const restoreItem = async (client, itemId) => {
  await client.post(`/admin/items/${itemId}/restore`);
};

export const deleteItem = async (client, itemId) => {
  await client.delete(`/admin/items/${itemId}`);
};

/** @returns {Promise<number>} */
export const getRecipientCount = async (client, {audience, groupIds}) => {
  const params = {audience, groupIds: groupIds.join(',') || undefined};
  return (await client.get('/admin/recipient-count', {params})).data
    .recipientCount;
};
