import {isSameDay} from 'date-fns/isSameDay';
import {
  formatDateTime,
  formatShortDate,
  formatClockTime,
  formatWeekdayDate,
  parseDate,
  formatDateOnly,
} from '../../utils/dates';

/** closesAt and today are YYYY-MM-DD; a job is open through its closing day. */
export const isJobClosed = (closesAt, today) => closesAt < today;

/** An event is past from the day after its last day; today is YYYY-MM-DD. */
export const isPastEvent = ({eventStart, eventEnd}, today) =>
  Boolean(eventStart) && formatDateOnly(eventEnd ?? eventStart) < today;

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
    return formatClockTime(eventStart);
  }
  const start = parseDate(eventStart);
  const endText = isSameDay(start, parseDate(eventEnd))
    ? formatClockTime(eventEnd)
    : `${formatWeekdayDate(eventEnd, start)} at ${formatClockTime(eventEnd)}`;
  return `${formatClockTime(start)} to ${endText}`;
};

/** Returns the {label, isPast} of an event's start or a job's closing date, or null. */
export const getKeyDate = (item, today) => {
  if (isPastEvent(item, today)) {
    return {
      label: `Held ${formatShortDate(item.eventStart, parseDate(today))}`,
      isPast: true,
    };
  }
  if (item.eventStart) {
    return {
      label: formatDateTime(item.eventStart, parseDate(today)),
      isPast: false,
    };
  }
  if (item.jobClosesAt) {
    return {
      label: formatJobClosing(item.jobClosesAt, today),
      isPast: isJobClosed(item.jobClosesAt, today),
    };
  }
  return null;
};
