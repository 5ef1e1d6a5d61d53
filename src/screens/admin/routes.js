import CommunitySettingsScreen from '../community/CommunitySettingsScreen';
import AdminHomeScreen from './AdminHomeScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'AdminHome',
    component: AdminHomeScreen,
    path: 'admin',
    access: 'admin',
    title: 'Admin',
  },
  {
    name: 'CommunitySettings',
    component: CommunitySettingsScreen,
    path: 'admin/community',
    access: 'admin',
    title: 'Community settings',
  },
];
