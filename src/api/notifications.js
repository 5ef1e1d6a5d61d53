/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export const listNotifications = async (client, cursor) =>
  (await client.get('/notifications', {params: {cursor}})).data;

export const markNotificationRead = (client, notificationId) =>
  client.post('/notifications/read', {ids: [notificationId]});

export const markAllNotificationsRead = client =>
  client.post('/notifications/read', {});
