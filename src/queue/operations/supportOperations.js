import {addAdminMessage} from '../../api/adminThreads';
import {
  getAdminThreadKey,
  getTicketKey,
  prependCachedItem,
  TICKET_LIST_KEY,
} from '../../api/threadCache';
import {addTicketMessage, createTicket} from '../../api/tickets';

/** Its title is the subject, and its payload is `{text, imagePath}`. */
export const NEW_TICKET_OPERATION = 'createTicket';
/** Its record is the ticket, and its payload is `{text, imagePath}`. */
export const TICKET_REPLY_OPERATION = 'addTicketMessage';
/** Its record is the thread, and its payload is `{text, approval}`. */
export const ADMIN_MESSAGE_OPERATION = 'addAdminMessage';

/** An image that was not uploaded before it was queued is the entry's file `image`. */
export const getEntryContent = ({payload, filePaths}) => ({
  ...payload,
  imagePath: payload.imagePath ?? filePaths.image,
});

// A message takes its entry's id, so a thread can tell that it has arrived
// even if the response was lost.
const createMessageInput = entry => ({id: entry.id, ...getEntryContent(entry)});

export default [
  {
    type: NEW_TICKET_OPERATION,
    label: 'Support ticket',
    icon: 'lifebuoy',
    invalidates: ['tickets', 'adminSummary'],
    send: (client, entry) =>
      createTicket(client, {subject: entry.title, ...getEntryContent(entry)}),
    onSent: ({result, queryClient}) =>
      prependCachedItem(queryClient, TICKET_LIST_KEY, result),
    getEditRoute: ({recordId, title}) => ({
      name: 'NewTicket',
      params: {sourceId: recordId, subject: title},
    }),
  },
  {
    type: TICKET_REPLY_OPERATION,
    label: 'Reply to a ticket',
    icon: 'lifebuoy',
    invalidates: ['tickets', 'adminSummary'],
    send: (client, entry) =>
      addTicketMessage(client, entry.recordId, createMessageInput(entry)),
    onSent: ({entry, result, queryClient}) =>
      prependCachedItem(queryClient, getTicketKey(entry.recordId), result),
  },
  {
    type: ADMIN_MESSAGE_OPERATION,
    label: 'Admin message',
    icon: 'forum-outline',
    invalidates: ['adminThreads'],
    send: (client, entry) =>
      addAdminMessage(client, entry.recordId, createMessageInput(entry)),
    onSent: ({entry, result, queryClient}) =>
      prependCachedItem(queryClient, getAdminThreadKey(entry.recordId), result),
  },
];
