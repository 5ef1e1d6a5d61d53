import {screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
  withholdResponse,
} from '../../../dev/testing/fakeServer';
import {confirmDialog, pressButton} from '../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../dev/testing/render';

const DELETE_ROUTE = 'DELETE /admin/users/:id';
const ADMIN = createTestUser({role: 'admin', displayName: 'Dana Williams'});
const REQUESTER = createTestUser({deletionRequestedAt: '2027-01-05T12:00:00Z'});
const COUNTS = {
  submissionCount: 3,
  documentRequestCount: 0,
  ticketCount: 1,
  checkInCount: 0,
  fileCount: 0,
  likeCount: 0,
  notificationCount: 0,
};

const openScreen = async ({user = REQUESTER, isLastAdmin = false} = {}) => {
  const device = await renderApp({
    route: `/admin/users/${user.id}/deletion`,
    user: ADMIN,
    server: createFakeServer({
      'GET /admin/users/:id/deletion': {user, isLastAdmin, counts: COUNTS},
      [DELETE_ROUTE]: undefined,
    }),
  });
  await screen.findByText('What will be deleted');
  return device;
};

const deleteAccount = async () => {
  await pressButton('Delete account');
  await confirmDialog('Delete for good');
};

beforeEach(() => jest.useFakeTimers());

test('only the kinds of record that the person has are counted', async () => {
  await openScreen();

  expect(screen.getByText('3 forms and drafts')).toBeOnTheScreen();
  expect(screen.getByText('1 support ticket')).toBeOnTheScreen();
  expect(screen.queryByText(/check-in/)).toBeNull();
});

test.each([
  ['a requester', REQUESTER, true],
  ['another member', createTestUser(), false],
])(
  'the deletion of %s states whether it needs a request',
  async (_, user, onlyIfRequested) => {
    const {server} = await openScreen({user});

    await deleteAccount();

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
    expect(server.getRequests(DELETE_ROUTE)).toMatchObject([
      {params: {id: user.id}, query: {onlyIfRequested}},
    ]);
  },
);

test('a withdrawn request is explained', async () => {
  const {server} = await openScreen();
  server.on(
    DELETE_ROUTE,
    failWith(createHttpError(409, 'deletion_not_requested')),
  );

  await deleteAccount();

  expect(await screen.findByText(/nothing was deleted/)).toBeOnTheScreen();
});

test('the last admin cannot be deleted', async () => {
  await openScreen({user: ADMIN, isLastAdmin: true});

  expect(screen.getByRole('button', {name: 'Delete account'})).toBeDisabled();
});

test('an account cannot be deleted while its data is downloading', async () => {
  const {controls} = await openScreen();
  controls.setDownloadHandler(withholdResponse);

  await pressButton(/^Download their data/);

  await screen.findByText(/^Downloading/);
  expect(screen.getByRole('button', {name: 'Delete account'})).toBeDisabled();
});

test('admins who delete their own account are signed out', async () => {
  await openScreen({user: ADMIN});

  await deleteAccount();

  expect(await screen.findByText('You’re signed out')).toBeOnTheScreen();
});
