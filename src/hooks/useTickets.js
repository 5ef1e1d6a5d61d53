import {useQueryClient} from '@tanstack/react-query';
import {getTicketKey, TICKET_LIST_KEY, updatePages} from '../api/threadCache';
import {
  closeTicket,
  getTicket,
  listDeskTickets,
  listTickets,
  markTicketRead,
} from '../api/tickets';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';
import {useSession} from './useSession';
import {useThread} from './useThread';

export const useTickets = () =>
  usePagedQuery({
    queryKey: TICKET_LIST_KEY,
    fetchPage: listTickets,
    meta: {persist: true},
  });

export const useDeskTickets = state =>
  usePagedQuery({
    queryKey: ['tickets', 'desk', state],
    fetchPage: (client, cursor) => listDeskTickets(client, {state, cursor}),
  });

export const useTicket = ticketId => {
  const {isAdmin} = useSession();
  return useThread(ticketId, {
    getKey: getTicketKey,
    getThread: getTicket,
    markRead: markTicketRead,
    // Other people's tickets are never stored on an admin's phone.
    meta: {persist: !isAdmin},
  });
};

export const useCloseTicket = () => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: closeTicket,
    invalidates: ['tickets', 'adminSummary'],
    onSuccess: ticket =>
      updatePages(queryClient, getTicketKey(ticket.id), page => ({
        ...page,
        thread: ticket,
      })),
  });
};
