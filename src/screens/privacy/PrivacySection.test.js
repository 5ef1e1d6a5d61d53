import {screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../dev/testing/fakeServer';
import {confirmDialog, pressButton} from '../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../dev/testing/render';

const REQUEST_ROUTE = 'POST /me/deletion-request';
const MEMBER = createTestUser();
const REQUESTER = {...MEMBER, deletionRequestedAt: '2027-01-05T12:00:00Z'};

const openSettings = (user, handlers) =>
  renderApp({route: '/settings', user, server: createFakeServer(handlers)});

beforeEach(() => jest.useFakeTimers());

test('a confirmed request is shown with its date', async () => {
  await openSettings(MEMBER, {[REQUEST_ROUTE]: REQUESTER});

  await pressButton(/^Delete my data/);
  await confirmDialog('Send request');

  expect(
    await screen.findByText(/You asked on January 5, 2027/),
  ).toBeOnTheScreen();
});

test('a cancelled dialog sends no request', async () => {
  const {server} = await openSettings(MEMBER);

  await pressButton(/^Delete my data/);
  await confirmDialog('Cancel');

  expect(server.getRequests(REQUEST_ROUTE)).toEqual([]);
});

test('a failed request is reported and not shown as sent', async () => {
  await openSettings(MEMBER, {
    [REQUEST_ROUTE]: failWith(createHttpError(500, 'internal_error')),
  });

  await pressButton(/^Delete my data/);
  await confirmDialog('Send request');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.queryByText('Deletion requested')).toBeNull();
});

test('a request can be withdrawn', async () => {
  await openSettings(REQUESTER, {'DELETE /me/deletion-request': MEMBER});

  await pressButton('Keep my account');

  expect(await screen.findByText('Delete my data')).toBeOnTheScreen();
});
