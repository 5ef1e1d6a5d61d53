import DeleteAccountScreen from './DeleteAccountScreen';
import DeletionRequestListScreen from './DeletionRequestListScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'DeletionRequests',
    component: DeletionRequestListScreen,
    path: 'admin/deletion-requests',
    access: 'admin',
    title: 'Deletion requests',
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'admin/users/:userId/deletion',
    access: 'admin',
    title: 'Delete account',
  },
];
