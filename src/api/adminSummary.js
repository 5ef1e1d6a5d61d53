/** @returns {Promise<import('./schema').components['schemas']['AdminSummary']>} */
export const getAdminSummary = async client =>
  (await client.get('/admin/summary')).data;
