import {isSameDay} from 'date-fns/isSameDay';
import {
  formatDateTime,
  formatShortDate,
  formatTime,
  formatWeekdayDate,
  parseDate,
} from '../../utils/dates';

/** closesAt and today are YYYY-MM-DD; a job is open through its closing day. */
export const isJobClosed = (closesAt, today) => closesAt < today;

/** "Closes Jan 29", "Closes today" or "Closed Jan 5" */
export const formatJobClosing = (
  closesAt,
  today,
  formatDate = formatShortDate,
) => {
  if (closesAt === today) {
    return 'Closes today';
  }
  const verb = isJobClosed(closesAt, today) ? 'Closed' : 'Closes';
  return `${verb} ${formatDate(closesAt, parseDate(today))}`;
};

/** "11:00 a.m. to 3:00 p.m."; the end has its date if that is another day. */
export const formatEventTimes = ({eventStart, eventEnd}) => {
  if (!eventEnd) {
    return formatTime(eventStart);
  }
  const start = parseDate(eventStart);
  const endText = isSameDay(start, parseDate(eventEnd))
    ? formatTime(eventEnd)
    : `${formatWeekdayDate(eventEnd, start)} at ${formatTime(eventEnd)}`;
  return `${formatTime(start)} to ${endText}`;
};

/** Returns an event's start or a job's closing date for its card, or null. */
export const formatKeyDate = (item, today) => {
  if (item.eventStart) {
    return formatDateTime(item.eventStart);
  }
  return item.jobClosesAt ? formatJobClosing(item.jobClosesAt, today) : null;
};
