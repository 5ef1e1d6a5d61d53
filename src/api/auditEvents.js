/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{userId?: string, actions: string[], cursor?: string}} options
 * @returns {Promise<{items: Schemas['AuditEvent'][], nextCursor: ?string}>}
 */
export const listAuditEvents = async (client, {userId, actions, cursor}) => {
  const params = {userId, action: actions.join(',') || undefined, cursor};
  return (await client.get('/admin/audit-events', {params})).data;
};
