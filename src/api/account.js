/** @typedef {import('./schema').components['schemas']} Schemas */

export const requestSignInCode = async (client, {email}) => {
  await client.post('/auth/code', {email});
};

/** @returns {Promise<{token: string, user: Schemas['User']}>} */
export const verifySignInCode = async (client, {email, code}) =>
  (await client.post('/auth/verify', {email, code})).data;

/** Revokes the session of the client's token, and its device registration. */
export const revokeSession = async client => {
  await client.delete('/auth/session');
};

/** @returns {Promise<Schemas['User']>} */
export const getProfile = async client => (await client.get('/me')).data;

/** @returns {Promise<Schemas['User']>} */
export const updateProfile = async (client, changes) =>
  (await client.patch('/me', changes)).data;
