import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatAnsweredCount} from '../../components/ResponseCounts';
import {parseDate} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';

const formatNonZeroCount = (count, ...nouns) =>
  count > 0 ? formatCount(count, ...nouns) : undefined;

const formatOldestAge = submittedAt => {
  const dayCount = differenceInCalendarDays(new Date(), parseDate(submittedAt));
  return dayCount > 0
    ? `Oldest is ${formatCount(dayCount, 'day')} old`
    : 'All from today';
};

const formatDocumentProgress = summary =>
  summary.documentRecipientCount > 0
    ? formatAnsweredCount(
        summary.documentResponseCount,
        summary.documentRecipientCount,
      )
    : undefined;

/** Returns the set-up steps that remain while the first admin has the only account. */
export const listSetupEntries = ({userCount, groupCount}) => {
  if (userCount !== 1) {
    return [];
  }
  return [
    groupCount === 0 && {
      routeName: 'UserList',
      params: {tab: 'groups'},
      title: 'Create groups',
      subtitle: 'Like Elders or Staff',
      icon: 'account-multiple-plus',
      tone: 'success',
    },
    {
      routeName: 'RosterImport',
      title: 'Import your member list',
      subtitle: 'From an Excel or CSV file',
      icon: 'file-table',
      tone: 'teal',
    },
    {
      routeName: 'AddUser',
      title: 'Add one person',
      icon: 'account-plus',
      tone: 'info',
    },
  ].filter(Boolean);
};

/** `summary` is an AdminSummary, or an empty object until that has loaded. */
export const listWaitingEntries = summary => {
  const permanentEntries = [
    {
      routeName: 'SubmissionReviewList',
      title: 'Submissions',
      subtitle:
        summary.oldestSubmittedAt && formatOldestAge(summary.oldestSubmittedAt),
      count: summary.waitingSubmissionCount,
      icon: 'clipboard-check',
      tone: 'info',
    },
    {
      routeName: 'TicketDesk',
      title: 'Ticket desk',
      count: summary.openTicketCount,
      icon: 'lifebuoy',
      tone: 'teal',
    },
    {
      routeName: 'AdminThreadList',
      title: 'Admin messages',
      subtitle: formatNonZeroCount(
        summary.waitingApprovalCount,
        'approval requested',
        'approvals requested',
      ),
      count: summary.unreadThreadCount || summary.waitingApprovalCount,
      icon: 'forum',
      tone: 'purple',
    },
  ];
  const conditionalEntries = [
    {
      routeName: 'UserList',
      params: {filter: 'pending'},
      title: 'People to approve',
      count: summary.waitingUserCount,
      icon: 'account-clock',
      tone: 'success',
    },
    {
      routeName: 'DeletionRequests',
      title: 'Deletion requests',
      count: summary.deletionRequestCount,
      icon: 'account-remove',
      tone: 'danger',
    },
  ];
  return [
    ...permanentEntries,
    ...conditionalEntries.filter(entry => entry.count > 0),
  ];
};

export const listManageEntries = summary => [
  {
    routeName: 'PostList',
    title: 'Posts',
    subtitle: joinDetails(
      formatNonZeroCount(summary.draftItemCount, 'draft'),
      formatNonZeroCount(summary.scheduledItemCount, 'scheduled', 'scheduled'),
    ),
    icon: 'newspaper-variant',
    tone: 'info',
  },
  {
    routeName: 'FormList',
    title: 'Form builder',
    subtitle: formatNonZeroCount(summary.openFormCount, 'open form'),
    icon: 'form-select',
    tone: 'warning',
  },
  {
    routeName: 'SentDocuments',
    title: 'Sent documents',
    subtitle: formatDocumentProgress(summary),
    icon: 'file-sign',
    tone: 'teal',
  },
  {
    routeName: 'UserList',
    title: 'Users & groups',
    subtitle: joinDetails(
      formatNonZeroCount(summary.userCount, 'person', 'people'),
      formatNonZeroCount(summary.groupCount, 'group'),
    ),
    icon: 'account-group',
    tone: 'success',
  },
  {
    routeName: 'EmergencyList',
    title: 'Emergencies',
    icon: 'alert',
    tone: 'danger',
  },
  {
    routeName: 'ActivityLog',
    title: 'Activity log',
    icon: 'history',
    tone: 'purple',
  },
  {
    routeName: 'CommunitySettings',
    title: 'Community settings',
    icon: 'home-group',
    tone: 'neutral',
  },
];
