/** @typedef {import('./schema').components['schemas']} Schemas */

export const getOwnCheckInKey = itemId => ['checkIns', itemId];

/** @returns {Promise<?Schemas['CheckIn']>} */
export const getOwnCheckIn = async (client, itemId) =>
  (await client.get(`/items/${itemId}/check-in`)).data.checkIn ?? null;

/**
 * @param {Schemas['CheckInInput']} input
 * @returns {Promise<Schemas['CheckIn']>}
 */
export const answerCheckIn = async (client, itemId, input) =>
  (await client.put(`/items/${itemId}/check-in`, input)).data;

/** @returns {Promise<{items: Schemas['Respondent'][], nextCursor: ?string}>} */
export const listRespondents = async (
  client,
  itemId,
  {status, query, cursor},
) =>
  (
    await client.get(`/admin/emergencies/${itemId}/check-ins`, {
      params: {status, query: query || undefined, cursor},
    })
  ).data;

/**
 * @param {Schemas['CheckInInput'] & {itemId: string, userId: string}} answer
 * @returns {Promise<Schemas['CheckIn']>}
 */
export const recordCheckIn = async (client, {itemId, userId, ...input}) =>
  (await client.put(`/admin/emergencies/${itemId}/check-ins/${userId}`, input))
    .data;

/** @returns {Promise<number>} The number of people who are reminded. */
export const sendCheckInReminder = async (client, itemId) =>
  (await client.post(`/admin/emergencies/${itemId}/reminders`)).data
    .recipientCount;

export const createCheckInExportRequest = itemId => ({
  path: `/admin/emergencies/${itemId}/check-ins/export`,
  mime: 'text/csv',
});
