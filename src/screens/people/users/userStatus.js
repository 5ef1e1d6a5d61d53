const SUSPENDED_BADGE = {label: 'Suspended', icon: 'cancel', tone: 'danger'};
const WAITING_BADGE = {
  label: 'Waiting',
  icon: 'clock-outline',
  tone: 'warning',
};
const ADMIN_BADGE = {
  label: 'Admin',
  icon: 'shield-account-outline',
  tone: 'purple',
};

export const isAwaitingApproval = user =>
  user.isApprovalPending && !user.suspendedAt;

/** Returns the Badge props for `user`, most important first. An ordinary member has none. */
export const listUserBadges = user =>
  [
    user.suspendedAt && SUSPENDED_BADGE,
    isAwaitingApproval(user) && WAITING_BADGE,
    user.role === 'admin' && ADMIN_BADGE,
  ].filter(Boolean);
