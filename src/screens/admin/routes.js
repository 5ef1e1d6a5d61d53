import AdminHomeScreen from './AdminHomeScreen';

export default [
  {
    name: 'AdminHome',
    component: AdminHomeScreen,
    path: 'admin',
    access: 'admin',
    title: 'Admin',
  },
];
