import CheckInScreen from './checkIn/CheckInScreen';
import EmergencyListScreen from './manage/EmergencyListScreen';
import EmergencyScreen from './manage/EmergencyScreen';
import EmergencyUpdateScreen from './manage/EmergencyUpdateScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'EmergencyList',
    component: EmergencyListScreen,
    path: 'admin/emergencies',
    access: 'admin',
    title: 'Emergencies',
  },
  {
    name: 'Emergency',
    component: EmergencyScreen,
    path: 'admin/emergencies/:itemId',
    access: 'admin',
    title: 'Manage alert',
  },
  {
    name: 'EmergencyUpdate',
    component: EmergencyUpdateScreen,
    access: 'admin',
    title: 'Post an update',
  },
  {
    name: 'CheckIn',
    component: CheckInScreen,
    path: 'admin/emergencies/:itemId/check-in',
    access: 'admin',
    title: 'Check-in',
  },
];
