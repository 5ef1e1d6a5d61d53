import {add} from 'date-fns/add';
import {isAfter} from 'date-fns/isAfter';
import {isFuture} from 'date-fns/isFuture';
import {max} from 'date-fns/max';
import {startOfMinute} from 'date-fns/startOfMinute';
import {getFieldErrorMessage} from '../../../api/errorMessages';

const DURATIONS = [
  {label: '+1 day', duration: {days: 1}},
  {label: '+3 days', duration: {days: 3}},
  {label: '+1 week', duration: {weeks: 1}},
];

/** Returns the suggested expiries, counted from `expiresAt` or, once that has passed, from now. */
export const listExtensionOptions = expiresAt => {
  const start = startOfMinute(max([expiresAt, Date.now()]));
  return DURATIONS.map(({label, duration}) => ({
    label,
    value: add(start, duration).toISOString(),
  }));
};

export const createExtensionRules = expiresAt => ({
  validate: {
    isFuture: value =>
      isFuture(value) || getFieldErrorMessage({code: 'not_in_future'}),
    isAfterExpiry: value =>
      isAfter(value, expiresAt) ||
      getFieldErrorMessage({code: 'not_after_expiry'}),
  },
});
