/** @typedef {import('./schema').components['schemas']['Form']} Form */

/** @returns {Promise<{items: Form[], nextCursor: ?string}>} Open forms only. */
export const listForms = async (client, cursor) =>
  (await client.get('/forms', {params: {cursor}})).data;

/** @returns {Promise<Form>} */
export const getForm = async (client, formId) =>
  (await client.get(`/forms/${formId}`)).data;
