import {screen} from '@testing-library/react-native';
import {createTestUser, TEST_COMMUNITY} from '../../../dev/testing/accounts';
import {
  createFakeServer,
  createHttpError,
  failWith,
  withholdResponse,
} from '../../../dev/testing/fakeServer';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';

const openAdminHome = handlers =>
  renderApp({
    user: createTestUser({role: 'admin'}),
    route: '/admin',
    server: createFakeServer(handlers),
  });

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T20:00:00Z')}));

test('asks for the community’s details before anything can be published', async () => {
  await openAdminHome({'GET /community': {...TEST_COMMUNITY, isSetUp: false}});

  expect(await screen.findByText('Set up your community')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'New post'})).toBeNull();
});

test('the only account is led to creating groups', async () => {
  await openAdminHome({
    'GET /admin/summary': {userCount: 1, groupCount: 0},
    'GET /admin/groups': {items: []},
  });

  await pressButton(/^Create groups/);

  expect(
    await screen.findByRole('button', {name: 'New group'}),
  ).toBeOnTheScreen();
});

test('the set-up steps are hidden once there is a second account', async () => {
  await openAdminHome({'GET /admin/summary': {userCount: 2, groupCount: 0}});

  await screen.findByText('2 people');

  expect(screen.queryByText('Get started')).toBeNull();
});

test('shows the age of the oldest waiting submission', async () => {
  await openAdminHome({
    'GET /admin/summary': {oldestSubmittedAt: '2027-01-06T22:00:00Z'},
  });

  expect(await screen.findByText('Oldest is 2 days old')).toBeOnTheScreen();
});

test('lists a conditional entry only while its count is above zero', async () => {
  await openAdminHome({
    'GET /admin/summary': {waitingUserCount: 2, deletionRequestCount: 0},
  });

  expect(await screen.findByText('People to approve')).toBeOnTheScreen();
  expect(screen.queryByText('Deletion requests')).toBeNull();
});

test('an alert can be started before the counts have loaded', async () => {
  await openAdminHome({'GET /admin/summary': withholdResponse});

  await pressButton('Send an emergency alert');

  expect(await screen.findByRole('switch', {name: /^Emergency/})).toBeChecked();
});

test('Retry loads the counts after a failure', async () => {
  const {server} = await openAdminHome({
    'GET /admin/summary': failWith(createHttpError(500, 'internal_error')),
  });
  await screen.findByRole('button', {name: 'Retry'});
  server.on('GET /admin/summary', {openFormCount: 6});

  await pressButton('Retry');

  expect(await screen.findByText('6 open forms')).toBeOnTheScreen();
});
