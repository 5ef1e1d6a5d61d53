import ActivityLogScreen from './activity/ActivityLogScreen';
import GroupDetailScreen from './groups/GroupDetailScreen';
import AddUserScreen from './users/AddUserScreen';
import UserDetailScreen from './users/UserDetailScreen';
import UserListScreen from './UserListScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'UserList',
    component: UserListScreen,
    path: 'admin/users',
    access: 'admin',
    title: 'Users & groups',
  },
  {
    name: 'UserDetail',
    component: UserDetailScreen,
    path: 'admin/users/:userId',
    access: 'admin',
    title: 'Account',
  },
  {
    name: 'AddUser',
    component: AddUserScreen,
    path: 'admin/add-user',
    access: 'admin',
    title: 'Add a person',
  },
  {
    name: 'GroupDetail',
    component: GroupDetailScreen,
    path: 'admin/groups/:groupId',
    access: 'admin',
    title: 'Group',
  },
  {
    name: 'ActivityLog',
    component: ActivityLogScreen,
    path: 'admin/activity',
    access: 'admin',
    title: 'Activity log',
  },
];
