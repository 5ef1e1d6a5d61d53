import {formatCount} from './text';

/** Formats a duration as "45 seconds", or rounded up as "3 minutes". */
export const formatWaitTime = seconds =>
  seconds <= 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
