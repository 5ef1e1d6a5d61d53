import {formatShortDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

export const BADGES_BY_STATE = {
  pending: {label: 'Pending', icon: 'clock-outline', tone: 'warning'},
  authorized: {label: 'Authorized', icon: 'check', tone: 'success'},
  rejected: {label: 'Rejected', icon: 'close-circle-outline', tone: 'danger'},
  corrected: {label: 'Corrected', icon: 'pencil-outline', tone: 'purple'},
};

export const OVERDUE_BADGE = {
  label: 'Overdue',
  icon: 'clock-alert-outline',
  tone: 'danger',
};

export const REPLACED_BADGE = {
  label: 'Replaced',
  icon: 'file-replace-outline',
  tone: 'neutral',
};

/**
 * `today` is the community's date. The server's `isOverdue` would be out of
 * date in a cached open request.
 */
export const isPastDue = (dueAt, today) => Boolean(dueAt) && dueAt < today;

/** Reports whether one of the queue's `entries` will respond to `request`. */
export const hasQueuedResponse = (request, entries) =>
  entries.some(
    ({recordId, status}) => recordId === request.id && status !== 'failed',
  );

export const getRequestBadge = ({state, isOpen, dueAt}, today) => {
  if (state === 'pending' && !isOpen) {
    return REPLACED_BADGE;
  }
  return isOpen && isPastDue(dueAt, today)
    ? OVERDUE_BADGE
    : BADGES_BY_STATE[state];
};

/** "due Jan 15", "due today" or "was due Jan 5". It is "" without `dueAt`. */
export const formatDueDate = (dueAt, today) => {
  if (!dueAt) {
    return '';
  }
  const day = dueAt === today ? 'today' : formatShortDate(dueAt);
  return isPastDue(dueAt, today) ? `was due ${day}` : `due ${day}`;
};

/** "Sent Jan 8 · due Jan 15" */
export const formatSentDates = ({createdAt, dueAt}, today) =>
  joinDetails(
    `Sent ${formatShortDate(createdAt)}`,
    formatDueDate(dueAt, today),
  );

/** "Answered Jan 8" or "Answered Jan 8, overdue" */
export const formatResponseDate = ({respondedAt, isOverdue}) =>
  `Answered ${formatShortDate(respondedAt)}${isOverdue ? ', overdue' : ''}`;
