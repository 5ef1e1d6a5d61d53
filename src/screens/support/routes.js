import AdminThreadListScreen from './adminThreads/AdminThreadListScreen';
import AdminThreadScreen from './adminThreads/AdminThreadScreen';
import NewAdminThreadScreen from './adminThreads/NewAdminThreadScreen';
import NewTicketScreen from './tickets/NewTicketScreen';
import SupportScreen from './tickets/SupportScreen';
import TicketDeskScreen from './tickets/TicketDeskScreen';
import TicketThreadScreen from './tickets/TicketThreadScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'TicketList',
    component: SupportScreen,
    path: 'tickets',
    access: 'visitor',
  },
  {
    name: 'NewTicket',
    component: NewTicketScreen,
    path: 'new-ticket',
    access: 'member',
    title: 'New ticket',
    signInMessage: 'Sign in to send the band office a question.',
  },
  {
    name: 'TicketThread',
    component: TicketThreadScreen,
    path: 'tickets/:ticketId',
    access: 'member',
    title: 'Support',
    signInMessage: 'Sign in to read this ticket.',
  },
  {
    name: 'TicketDesk',
    component: TicketDeskScreen,
    path: 'admin/tickets',
    access: 'admin',
    title: 'Ticket desk',
  },
  {
    name: 'AdminThreadList',
    component: AdminThreadListScreen,
    path: 'admin/threads',
    access: 'admin',
    title: 'Admin messages',
  },
  {
    name: 'NewAdminThread',
    component: NewAdminThreadScreen,
    path: 'admin/new-thread',
    access: 'admin',
    title: 'New conversation',
  },
  {
    name: 'AdminThread',
    component: AdminThreadScreen,
    path: 'admin/threads/:threadId',
    access: 'admin',
    title: 'Admin messages',
  },
];
