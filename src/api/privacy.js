/** @typedef {import('./schema').components['schemas']} Schemas */

const ZIP_MIME = 'application/zip';

/** @returns {Promise<Schemas['User']>} */
export const requestDeletion = async client =>
  (await client.post('/me/deletion-request')).data;

/** @returns {Promise<Schemas['User']>} */
export const withdrawDeletionRequest = async client =>
  (await client.delete('/me/deletion-request')).data;

/** @returns {Promise<{items: Schemas['DeletionCandidate'][], nextCursor: ?string}>} */
export const listDeletionRequests = async (client, cursor) =>
  (await client.get('/admin/deletion-requests', {params: {cursor}})).data;

/** @returns {Promise<Schemas['DeletionPreview']>} */
export const previewDeletion = async (client, userId) =>
  (await client.get(`/admin/users/${userId}/deletion`)).data;

export const deleteAccount = async (client, {userId, onlyIfRequested}) => {
  await client.delete(`/admin/users/${userId}`, {params: {onlyIfRequested}});
};

export const OWN_EXPORT_REQUEST = {path: '/me/export', mime: ZIP_MIME};

export const createUserExportRequest = userId => ({
  path: `/admin/users/${userId}/export`,
  mime: ZIP_MIME,
});
