import {isAfter} from 'date-fns/isAfter';
import {isFuture} from 'date-fns/isFuture';
import {addMaxLengthRule, requireText} from '../../utils/validation';
import errorMessages from './errorMessages';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 20000;
export const MAX_LOCATION_LENGTH = 200;
export const MAX_FILE_COUNT = 10;

// Validators receive the field's value and all values; `status` is the one being saved.
// A draft may be incomplete.

export const TITLE_RULES = requireText('Enter a title');

export const BODY_RULES = addMaxLengthRule({}, MAX_BODY_LENGTH);

export const EVENT_START_RULES = {
  deps: ['eventEnd'],
  validate: (eventStart, {status}) =>
    status === 'draft' || Boolean(eventStart) || 'Choose when the event starts',
};

export const EVENT_END_RULES = {
  validate: (eventEnd, {eventStart}) =>
    !eventEnd ||
    !eventStart ||
    isAfter(eventEnd, eventStart) ||
    errorMessages.event_ends_before_start,
};

export const PUBLISH_AT_RULES = {
  required: 'Choose a day and time',
  validate: publishAt => isFuture(publishAt) || errorMessages.not_in_future,
};

/** An alert that has already expired can be corrected without changing `publishedExpiresAt`. */
export const createExpiresAtRules = publishedExpiresAt => ({
  validate: (expiresAt, {status, publishAt}) => {
    if (status === 'draft' || !expiresAt || expiresAt === publishedExpiresAt) {
      return true;
    }
    return status === 'scheduled'
      ? isAfter(expiresAt, publishAt) || errorMessages.expires_before_publishing
      : isFuture(expiresAt) || errorMessages.not_in_future;
  },
});
