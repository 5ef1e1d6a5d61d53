/**
 * The label of every audit action, which follows the actor's name. {person} is
 * the event's subject, and any other placeholder is its target.
 */
export const ACTION_CATEGORIES = [
  {
    name: 'Submissions',
    icon: 'clipboard-check',
    tone: 'purple',
    labels: {
      submission_viewed: 'viewed {person}’s answers to {form}',
      submission_reviewed: 'reviewed {person}’s answers to {form}',
      submissions_exported: 'exported submissions of {forms}',
    },
  },
  {
    name: 'People',
    icon: 'account',
    tone: 'info',
    labels: {
      user_created: 'added an account for {person}',
      user_approved: 'approved {person}',
      user_promoted: 'made {person} an admin',
      user_demoted: 'removed {person} as an admin',
      user_suspended: 'suspended {person}',
      user_restored: 'restored access for {person}',
      user_sessions_revoked: 'signed {person} out on all devices',
      user_profile_updated: 'changed {person}’s name or phone number',
      user_data_exported: 'downloaded {person}’s data',
      user_deleted: 'deleted an account',
      roster_imported: 'imported people from a spreadsheet',
    },
  },
  {
    name: 'Groups',
    icon: 'account-group',
    tone: 'success',
    labels: {
      group_member_added: 'added {person} to {group}',
      group_member_removed: 'removed {person} from {group}',
      group_created: 'created {group}',
      group_updated: 'edited {group}',
      group_deleted: 'deleted {group}',
    },
  },
  {
    name: 'Posts',
    icon: 'newspaper',
    tone: 'info',
    labels: {
      item_published: 'published {post}',
      item_scheduled: 'scheduled {post}',
      item_drafted: 'saved {post} as a draft',
      item_edited: 'edited {post}',
      item_archived: 'archived {post}',
      item_restored: 'restored {post}',
      item_deleted: 'deleted {post}',
    },
  },
  {
    name: 'Emergencies',
    icon: 'alert',
    tone: 'danger',
    labels: {
      emergency_updated: 'posted an update to {alert}',
      emergency_extended: 'extended {alert}',
      emergency_ended: 'gave the all-clear for {alert}',
      check_in_recorded: 'recorded {person}’s check-in for {alert}',
      check_in_reminded: 'sent a check-in reminder for {alert}',
      check_ins_exported: 'exported the check-ins for {alert}',
    },
  },
  {
    name: 'Forms',
    icon: 'form-select',
    tone: 'warning',
    labels: {
      form_created: 'created {form}',
      form_updated: 'edited {form}',
      form_reviewers_changed: 'changed who reviews {form}',
    },
  },
  {
    name: 'Documents',
    icon: 'file-sign',
    tone: 'teal',
    labels: {
      document_sent: 'sent {document} for authorization',
      document_reminder_sent: 'sent a reminder about {document}',
      document_response_viewed: 'viewed {person}’s answer to {document}',
    },
  },
  {
    name: 'Messages',
    icon: 'forum',
    tone: 'teal',
    labels: {
      ticket_answered: 'replied to {person}’s support ticket',
      ticket_closed: 'closed {person}’s support ticket',
      admin_thread_created: 'started a conversation with other admins',
      approval_requested: 'asked other admins for approval',
      approval_decided: 'answered a request for approval',
    },
  },
  {
    name: 'Settings',
    icon: 'cog',
    tone: 'neutral',
    labels: {community_updated: 'changed the community settings'},
  },
];
