import {screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../../dev/testing/render';

const SCREEN_ROUTE = '/admin/new-thread';
const CREATE_ROUTE = 'POST /admin/threads';
const ADMIN = createTestUser({role: 'admin'});
const OTHER_ADMIN = createTestUser({role: 'admin', displayName: 'Sam Paul'});

const openScreen = admins =>
  renderApp({
    server: createFakeServer({
      'GET /admin/users': {items: admins, nextCursor: null},
    }),
    user: ADMIN,
    route: SCREEN_ROUTE,
  });

const writeThread = async () => {
  const device = await openScreen([ADMIN, OTHER_ADMIN]);
  await pressButton('Choose admins');
  await pressControl('checkbox', /Sam Paul/);
  await confirmDialog(/^Done/);
  await fillField('Subject', 'Hall rental');
  await fillField('Message', 'Can we waive the fee?');
  return device;
};

const sendThread = async () => {
  await pressButton('Send message');
  await advanceSeconds(1);
};

const listIdempotencyKeys = server =>
  server
    .getRequests(CREATE_ROUTE)
    .map(({headers}) => headers['Idempotency-Key']);

beforeEach(() => jest.useFakeTimers());

test('a conversation needs another admin', async () => {
  await openScreen([ADMIN, OTHER_ADMIN]);

  await sendThread();

  expect(screen.getByText('Choose at least one admin')).toBeOnTheScreen();
});

test('the only admin is told how to appoint another', async () => {
  await openScreen([ADMIN]);

  await pressButton('Choose admins');

  expect(await screen.findByText('You’re the only admin')).toBeOnTheScreen();
});

test('a resend after a restart has the same Idempotency-Key', async () => {
  const {server, services} = await writeThread();
  server.on(CREATE_ROUTE, failWith(createHttpError(504, 'http_error')));
  await sendThread();
  screen.unmount();
  await renderApp({server, services, route: SCREEN_ROUTE});

  await sendThread();

  const [firstKey, secondKey] = listIdempotencyKeys(server);
  expect(firstKey).toBeDefined();
  expect(secondKey).toBe(firstKey);
});

test('a key that an earlier version used is replaced after a warning', async () => {
  const {server} = await writeThread();
  server.on(
    CREATE_ROUTE,
    failWith(createHttpError(409, 'idempotency_key_reused')),
  );
  await sendThread();
  expect(
    screen.getByText(/earlier version was already sent/),
  ).toBeOnTheScreen();

  await sendThread();

  expect(new Set(listIdempotencyKeys(server)).size).toBe(2);
});
