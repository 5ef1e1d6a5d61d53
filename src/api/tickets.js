/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TicketPage']>} */
export const listTickets = async (client, cursor) =>
  (await client.get('/tickets', {params: {cursor}})).data;

/** @returns {Promise<Schemas['TicketPage']>} */
export const listDeskTickets = async (client, {state, cursor}) =>
  (await client.get('/admin/tickets', {params: {state, cursor}})).data;

/** @returns {Promise<Schemas['Ticket']>} */
export const getTicket = async (client, ticketId, cursor) =>
  (await client.get(`/tickets/${ticketId}`, {params: {cursor}})).data;

/**
 * @param {Schemas['TicketInput']} input
 * @returns {Promise<Schemas['Ticket']>}
 */
export const createTicket = async (client, input) =>
  (await client.post('/tickets', input)).data;

/**
 * @param {Schemas['TicketMessageInput']} input
 * @returns {Promise<Schemas['TicketMessage']>}
 */
export const addTicketMessage = async (client, ticketId, input) =>
  (await client.post(`/tickets/${ticketId}/messages`, input)).data;

/** @returns {Promise<Schemas['Ticket']>} */
export const closeTicket = async (client, ticketId) =>
  (await client.post(`/tickets/${ticketId}/close`)).data;

export const markTicketRead = async (client, {id, version}) => {
  await client.post(`/tickets/${id}/read`, {version});
};
