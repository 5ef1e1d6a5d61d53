/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Community']>} */
export const getCommunity = async client =>
  (await client.get('/community')).data;

/** @returns {Promise<Schemas['Community']>} */
export const updateCommunity = async (client, changes) =>
  (await client.patch('/admin/community', changes)).data;
