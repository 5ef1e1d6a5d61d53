// Metro does not tree-shake, so each date-fns function is imported by path.
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';

const DAY_NAMES_BY_OFFSET = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

/**
 * Accepts a Date, epoch milliseconds, an ISO 8601 instant or YYYY-MM-DD. The
 * last becomes local midnight, where `new Date` would give midnight UTC.
 */
export const parseDate = value =>
  typeof value === 'string' ? parseISO(value) : new Date(value);

const formatPattern = (value, pattern) => format(parseDate(value), pattern);

const formatWithOptionalYear = (value, pattern, now) =>
  formatPattern(
    value,
    isSameYear(parseDate(value), now) ? pattern : `${pattern}, yyyy`,
  );

const getDayOffset = (value, now) =>
  differenceInCalendarDays(parseDate(value), now);

/** "2027-02-03" */
export const formatDateOnly = value => formatPattern(value, 'yyyy-MM-dd');

/** Returns the YYYY-MM-DD date at instant in the IANA zone timeZone. */
export const getDateInTimeZone = (instant, timeZone) => {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).formatToParts(parseDate(instant));
  return ['year', 'month', 'day']
    .map(type => parts.find(part => part.type === type).value)
    .join('-');
};

/** "7:40 a.m.", with a no-break space */
export const formatClockTime = value => formatPattern(value, 'h:mm\u00A0aaaa');

/** "February 3, 2027" */
export const formatLongDate = value => formatPattern(value, 'MMMM d, yyyy');

/** "Jan 15", or "Jan 15, 2026" in another year */
export const formatShortDate = (value, now = new Date()) =>
  formatWithOptionalYear(value, 'MMM d', now);

/** "Saturday, January 23" */
export const formatWeekdayDate = (value, now = new Date()) =>
  formatWithOptionalYear(value, 'EEEE, MMMM d', now);

/** "Sat, Jan 23 · 11:00 a.m." */
export const formatDateTime = (value, now = new Date()) =>
  `${formatWithOptionalYear(value, 'EEE, MMM d', now)} · ${formatClockTime(value)}`;

/** "8:05 a.m.", "Yesterday" or "Jan 5" */
export const formatTimeOrDate = (value, now = new Date()) => {
  const dayOffset = getDayOffset(value, now);
  if (dayOffset === 0) {
    return formatClockTime(value);
  }
  return dayOffset === -1 ? 'Yesterday' : formatShortDate(value, now);
};

/** "Just now", "5 min ago", "2 h ago", "Yesterday" or "Jan 5" */
export const formatRelativeTime = (value, now = new Date()) => {
  const date = parseDate(value);
  const elapsedMinutes = differenceInMinutes(now, date);
  if (elapsedMinutes < 1) {
    return 'Just now';
  }
  if (elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  if (getDayOffset(date, now) === 0) {
    return `${differenceInHours(now, date)} h ago`;
  }
  return formatTimeOrDate(date, now);
};

/** "today at 7:40 a.m." or "Jan 5 at 7:40 a.m." */
export const formatDayAndTime = (value, now = new Date()) => {
  const day =
    DAY_NAMES_BY_OFFSET[getDayOffset(value, now)] ??
    formatShortDate(value, now);
  return `${day} at ${formatClockTime(value)}`;
};

/** "6:00 p.m." today, "Sun 6:00 p.m." within a week, else "Jan 23, 6:00 p.m." */
export const formatDeadline = (value, now = new Date()) => {
  const dayOffset = getDayOffset(value, now);
  if (dayOffset === 0) {
    return formatClockTime(value);
  }
  if (dayOffset > 0 && dayOffset < 7) {
    return `${formatPattern(value, 'EEE')} ${formatClockTime(value)}`;
  }
  return `${formatShortDate(value, now)}, ${formatClockTime(value)}`;
};
