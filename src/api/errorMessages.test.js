import {getErrorMessage} from './errorMessages';

test.each([
  ['a known code', {status: 401, code: 'invalid_code'}, /code is wrong/],
  [
    'an unknown code',
    {status: 404, code: 'unlisted_code'},
    /no longer available/,
  ],
  ['a rate limit', {status: 429, retryAfterSeconds: 130}, /in 3 minutes/],
  ['a full disk', {code: 'device_storage_failed'}, /out of space/],
  ['a proxy failure', {status: 502, code: 'http_error'}, /having trouble/],
  [
    'a programming error',
    new TypeError('x is undefined'),
    /^Something went wrong/,
  ],
])('%s is explained in the user’s words', (_, error, expectedMessage) => {
  expect(getErrorMessage(error)).toMatch(expectedMessage);
});
