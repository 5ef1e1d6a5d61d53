import {act, screen} from '@testing-library/react-native';
import {createFakeServer, createHttpError} from '../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  pressButton,
} from '../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../dev/testing/render';

const listTokens = ({pushGateway}) =>
  pushGateway.listRegistrations().map(({token}) => token);

const startApp = async options => {
  const device = await renderApp(options);
  await advanceSeconds(1);
  return device;
};

const signOut = async () => {
  await pressButton('Sign out');
  await confirmDialog('Sign out');
  await advanceSeconds(1);
};

beforeEach(() => jest.useFakeTimers());

test('a restart registers the same token', async () => {
  const {services, server} = await startApp();
  const [token] = listTokens(services);
  screen.unmount();

  await startApp({services, server});

  expect(listTokens(services)).toEqual([token]);
});

test('a failed registration is retried', async () => {
  const server = createFakeServer({
    'PUT /devices': () => {
      throw createHttpError(503, 'database_unavailable');
    },
  });
  const {services} = await startApp({server});

  server.on('PUT /devices', {token: 'issued-token'});
  await advanceSeconds(60);

  expect(listTokens(services)).toEqual(['issued-token']);
});

test('signing out offline stops delivery at once', async () => {
  const user = createTestUser();
  const {services, controls} = await startApp({user, route: '/settings'});
  await act(async () => controls.setOnline(false));

  await signOut();

  expect(listTokens(services)).toEqual([]);
});

test('signing out replaces the token of the account with a new one', async () => {
  const user = createTestUser();
  const {services, server} = await startApp({user, route: '/settings'});
  const [memberToken] = listTokens(services);

  await signOut();

  expect(server.getRequests('POST /devices/unregister')).toMatchObject([
    {body: {token: memberToken}},
  ]);
  expect(listTokens(services)).toEqual([
    expect.not.stringContaining(memberToken),
  ]);
});

test('a rejected token whose session was revoked signs the user out', async () => {
  const {services, server} = await startApp({user: createTestUser()});
  server.on('PUT /devices', () => {
    throw createHttpError(401, 'unauthenticated');
  });

  await act(async () => services.pushGateway.emitLiveEvent({type: 'rejected'}));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
