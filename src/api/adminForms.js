/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['AdminForm'][], nextCursor: ?string}>} */
export const listAdminForms = async (client, {query, ...params}) =>
  (
    await client.get('/admin/forms', {
      params: {...params, query: query || undefined},
    })
  ).data;

/** @returns {Promise<Schemas['AdminForm']>} */
export const getAdminForm = async (client, formId) =>
  (await client.get(`/admin/forms/${formId}`)).data;

/**
 * @param {Schemas['FormInput']} input
 * @returns {Promise<Schemas['AdminForm']>}
 */
export const createForm = async (client, input) =>
  (await client.post('/admin/forms', input)).data;

/**
 * @param {Schemas['FormInput']} input
 * @returns {Promise<Schemas['AdminForm']>}
 */
export const updateForm = async (client, {id, ...input}) =>
  (await client.put(`/admin/forms/${id}`, input)).data;
