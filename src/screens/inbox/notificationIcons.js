import {CATEGORIES} from '../../utils/categories';

const ICONS_BY_KIND = {
  ...Object.fromEntries(
    CATEGORIES.map(({value, icon, tone}) => [value, {icon, tone}]),
  ),
  emergency: {icon: 'alert', tone: 'danger'},
  emergency_update: {icon: 'alert', tone: 'danger'},
  emergency_ended: {icon: 'check-circle', tone: 'success'},
  emergency_expiring: {icon: 'clock-alert-outline', tone: 'warning'},
  check_in_reminder: {icon: 'account-question', tone: 'danger'},
  help_requested: {icon: 'account-alert', tone: 'danger'},
  submission_received: {icon: 'clipboard-check', tone: 'info'},
  submission_in_review: {icon: 'eye-outline', tone: 'purple'},
  submission_accepted: {icon: 'check', tone: 'success'},
  submission_returned: {icon: 'arrow-u-left-top', tone: 'warning'},
  submission_commented: {icon: 'message-text-outline', tone: 'info'},
  document_requested: {icon: 'draw-pen', tone: 'teal'},
  document_reminder: {icon: 'draw-pen', tone: 'warning'},
  document_answered: {icon: 'file-sign', tone: 'teal'},
  ticket_opened: {icon: 'lifebuoy', tone: 'teal'},
  ticket_message: {icon: 'lifebuoy', tone: 'teal'},
  ticket_answered: {icon: 'lifebuoy', tone: 'info'},
  ticket_closed: {icon: 'lifebuoy', tone: 'neutral'},
  admin_message: {icon: 'forum', tone: 'purple'},
  approval_requested: {icon: 'forum', tone: 'warning'},
  approval_approved: {icon: 'check', tone: 'success'},
  approval_declined: {icon: 'close', tone: 'danger'},
  deletion_requested: {icon: 'account-remove', tone: 'danger'},
  membership_requested: {icon: 'account-clock', tone: 'warning'},
  membership_approved: {icon: 'account-check', tone: 'success'},
  groups_changed: {icon: 'account-group', tone: 'success'},
  admin_granted: {icon: 'shield-account', tone: 'purple'},
  admin_revoked: {icon: 'shield-off-outline', tone: 'neutral'},
};

// An installed app can be older than the server that it talks to.
const UNKNOWN_KIND_ICON = {icon: 'bell', tone: 'info'};

/** Returns the `{icon, tone}` of a notification kind. */
export const getNotificationIcon = kind =>
  ICONS_BY_KIND[kind] ?? UNKNOWN_KIND_ICON;
