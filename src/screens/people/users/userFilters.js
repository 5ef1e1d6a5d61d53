const NO_PEOPLE_STATE = {
  icon: 'account-multiple-outline',
  title: 'Nobody here yet',
  message: 'Open a person’s account to change their groups or role.',
};

const FIXED_OPTIONS = [
  {value: 'all', label: 'Everyone', filter: {}},
  {
    value: 'pending',
    label: 'Waiting for approval',
    filter: {status: 'pending'},
    emptyState: {
      icon: 'account-check-outline',
      tone: 'success',
      title: 'Nobody is waiting',
      message: 'New accounts that need approval appear here.',
    },
  },
  {value: 'admins', label: 'Admins', filter: {role: 'admin'}},
  {
    value: 'suspended',
    label: 'Suspended',
    filter: {status: 'suspended'},
    emptyState: {
      icon: 'account-check-outline',
      tone: 'success',
      title: 'Nobody is suspended',
      message: 'Everyone with an account can sign in.',
    },
  },
];

const createGroupOption = group => ({
  value: group.id,
  label: group.name,
  icon: 'account-group-outline',
  filter: {groupId: group.id},
});

/** Returns the filter chips of the user list. The first matches everyone. */
export const listFilterOptions = groups =>
  [...FIXED_OPTIONS, ...groups.map(createGroupOption)].map(option => ({
    emptyState: NO_PEOPLE_STATE,
    ...option,
  }));
