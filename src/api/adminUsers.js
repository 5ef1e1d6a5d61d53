/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{query?: string, role?: Schemas['Role'], groupId?: string, status?: Schemas['UserStatus'], cursor?: string}} params
 * @returns {Promise<{items: Schemas['User'][], nextCursor: ?string}>}
 */
export const listUsers = async (client, {query, ...filter}) => {
  const params = {...filter, query: query || undefined};
  return (await client.get('/admin/users', {params})).data;
};

/** @returns {Promise<Schemas['User']>} */
export const getUser = async (client, userId) =>
  (await client.get(`/admin/users/${userId}`)).data;

/**
 * @param {Schemas['UserInput']} input
 * @returns {Promise<Schemas['User']>}
 */
export const createUser = async (client, input) =>
  (await client.post('/admin/users', input)).data;

/**
 * @param {Schemas['UserChanges']} changes
 * @returns {Promise<Schemas['User']>}
 */
export const updateUser = async (client, userId, changes) =>
  (await client.patch(`/admin/users/${userId}`, changes)).data;

export const revokeUserSessions = async (client, userId) => {
  await client.delete(`/admin/users/${userId}/sessions`);
};
