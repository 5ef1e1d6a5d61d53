import {createIdempotencyHeaders} from './idempotency';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['EmergencySummary'][], nextCursor: ?string}>} */
export const listEmergencies = async (client, cursor) =>
  (await client.get('/admin/emergencies', {params: {cursor}})).data;

/** @returns {Promise<Schemas['Emergency']>} */
export const getEmergency = async (client, itemId) =>
  (await client.get(`/admin/emergencies/${itemId}`)).data;

/**
 * @param {Schemas['EmergencyUpdateInput'] & {itemId: string}} update
 * @returns {Promise<Schemas['Emergency']>}
 */
export const postEmergencyUpdate = async (
  client,
  {itemId, ...input},
  idempotencyKey,
) =>
  (
    await client.post(`/admin/emergencies/${itemId}/updates`, input, {
      headers: createIdempotencyHeaders(idempotencyKey),
    })
  ).data;
