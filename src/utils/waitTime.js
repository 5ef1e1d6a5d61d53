import {formatCount} from './text';

/** Formats a duration as "45 seconds", or rounded up as "3 minutes". */
export const formatWaitTime = seconds =>
  seconds <= 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');

/** Formats a duration as "2:05". */
export const formatCountdown = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
