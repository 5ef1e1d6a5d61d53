/** @returns {Promise<import('./schema').components['schemas']['FormAvailability']>} */
export const getFormAvailability = async (client, formId) =>
  (await client.get(`/forms/${formId}/availability`)).data;
