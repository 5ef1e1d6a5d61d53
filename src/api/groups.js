/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AdminGroup'][]>} */
export const listGroups = async client =>
  (await client.get('/admin/groups')).data.items;

/**
 * @param {Schemas['GroupInput']} input
 * @returns {Promise<Schemas['AdminGroup']>}
 */
export const createGroup = async (client, input) =>
  (await client.post('/admin/groups', input)).data;

/**
 * @param {{id: string} & Schemas['GroupInput']} group
 * @returns {Promise<Schemas['AdminGroup']>}
 */
export const updateGroup = async (client, {id, ...input}) =>
  (await client.put(`/admin/groups/${id}`, input)).data;

export const deleteGroup = async (client, groupId) => {
  await client.delete(`/admin/groups/${groupId}`);
};

export const addGroupMembers = async (client, {groupId, userIds}) => {
  await client.post(`/admin/groups/${groupId}/members`, {userIds});
};

export const removeGroupMember = async (client, {groupId, userId}) => {
  await client.delete(`/admin/groups/${groupId}/members/${userId}`);
};
