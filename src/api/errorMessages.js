import accountMessages from '../screens/account/errorMessages';
import documentsMessages from '../screens/documents/errorMessages';
import emergencyMessages from '../screens/emergency/errorMessages';
import filesMessages from '../screens/files/errorMessages';
import formAdminMessages from '../screens/formAdmin/errorMessages';
import formsMessages from '../screens/forms/errorMessages';
import peopleMessages from '../screens/people/errorMessages';
import postsMessages from '../screens/posts/errorMessages';
import privacyMessages from '../screens/privacy/errorMessages';
import rosterMessages from '../screens/roster/errorMessages';
import supportMessages from '../screens/support/errorMessages';
import {formatWaitTime} from '../utils/waitTime';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const DEFAULT_FIELD_MESSAGE = 'Check this and try again';
const SERVER_FAILURE_MESSAGE =
  'Riverpost is having trouble right now. Please try again in a few minutes.';

const MESSAGES_BY_STATUS = {
  400: 'Some of the information was not accepted. Check it and try again.',
  401: 'Please sign in to continue.',
  403: 'Your account is not allowed to do this.',
  404: 'This is no longer available.',
  409: 'This was changed in the meantime. Check it and try again.',
  413: 'This is too large to send.',
  429: 'Too many tries. Please wait a moment and try again.',
};

const MESSAGES_BY_CODE = {
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'The connection is too slow right now. Please try again.',
  device_storage_failed:
    'Your phone may be out of space. Free some up and try again.',
  local_file_missing:
    'An attachment is no longer on this phone. Please add it again.',
  idempotency_key_reused:
    'The band office already received a different version of this.',
  admin_required: 'Only admins can do this.',
  last_admin:
    'There must be at least one admin. Make someone else an admin first.',
  required: 'Please fill this in',
  too_long: 'This is too long',
  too_short: 'This is too short',
  ...accountMessages,
  ...documentsMessages,
  ...emergencyMessages,
  ...filesMessages,
  ...formAdminMessages,
  ...formsMessages,
  ...peopleMessages,
  ...postsMessages,
  ...privacyMessages,
  ...rosterMessages,
  ...supportMessages,
};

/**
 * Returns the text that users see for `error`. The technical `error.message`
 * is never shown.
 *
 * @param {{code?: string, status?: ?number, retryAfterSeconds?: ?number}} error
 */
export const getErrorMessage = ({code, status, retryAfterSeconds}) => {
  if (status === 429 && retryAfterSeconds) {
    return `Too many tries. Try again in ${formatWaitTime(retryAfterSeconds)}.`;
  }
  return (
    MESSAGES_BY_CODE[code] ??
    MESSAGES_BY_STATUS[status] ??
    (status >= 500 ? SERVER_FAILURE_MESSAGE : DEFAULT_MESSAGE)
  );
};

/** Returns the text that users see for one element of `error.fieldErrors`. */
export const getFieldErrorMessage = ({code}) =>
  MESSAGES_BY_CODE[code] ?? DEFAULT_FIELD_MESSAGE;
