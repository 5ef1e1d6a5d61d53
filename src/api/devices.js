/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['DeviceInput']} device
 * @returns {Promise<Schemas['Device']>}
 */
export const registerDevice = async (client, device) =>
  (await client.put('/devices', device)).data;

export const unregisterDevice = (client, token) =>
  client.post('/devices/unregister', {token});

/** @returns {Promise<Schemas['Push'][]>} Newest first. */
export const listRecentPushes = async (client, token) => {
  const headers = {'Device-Token': token};
  return (await client.get('/devices/pushes', {headers})).data.items;
};
