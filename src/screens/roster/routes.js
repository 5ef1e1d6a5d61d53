import RosterImportScreen from './RosterImportScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'RosterImport',
    component: RosterImportScreen,
    path: 'admin/roster-import',
    access: 'admin',
    title: 'Import people',
  },
];
