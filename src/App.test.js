import {act, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
  withholdResponse,
} from '../dev/testing/fakeServer';
import {
  confirmDialog,
  pressButton,
  signInAs,
} from '../dev/testing/interactions';
import {createTestUser, renderApp, renderScreen} from '../dev/testing/render';
import AppText from './components/AppText';
import {withAccessGate} from './navigation/withAccessGate';

const mary = createTestUser();

const findHeading = name => screen.findByRole('heading', {name});

beforeEach(() => jest.useFakeTimers());

test('the feed is requested without waiting for any other response', async () => {
  const server = createFakeServer({
    'GET /me': withholdResponse,
    'GET /community': withholdResponse,
  });

  await renderApp({server, user: mary});

  expect(server.getRequests('GET /feed')).toHaveLength(1);
});

test('an expired session is explained on the sign-in screen', async () => {
  const server = createFakeServer({
    'GET /me': failWith(createHttpError(401, 'unauthenticated')),
  });

  await renderApp({server, user: mary});

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('a sign-out is confirmed', async () => {
  await renderApp({user: mary, route: '/settings'});

  await pressButton('Sign out');
  await confirmDialog('Sign out');

  expect(await screen.findByText('You’re signed out')).toBeOnTheScreen();
});

describe('links', () => {
  test('a cold start opens the link above the tabs', async () => {
    await renderApp({route: '/settings'});
    await findHeading('Settings');

    await pressButton('Back');

    expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
  });

  test('a link to a tab leaves the open screen', async () => {
    const {controls} = await renderApp({route: '/settings'});

    await act(async () => controls.openLink('riverpost://more'));

    expect(await screen.findByRole('tab', {name: 'More'})).toBeSelected();
  });

  test('a link to the open screen does not open it twice', async () => {
    const {controls} = await renderApp({route: '/settings'});
    await act(async () => controls.openLink('riverpost://settings'));

    await pressButton('Back');

    expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
  });

  test('a member link continues to its target after sign-in', async () => {
    const {server} = await renderApp({route: '/waiting-to-send'});
    server.addUser(mary);

    await pressButton('Sign in');
    await signInAs(mary);

    expect(await findHeading('Everything is sent')).toBeOnTheScreen();
  });

  test('an unknown link is explained', async () => {
    await renderApp({route: '/unknown/12'});

    expect(await findHeading('This link can’t be opened')).toBeOnTheScreen();
  });

  test('the launch link does not open again after sign-out', async () => {
    await renderApp({user: mary, route: '/settings'});

    await pressButton('Sign out');
    await confirmDialog('Sign out');

    expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
  });
});

test.each([
  ['member', undefined, 'Sign in to continue'],
  ['member', 'member', 'Protected'],
  ['admin', undefined, 'Sign in to continue'],
  ['admin', 'member', 'You don’t have access to this page'],
  ['admin', 'admin', 'Protected'],
  [undefined, 'member', 'You don’t have access to this page'],
])(
  'a route with access %s shows role %s "%s"',
  async (access, role, expectedText) => {
    const GatedScreen = withAccessGate({
      access,
      component: () => <AppText>Protected</AppText>,
    });

    await renderScreen(<GatedScreen />, {user: role && createTestUser({role})});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a render error offers a restart that recovers', async () => {
  // React reports a caught render error through console.error.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  const UnstableScreen = () => {
    if (shouldThrow) {
      throw new Error('simulated render error');
    }
    return <AppText>Recovered</AppText>;
  };
  await renderScreen(<UnstableScreen />);

  shouldThrow = false;
  await pressButton('Restart Riverpost');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
