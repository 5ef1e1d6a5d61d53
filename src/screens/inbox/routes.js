import {useUnreadCount} from '../../hooks/useNotifications';
import InboxScreen from './InboxScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'Inbox',
    component: InboxScreen,
    path: 'inbox',
    access: 'member',
    title: 'Inbox',
    signInMessage:
      'Your alerts and replies from the band office are kept here.',
    useBadgeCount: useUnreadCount,
  },
];
