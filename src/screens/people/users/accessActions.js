import {getPersonName} from '../../../utils/people';

// Each function returns props for ConfirmedRow. `changes` is the request body.

export const getRoleAction = (user, isOwnAccount) => {
  const name = getPersonName(user);
  if (user.role !== 'admin') {
    return {
      changes: {role: 'admin'},
      row: {title: 'Make an admin', icon: 'shield-account', tone: 'purple'},
      title: `Make ${name} an admin?`,
      message: `Whoever signs in as ${user.email} will be able to publish, send emergency alerts, read submissions that aren’t restricted, and manage every account.`,
      confirmLabel: 'Make admin',
      successMessage: `${name} is now an admin`,
    };
  }
  return {
    changes: {role: 'member'},
    row: {title: 'Remove admin role', icon: 'shield-off', tone: 'purple'},
    title: isOwnAccount
      ? 'Stop being an admin?'
      : `Remove ${name} as an admin?`,
    message: isOwnAccount
      ? 'You’ll leave Admin right away. Only another admin can give the role back.'
      : 'They stay a member, and can no longer open Admin or review forms.',
    confirmLabel: 'Remove role',
    isDestructive: true,
    successMessage: `${name} is no longer an admin`,
  };
};

export const getSuspensionAction = user => {
  const name = getPersonName(user);
  if (user.suspendedAt) {
    return {
      changes: {isSuspended: false},
      row: {
        title: 'Restore account',
        icon: 'lock-open-variant',
        tone: 'success',
      },
      title: `Restore ${name}?`,
      message:
        'They’ll be able to sign in again, with the same groups and role.',
      confirmLabel: 'Restore',
      successMessage: `${name} can sign in again`,
    };
  }
  return {
    changes: {isSuspended: true},
    row: {
      title: 'Suspend account',
      subtitle: 'Blocks sign-in until you restore it',
      icon: 'cancel',
      tone: 'warning',
    },
    title: `Suspend ${name}?`,
    message:
      'They’ll be signed out everywhere, can’t sign in, and won’t get emergency alerts for members. Their records are kept.',
    confirmLabel: 'Suspend',
    isDestructive: true,
    successMessage: `${name} is suspended`,
  };
};

export const getSignOutAction = (user, isOwnAccount) => ({
  row: {
    title: 'Sign out all devices',
    subtitle: 'For a lost or stolen phone',
    icon: 'logout',
    tone: 'teal',
  },
  title: `Sign ${isOwnAccount ? 'yourself' : getPersonName(user)} out everywhere?`,
  message: isOwnAccount
    ? 'That includes this phone. You can sign in again with a new code.'
    : 'They can sign in again with a new code. If someone else can read their email, suspend the account instead.',
  confirmLabel: 'Sign out',
  isDestructive: true,
  successMessage: 'Signed out on all devices',
});
