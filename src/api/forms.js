/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['Form'][], nextCursor: ?string}>} Open forms only. */
export const listForms = async (client, cursor) =>
  (await client.get('/forms', {params: {cursor}})).data;

/** @returns {Promise<Schemas['Form']>} */
export const getForm = async (client, formId) =>
  (await client.get(`/forms/${formId}`)).data;

/** @returns {Promise<Schemas['FormAvailability']>} */
export const getFormAvailability = async (client, formId) =>
  (await client.get(`/forms/${formId}/availability`)).data;
