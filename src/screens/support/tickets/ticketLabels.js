import {formatShortDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

export const TICKET_STATES = {
  open: {label: 'Open', icon: 'clock-outline', tone: 'warning'},
  answered: {label: 'Answered', icon: 'check', tone: 'success'},
  closed: {label: 'Closed', icon: 'lock-outline', tone: 'neutral'},
};

/** "Mary Joe · Opened Jan 5" */
export const describeTicket = (ticket, {hasOwnerName}) =>
  joinDetails(
    hasOwnerName && ticket.userName,
    `Opened ${formatShortDate(ticket.createdAt)}`,
  );
