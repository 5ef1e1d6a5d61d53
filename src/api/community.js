/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Community']>} */
export const getCommunity = async client =>
  (await client.get('/community')).data;
