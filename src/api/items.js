/** @typedef {import('./schema').components['schemas']} Schemas */

/** The most ids that `listItems` accepts. */
export const MAX_BATCH_SIZE = 50;

/** @returns {Promise<Schemas['FeedPage']>} */
export const getFeed = async (client, {category, query, cursor}) =>
  (await client.get('/feed', {params: {category, query, cursor}})).data;

/** @returns {Promise<Schemas['Item']>} */
export const getItem = async (client, itemId) =>
  (await client.get(`/items/${encodeURIComponent(itemId)}`)).data;

/** @returns {Promise<Schemas['Item'][]>} Hidden items are left out. */
export const listItems = async (client, itemIds, {signal}) =>
  (await client.get('/items', {params: {ids: itemIds.join(',')}, signal})).data
    .items;

/** @returns {Promise<{items: Schemas['ItemSummary'][], nextCursor: ?string}>} */
export const listLikedItems = async (client, cursor) =>
  (await client.get('/likes', {params: {cursor}})).data;

export const likeItem = async (client, itemId) => {
  await client.put(`/items/${itemId}/like`);
};

export const unlikeItem = async (client, itemId) => {
  await client.delete(`/items/${itemId}/like`);
};
